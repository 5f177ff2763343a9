import type { Category } from '../books/category.js';
import {
  type CatalogIndex,
  getSpecificity,
  type IndexedBook,
  sumKeyWeights,
} from '../recommendations/catalog-index/catalog-index.js';
import { listEligibleBooks } from '../recommendations/selection/eligibility.js';
import { findHighest } from '../recommendations/selection/ranking.js';
import type { Reader } from '../recommendations/selection/reader.js';
import { getTasteKeys } from '../taste/taste-weights.js';

export const CARD_COUNT = 20;
const POOL_SIZE = 300;

export interface CardRequest {
  catalog: CatalogIndex;
  reader: Reader;
  category: Category;
  skippedBooks: readonly IndexedBook[];
  dealtBooks: readonly IndexedBook[];
}

/** Returns the next cards: books that the reader is likely to know, spread over genres. */
export function selectCards(request: CardRequest): IndexedBook[] {
  const { catalog, reader, category, skippedBooks, dealtBooks } = request;
  const excluded = [...reader.signals.map(({ book }) => book), ...skippedBooks, ...dealtBooks];
  const pool = new Set(listEligibleBooks(catalog, category, excluded, []).slice(0, POOL_SIZE));
  const answers = [...reader.signals, ...skippedBooks.map((book) => ({ book, weight: -0.5 }))];
  const affinities = sumKeyWeights(
    catalog,
    answers
      .slice(0, 100)
      .flatMap(({ book, weight }) =>
        getTasteKeys(book).map((key): [string, number] => [
          key,
          weight * getSpecificity(catalog, key),
        ]),
      ),
  );
  const cards: IndexedBook[] = [];
  while (cards.length < CARD_COUNT) {
    const card = findHighest(
      pool,
      (book) =>
        Math.log1p(book.ratings_count ?? 0) +
        Math.tanh((affinities[book.index] ?? 0) / 15) -
        0.5 * cards.filter((earlier) => earlier.subjects[0] === book.subjects[0]).length,
    );
    if (!card) {
      break;
    }
    cards.push(card);
    pool.delete(card);
  }
  return cards;
}
