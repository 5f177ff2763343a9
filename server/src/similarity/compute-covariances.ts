import type { NeighborRow } from '../database/tables/book-neighbors.js';
import {
  type BookLists,
  countCooccurrences,
  type CountedBook,
  MIN_SHARED_READERS,
  type SimilarityBook,
} from './count-readers.js';
import type { PairCounts } from './pair-counts.js';

export type CovarianceRow = Pick<NeighborRow, 'read_share' | 'covariances'>;

/** Returns, for each of `books`, the covariance of having read it with having read each other one. */
export function computeCovariances(
  readLists: BookLists,
  books: readonly SimilarityBook[],
): CovarianceRow[] {
  const { countedBooks, pairs } = countCooccurrences(readLists, books);
  return countedBooks.map((left) => ({
    read_share: left.readerShare,
    covariances: Float32Array.from(countedBooks, (right) => getCovariance(left, right, pairs)),
  }));
}

/** A pair of too few readers gets a substitute count that does not depend on the real one. */
function getCovariance(left: CountedBook, right: CountedBook, pairs: PairCounts): number {
  const expectedCount = left.readerCount * right.readerShare;
  const count = pairs.getCount(left.number, right.number);
  const publicCount =
    count >= MIN_SHARED_READERS ? count : Math.min(expectedCount, MIN_SHARED_READERS / 2);
  return ((publicCount - expectedCount) * left.readerShare) / left.readerCount;
}
