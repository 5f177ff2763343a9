import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { profiles } from '../../src/database/tables/accounts.js';
import { bookNeighbors } from '../../src/database/tables/book-neighbors.js';
import { historyEntries } from '../../src/database/tables/library.js';
import { rebuildSimilarity } from '../../src/similarity/rebuild-similarity.js';
import { getIds } from '../recommendations/selection-fixtures.js';
import { writeGoodbooks } from '../support/catalog-fixtures.js';
import { startTestServer } from '../support/test-server.js';

const { database, guest, createReader, insertBooks } = await startTestServer();
// The books share no subject or author, so only co-occurrence can relate them.
await insertBooks([
  { id: 'first', categories: ['Western'], goodreads_id: '101' },
  { id: 'second', categories: ['Romance'], title: 'The Salt Orchard', authors: ['Mara Venn'] },
  { id: 'third', categories: ['Horror'] },
]);

beforeEach(async () => {
  await database.client.delete(profiles);
  await database.client.delete(bookNeighbors);
});

async function addReaders(count: number, bookIds: string[], rating: number | null = null) {
  for (let index = 0; index < count; index++) {
    const { id } = await createReader();
    await database.client.insert(historyEntries).values(
      bookIds.map((book_id) => ({
        user_id: id,
        book_id,
        rating,
        kind: 'read' as const,
        source: 'detail' as const,
      })),
    );
  }
}

async function writeDataset(ratingLines: string[]) {
  const directory = await writeGoodbooks([{ title: 'First' }, { title: 'The Salt Orchard' }]);
  await writeFile(
    join(directory, 'ratings.csv'),
    ['user_id,book_id,rating', ...ratingLines, ''].join('\n'),
  );
  return directory;
}

function buildRatings(readerCount: number) {
  return Array.from({ length: readerCount }).flatMap((_, index) => [
    `${index},1,5`,
    `${index},2,4`,
  ]);
}

function rebuild(directory?: string) {
  return rebuildSimilarity(database, { directory, report: () => undefined });
}

async function getSimilarIds() {
  return getIds((await guest.get('/books/first/similar').expect(200)).body.items);
}

describe("from readers' histories", () => {
  it('relates two books that 10 readers share, in the running API', async () => {
    await addReaders(10, ['first', 'second']);
    expect(await getSimilarIds()).toEqual([]);

    await rebuild();
    expect(await getSimilarIds()).toEqual(['second']);
  });

  it('stores the same table whether 1 or 9 readers share a pair', async () => {
    const tables = [];
    for (const sharedCount of [1, 9]) {
      await database.client.delete(profiles);
      await addReaders(sharedCount, ['first', 'second']);
      await addReaders(11 - sharedCount, ['first']);
      await addReaders(10 - sharedCount, ['second']);
      await addReaders(sharedCount, ['third']);
      await rebuild();
      tables.push(
        await database.client.select().from(bookNeighbors).orderBy(bookNeighbors.book_number),
      );
    }

    expect(tables[0]?.map((row) => row.neighbor_numbers.length)).toEqual([0, 0]);
    expect(tables[1]).toEqual(tables[0]);
  });

  it('does not relate books that their readers rated 3 stars', async () => {
    await addReaders(10, ['first', 'second'], 3);
    await rebuild();

    expect(await getSimilarIds()).toEqual([]);
  });

  it("ignores readers' own books", async () => {
    await insertBooks([{ id: 'own', owner_id: (await createReader()).id }]);
    await addReaders(10, ['own']);
    await rebuild();

    expect(await database.client.$count(bookNeighbors)).toBe(0);
  });

  it('forgets a pair once its readers are deleted', async () => {
    await addReaders(10, ['first', 'second']);
    await rebuild();
    await database.client.delete(profiles);
    await rebuild();

    expect(await getSimilarIds()).toEqual([]);
  });
});

describe('with a dataset', () => {
  it('adds its readers, matching books by Goodreads id or by title and author', async () => {
    await addReaders(5, ['first', 'second']);
    await rebuild(await writeDataset(buildRatings(5)));

    expect(await getSimilarIds()).toEqual(['second']);
  });

  it('counts a reader with repeated ratings once', async () => {
    await rebuild(await writeDataset([...buildRatings(9), ...buildRatings(9)]));

    expect(await getSimilarIds()).toEqual([]);
  });

  it.each([
    [['1,1,6'], /ratings\.csv:2: Expected two integer ids and a rating from 1 to 5/],
    [['1,1,5', '1,2'], /ratings\.csv:3: Expected two integer ids/],
    [[], /ratings\.csv: The file has no ratings/],
  ])('keeps the old table if the ratings are %j', async (lines, expectedError) => {
    await rebuild(await writeDataset(buildRatings(10)));

    await expect(rebuild(await writeDataset(lines))).rejects.toThrow(expectedError);
    expect(await getSimilarIds()).toEqual(['second']);
  });
});
