import { isSameAuthor, parseAuthorName } from '../books/author-name.js';
import { getAuthorKey, getTitleKey } from '../books/book-text.js';
import { buildInfoLink } from '../books/info-link.js';
import type { CatalogBook } from './catalog-book.js';
import { type BookPairs, pairBooks } from './pair-books.js';

/**
 * Returns one book per work. Readers' records refer to the ids in `storedIds`, so those are kept;
 * otherwise a work in both sources takes the bundled id. Merging a result again changes nothing.
 */
export function mergeCatalog(
  bundledBooks: readonly CatalogBook[],
  importedBooks: readonly CatalogBook[],
  storedIds: ReadonlySet<string> = new Set(),
): CatalogBook[] {
  const pairs = pairBooks(bundledBooks, importedBooks, storedIds);
  const authorNames = mapAuthorNames(bundledBooks, pairs);
  const seriesNames = mapSeriesNames(pairs);

  const mergedBooks = importedBooks.map((book) => {
    const authors = book.authors.map((name) => authorNames.get(getAuthorKey(name)) ?? name);
    const imported = {
      ...book,
      authors: [...new Set(authors)],
      info_link: buildInfoLink(book.title, authors),
      series_name: book.series_name && (seriesNames.get(book.series_name) ?? book.series_name),
    };
    const bundled = pairs.get(book);
    return bundled ? mergeBook(bundled, imported, storedIds) : imported;
  });
  const pairedBooks = new Set(pairs.values());
  return [...mergedBooks, ...bundledBooks.filter((book) => !pairedBooks.has(book))];
}

/** Maps author keys to the bundled spelling, since taste weights are keyed by the exact name. */
function mapAuthorNames(
  bundledBooks: readonly CatalogBook[],
  pairs: BookPairs,
): Map<string, string> {
  const names = new Map<string, string>();
  for (const [imported, bundled] of pairs) {
    const hasSoleAuthor = imported.authors.length === 1 && bundled.authors.length === 1;
    for (const name of imported.authors) {
      const bundledName = bundled.authors.find(
        (other) => hasSoleAuthor || isSameAuthor(parseAuthorName(name), parseAuthorName(other)),
      );
      if (bundledName) {
        names.set(getAuthorKey(name), bundledName);
      }
    }
  }
  for (const name of bundledBooks.flatMap((book) => book.authors)) {
    names.set(getAuthorKey(name), name);
  }
  return names;
}

/** Maps imported series names to the bundled ones, through the volumes that both sources have. */
function mapSeriesNames(pairs: BookPairs): Map<string, string> {
  const names = new Map<string, string>();
  for (const [imported, bundled] of pairs) {
    if (imported.series_name && bundled.series_name) {
      names.set(imported.series_name, bundled.series_name);
    }
  }
  return names;
}

function mergeBook(
  bundled: CatalogBook,
  imported: CatalogBook,
  storedIds: ReadonlySet<string>,
): CatalogBook {
  const series = bundled.series_name || imported.is_box_set ? bundled : imported;
  const titles = [...bundled.alternative_titles, imported.title, ...imported.alternative_titles];
  const titlesByKey = new Map(titles.map((title) => [getTitleKey(title), title]));
  titlesByKey.delete(getTitleKey(bundled.title));
  return {
    ...bundled,
    id: storedIds.has(imported.id) ? imported.id : bundled.id,
    alternative_titles: [...titlesByKey.values()],
    page_count: bundled.page_count ?? imported.page_count,
    published_year: bundled.published_year ?? imported.published_year,
    isbn13: bundled.isbn13 ?? imported.isbn13,
    series_name: series.series_name,
    series_index: series.series_index,
    avg_rating: imported.avg_rating,
    ratings_count: imported.ratings_count,
    is_rating_approximate: false,
    goodreads_id: imported.goodreads_id,
  };
}
