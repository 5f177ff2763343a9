import type { NeighborRow } from '../database/tables/book-neighbors.js';
import { listHighest } from '../recommendations/selection/ranking.js';
import { computeCovariances, type CovarianceRow } from './compute-covariances.js';
import {
  type BookLists,
  countCooccurrences,
  type CountedBook,
  countReaders,
  getExcessCount,
  MIN_SHARED_READERS,
  type SimilarityBook,
} from './count-readers.js';
import type { History } from './history.js';
import type { PairCounts } from './pair-counts.js';
import { solveLinearSystem } from './solve-linear-system.js';

// Pair counts take 2 * MAX_BOOK_COUNT ** 2 bytes: 450 MB.
const MAX_BOOK_COUNT = 15_000;

// Each category has its own quota, or fiction would displace every non-fiction neighbor.
const FICTION_NEIGHBOR_COUNT = 120;
const NONFICTION_NEIGHBOR_COUNT = 40;
const POPULARITY_EXPONENT = 0.3;

// Book Burst needs all pairs of the best-known books, the negatively correlated ones included.
const DENSE_BOOK_COUNT = 1500;

// Shrinks the lifts of a book with few readers.
const LIFT_SMOOTHING = 10;

// A history is a sample of what a reader has read, so the penalty grows with a book's variance.
const RIDGE_PENALTY_PER_READER = 4;
const RIDGE_PENALTY_BASE = 100;

const NO_COVARIANCES: CovarianceRow = { read_share: 0, covariances: new Float32Array() };

export function computeNeighbors(
  histories: readonly History<SimilarityBook>[],
  onProgress?: (doneCount: number, totalCount: number) => void,
): NeighborRow[] {
  const likedLists = histories.map((history) => history.likedBooks);
  const books = listMostLiked(likedLists);
  const covarianceRows = computeCovariances(
    histories.map((history) => history.readBooks),
    books.slice(0, DENSE_BOOK_COUNT),
  );
  const { countedBooks, pairs } = countCooccurrences(likedLists, books);
  const quotas = [true, false].map((isFiction) => ({
    count: isFiction ? FICTION_NEIGHBOR_COUNT : NONFICTION_NEIGHBOR_COUNT,
    books: countedBooks.filter(({ book }) => book.is_fiction === isFiction),
  }));

  return countedBooks.map((source) => {
    const neighbors = quotas
      .flatMap((quota) => selectNeighbors(source, quota.books, quota.count, pairs))
      .sort((left, right) => left.number - right.number);
    onProgress?.(source.number + 1, books.length);
    return {
      book_number: source.number,
      book_id: source.book.id,
      reader_count: source.readerCount,
      reader_share: source.readerShare,
      neighbor_numbers: Float32Array.from(neighbors, (other) => other.number),
      lifts: Float32Array.from(
        neighbors,
        (other) => getExcessCount(source, other, pairs) / (source.readerCount + LIFT_SMOOTHING),
      ),
      coefficients: fitCoefficients(source, neighbors, pairs),
      ...(covarianceRows[source.number] ?? NO_COVARIANCES),
    };
  });
}

function listMostLiked(likedLists: BookLists): SimilarityBook[] {
  return [...countReaders(likedLists)]
    .filter(([, readerCount]) => readerCount >= MIN_SHARED_READERS)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_BOOK_COUNT)
    .map(([book]) => book);
}

function selectNeighbors(
  source: CountedBook,
  books: readonly CountedBook[],
  count: number,
  pairs: PairCounts,
): CountedBook[] {
  const related = books.filter(
    (other) =>
      other !== source &&
      pairs.getCount(source.number, other.number) >= MIN_SHARED_READERS &&
      getExcessCount(source, other, pairs) > 0,
  );
  return listHighest(
    related,
    count,
    (other) => getExcessCount(source, other, pairs) / other.readerShare ** POPULARITY_EXPONENT,
  );
}

/**
 * Fits a ridge regression of `source` on its neighbors. Partial correlation is symmetric, so a
 * coefficient scaled by the ratio of reader counts also predicts the neighbor from `source`.
 */
function fitCoefficients(
  source: CountedBook,
  neighbors: readonly CountedBook[],
  pairs: PairCounts,
): Float32Array {
  const size = neighbors.length;
  const matrix = new Float64Array(size * size);
  neighbors.forEach((rowBook, row) => {
    neighbors.slice(0, row).forEach((columnBook, column) => {
      const covariance = getExcessCount(rowBook, columnBook, pairs);
      matrix[row * size + column] = covariance;
      matrix[column * size + row] = covariance;
    });
    const variance = rowBook.readerCount * (1 - rowBook.readerShare);
    matrix[row * size + row] =
      variance + RIDGE_PENALTY_PER_READER * rowBook.readerCount + RIDGE_PENALTY_BASE;
  });

  const targets = Float64Array.from(neighbors, (other) => getExcessCount(source, other, pairs));
  const solution = solveLinearSystem(matrix, targets);
  const scale = (1 + RIDGE_PENALTY_PER_READER) / source.readerCount;
  return Float32Array.from(
    neighbors,
    (other, index) => (solution[index] ?? 0) * other.readerCount * scale,
  );
}
