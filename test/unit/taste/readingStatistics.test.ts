import {
  computeCategoryShare,
  computeRatingDistribution,
  computeTotals,
  computeYearTotals,
} from '@/features/taste/readingStatistics';

import { createBook, DUNE, EMMA } from '../../support/books';
import { createHistoryItem } from '../../support/records';

const COSMOS = createBook('Cosmos', 'Carl Sagan', { is_fiction: false, page_count: 400 });
const OWN_BOOK = createBook('Diary', 'Example Author', { is_fiction: null, page_count: null });

test('a book without a page count adds a book and no pages', () => {
  const items = [createHistoryItem(COSMOS), createHistoryItem(OWN_BOOK)];

  expect(computeTotals(items)).toEqual({ bookCount: 2, pageCount: 400 });
});

describe('computeYearTotals', () => {
  test('lists the last five years and every earlier year with a finished book', () => {
    const items = [
      createHistoryItem(DUNE, { finished_on: '2026-01-01' }),
      createHistoryItem(COSMOS, { finished_on: '2026-12-31' }),
      createHistoryItem(EMMA, { finished_on: '2009-06-15' }),
    ];

    expect(computeYearTotals(items, 2026)).toEqual([
      { year: 2009, bookCount: 1, pageCount: 320 },
      { year: 2022, bookCount: 0, pageCount: 0 },
      { year: 2023, bookCount: 0, pageCount: 0 },
      { year: 2024, bookCount: 0, pageCount: 0 },
      { year: 2025, bookCount: 0, pageCount: 0 },
      { year: 2026, bookCount: 2, pageCount: 720 },
    ]);
  });

  test('does not count an undated book in the year it was added', () => {
    const items = [
      createHistoryItem(DUNE, { finished_on: '2026-03-01' }),
      createHistoryItem(EMMA, { created_at: '2026-03-01T12:00:00.000Z' }),
    ];

    expect(computeYearTotals(items, 2026).at(-1)).toEqual({
      year: 2026,
      bookCount: 1,
      pageCount: 320,
    });
  });

  test('is empty when no book has a finish date', () => {
    expect(computeYearTotals([createHistoryItem(DUNE)], 2026)).toEqual([]);
  });
});

describe('computeRatingDistribution', () => {
  test('counts and averages only the rated books', () => {
    const items = [5, 5, 2, null].map((rating) => createHistoryItem(DUNE, { rating }));

    expect(computeRatingDistribution(items)).toEqual({
      counts: [
        { rating: 5, bookCount: 2 },
        { rating: 4, bookCount: 0 },
        { rating: 3, bookCount: 0 },
        { rating: 2, bookCount: 1 },
        { rating: 1, bookCount: 0 },
      ],
      ratedCount: 3,
      average: 4,
    });
  });

  test('is null when no book is rated', () => {
    expect(computeRatingDistribution([createHistoryItem(DUNE, { kind: 'loved' })])).toBeNull();
  });
});

describe('computeCategoryShare', () => {
  test('leaves books of unknown category out of the percentage', () => {
    const items = [DUNE, EMMA, COSMOS, OWN_BOOK].map((book) => createHistoryItem(book));

    expect(computeCategoryShare(items)).toEqual({
      fictionCount: 2,
      nonfictionCount: 1,
      unknownCount: 1,
      fictionPercentage: 67,
    });
  });

  test('is null when no category is known', () => {
    expect(computeCategoryShare([createHistoryItem(OWN_BOOK)])).toBeNull();
  });
});
