import { describe, expect, it, vi } from 'vitest';

import { TasteService } from '../../src/taste/taste.service.js';
import { startTestServer } from '../support/test-server.js';
import { buildCsv, listLibrary, postImport } from './import-helpers.js';

const { app, createReader, insertBooks } = await startTestServer();
await insertBooks(
  'abcdefghijkl'.split('').map((id) => ({ id, avg_rating: 4, ratings_count: 100 })),
);

const READ = { kind: 'read', source: 'detail' };
const OWN_BOOK = { Title: 'Field Notes', Author: 'Example Author' };

function describeBook(id: string) {
  return { Title: `Title ${id}`, Author: `Author ${id}` };
}

describe('a dry run', () => {
  const file = buildCsv(
    {},
    {},
    { ...OWN_BOOK, 'Date Read': 'soon' },
    { 'Exclusive Shelf': 'maybe' },
  );

  it('writes nothing', async () => {
    const { api } = await createReader();

    await postImport(api, file, '?dry_run=true').expect(200);

    expect((await api.get('/export?format=json')).body).toMatchObject({
      history: [],
      own_books: [],
      record_clocks: [],
      taste_vectors: [],
    });
  });

  it('reports what the import then does', async () => {
    const { api } = await createReader();

    const preview = await postImport(api, file, '?dry_run=true');

    expect(preview.body).toMatchObject({ row_count: 4, matched_count: 1, added_count: 1 });
    expect((await postImport(api, file)).body).toEqual(preview.body);
  });
});

describe('existing records', () => {
  it.each([
    ['history', 'read', 'Read'],
    ['history', 'to-read', 'Read'],
    ['history', 'did-not-finish', 'Read'],
    ['saved', 'to-read', 'Saved'],
    ['saved', 'did-not-finish', 'Saved'],
    ['dismissed', 'read', 'Dismissed'],
    ['dismissed', 'to-read', 'Dismissed'],
  ])('keeps a %s record against a %s row and reports the row', async (list, shelf, label) => {
    const { api } = await createReader();
    await api.put(`/${list}/a`).send({ ...READ, rating: 2 });
    const items = await listLibrary(api);

    const { body } = await postImport(
      api,
      buildCsv({ 'My Rating': '5', 'Exclusive Shelf': shelf }),
    );

    expect(await listLibrary(api)).toEqual(items);
    expect(body.skipped).toEqual([
      { row_number: 2, title: 'Title a', reason: `Already in your Library, under ${label}.` },
    ]);
  });

  it('marks a saved book read and keeps the save', async () => {
    const { api } = await createReader();
    const { body } = await api.put('/saved/a');

    await postImport(api, buildCsv({ Bookshelves: 'dismissed' }));

    expect(await listLibrary(api)).toMatchObject([
      { list: 'history' },
      { list: 'saved', ...body.saved },
    ]);
  });

  it('restores a book that the reader had removed', async () => {
    const { api } = await createReader();
    await api.put('/history/a').send(READ);
    await api.delete('/history/a');

    await postImport(api, buildCsv({}));

    expect(await listLibrary(api)).toMatchObject([{ book_id: 'a', source: 'import' }]);
  });

  it('ignores a deletion that was queued before the import', async () => {
    const { api } = await createReader();
    await postImport(api, buildCsv({ 'Date Added': '2019/01/01' }));

    await api.delete('/history/a?changed_at=2020-01-01T00:00:00Z').expect(200);

    expect(await listLibrary(api)).toHaveLength(1);
  });

  it('lets a later write change an imported record', async () => {
    const { api } = await createReader();
    await postImport(api, buildCsv({ 'My Rating': '2' }));

    await api.put('/history/a').send({ ...READ, rating: 4 });

    expect(await listLibrary(api)).toMatchObject([{ rating: 4 }]);
  });

  it('imports each book once when two imports overlap', async () => {
    const { api } = await createReader();
    const file = buildCsv({}, OWN_BOOK);

    const responses = await Promise.all([postImport(api, file), postImport(api, file)]);

    expect(responses.map(({ body }) => body.skipped.length).toSorted()).toEqual([0, 2]);
  });
});

