import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seedCatalog } from '../../src/catalog/seed-catalog.js';
import { readSeedBooks } from '../../src/catalog/read-seed-books.js';
import { savedBooks } from '../../src/database/tables/library.js';
import { listLibrary, postImport } from '../imports/import-helpers.js';
import { startTestServer, type TestReader } from '../support/test-server.js';

const { createReader, database } = await startTestServer();
await seedCatalog(database);
const catalogIds = (await readSeedBooks()).map((book) => book.id);

const textArbitrary = fc
  .array(
    fc.constantFrom('=1+1', "'", '"', ',', ';', '-', '@', 'Сад', 'é', '書', '🙂', 'a b', '(X, #2)'),
    {
      minLength: 1,
      maxLength: 4,
    },
  )
  .map((parts) => parts.join(''));

const timeArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2025-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const entryArbitrary = fc.record({
  book: fc.oneof(
    fc.constantFrom(...catalogIds, 'rebecca-du-maurier'),
    fc.constant({ title: 'Rebecca', author: 'Daphne du Maurier' }),
    fc.record(
      {
        title: textArbitrary,
        author: textArbitrary,
        category: fc.constantFrom('fiction', 'nonfiction'),
      },
      { requiredKeys: ['title', 'author'] },
    ),
  ),
  history: fc.option(
    fc.record({
      kind: fc.constantFrom('read', 'loved'),
      rating: fc.constantFrom(null, 1, 2, 3, 4, 5),
      finished_on: fc.option(timeArbitrary.map((time) => time.slice(0, 10))),
      created_at: timeArbitrary,
    }),
    { freq: 3 },
  ),
  otherList: fc.constantFrom('saved', 'dismissed', null),
  listedAt: timeArbitrary,
});

const timeZoneArbitrary = fc.constantFrom('UTC', 'Pacific/Kiritimati', 'America/Los_Angeles');

/** Describes each record by what a CSV preserves: no own book's id, and no time of day. */
async function describeLibrary(api: TestReader['api'], timeZone: string) {
  const items = await listLibrary(api);
  return items
    .map(({ list, kind, rating, finished_on, created_at, book }) => {
      const addedOn = new Date(created_at).toLocaleDateString('en-US', { timeZone });
      const identity = book.owner_id ? [book.title, book.authors, book.is_fiction] : book.id;
      return JSON.stringify({ identity, list, kind, rating, finished_on, addedOn });
    })
    .toSorted();
}

async function copyLibrary(source: TestReader, timeZone: string) {
  const target = await createReader();
  const { text } = await source.api.get('/export?format=csv').set('X-Time-Zone', timeZone);
  const { body } = await postImport(target.api, text).set('X-Time-Zone', timeZone).expect(200);
  return { target, report: body };
}

it('imports any exported Library into a new account without loss', async () => {
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { minLength: 5, maxLength: 12 }),
    timeZoneArbitrary,
    async (entries, timeZone) => {
      const source = await createReader();
      const { api } = source;
      for (const { book, history, otherList, listedAt } of entries) {
        const id: string =
          typeof book === 'string' ? book : (await api.post('/books').send(book)).body.id;
        if (history) {
          await api
            .put(`/history/${id}`)
            .send({ ...history, source: 'detail' })
            .expect(200);
        }
        if (otherList) {
          await api.put(`/${otherList}/${id}`).send({ created_at: listedAt }).expect(200);
        }
      }

      const { target, report } = await copyLibrary(source, timeZone);

      expect(report).toMatchObject({ skipped: [], warnings: [] });
      expect(await describeLibrary(target.api, timeZone)).toEqual(
        await describeLibrary(api, timeZone),
      );
    },
  );

  await fc.assert(property, { seed: 20240301, numRuns: 25 });
});

it('matches every exported catalog book to itself', async () => {
  const source = await createReader();
  await database.client
    .insert(savedBooks)
    .values(catalogIds.map((book_id) => ({ user_id: source.id, book_id })));

  const { target } = await copyLibrary(source, 'UTC');

  const { body } = await target.api.get('/export?format=json');
  expect(body.saved.map((item: { book_id: string }) => item.book_id).toSorted()).toEqual(
    catalogIds.toSorted(),
  );
});
