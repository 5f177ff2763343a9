import type { CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';
import type { Slot } from '../slot.js';
import { filterIndexes } from './filter-indexes.js';
import { findHighest } from './ranking.js';

const MIN_CRITICALLY_LOVED_RATINGS = 50;

/** What the rule of a slot makes of a list of books: it picks the highest score that qualifies. */
export interface SlotRule {
  qualifiedIndexes: Int32Array;
  scores: Float64Array;
}

export function getSlotRule(
  slot: Slot,
  bookIndexes: Int32Array,
  catalog: CatalogIndex,
  tasteScores: Float64Array,
): SlotRule {
  const { ratingProducts, accoladeCounts, averageRatings } = catalog.columns;
  if (slot === 'taste') {
    return { qualifiedIndexes: bookIndexes, scores: tasteScores };
  }
  if (slot === 'popular') {
    const matches = filterIndexes(bookIndexes, (index) => (tasteScores[index] ?? 0) > 0);
    return { qualifiedIndexes: matches.length > 0 ? matches : bookIndexes, scores: ratingProducts };
  }
  const winners = filterIndexes(bookIndexes, (index) => accoladeCounts[index] !== 0);
  if (winners.length > 0) {
    return { qualifiedIndexes: winners, scores: tasteScores };
  }
  return {
    qualifiedIndexes: filterIndexes(bookIndexes, (index) => hasEnoughRatings(catalog.books[index])),
    scores: averageRatings,
  };
}

/** Returns the index of the pick. Indexes are ascending, so catalog order breaks ties. */
export function applySlotRule({ qualifiedIndexes, scores }: SlotRule): number | undefined {
  return findHighest(qualifiedIndexes, (index) => scores[index] ?? 0);
}

export function getSlotLabel(slot: Slot, book: IndexedBook): string {
  if (slot === 'acclaimed') {
    return book.accolades.length > 0 ? 'Acclaimed' : 'Critically loved';
  }
  return slot === 'taste' ? 'Taste match' : 'Popular';
}

function hasEnoughRatings(book: IndexedBook | undefined): boolean {
  return book?.avg_rating != null && (book.ratings_count ?? 0) >= MIN_CRITICALLY_LOVED_RATINGS;
}
