import type { Database } from '../database/database.js';
import { computeNeighbors } from './compute-neighbors.js';
import { buildDatasetHistory, matchDatasetBooks, readDatasetReaders } from './dataset-ratings.js';
import { resolveHistory } from './history.js';
import { SimilarityRepository } from './similarity.repository.js';

const RATING_PROGRESS_INTERVAL = 1_000_000;
const BOOK_PROGRESS_INTERVAL = 2000;

interface RebuildOptions {
  /** A goodbooks-10k directory, whose ratings add to the readers' own histories. */
  directory?: string;
  report: (message: string) => void;
}

/** Recomputes the similarity table and swaps it in. A failure leaves the old table in place. */
export async function rebuildSimilarity(
  database: Database,
  { directory, report }: RebuildOptions,
): Promise<void> {
  const similarity = new SimilarityRepository(database);
  const books = await similarity.listCatalogBooks();
  const booksById = new Map(books.map((book) => [book.id, book]));
  const histories = (await similarity.listHistories()).map((history) =>
    resolveHistory(history, booksById),
  );
  report(`Read the histories of ${histories.length} readers`);

  if (directory !== undefined) {
    const booksByDatasetId = await matchDatasetBooks(directory, books);
    report(`Matched ${booksByDatasetId.size} books of the dataset`);
    const readers = await readDatasetReaders(directory, (ratingCount) => {
      if (ratingCount % RATING_PROGRESS_INTERVAL === 0) {
        report(`Read ${ratingCount} ratings`);
      }
    });
    for (const reader of readers) {
      histories.push(buildDatasetHistory(reader, booksByDatasetId));
    }
  }

  report(`Counting the pairs of ${histories.length} readers`);
  const rows = computeNeighbors(histories, (doneCount, totalCount) => {
    if (doneCount % BOOK_PROGRESS_INTERVAL === 0) {
      report(`Computed the neighbors of ${doneCount} of ${totalCount} books`);
    }
  });
  await similarity.replaceNeighbors(rows);
  const pairCount = rows.reduce((sum, row) => sum + row.neighbor_numbers.length, 0);
  report(`Stored ${pairCount} neighbors of ${rows.length} books.`);
}
