import { describe, expect, it } from 'vitest';

import { seedCatalog } from '../../src/catalog/seed-catalog.js';
import { startTestServer } from '../support/test-server.js';
import { listLibrary, postImport, readFixture } from './import-helpers.js';

const { createReader, database } = await startTestServer();
await seedCatalog(database);

const FIXTURE_NAMES = ['goodreads-23-columns', 'goodreads-24-columns', 'storygraph'];
const CATALOG_BOOK = { owner_id: null };

async function importFixture(name: string, timeZone = 'UTC') {
  const { id, api } = await createReader();
  const response = await postImport(api, readFixture(name))
    .set('X-Time-Zone', timeZone)
    .expect(200);
  const items = await listLibrary(api);
  const findItems = (title: string) => items.filter((item) => item.book.title === title);
  return { id, api, report: response.body, items, findItems };
}

describe('a Goodreads file with 23 columns', async () => {
  const { id, api, report, findItems } = await importFixture('goodreads-23-columns');

  it('accounts for every row', () => {
    expect(report).toMatchObject({ row_count: 8, matched_count: 4, added_count: 3 });
    expect(report.skipped).toHaveLength(1);
  });

  it.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'imports five stars as loved, with the same date in %s',
    async (timeZone) => {
      const result = await importFixture('goodreads-23-columns', timeZone);

      expect(result.findItems('Rebecca')).toMatchObject([
        {
          kind: 'loved',
          rating: 5,
          finished_on: '2026-03-01',
          source: 'import',
          book: CATALOG_BOOK,
        },
      ]);
    },
  );

  it('matches a title with a series suffix and rounds 2.5 stars up', () => {
    expect(findItems('Dune')).toMatchObject([
      { kind: 'read', rating: 3, finished_on: null, book: CATALOG_BOOK },
    ]);
  });

  it('matches a title with a subtitle and saves a to-read book', () => {
    expect(findItems('Sapiens')).toMatchObject([{ list: 'saved', book: CATALOG_BOOK }]);
  });

  it('matches an author without accents and dismisses an unfinished book', () => {
    expect(findItems('One Hundred Years of Solitude')).toMatchObject([
      { list: 'dismissed', book: CATALOG_BOOK },
    ]);
  });

  it('adds an own book when only the title matches', () => {
    expect(findItems('Beloved')).toMatchObject([
      { kind: 'read', rating: 4, book: { owner_id: id, authors: ['Example Author'] } },
    ]);
  });

  it('drops and reports a future date', () => {
    expect(findItems('Сад у реки')).toMatchObject([
      { kind: 'read', rating: 3, finished_on: null, book: { owner_id: id } },
    ]);
    expect(report.warnings).toEqual([
      {
        row_number: 7,
        title: 'Сад у реки',
        reason: 'The date read “2099/01/01” is in the future, so it was left out.',
      },
    ]);
  });

  it('skips an unknown shelf and names it', () => {
    expect(findItems('Jane Eyre')).toEqual([]);
    expect(report.skipped).toEqual([
      {
        row_number: 8,
        title: 'Jane Eyre',
        reason: 'The shelf “undecided” has no matching list in Tercet.',
      },
    ]);
  });

  it('saves a book that is being read', () => {
    expect(findItems('=1+1')).toMatchObject([{ list: 'saved', book: { owner_id: id } }]);
  });

  it('exports a title that looks like a formula as text', async () => {
    expect((await api.get('/export?format=csv')).text).toContain(",'=1+1,Example Author,");
  });
});

describe('a Goodreads file with 24 columns', async () => {
  const { report, findItems } = await importFixture('goodreads-24-columns');

  it('matches a title with a curly apostrophe', () => {
    expect(findItems("The Handmaid's Tale")).toMatchObject([
      { kind: 'read', rating: 4, finished_on: '2021-12-31', book: CATALOG_BOOK },
    ]);
  });

  it('drops and reports an unreadable date', () => {
    expect(findItems('The Hobbit')).toMatchObject([
      { kind: 'read', rating: null, finished_on: null, book: CATALOG_BOOK },
    ]);
    expect(report.warnings).toMatchObject([
      { row_number: 3, reason: expect.stringContaining('“########”') },
    ]);
  });

  it('skips a short row with its spreadsheet row number', () => {
    expect(report).toMatchObject({
      row_count: 3,
      matched_count: 2,
      skipped: [{ row_number: 4, title: 'A Row With Missing Fields' }],
    });
  });
});

describe('a StoryGraph file', async () => {
  const { report, findItems } = await importFixture('storygraph');

  it.each(['Neil Gaiman, Terry Pratchett', 'Terry Pratchett, Neil Gaiman'])(
    'matches the authors "%s"',
    async (authors) => {
      const { api } = await createReader();
      await postImport(
        api,
        readFixture('storygraph').replace('Neil Gaiman, Terry Pratchett', authors),
      );

      expect((await listLibrary(api))[0]).toMatchObject({
        kind: 'read',
        rating: 4,
        finished_on: '2025-02-10',
        book: { title: 'Good Omens', ...CATALOG_BOOK },
      });
    },
  );

  it('dismisses an unfinished book', () => {
    expect(findItems('Educated')).toMatchObject([{ list: 'dismissed', book: CATALOG_BOOK }]);
  });

  it('imports 4.75 stars as loved, with the last date read', () => {
    expect(findItems('Circe')).toMatchObject([
      { kind: 'loved', rating: 5, finished_on: '2024-03-20', book: CATALOG_BOOK },
    ]);
  });

  it('skips a row with an empty status', () => {
    expect(report.skipped).toEqual([
      { row_number: 5, title: 'Piranesi', reason: 'Its reading status is empty.' },
    ]);
  });
});

it.each(FIXTURE_NAMES)('changes nothing when %s is imported again', async (name) => {
  const { api, items } = await importFixture(name);
  const taste = (await api.get('/taste')).body;

  const { body } = await postImport(api, readFixture(name));

  expect(body).toMatchObject({ matched_count: 0, added_count: 0 });
  expect(await listLibrary(api)).toEqual(items);
  expect((await api.get('/taste')).body).toEqual(taste);
});

it('recommends none of the imported books', async () => {
  const { api, items } = await importFixture('goodreads-23-columns');
  await postImport(api, readFixture('goodreads-24-columns'));

  const { body } = await api.post('/sets?category=fiction');

  const importedIds = new Set(items.map((item) => item.book_id));
  expect(body.items.map(({ book }: { book: { id: string } }) => importedIds.has(book.id))).toEqual([
    false,
    false,
    false,
  ]);
});
