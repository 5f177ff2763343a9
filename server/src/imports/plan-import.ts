import { splitSeriesSuffix } from '../books/book-text.js';
import type { OwnBookRow } from '../books/books.repository.js';
import { buildOwnBook, MAX_OWN_BOOK_COUNT } from '../books/own-book.js';
import type { BookState } from '../library/apply-write.js';
import { type BookRecords, LIST_NAMES, type ListName } from '../library/book-records.js';
import type { ImportReport } from './imports.schemas.js';
import type { BookMatcher } from './matching/book-matcher.js';
import type { ImportRow, RowBook, RowRecord } from './parsing/import-row.js';
import type { ParsedLibrary } from './parsing/parse-library.js';

const LIST_LABELS: Record<ListName, string> = {
  history: 'Read',
  saved: 'Saved',
  dismissed: 'Dismissed',
};

/** A reader's Library before the import. */
export interface StoredLibrary {
  userId: string;
  statesByBookId: Map<string, BookState>;
  ownBookIds: Set<string>;
}

interface ResolvedRow extends ImportRow {
  bookId: string;
  /** Set unless the row is a catalog book. */
  ownBook?: OwnBookRow;
}

export interface ImportPlan {
  report: ImportReport;
  ownBooks: OwnBookRow[];
  /** At most one row per book, with only the records that are to be written. */
  rows: Pick<ResolvedRow, 'rowNumber' | 'bookId' | 'records'>[];
}

/** Decides what happens to every row. A dry run and a real run differ only in applying the plan. */
export function planImport(
  parsed: ParsedLibrary,
  matcher: BookMatcher,
  library: StoredLibrary,
): ImportPlan {
  const skipped = [...parsed.skipped];
  function skipRow({ rowNumber, book }: ImportRow, reason: string): void {
    skipped.push({ row_number: rowNumber, title: book.title, reason });
  }

  const resolvedRows: ResolvedRow[] = [];
  for (const row of parsed.rows) {
    const resolved = resolveBook(row.book, matcher, library);
    if ('reason' in resolved) {
      skipRow(row, resolved.reason);
    } else {
      resolvedRows.push({ ...row, ...resolved });
    }
  }

  const preferredRows = selectRowPerBook(resolvedRows);
  const rows: ResolvedRow[] = [];
  let ownBookCount = library.ownBookIds.size;
  for (const row of resolvedRows) {
    const preferredRow = preferredRows.get(row.bookId) ?? row;
    const stored = library.statesByBookId.get(row.bookId)?.records;
    const conflictingList = stored && findConflictingList(stored, row.records[0]);
    const isNewBook = row.ownBook !== undefined && !library.ownBookIds.has(row.bookId);
    if (preferredRow !== row) {
      skipRow(row, `The same book is in row ${preferredRow.rowNumber}.`);
    } else if (conflictingList) {
      skipRow(row, `Already in your Library, under ${LIST_LABELS[conflictingList]}.`);
    } else if (isNewBook && ownBookCount >= MAX_OWN_BOOK_COUNT) {
      const limit = MAX_OWN_BOOK_COUNT.toLocaleString('en-US');
      skipRow(row, `You’ve reached the limit of ${limit} books of your own.`);
    } else {
      ownBookCount += Number(isNewBook);
      rows.push(stored?.saved ? { ...row, records: [row.records[0]] } : row);
    }
  }

  const ownBooks = rows.flatMap((row) => row.ownBook ?? []);
  return { report: buildReport(rows, skipped), ownBooks, rows };
}

function resolveBook(
  book: RowBook,
  matcher: BookMatcher,
  library: StoredLibrary,
): Pick<ResolvedRow, 'bookId' | 'ownBook'> | { reason: string } {
  const match = book.isOwnBook ? undefined : matcher.findBook(book);
  if (match && hasRecords(library, match.id)) {
    return { bookId: match.id };
  }
  // The reader may have added the book before the catalog had it, and without its series suffix.
  const ownBook = toOwnBook(library.userId, book);
  const { title, suffix } = splitSeriesSuffix(book.title);
  const ownBooks = suffix ? [ownBook, toOwnBook(library.userId, { ...book, title })] : [ownBook];
  const storedBook = ownBooks.find(({ id }) => hasRecords(library, id));
  if (storedBook) {
    return { bookId: storedBook.id, ownBook: storedBook };
  }
  if (match) {
    return { bookId: match.id };
  }
  if (!book.title || book.authors.length === 0) {
    return { reason: `It has no ${book.title ? 'author' : 'title'}.` };
  }
  if ([book.title, ...book.authors].some((text) => text.includes('\uFFFD'))) {
    return { reason: 'Some letters of its title or author are garbled in the file.' };
  }
  return { bookId: ownBook.id, ownBook };
}

function toOwnBook(userId: string, book: RowBook): OwnBookRow {
  const { title, authors, isbn13, goodreads_id, is_fiction, page_count, published_year } = book;
  const details = { isbn13, goodreads_id, is_fiction, page_count, published_year };
  return buildOwnBook(userId, { title, authors, ...details });
}

function hasRecords(library: StoredLibrary, bookId: string): boolean {
  const state = library.statesByBookId.get(bookId);
  return LIST_NAMES.some((list) => state?.records[list]);
}

/** Of several editions of one book, selects the first of those that say the most. */
function selectRowPerBook(rows: readonly ResolvedRow[]): Map<string, ResolvedRow> {
  const rowsByBookId = new Map<string, ResolvedRow>();
  for (const row of rows) {
    const selectedRow = rowsByBookId.get(row.bookId);
    if (!selectedRow || getPriority(row.records[0]) > getPriority(selectedRow.records[0])) {
      rowsByBookId.set(row.bookId, row);
    }
  }
  return rowsByBookId;
}

function getPriority(record: RowRecord): number {
  return record.list === 'history' ? 1 + (record.rating ? 2 : 0) + (record.finished_on ? 1 : 0) : 0;
}

/** Marking a saved book read keeps the save. Every other combination would change a record. */
function findConflictingList(stored: BookRecords, record: RowRecord): ListName | undefined {
  return LIST_NAMES.find(
    (list) => stored[list] && !(list === 'saved' && record.list === 'history'),
  );
}

function buildReport(rows: readonly ResolvedRow[], skipped: ImportReport['skipped']): ImportReport {
  const matched = rows.filter((row) => !row.ownBook).map(describeRow);
  const added = rows.filter((row) => row.ownBook).map(describeRow);
  return {
    row_count: rows.length + skipped.length,
    matched_count: matched.length,
    added_count: added.length,
    matched,
    added,
    skipped: skipped.toSorted((left, right) => left.row_number - right.row_number),
    warnings: rows.flatMap(({ rowNumber, book, warnings }) =>
      warnings.map((reason) => ({ row_number: rowNumber, title: book.title, reason })),
    ),
  };
}

function describeRow({ rowNumber, book }: ImportRow): ImportReport['matched'][number] {
  return { row_number: rowNumber, title: book.title, authors: book.authors };
}
