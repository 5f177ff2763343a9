import { tzOffset } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';

import type { BookRow } from '../database/tables/books.js';
import { type BookRecords, LIST_NAMES, type ListName } from '../library/book-records.js';
import { CSV_COLUMNS, escapeFormula, SHELVES, STATUSES } from './csv-format.js';
import type { ExportedBook, ExportedLists } from './exports.repository.js';

type CsvRow = Partial<Record<keyof typeof CSV_COLUMNS, string | number | null>>;

interface LibraryBook {
  book: ExportedBook;
  records: Partial<BookRecords>;
  /** The first of the book's lists, which becomes its exclusive shelf. */
  list: ListName;
  addedAt: Date;
}

const MS_PER_MINUTE = 60_000;

/** Writes one row per book, newest first, with dates in `timeZone`. */
export function formatLibraryCsv(lists: ExportedLists, timeZone: string): string {
  const rows = groupByBook(lists)
    .sort((left, right) => right.addedAt.getTime() - left.addedAt.getTime())
    .map((item) => toCsvRow(item, timeZone));
  return stringify(rows, {
    // Excel reads a file without a byte order mark in a legacy encoding.
    bom: true,
    header: true,
    columns: CSV_COLUMNS,
    // A spreadsheet may split on these too, and start a cell with the text that follows.
    quoted_match: /[;\t]/,
  });
}

function groupByBook(lists: ExportedLists): LibraryBook[] {
  const itemsByBookId = new Map<string, LibraryBook>();
  for (const list of LIST_NAMES) {
    for (const { book, ...record } of lists[list]) {
      const item = itemsByBookId.get(book.id) ?? {
        book,
        records: {},
        list,
        addedAt: record.created_at,
      };
      itemsByBookId.set(book.id, { ...item, records: { ...item.records, [list]: record } });
    }
  }
  return [...itemsByBookId.values()];
}

function toCsvRow({ book, records, list, addedAt }: LibraryBook, timeZone: string): CsvRow {
  const { history, saved, dismissed } = records;
  const [author = '', ...additionalAuthors] = book.authors;
  const secondRecord = history && (saved ?? dismissed);
  return {
    goodreadsId: book.goodreads_id,
    title: escapeFormula(formatTitle(book)),
    author: escapeFormula(author),
    additionalAuthors: escapeFormula(additionalAuthors.join(', ')),
    // Goodreads' own notation, without which a spreadsheet rounds the number.
    isbn13: book.isbn13 && `="${book.isbn13}"`,
    rating: history?.rating ?? 0,
    pageCount: book.page_count,
    originalYear: book.published_year,
    dateRead: history?.finished_on?.replaceAll('-', '/'),
    dateAdded: formatDate(addedAt, timeZone),
    shelves: getShelves(book, records).join(', '),
    status: STATUSES[list],
    readCount: history ? 1 : 0,
    ownedCopies: 0,
    dateListed: secondRecord && formatDate(secondRecord.created_at, timeZone),
  };
}

function formatTitle({
  title,
  series_name,
  series_index,
}: Pick<BookRow, 'title' | 'series_name' | 'series_index'>): string {
  return series_name && series_index !== null
    ? `${title} (${series_name}, #${series_index})`
    : title;
}

function getShelves(
  book: ExportedBook,
  { history, saved, dismissed }: Partial<BookRecords>,
): string[] {
  const isOwnBook = book.owner_id !== null;
  return [
    history?.kind === 'loved' && SHELVES.loved,
    history?.kind === 'read' && history.rating === 5 && SHELVES.notLoved,
    history && saved && SHELVES.saved,
    history && dismissed && SHELVES.dismissed,
    isOwnBook && SHELVES.ownBook,
    isOwnBook && book.is_fiction === true && SHELVES.fiction,
    isOwnBook && book.is_fiction === false && SHELVES.nonfiction,
  ].filter((shelf) => typeof shelf === 'string');
}

function formatDate(time: Date, timeZone: string): string {
  const localTime = new Date(time.getTime() + tzOffset(timeZone, time) * MS_PER_MINUTE);
  return localTime.toISOString().slice(0, 10).replaceAll('-', '/');
}