describe('rows', () => {
  it('prefers the read edition of a book and reports the other', async () => {
    const { api } = await createReader();

    const { body } = await postImport(
      api,
      buildCsv({ 'Exclusive Shelf': 'to-read' }, { 'My Rating': '4' }),
    );

    expect(await listLibrary(api)).toMatchObject([{ list: 'history', rating: 4 }]);
    expect(body.skipped).toMatchObject([{ row_number: 2, reason: 'The same book is in row 3.' }]);
  });

  it('orders a list by date added, then as the file does', async () => {
    const { api } = await createReader();
    const dates = { a: '2020/01/01', b: '2024/01/01', c: '2020/01/01', d: '2020/01/01' };

    await postImport(
      api,
      buildCsv(
        ...Object.entries(dates).map(([id, date]) => ({ ...describeBook(id), 'Date Added': date })),
      ),
    );

    expect((await listLibrary(api)).map((item) => item.book_id)).toEqual(['b', 'a', 'c', 'd']);
  });

  it.each([
    [{ Title: '' }, 'It has no title.'],
    [{ Author: '' }, 'It has no author.'],
    [{ Title: 'x'.repeat(301) }, 'Its title or author is too long.'],
    [{ Author: 'Bront\uFFFD' }, 'Some letters of its title or author are garbled in the file.'],
  ])('skips an unusable book and imports the next row (%#)', async (row, reason) => {
    const { api } = await createReader();

    const { body } = await postImport(api, buildCsv(row, {}));

    expect(body).toMatchObject({ matched_count: 1, skipped: [{ row_number: 2, reason }] });
  });
});

describe('own books', () => {
  it('stores the pages and the original year, and leaves the category unknown', async () => {
    const { api } = await createReader();
    const details = {
      'Number of Pages': '212',
      'Year Published': '2020',
      'Original Publication Year': '1999',
    };

    await postImport(
      api,
      buildCsv({ ...OWN_BOOK, ...details, 'Additional Authors': 'A Translator' }),
    );

    expect(await listLibrary(api)).toMatchObject([
      {
        book: {
          authors: ['Example Author'],
          page_count: 212,
          published_year: 1999,
          is_fiction: null,
        },
      },
    ]);
  });

  it('reuses a book that the reader added in the app', async () => {
    const { api } = await createReader();
    const { body } = await api
      .post('/books')
      .send({ title: 'Field Notes', author: 'Example Author' });
    await api.put(`/saved/${body.id}`);

    await postImport(api, buildCsv({ ...OWN_BOOK, Title: 'Field Notes (Seasons, #2)' }));

    expect((await listLibrary(api)).map((item) => item.book_id)).toEqual([body.id, body.id]);
  });

  it('keeps an own book after the catalog gains it, and matches it for other readers', async () => {
    const file = buildCsv(describeBook('late'));
    const [first, second] = [await createReader(), await createReader()];
    await postImport(first.api, file);
    await insertBooks([{ id: 'late' }]);

    expect((await postImport(first.api, file)).body.matched_count).toBe(0);
    expect((await postImport(second.api, file)).body.matched_count).toBe(1);
  });
});

describe('effects', () => {
  it('counts old books toward a taste profile that was cleared before the import', async () => {
    const { api } = await createReader({ taste_reset_at: new Date('2024-01-01') });

    await postImport(api, buildCsv({ 'My Rating': '5', 'Date Added': '2019/01/01' }));

    expect((await api.get('/taste')).body.fiction.authors).toMatchObject([
      { name: 'Author a', weight: 4 },
    ]);
  });

  it('replaces a shown book that the file dismisses', async () => {
    const { api } = await createReader();
    await postImport(api, buildCsv(...'abcde'.split('').map(describeBook)));
    const [dismissed, ...kept] = (await api.post('/sets?category=fiction')).body.items;

    await postImport(
      api,
      buildCsv({ ...describeBook(dismissed.book.id), 'Exclusive Shelf': 'did-not-finish' }),
    );

    const [replacement, ...others] = (await api.get('/sets/active?category=fiction')).body.set
      .items;
    expect(replacement.book.id).not.toBe(dismissed.book.id);
    expect(others).toEqual(kept);
  });

  it('stores nothing when a late step fails', async () => {
    const { api } = await createReader();
    vi.spyOn(app.get(TasteService), 'recomputeVectors').mockRejectedValueOnce(
      new Error('Injected fault'),
    );

    await postImport(api, buildCsv({}, OWN_BOOK)).expect(500);

    expect((await api.get('/export?format=json')).body).toMatchObject({
      history: [],
      own_books: [],
    });
  });
});
