import { describe, expect, it } from 'vitest';

import { BookMatcher, type MatchableBook } from '../../src/imports/matching/book-matcher.js';

function buildBook(id: string, title: string, author: string, fields: Partial<MatchableBook> = {}) {
  const defaults = { isbn13: null, goodreads_id: null, series_name: null, series_index: null };
  return {
    id,
    title,
    authors: [author],
    alternative_titles: [],
    is_box_set: false,
    ...defaults,
    ...fields,
  };
}

function inSeries(series_name: string, series_index: number) {
  return { series_name, series_index };
}

const matcher = new BookMatcher([
  buildBook('emma', 'Emma', 'Jane Austen', { isbn13: '9780141439587', goodreads_id: '6969' }),
  buildBook('mistborn', 'Mistborn', 'Brandon Sanderson', inSeries('Mistborn', 1)),
  buildBook('saga-1', 'Saga', 'Brian K. Vaughan', inSeries('Saga', 1)),
  buildBook('saga-2', 'Saga', 'Brian K. Vaughan', inSeries('Saga', 2)),
  buildBook('caspian', 'Prince Caspian', 'C. S. Lewis', inSeries('Narnia', 4)),
  buildBook('march', 'March: Book One', 'John Lewis', inSeries('March', 1)),
  buildBook('year-one', 'Batman: Year One', 'Frank Miller'),
  buildBook('sapiens', 'Sapiens', 'Yuval Noah Harari'),
]);

const EMPTY_QUERY = { title: '', authors: [], contributors: [], isbn13: null, goodreads_id: null };

function findId(title: string, author: string) {
  return matcher.findBook({ ...EMPTY_QUERY, title, authors: [author] })?.id;
}

describe('BookMatcher', () => {
  it.each([{ isbn13: '9780141439587' }, { goodreads_id: '6969' }])(
    'matches %j alone',
    (identifier) => {
      expect(matcher.findBook({ ...EMPTY_QUERY, ...identifier })?.id).toBe('emma');
    },
  );

  it('matches an additional author', () => {
    const query = { title: 'Emma', authors: ['An Editor'], contributors: ['Jane Austen'] };

    expect(matcher.findBook({ ...EMPTY_QUERY, ...query })?.id).toBe('emma');
  });

  it.each([
    ['Emma (Penguin Classics)', 'Austen, Jane', 'emma'],
    ['Mistborn: The Final Empire (Mistborn, #1)', 'Brandon Sanderson', 'mistborn'],
    ['Mistborn: Anniversary Edition', 'Brandon Sanderson', 'mistborn'],
    ['March: Book One', 'John Lewis', 'march'],
    ['Saga (Saga, #2)', 'Brian Vaughan', 'saga-2'],
    ['Prince Caspian (Narnia, #2)', 'C.S. Lewis', 'caspian'],
  ])('matches %s by %s', (title, author, id) => {
    expect(findId(title, author)).toBe(id);
  });

  it.each([
    ['another author', 'Emma', 'Kaoru Mori'],
    ['a volume named after its series', 'Mistborn: The Well of Ascension', 'Brandon Sanderson'],
    ['another volume number', 'Mistborn: Secret History (Mistborn, #3.5)', 'Brandon Sanderson'],
    ['a missing volume', 'Saga (Saga, #3)', 'Brian K. Vaughan'],
    ['an adaptation', 'Emma (Classic Graphic Novels, #1)', 'Jane Austen'],
    ['a box set', 'Mistborn (Mistborn, #1-3)', 'Brandon Sanderson'],
    ['a title that fits two books', 'Saga', 'Brian K. Vaughan'],
    ['another subtitle', 'Batman: The Dark Knight Returns', 'Frank Miller'],
    ['a sequel to a standalone book', 'Sapiens: Pillars (Sapiens, #2)', 'Yuval Noah Harari'],
  ])('does not match %s', (_, title, author) => {
    expect(findId(title, author)).toBeUndefined();
  });
});
