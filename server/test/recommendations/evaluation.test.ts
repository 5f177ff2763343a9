import { describe, expect, it } from 'vitest';

import { evaluateRecommendations } from '../../src/recommendations/evaluation/evaluate-recommendations.js';
import { buildBundledBook } from '../support/catalog-fixtures.js';

// Books 0 to 49 are the most rated, and books 50 to 99 belong to another audience.
const books = Array.from({ length: 100 }, (_, index) =>
  buildBundledBook({
    id: `book-${index}`,
    authors: [`Author ${index}`],
    categories: ['Mystery'],
    ratings_count: 10_000 - index,
  }),
);

function buildReaders(userIds: number[], firstBookId: number, ratingCount = 50) {
  const bookIds = Array.from({ length: ratingCount }, (_, index) => firstBookId + index);
  return userIds.map((userId) => ({ userId, bookIds, ratings: bookIds.map(() => 5) }));
}

function listUserIds(count: number, group: number) {
  return Array.from({ length: count }, (_, index) => index * 20 + group);
}

function evaluate(datasetReaders: ReturnType<typeof buildReaders>) {
  const booksByDatasetId = new Map(books.entries());
  return evaluateRecommendations({ books, booksByDatasetId, datasetReaders, group: 1 });
}

const MAJORITY = buildReaders(listUserIds(90, 2), 0);
const HELD_OUT = buildReaders(listUserIds(12, 1), 50);

describe('evaluateRecommendations', () => {
  it('reports the hit rates of candidate sets and of both baselines', () => {
    const { sets } = evaluate([...MAJORITY, ...buildReaders(listUserIds(60, 3), 50), ...HELD_OUT]);

    expect(sets).toMatchObject({
      'fiction, 5 books: candidate sets': { readers: 12, taste: 1, 'out of order': 0 },
      'fiction, 5 books: whole catalog': { taste: 0 },
      'fiction, 5 books: most-liked book': { taste: 0 },
    });
  });

  it('does not train on the readers that it evaluates', () => {
    const { sets } = evaluate([...MAJORITY, ...HELD_OUT]);

    expect(sets['fiction, 20 books: candidate sets']?.taste).toBe(0);
  });

  it('refuses a dataset in which no held-out reader has 40 ratings', () => {
    expect(() => evaluate([...MAJORITY, ...buildReaders([1], 0, 39)])).toThrow(
      'No reader of group 1 has enough ratings',
    );
  });
});
