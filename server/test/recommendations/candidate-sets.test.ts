import { describe, expect, it } from 'vitest';

import {
  listWidelyRead,
  selectCandidates,
} from '../../src/recommendations/selection/candidate-sets.js';
import { buildReader } from '../../src/recommendations/selection/reader.js';
import {
  type Audience,
  type BookFixture,
  buildCatalog,
  getIds,
  pickSet,
  type RecordFixtures,
} from './selection-fixtures.js';
import { buildBookRows } from './set-requests.js';

const LIKED_WITH_NORTH = buildBookRows('north', 6, ['Western']);
const LIKED_WITH_SOUTH = buildBookRows('south', 6, ['Western']);
const BOOKS = [
  { id: 'North', categories: ['Western', 'Family'] },
  { id: 'South', categories: ['Western'] },
  { id: 'bestseller', categories: ['Romance'], ratings_count: 5_000_000 },
  { id: 'same-subjects', categories: ['Western', 'Family'] },
  ...LIKED_WITH_NORTH,
  ...LIKED_WITH_SOUTH,
];
const AUDIENCES: Audience[] = [
  [200, ['North', ...getIds(LIKED_WITH_NORTH)]],
  [200, ['South', ...getIds(LIKED_WITH_SOUTH)]],
];

function pickTaste(records: RecordFixtures, books: BookFixture[] = BOOKS, audiences = AUDIENCES) {
  return pickSet(buildCatalog(books, audiences), records)[0];
}

describe('with co-occurrence data', () => {
  it("picks among the neighbors of the reader's books", () => {
    expect(pickTaste({ North: 'loved' })?.book_id).toBe('north-1');
  });

  it('lets the weights decide among equally likely books', () => {
    const books = BOOKS.map((book) =>
      book.id === 'north-4' ? { ...book, authors: ['Author of North'] } : book,
    );

    expect(pickTaste({ North: 'loved' }, books)).toMatchObject({ book_id: 'north-4', score: 4 });
  });

  it.each([['dismissed'], [1], [2]] as const)('counts %s against the neighbors', (record) => {
    expect(pickTaste({ North: 'read', South: 'read', 'north-6': record })?.book_id).toBe('south-1');
  });

  it('names the book that contributed most', () => {
    const audiences: Audience[] = [
      ...AUDIENCES,
      [100, ['South', ...getIds(LIKED_WITH_NORTH)]],
      [2000, []],
    ];

    expect(pickTaste({ South: 'saved', North: 'read' }, BOOKS, audiences)?.reason).toBe(
      'Because you read North',
    );
  });

  it('cites the readers of that book if the two share nothing else', () => {
    const books = BOOKS.map((book) =>
      book.id === 'North' ? { ...book, categories: ['Heist'] } : book,
    );

    expect(pickTaste({ North: 'loved' }, books)?.reason).toBe('Liked by readers of North');
  });

  it('names that book for the popular pick too', () => {
    const [pick] = pickSet(
      buildCatalog(BOOKS, AUDIENCES),
      { North: 'read' },
      { slots: ['popular'] },
    );

    expect(pick?.reason).toBe('Popular with readers of North');
  });

  it('offers a book without data whose subjects and author fit', () => {
    const recentBook = {
      id: 'recent',
      authors: ['Author of North'],
      categories: ['Western', 'Family'],
      ratings_count: null,
    };
    const diffuseAudiences = LIKED_WITH_NORTH.map(({ id }): Audience => [50, ['North', id]]);
    const audiences: Audience[] = [...diffuseAudiences, [5000, ['South']]];

    expect(pickTaste({ North: 'loved' }, [...BOOKS, recentBook], audiences)).toMatchObject({
      book_id: 'recent',
      reason: 'Because you loved North',
    });
  });
});

describe('a long history', () => {
  it('keeps the 100 newest records of each kind as evidence', () => {
    const rows = buildBookRows('book', 102, ['Western']);
    const group = { rating: null, is_after_reset: true };
    const { recentSignals } = buildReader(buildCatalog(rows), [
      { ...group, kind: 'loved', book_ids: getIds(rows.slice(0, 101)) },
      { ...group, kind: 'dismissed', book_ids: ['book-102'] },
    ]);

    expect(recentSignals.slice(99).map(({ book }) => book.id)).toEqual(['book-100', 'book-102']);
  });
});

describe("without co-occurrence data for the reader's books", () => {
  it('makes every eligible book a candidate', () => {
    expect(pickTaste({ North: 'loved' }, BOOKS, AUDIENCES.slice(1))?.book_id).toBe('same-subjects');
  });
});

describe('candidate sets', () => {
  const qualifiedIndexes = Int32Array.from({ length: 100 }, (_, index) => index);
  const risingLikelihoods = Float64Array.from(qualifiedIndexes, (index) => index / 100);
  const scores = new Float64Array(100);

  it('are the five likeliest books if the rule favors none', () => {
    expect([...selectCandidates({ qualifiedIndexes, scores }, risingLikelihoods)]).toEqual([
      95, 96, 97, 98, 99,
    ]);
  });

  it('omit a weaker book that the rule would pick', () => {
    const rule = { qualifiedIndexes, scores: scores.with(95, 1) };

    expect([...selectCandidates(rule, risingLikelihoods)]).toEqual([94, 96, 97, 98, 99]);
  });

  it('come from the most rated tenth for Popular', () => {
    expect([...listWidelyRead(qualifiedIndexes)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });
});
