import type { ListItem } from '@/offline/useLibrary';

type HistoryItem = ListItem<'history'>;

const RATINGS = [5, 4, 3, 2, 1];
const RECENT_YEAR_COUNT = 5;

export interface Totals {
  bookCount: number;
  pageCount: number;
}

export interface YearTotals extends Totals {
  year: number;
}

export interface RatingDistribution {
  /** From 5 stars down to 1. */
  counts: { rating: number; bookCount: number }[];
  ratedCount: number;
  average: number;
}

export interface CategoryShare {
  fictionCount: number;
  nonfictionCount: number;
  unknownCount: number;
  /** Of the books whose category is known, rounded to a whole number. */
  fictionPercentage: number;
}

/** A book without a page count adds no pages. */
export function computeTotals(items: readonly HistoryItem[]): Totals {
  const pageCount = items.reduce((sum, { book }) => sum + (book.page_count ?? 0), 0);
  return { bookCount: items.length, pageCount };
}

/**
 * Returns the recent years and every other year with a finished book, oldest first, or nothing if
 * no book has a finish date. The day a book was added says nothing about when it was read.
 */
export function computeYearTotals(
  items: readonly HistoryItem[],
  currentYear: number,
): YearTotals[] {
  const itemsByYear = new Map<number, HistoryItem[]>();
  for (const item of items) {
    if (!item.record.finished_on) continue;
    const year = Number(item.record.finished_on.slice(0, 4));
    const yearItems = itemsByYear.get(year) ?? [];
    yearItems.push(item);
    itemsByYear.set(year, yearItems);
  }
  if (itemsByYear.size === 0) return [];

  const recentYears = Array.from({ length: RECENT_YEAR_COUNT }, (_, index) => currentYear - index);
  return [...new Set([...recentYears, ...itemsByYear.keys()])]
    .sort((a, b) => a - b)
    .map((year) => ({ year, ...computeTotals(itemsByYear.get(year) ?? []) }));
}

export function countUndatedBooks(items: readonly HistoryItem[]): number {
  return items.filter(({ record }) => !record.finished_on).length;
}

export function countBooksWithoutPages(items: readonly HistoryItem[]): number {
  return items.filter(({ book }) => !book.page_count).length;
}

/** Returns null if no book is rated. */
export function computeRatingDistribution(
  items: readonly HistoryItem[],
): RatingDistribution | null {
  const ratings = items.flatMap(({ record }) => record.rating ?? []);
  if (ratings.length === 0) return null;
  return {
    counts: RATINGS.map((rating) => ({
      rating,
      bookCount: ratings.filter((value) => value === rating).length,
    })),
    ratedCount: ratings.length,
    average: ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length,
  };
}

/** Returns null if no book's category is known. */
export function computeCategoryShare(items: readonly HistoryItem[]): CategoryShare | null {
  const fictionCount = items.filter(({ book }) => book.is_fiction === true).length;
  const nonfictionCount = items.filter(({ book }) => book.is_fiction === false).length;
  const knownCount = fictionCount + nonfictionCount;
  if (knownCount === 0) return null;
  return {
    fictionCount,
    nonfictionCount,
    unknownCount: items.length - knownCount,
    fictionPercentage: Math.round((100 * fictionCount) / knownCount),
  };
}
