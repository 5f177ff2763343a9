import { and, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/database.js';
import { readBatches } from '../database/read-batches.js';
import { splitBatches } from '../database/split-batches.js';
import { bookNeighbors, type NeighborRow } from '../database/tables/book-neighbors.js';
import { books } from '../database/tables/books.js';
import { historyEntries } from '../database/tables/library.js';
import type { SimilarityBook } from './count-readers.js';
import type { BookIdentifiers } from './dataset-ratings.js';
import { type History, MIN_LIKED_RATING } from './history.js';

// Pairs grow with the square of a history, so one huge library must not dominate them.
const MAX_BOOKS_PER_READER = 500;
const READER_BATCH_SIZE = 2000;
const INSERT_BATCH_SIZE = 500;

export class SimilarityRepository {
  constructor(private readonly database: Database) {}

  listCatalogBooks(): Promise<(SimilarityBook & BookIdentifiers)[]> {
    const { id, is_fiction, goodreads_id, title, alternative_titles, authors } = books;
    return this.database.client
      .select({ id, is_fiction, goodreads_id, title, alternative_titles, authors })
      .from(books)
      .where(isNull(books.owner_id));
  }

  /** Returns the ids of each reader's latest catalog books. An unrated book counts as liked. */
  listHistories(): Promise<History<string>[]> {
    const { user_id, book_id, rating } = historyEntries;
    const isLiked = sql`${rating} IS NULL OR ${rating} >= ${MIN_LIKED_RATING}`;
    return readBatches<History<string> & { user_id: string }>((lastRow) =>
      this.database.client
        .select({
          user_id,
          readBooks: aggregateLatest(sql`${book_id}`),
          likedBooks: aggregateLatest(sql`CASE WHEN ${isLiked} THEN ${book_id} END`),
        })
        .from(historyEntries)
        .innerJoin(books, and(eq(books.id, book_id), isNull(books.owner_id)))
        .where(lastRow && gt(user_id, lastRow.user_id))
        .groupBy(user_id)
        .orderBy(user_id)
        .limit(READER_BATCH_SIZE),
    );
  }

  /** Swaps the table in one transaction. The API keeps reading the old rows until it commits. */
  replaceNeighbors(rows: readonly NeighborRow[]): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { client } = this.database;
      await client.execute(sql`LOCK TABLE ${bookNeighbors} IN EXCLUSIVE MODE`);
      await client.delete(bookNeighbors);
      for (const batch of splitBatches(rows, INSERT_BATCH_SIZE)) {
        await client.insert(bookNeighbors).values(batch);
      }
    });
  }
}

/** Aggregates the non-null values of `bookId` over a reader's latest history entries. */
function aggregateLatest(bookId: SQL): SQL<string[]> {
  const { created_at, id } = historyEntries;
  return sql`to_json(array_remove(
    (array_agg(${bookId} ORDER BY ${created_at} DESC, ${id}))[1:${MAX_BOOKS_PER_READER}], NULL))`;
}
