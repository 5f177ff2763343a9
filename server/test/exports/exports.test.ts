import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { buildCsv, postImport, readFixture } from '../imports/import-helpers.js';
import { startTestServer, type TestReader } from '../support/test-server.js';

const { createReader, database, insertBooks } = await startTestServer();
await insertBooks([
  {
    id: 'a',
    authors: ['Author a', 'Second Author'],
    series_name: 'Letters',
    series_index: 1,
    isbn13: '9780141439587',
    goodreads_id: '42',
  },
  ...'bcdefgh'.split('').map((id) => ({ id, avg_rating: 4, ratings_count: 100 })),
]);

async function exportRows(api: TestReader['api'], timeZone = 'UTC') {
  const { text } = await api.get('/export?format=csv').set('X-Time-Zone', timeZone).expect(200);
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}

describe('the CSV export', () => {
  it('starts with the columns of a Goodreads export', async () => {
    const { api } = await createReader();
    const [goodreadsHeader = ''] = readFixture('goodreads-23-columns').split('\n');

    const { text } = await api
      .get('/export?format=csv')
      .expect('Content-Type', 'text/csv; charset=utf-8');

    expect(text).toBe(`\uFEFF${goodreadsHeader},Date Saved or Dismissed\n`);
  });

  it('writes a loved and saved book as one row', async () => {
    const { api } = await createReader();
    await api.put('/saved/a').send({ created_at: '2023-05-06T10:00:00Z' });
    await api.put('/history/a').send({
      kind: 'loved',
      source: 'detail',
      rating: 4,
      finished_on: '2024-02-29',
      created_at: '2024-03-01T10:00:00Z',
    });

    expect(await exportRows(api)).toMatchObject([
      {
        'Book Id': '42',
        Title: 'Title a (Letters, #1)',
        Author: 'Author a',
        'Additional Authors': 'Second Author',
        ISBN13: '="9780141439587"',
        'My Rating': '4',
        'Date Read': '2024/02/29',
        'Date Added': '2024/03/01',
        Bookshelves: 'loved, saved',
        'Exclusive Shelf': 'read',
        'Date Saved or Dismissed': '2023/05/06',
      },
    ]);
  });

  it("writes the date added in the reader's zone", async () => {
    const { api } = await createReader();
    await api.put('/saved/a').send({ created_at: '2024-03-01T02:00:00Z' });

    expect(await exportRows(api, 'America/Los_Angeles')).toMatchObject([
      { 'Date Added': '2024/02/29' },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the text %s', async (text) => {
    const { api } = await createReader();
    await postImport(api, buildCsv({ Title: text, Author: text }));

    expect(await exportRows(api)).toMatchObject([{ Title: `'${text}`, Author: `'${text}` }]);
  });
});

describe('the JSON export', async () => {
  const { api } = await createReader({ email: 'export@example.com', password_hash: 'secret-hash' });
  await postImport(
    api,
    buildCsv({ 'My Rating': '5' }, ...'1234'.split('').map((Title) => ({ Title }))),
  );
  await api.post('/sets?category=fiction');

  it("contains the reader's data and a format version", async () => {
    const { body } = await api.get('/export?format=json');

    expect(body).toMatchObject({
      format_version: 1,
      profile: { email: 'export@example.com', has_password: true },
      history: [
        { kind: 'loved', rating: 5, source: 'import', book: { title: 'Title a' } },
        {},
        {},
        {},
        {},
      ],
      own_books: { length: 4 },
      taste_vectors: { length: 2 },
      recommendation_sets: [{ category: 'fiction' }],
      recommendation_items: [{ slot: 'taste' }, { slot: 'popular' }, { slot: 'acclaimed' }],
      daily_usage: [{ sets_generated: 1 }],
      sessions: { length: 1 },
    });
  });

  it('contains no hash', async () => {
    expect((await api.get('/export?format=json')).text).not.toContain('hash');
  });

  it("contains no other reader's data", async () => {
    const other = await createReader();

    const { body } = await other.api.get('/export?format=json');

    const filledKeys = Object.keys(body).filter(
      (key) => Array.isArray(body[key]) && body[key].length > 0,
    );
    expect(filledKeys).toEqual(['sessions']);
  });

  it('has a section for every table that refers to a profile', async () => {
    const sectionNames: Record<string, string> = {
      books: 'own_books',
      history_entries: 'history',
      saved_books: 'saved',
      dismissals: 'dismissed',
    };
    const { rows } = await database.client.execute<{ name: string }>(sql`
      SELECT conrelid::regclass AS name FROM pg_constraint WHERE confrelid = 'profiles'::regclass
    `);

    const { body } = await api.get('/export?format=json');

    expect(rows).toContainEqual({ name: 'sessions' });
    expect(rows.filter(({ name }) => !Object.hasOwn(body, sectionNames[name] ?? name))).toEqual([]);
  });
});
