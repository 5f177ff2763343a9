import type { NeighborRow } from '../../database/tables/book-neighbors.js';

// The number of readers at which a book's co-occurrence data is half trusted.
const HALF_CONFIDENCE_READERS = 20;

/** A book's row of the similarity table, resolved against the catalog index. */
export interface Cooccurrence extends Pick<NeighborRow, 'lifts' | 'coefficients' | 'covariances'> {
  bookNumber: number;
  /** The shares of all readers who liked the book, and who read it. */
  likedShare: number;
  readShare: number;
  /** From 0 to 1: how far the data can replace an estimate from subjects and authors. */
  confidence: number;
  /** Indexes of `CatalogIndex.books`; -1 for a book that has left the catalog. */
  neighborIndexes: Int32Array;
}

/** Maps book ids to their co-occurrence data. A book without neighbors has none. */
export function resolveCooccurrences(
  rows: readonly NeighborRow[],
  findBookIndex: (bookId: string) => number | undefined,
): Map<string, Cooccurrence> {
  const indexesByNumber: (number | undefined)[] = [];
  for (const row of rows) {
    indexesByNumber[row.book_number] = findBookIndex(row.book_id);
  }
  return new Map(
    rows
      .filter((row) => row.neighbor_numbers.length > 0)
      .map((row) => [
        row.book_id,
        {
          bookNumber: row.book_number,
          likedShare: row.reader_share,
          readShare: row.read_share,
          confidence: row.reader_count / (row.reader_count + HALF_CONFIDENCE_READERS),
          neighborIndexes: new Int32Array(row.neighbor_numbers).map(
            (number) => indexesByNumber[number] ?? -1,
          ),
          lifts: row.lifts,
          coefficients: row.coefficients,
          covariances: row.covariances,
        },
      ]),
  );
}
