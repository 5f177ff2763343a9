import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import type { CatalogBook } from '../../src/catalog/catalog-book.js';
import { CatalogService } from '../../src/catalog/catalog.service.js';
import { readGoodbooks } from '../../src/catalog/goodbooks/read-goodbooks.js';
import { books } from '../../src/database/tables/books.js';
import { buildBundledBook, type WorkFixture, writeGoodbooks } from '../support/catalog-fixtures.js';
import { startTestServer, type TestReader } from '../support/test-server.js';

const { database, guest, createReader } = await startTestServer();
const catalog = new CatalogService(database);

const BUNDLED = buildBundledBook();
const WORKS = [{ title: 'The Salt Orchard: A Novel (Tides, #1)' }, { title: 'Ebb (Tides, #2)' }];
const LOVED = { kind: 'loved', source: 'detail' };

async function importWorks(bundledBooks: CatalogBook[], works: WorkFixture[] = WORKS) {
  const importedBooks = await readGoodbooks(await writeGoodbooks(works));
  return catalog.updateCatalog(bundledBooks, importedBooks);
}

async function getSubjectWeights({ api }: TestReader) {
  return (await api.get('/taste').expect(200)).body.fiction.subjects;
}

async function countBlockedQueries() {
  const { rows } = await database.client.execute(
    sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

beforeEach(async () => {
  await database.client.delete(books);
});

describe('an import', () => {
  it('keeps the bundled id, synopsis, subjects and accolades, and replaces the rating', async () => {
    await catalog.updateCatalog([BUNDLED]);
    expect(await importWorks([BUNDLED])).toEqual({
      addedCount: 1,
      updatedCount: 1,
      unchangedCount: 0,
    });
    expect((await guest.get('/books/salt-orchard-venn').expect(200)).body).toMatchObject({
      title: 'The Salt Orchard',
      description: 'The bundled synopsis.',
      categories: ['Mystery', 'Gothic mystery', 'Family'],
      accolades: ['Edgar Award, 2002'],
      avg_rating: 4.3,
      ratings_count: 12_345,
      is_rating_approximate: false,
      series_name: 'Tides',
    });
  });

  it('writes nothing the second time', async () => {
    await importWorks([BUNDLED]);
    expect(await importWorks([BUNDLED])).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('is not undone by a later seed', async () => {
    await importWorks([BUNDLED]);
    expect(await catalog.updateCatalog([BUNDLED])).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('changes nothing if a write fails', async () => {
    await catalog.updateCatalog([BUNDLED]);
    await expect(importWorks([{ ...BUNDLED, page_count: -1 }])).rejects.toThrow();
    expect(await database.client.$count(books)).toBe(1);
  });

  it("leaves a reader's own book of the same title alone", async () => {
    const { api } = await createReader();
    const ownBook = (await api.post('/books').send({ title: 'Ebb', author: 'Mara Venn' })).body;
    await importWorks([]);
    await api.get(`/books/${String(ownBook.id)}`).expect(200, ownBook);
  });
});

describe('a seed', () => {
  it('keeps the id and the records of an imported book that is now bundled', async () => {
    await importWorks([]);
    const { api } = await createReader();
    await api.put('/history/goodreads-101').send(LOVED).expect(200);

    expect(await catalog.updateCatalog([BUNDLED])).toMatchObject({
      addedCount: 0,
      updatedCount: 1,
    });
    expect((await api.get('/history')).body.items).toMatchObject([
      { book: { id: 'goodreads-101', accolades: ['Edgar Award, 2002'], avg_rating: 4.3 } },
    ]);
    expect(await importWorks([BUNDLED])).toMatchObject({ addedCount: 0, updatedCount: 0 });
  });

  it('keeps a book that is no longer bundled', async () => {
    await catalog.updateCatalog([BUNDLED]);
    await catalog.updateCatalog([]);
    await guest.get('/books/salt-orchard-venn').expect(200);
  });

  it('adds each book once when two run at the same time', async () => {
    const changes = await Promise.all([
      catalog.updateCatalog([BUNDLED]),
      catalog.updateCatalog([BUNDLED]),
    ]);
    expect(changes.map(({ addedCount }) => addedCount).sort()).toEqual([0, 1]);
  });
});

describe('taste vectors', () => {
  const HORROR = { ...BUNDLED, categories: ['Horror'] };

  it.each([
    ['history', LOVED, 2],
    ['saved', {}, 0.5],
    ['dismissed', {}, -1.5],
  ])('follow the changed subjects of a book in %s', async (list, body, weight) => {
    await catalog.updateCatalog([BUNDLED]);
    const reader = await createReader();
    await reader.api.put(`/${list}/salt-orchard-venn`).send(body).expect(200);
    await catalog.updateCatalog([HORROR]);
    expect(await getSubjectWeights(reader)).toEqual([{ name: 'Horror', weight }]);
  });

  it('follow them for a record that is being written during the change', async () => {
    await catalog.updateCatalog([BUNDLED]);
    const reader = await createReader();
    const waitUntilBlocked = (count: number) =>
      vi.waitUntil(async () => (await countBlockedQueries()) === count, { timeout: 30_000 });

    // The table lock suspends the reader's write after it has read the previous subjects.
    let unlock = () => undefined as unknown;
    await new Promise<void>((onLocked) => {
      void database.runInTransaction(async () => {
        await database.client.execute(sql`LOCK TABLE record_clocks IN SHARE MODE`);
        await new Promise<void>((resolve) => {
          unlock = resolve;
          onLocked();
        });
      });
    });
    const write = Promise.resolve(
      reader.api.put('/history/salt-orchard-venn').send(LOVED).expect(200),
    );
    await waitUntilBlocked(1);
    const update = catalog.updateCatalog([HORROR]);
    await waitUntilBlocked(2);
    unlock();
    await Promise.all([write, update]);

    expect(await getSubjectWeights(reader)).toEqual([{ name: 'Horror', weight: 2 }]);
  });
});
