// The Goodreads CSV layout, which exports write and imports read.

import type { ListName } from '../library/book-records.js';

/** The columns of a Goodreads export, in order, and one of Tercet's. */
export const CSV_COLUMNS = {
  goodreadsId: 'Book Id',
  title: 'Title',
  author: 'Author',
  sortedAuthor: 'Author l-f',
  additionalAuthors: 'Additional Authors',
  isbn: 'ISBN',
  isbn13: 'ISBN13',
  rating: 'My Rating',
  publisher: 'Publisher',
  binding: 'Binding',
  pageCount: 'Number of Pages',
  editionYear: 'Year Published',
  originalYear: 'Original Publication Year',
  dateRead: 'Date Read',
  dateAdded: 'Date Added',
  shelves: 'Bookshelves',
  shelfPositions: 'Bookshelves with positions',
  status: 'Exclusive Shelf',
  review: 'My Review',
  spoiler: 'Spoiler',
  notes: 'Private Notes',
  readCount: 'Read Count',
  ownedCopies: 'Owned Copies',
  /** The date of a read book's save or dismissal, for which Goodreads has no column. */
  dateListed: 'Date Saved or Dismissed',
};

/** The `Exclusive Shelf` of each list. */
export const STATUSES: Record<ListName, string> = {
  history: 'read',
  saved: 'to-read',
  dismissed: 'did-not-finish',
};

/** The `Bookshelves` that carry what the other columns cannot. */
export const SHELVES = {
  loved: 'loved',
  notLoved: 'not-loved',
  saved: 'saved',
  dismissed: 'dismissed',
  ownBook: 'tercet-own-book',
  fiction: 'fiction',
  nonfiction: 'non-fiction',
};

// Leading apostrophes are matched too, so that the escape is reversible for a text such as '=1.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to a text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
