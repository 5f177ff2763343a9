import { createHash } from 'node:crypto';

import type { HistoryKind } from '../../library/history-values.js';
import type { DatasetReader } from '../../similarity/dataset-ratings.js';
import { computeVectors, type TasteVectors } from '../../taste/taste-weights.js';
import type { CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';
import { buildReader, type Reader } from '../selection/reader.js';

const GROUP_COUNT = 20;
const MIN_RATING_COUNT = 40;
const LOVED_RATING = 5;

export interface RatedBook {
  book: IndexedBook;
  rating: number;
}

export function isInGroup(reader: DatasetReader, group: number): boolean {
  return reader.userId % GROUP_COUNT === group;
}

/** Returns the rated catalog books of each reader of `group`, in a seeded random order. */
export function listEvaluationReaders(
  readers: readonly DatasetReader[],
  group: number,
  findBook: (datasetBookId: number) => IndexedBook | undefined,
): RatedBook[][] {
  return readers
    .filter((reader) => isInGroup(reader, group) && reader.ratings.length >= MIN_RATING_COUNT)
    .map(({ userId, bookIds, ratings }) => {
      const ratingsByBook = new Map<IndexedBook, RatedBook & { sortKey: number }>();
      bookIds.forEach((bookId, index) => {
        const book = findBook(bookId);
        const sortKey = createHash('sha1').update(`${userId}:${bookId}`).digest().readUInt32BE();
        if (book) {
          ratingsByBook.set(book, { book, rating: ratings[index] ?? 0, sortKey });
        }
      });
      return [...ratingsByBook.values()].sort((left, right) => left.sortKey - right.sortKey);
    });
}

export function getHistoryKind(rating: number): HistoryKind {
  return rating === LOVED_RATING ? 'loved' : 'read';
}

/** Returns the state of a reader whose history entries are `history`. */
export function simulateReader(
  catalog: CatalogIndex,
  history: readonly RatedBook[],
): { reader: Reader; vectors: TasteVectors } {
  const reader = buildReader(
    catalog,
    history.map(({ book, rating }) => ({
      kind: getHistoryKind(rating),
      rating,
      is_after_reset: true,
      book_ids: [book.id],
    })),
  );
  return { reader, vectors: computeVectors(reader.signals) };
}
