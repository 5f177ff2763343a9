import fc from 'fast-check';
import { expect, it } from 'vitest';

import { CATEGORIES } from '../../src/books/category.js';
import { type Audience, buildCatalog, pickSet } from './selection-fixtures.js';

const idArbitrary = fc.nat(29).map((number) => `book-${number}`);

const bookArbitrary = fc.record({
  id: idArbitrary,
  authors: fc.subarray(['A', 'B', 'C', 'D', 'E'], { minLength: 1, maxLength: 2 }),
  categories: fc.subarray(['Fantasy', 'Memoir', 'Grief', 'Family']),
  avg_rating: fc.option(fc.integer({ min: 1, max: 5 })),
  ratings_count: fc.option(fc.nat(200)),
  accolades: fc.subarray(['Hugo Award, 2001']),
  series_name: fc.constantFrom(null, null, 'Saga'),
  series_index: fc.constantFrom(0.5, 1, 2, 3),
  is_box_set: fc.constantFrom(false, false, false, true),
});

const scenarioArbitrary = fc.record({
  books: fc.uniqueArray(bookArbitrary, { selector: (book) => book.id, maxLength: 30, size: 'max' }),
  audiences: fc.array<Audience>(fc.tuple(fc.nat(30), fc.array(idArbitrary)), { maxLength: 4 }),
  records: fc.dictionary(
    idArbitrary,
    fc.constantFrom(...(['loved', 'read', 'saved', 'dismissed', 1, 5] as const)),
  ),
  shownIds: fc.array(idArbitrary),
  category: fc.constantFrom(...CATEGORIES),
});

const scenarios = fc.sample(scenarioArbitrary, { seed: 7, numRuns: 500 }).map((scenario) => {
  const catalog = buildCatalog(scenario.books, scenario.audiences);
  const picks = pickSet(catalog, scenario.records, scenario);
  return {
    ...scenario,
    pickedBooks: picks.flatMap((pick) => catalog.booksById.get(pick.book_id) ?? []),
  };
});

it('generates full sets, with and without co-occurrence data', () => {
  const fullSets = scenarios.filter(({ pickedBooks }) => pickedBooks.length === 3);
  const withData = fullSets.filter(({ pickedBooks }) => pickedBooks[0]?.cooccurrence);

  expect(withData.length).toBeGreaterThan(20);
  expect(fullSets.length - withData.length).toBeGreaterThan(20);
});

it('never picks a book twice', () => {
  expect(
    scenarios.filter(({ pickedBooks }) => new Set(pickedBooks).size < pickedBooks.length),
  ).toEqual([]);
});

it('never picks a recorded book, a recently shown book or a box set', () => {
  const violations = scenarios.filter(({ pickedBooks, records, shownIds }) =>
    pickedBooks.some((book) => book.id in records || shownIds.includes(book.id) || book.is_box_set),
  );

  expect(violations).toEqual([]);
});

it('never picks from the other category', () => {
  const violations = scenarios.filter(({ pickedBooks, category }) =>
    pickedBooks.some((book) => book.categories.includes('Fantasy') !== (category === 'fiction')),
  );

  expect(violations).toEqual([]);
});
