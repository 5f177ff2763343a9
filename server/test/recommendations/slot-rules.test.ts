import { describe, expect, it } from 'vitest';

import { getBooks } from '../../src/recommendations/catalog-index/catalog-index.js';
import { listEligibleIndexes } from '../../src/recommendations/selection/eligibility.js';
import type { Slot } from '../../src/recommendations/slot.js';
import { type BookFixture, buildCatalog, getIds, pickSet } from './selection-fixtures.js';

const LOVED = { id: 'loved', authors: ['Favorite'], categories: ['Mystery', 'Noir'] };
const AWARD = ['Edgar Award, 1990'];

function pickSlot(slot: Slot, books: BookFixture[]) {
  return pickSet(buildCatalog([LOVED, ...books]), { loved: 'loved' }, { slots: [slot] })[0];
}

describe('taste slot', () => {
  it('picks the highest sum of subject and author weights', () => {
    const pick = pickSlot('taste', [
      { id: 'two-subjects', categories: ['Mystery', 'Noir'], ratings_count: 9000 },
      { id: 'with-author', categories: ['Mystery', 'Noir'], authors: ['Favorite'] },
    ]);

    expect(pick).toMatchObject({ book_id: 'with-author', score: 6, label: 'Taste match' });
  });

  it('breaks a tie by ratings count, then by id', () => {
    const books = [{ id: 'a', ratings_count: null }, { id: 'c' }, { id: 'b' }];

    expect(pickSlot('taste', books)?.book_id).toBe('b');
  });

  it("uses the other category's weights while its own are empty", () => {
    const catalog = buildCatalog([
      { id: 'novel', categories: ['War fiction', 'Grief'] },
      { id: 'a', categories: ['Memoir'] },
      { id: 'b', categories: ['Memoir', 'Grief'] },
    ]);

    const [pick] = pickSet(catalog, { novel: 'loved' }, { category: 'nonfiction' });
    expect(pick).toMatchObject({ book_id: 'b', score: 2 });
  });
});

describe('popular slot', () => {
  it('picks the highest ratings count times average among books that score above 0', () => {
    const pick = pickSlot('popular', [
      { id: 'unrelated', ratings_count: 90_000 },
      { id: 'most-rated', categories: ['Noir'], ratings_count: 1000, avg_rating: 3 },
      { id: 'best-product', categories: ['Noir'], ratings_count: 900, avg_rating: 4 },
    ]);

    expect(pick).toMatchObject({ book_id: 'best-product', label: 'Popular' });
  });

  it('uses all books if none scores above 0', () => {
    const books = [{ id: 'a' }, { id: 'b', ratings_count: 90_000 }];

    expect(pickSlot('popular', books)?.book_id).toBe('b');
  });
});

describe('acclaimed slot', () => {
  it('picks the award winner with the highest taste score', () => {
    const pick = pickSlot('acclaimed', [
      { id: 'no-award', categories: ['Mystery', 'Noir'] },
      { id: 'unrelated-winner', accolades: AWARD, ratings_count: 90_000 },
      { id: 'related-winner', accolades: AWARD, categories: ['Noir'] },
    ]);

    expect(pick).toMatchObject({ book_id: 'related-winner', label: 'Acclaimed' });
  });

  it('falls back to the highest average with at least 50 ratings', () => {
    const pick = pickSlot('acclaimed', [
      { id: 'few-ratings', avg_rating: 5, ratings_count: 49 },
      { id: 'best-average', avg_rating: 4.5, ratings_count: 50 },
      { id: 'related', categories: ['Noir'] },
    ]);

    expect(pick).toMatchObject({ book_id: 'best-average', label: 'Critically loved' });
  });

  it('stays empty if no book has an award or 50 ratings', () => {
    expect(pickSlot('acclaimed', [{ id: 'a', ratings_count: 49 }])).toBeUndefined();
  });
});

describe('authors of a set', () => {
  const SAME_AUTHOR = ['a', 'b', 'c'].map((id) => ({ id, authors: ['Favorite'] }));

  it.each([
    ['differ where the catalog allows', [{ id: 'd' }, { id: 'e' }], ['a', 'd', 'e']],
    ['repeat where it does not', [], ['a', 'b', 'c']],
  ])('%s', (_, otherBooks, expectedIds) => {
    const picks = pickSet(buildCatalog([LOVED, ...SAME_AUTHOR, ...otherBooks]), { loved: 'loved' });

    expect(picks.map((pick) => pick.book_id)).toEqual(expectedIds);
  });
});

describe('series', () => {
  const catalog = buildCatalog([
    ...[0, 1, 2, 2.5, 3, 4].map((series_index) => ({
      id: String(series_index),
      series_name: 'Saga',
      series_index,
    })),
    { id: 'box-set', series_name: 'Saga', is_box_set: true },
  ]);

  it.each([
    ['only volume 1 to a new reader', [], ['1']],
    ['the next volume, the prequel and the novella after volume 1', ['1'], ['0', '2', '2.5']],
    ['the volume after the highest read', ['3'], ['4']],
    ['volume 1 after only the prequel', ['0'], ['1']],
    ['volume 2 although a later novella is read', ['1', '2.5'], ['0', '2']],
    ['nothing after the last volume', ['4'], []],
  ])('offers %s', (_, readIds: string[], expectedIds) => {
    const readBooks = catalog.books.filter((book) => readIds.includes(book.id));
    const indexes = listEligibleIndexes(catalog, 'fiction', readBooks, readBooks);

    expect(getIds(getBooks(catalog, indexes))).toEqual(expectedIds);
  });

  it('does not count a saved volume as read', () => {
    expect(pickSet(catalog, { 1: 'saved' })).toEqual([]);
  });
});
