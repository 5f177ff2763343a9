import { describe, expect, it } from 'vitest';

import { TasteService } from '../../src/taste/taste.service.js';
import { startTestServer, type TestReader } from '../support/test-server.js';

const { app, createReader, insertBooks } = await startTestServer();
await insertBooks([
  { id: 'novel', authors: ['Novelist'], categories: ['Fiction', 'Mystery'] },
  { id: 'sequel', authors: ['Novelist'], categories: ['Mystery'] },
  { id: 'memoir', authors: ['Memoir'], categories: ['Memoir'] },
]);

const LOVED = { kind: 'loved', source: 'burst' };
const EMPTY = { subjects: [], authors: [] };

async function getTaste({ api }: TestReader) {
  return (await api.get('/taste').expect(200)).body;
}

describe('weights', () => {
  it.each([
    ['loved', 'history', LOVED, 2],
    ['read', 'history', { kind: 'read', source: 'burst' }, 1],
    ['read, 5 stars', 'history', { kind: 'read', source: 'detail', rating: 5 }, 3],
    ['read, 1 star', 'history', { kind: 'read', source: 'detail', rating: 1 }, -1],
    ['loved, 4 stars', 'history', { ...LOVED, rating: 4 }, 3],
    ['saved', 'saved', {}, 0.5],
    ['dismissed', 'dismissed', {}, -1.5],
  ])('weighs the subjects and authors of a book that is %s', async (_, list, body, weight) => {
    const reader = await createReader();
    await reader.api.put(`/${list}/novel`).send(body);

    expect(await getTaste(reader)).toEqual({
      fiction: { subjects: [{ name: 'Mystery', weight }], authors: [{ name: 'Novelist', weight }] },
      nonfiction: EMPTY,
    });
  });

  it('sums the weights of several books', async () => {
    const reader = await createReader();
    await reader.api.put('/history/novel').send(LOVED);
    await reader.api.put('/saved/sequel');

    expect((await getTaste(reader)).fiction.subjects).toEqual([{ name: 'Mystery', weight: 2.5 }]);
  });

  it('keeps a subject and an author of the same name apart', async () => {
    const reader = await createReader();
    await reader.api.put('/history/memoir').send(LOVED);

    expect((await getTaste(reader)).nonfiction).toEqual({
      subjects: [{ name: 'Memoir', weight: 2 }],
      authors: [{ name: 'Memoir', weight: 2 }],
    });
  });

  it('removes the weight of a deleted record', async () => {
    const reader = await createReader();
    await reader.api.put('/history/novel').send(LOVED).expect(200);
    await reader.api.delete('/history/novel');

    expect((await getTaste(reader)).fiction).toEqual(EMPTY);
  });

  it('counts the author of an own book of unknown category in both categories', async () => {
    const reader = await createReader();
    await insertBooks([{ id: 'own', categories: [], is_fiction: null, owner_id: reader.id }]);
    await reader.api.put('/history/own').send(LOVED);

    const expected = { subjects: [], authors: [{ name: 'Author own', weight: 2 }] };
    expect(await getTaste(reader)).toEqual({ fiction: expected, nonfiction: expected });
  });

  it('equals a recomputation after concurrent writes', async () => {
    const reader = await createReader();
    await Promise.all(
      ['novel', 'sequel', 'memoir'].flatMap((bookId) => [
        reader.api.put(`/history/${bookId}`).send(LOVED).expect(200),
        reader.api.put(`/saved/${bookId}`).expect(200),
        reader.api.put(`/dismissed/${bookId}`).expect(200),
        reader.api.delete(`/saved/${bookId}`).expect(200),
      ]),
    );
    const incremental = await getTaste(reader);

    await app.get(TasteService).recomputeVectors({ id: reader.id, taste_reset_at: null });

    expect(await getTaste(reader)).toEqual(incremental);
  });
});

describe('clearing the taste profile', () => {
  async function createClearedReader() {
    const reader = await createReader();
    await reader.api.put('/history/novel').send(LOVED).expect(200);
    await reader.api.delete('/taste').expect(204);
    return reader;
  }

  it('empties the weights', async () => {
    expect((await getTaste(await createClearedReader())).fiction).toEqual(EMPTY);
  });

  it('keeps the library', async () => {
    const { api } = await createClearedReader();

    expect((await api.get('/history')).body.items).toMatchObject([{ book_id: 'novel' }]);
  });

  it('counts an earlier record again once it changes', async () => {
    const reader = await createClearedReader();
    await reader.api.put('/history/novel').send(LOVED);

    expect((await getTaste(reader)).fiction.authors).toEqual([{ name: 'Novelist', weight: 2 }]);
  });

  it('subtracts nothing when an earlier record is deleted', async () => {
    const reader = await createClearedReader();
    await reader.api.delete('/history/novel').expect(200);

    expect((await getTaste(reader)).fiction).toEqual(EMPTY);
  });
});
