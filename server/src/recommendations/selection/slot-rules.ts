import type { IndexedBook } from '../catalog-index/catalog-index.js';
import type { Slot } from '../slot.js';
import { findHighest } from './ranking.js';

const MIN_CRITICALLY_LOVED_RATINGS = 50;

/** Returns the books among which the rule of `slot` chooses. */
export function listQualifiedBooks(
  slot: Slot,
  books: readonly IndexedBook[],
  tasteScores: Float64Array,
): readonly IndexedBook[] {
  switch (slot) {
    case 'taste':
      return books;
    case 'popular': {
      const matches = books.filter((book) => (tasteScores[book.index] ?? 0) > 0);
      return matches.length > 0 ? matches : books;
    }
    case 'acclaimed': {
      const winners = books.filter(hasAccolades);
      return winners.length > 0 ? winners : books.filter(hasEnoughRatings);
    }
  }
}

/** Picks the book for `slot`. `candidates` are in catalog order, which breaks ties. */
export function applySlotRule(
  slot: Slot,
  candidates: readonly IndexedBook[],
  tasteScores: Float64Array,
): IndexedBook | undefined {
  return findHighest(listQualifiedBooks(slot, candidates, tasteScores), (book) => {
    if (slot === 'popular') {
      // Tenths of a star are integers, so equal products compare as equal.
      return (book.ratings_count ?? 0) * Math.round((book.avg_rating ?? 0) * 10);
    }
    if (slot === 'acclaimed' && !hasAccolades(book)) {
      return book.avg_rating ?? 0;
    }
    return tasteScores[book.index] ?? 0;
  });
}

export function getSlotLabel(slot: Slot, book: IndexedBook): string {
  if (slot === 'acclaimed') {
    return hasAccolades(book) ? 'Acclaimed' : 'Critically loved';
  }
  return slot === 'taste' ? 'Taste match' : 'Popular';
}

function hasAccolades(book: IndexedBook): boolean {
  return book.accolades.length > 0;
}

function hasEnoughRatings(book: IndexedBook): boolean {
  return book.avg_rating !== null && (book.ratings_count ?? 0) >= MIN_CRITICALLY_LOVED_RATINGS;
}
