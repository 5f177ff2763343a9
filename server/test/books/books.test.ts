import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { startTestServer, type TestReader } from '../support/test-server.js';

const { database, guest, createReader, insertBooks } = await startTestServer();

const NEW_BOOK = { title: 'The Salt Orchard', author: 'M. J. Venn' };

async function createBook({ api }: TestReader, fields: object = {}) {
  return (
    await api
      .post('/books')
      .send({ ...NEW_BOOK, ...fields })
      .expect(201)
  ).body;
}

describe('GET /books/:id', () => {
  it('shows a catalog book to a guest', async () => {
    await insertBooks([{ id: 'ebb', title: 'Ebb', avg_rating: 4.2 }]);
    const { body } = await guest.get('/books/ebb').expect(200);
    expect(body).toMatchObject({ id: 'ebb', title: 'Ebb', avg_rating: 4.2, ratings_count: null });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await guest.get('/books/unknown').expect(404)).body.code).toBe('book_not_found');
  });

  it('shows an own book to its owner only', async () => {
    const [owner, otherReader] = [await createReader(), await createReader()];
    const path = `/books/${String((await createBook(owner)).id)}`;
    await owner.api.get(path).expect(200);
    await otherReader.api.get(path).expect(404);
    await guest.get(path).expect(404);
  });
});

describe('POST /books', () => {
  it.each([
    ['fiction', true],
    ['nonfiction', false],
    [undefined, null],
  ])('creates a book of the category %s', async (category, is_fiction) => {
    const reader = await createReader();
    expect(await createBook(reader, { category })).toMatchObject({
      title: 'The Salt Orchard',
      authors: ['M. J. Venn'],
      owner_id: reader.id,
      is_fiction,
    });
  });

  it('returns the same book for the same title and author', async () => {
    const reader = await createReader();
    const book = await createBook(reader);
    expect(await createBook(reader, { title: 'the salt  orchard', author: 'MJ Venn' })).toEqual(
      book,
    );
  });

  it('moves the weights of a book that is added again with another category', async () => {
    const reader = await createReader();
    const book = await createBook(reader, { category: 'fiction' });
    await reader.api.put(`/saved/${String(book.id)}`);

    await createBook(reader, { category: 'nonfiction' });

    expect((await reader.api.get('/taste')).body).toMatchObject({
      fiction: { authors: [] },
      nonfiction: { authors: [{ name: 'M. J. Venn', weight: 0.5 }] },
    });
  });

  it('keeps titles apart that have no letters', async () => {
    const reader = await createReader();
    await createBook(reader, { title: '?' });
    expect((await createBook(reader, { title: '!' })).title).toBe('!');
  });

  it('gives two readers separate books', async () => {
    const book = await createBook(await createReader());
    expect((await createBook(await createReader())).id).not.toBe(book.id);
  });

  it('refuses a blank title', async () => {
    const { api } = await createReader();
    await api
      .post('/books')
      .send({ ...NEW_BOOK, title: ' ' })
      .expect(400);
  });

  it('refuses a new book beyond 50,000, and still returns an existing one', async () => {
    const reader = await createReader();
    await database.client.execute(sql`
      INSERT INTO books (id, title, authors, owner_id)
      SELECT 'filler-' || number, '', '{}', ${reader.id} FROM generate_series(1, 49999) AS number`);
    const book = await createBook(reader);

    const response = await reader.api
      .post('/books')
      .send({ ...NEW_BOOK, title: 'Ebb' })
      .expect(409);
    expect(response.body.code).toBe('own_book_limit_reached');
    expect(await createBook(reader)).toEqual(book);
  });
});
