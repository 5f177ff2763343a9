import getEditDistance from 'damerau-levenshtein';

import { parseAuthorName } from '../books/author-name.js';
import { getTitleKey, splitSubtitle } from '../books/book-text.js';
import { WorkIndex, type WorkMatch } from '../books/work-index.js';
import type { CatalogBook } from './catalog-book.js';

/** Maps each imported book to the bundled record of the same work. */
export type BookPairs = Map<CatalogBook, CatalogBook>;

const SAME_ID_DISTANCE = -1;
const SAME_YEAR_DISTANCE = 3;
const MIN_TITLE_SIMILARITY = 0.75;

/** Pairs one to one: first by id, then by the closest title, then by the most ratings. */
export function pairBooks(
  bundledBooks: readonly CatalogBook[],
  importedBooks: readonly CatalogBook[],
  storedIds: ReadonlySet<string>,
): BookPairs {
  const findMatches = createMatcher(importedBooks);
  const candidates = bundledBooks
    .flatMap((bundled) => findMatches(bundled).map((match) => ({ bundled, ...match })))
    // Two stored books stay separate, since readers may have records on both.
    .filter(
      ({ bundled, work }) =>
        bundled.id === work.id || !storedIds.has(bundled.id) || !storedIds.has(work.id),
    )
    .sort(
      (left, right) =>
        left.distance - right.distance ||
        (right.work.ratings_count ?? 0) - (left.work.ratings_count ?? 0),
    );

  const pairs: BookPairs = new Map();
  const pairedBooks = new Set<CatalogBook>();
  for (const { bundled, work } of candidates) {
    if (!pairs.has(work) && !pairedBooks.has(bundled)) {
      pairs.set(work, bundled);
      pairedBooks.add(bundled);
    }
  }
  return pairs;
}

function createMatcher(
  importedBooks: readonly CatalogBook[],
): (bundled: CatalogBook) => WorkMatch<CatalogBook>[] {
  const index = new WorkIndex(importedBooks);
  const booksById = new Map(importedBooks.map((book) => [book.id, book]));
  const booksBySurname = new Map<string, CatalogBook[]>();
  for (const book of importedBooks) {
    for (const surname of getSurnames(book)) {
      booksBySurname.set(surname, [...(booksBySurname.get(surname) ?? []), book]);
    }
  }

  return (bundled) => {
    const sameBook = booksById.get(bundled.id);
    if (sameBook) {
      return [{ work: sameBook, distance: SAME_ID_DISTANCE }];
    }
    const similarBooks = getSurnames(bundled)
      .flatMap((surname) => booksBySurname.get(surname) ?? [])
      .filter((work) => isSameYearVariant(bundled, work))
      .map((work) => ({ work, distance: SAME_YEAR_DISTANCE }));
    return [...index.findMatches(bundled), ...similarBooks];
  };
}

function getSurnames(book: CatalogBook): string[] {
  return book.authors.map((name) => parseAuthorName(name).surname);
}

/** With surname and year equal, "Ivan Ilych" is "Ivan Ilyich" and "Jim" may be "James". */
function isSameYearVariant(bundled: CatalogBook, imported: CatalogBook): boolean {
  if (bundled.published_year !== imported.published_year || imported.is_box_set) {
    return false;
  }
  if (bundled.series_name && imported.series_name) {
    return (
      bundled.series_index === imported.series_index &&
      getTitleKey(bundled.series_name) === getTitleKey(imported.series_name)
    );
  }
  const { mainTitle, isDerivedWork } = splitSubtitle(imported.title);
  const { similarity } = getEditDistance(getTitleKey(bundled.title), getTitleKey(mainTitle));
  return !isDerivedWork && similarity >= MIN_TITLE_SIMILARITY;
}
