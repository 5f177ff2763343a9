import { normalizeText } from '../../books/book-text.js';
import { SHELVES, STATUSES } from '../../exports/csv-format.js';
import type { ListName } from '../../library/book-records.js';
import type { RowIssue } from '../imports.schemas.js';
import {
  parseGoodreadsId,
  parseInteger,
  parseIsbn,
  parseNameList,
  parseRating,
} from './cell-values.js';
import { DateParser, type DateProblem } from './date-parser.js';
import type { ImportRow, RowBook, RowRecord } from './import-row.js';
import { readTable, type TableRow } from './read-table.js';

// The app shows every reason and warning to the reader unchanged.

const MAX_TITLE_LENGTH = 300;
const MAX_NAME_LENGTH = 200;
const MAX_NAME_COUNT = 20;
const MAX_QUOTED_LENGTH = 40;
const MAX_SHELVES_LENGTH = 2000;

const LISTS_BY_STATUS = new Map<string, ListName>([
  [STATUSES.history, 'history'],
  [STATUSES.saved, 'saved'],
  ['currently-reading', 'saved'],
  ['paused', 'saved'],
  [STATUSES.dismissed, 'dismissed'],
  ['dnf', 'dismissed'],
]);

const DATE_PROBLEMS: Record<DateProblem, string> = {
  unreadable: 'isn’t a date Tercet can read',
  ambiguous: 'could mean more than one day',
  future: 'is in the future',
};

export interface ParsedLibrary {
  rows: ImportRow[];
  skipped: RowIssue[];
}

/** Parses a Goodreads or StoryGraph file. `today` is the reader's ISO date. */
export function parseLibrary(file: Uint8Array, today: string): ParsedLibrary {
  const table = readTable(file);
  const dateCells = table
    .filter((row) => row.isAligned)
    .flatMap(({ values }) => [values.dateRead, values.dateAdded, values.dateListed]);
  const dateParser = new DateParser(dateCells, today);

  const library: ParsedLibrary = { rows: [], skipped: [] };
  for (const tableRow of table) {
    const row = parseRow(tableRow, dateParser);
    if ('reason' in row) {
      const title = truncateText(tableRow.values.title, MAX_TITLE_LENGTH);
      library.skipped.push({ row_number: tableRow.rowNumber, title, reason: row.reason });
    } else {
      library.rows.push(row);
    }
  }
  return library;
}

function parseRow(
  { rowNumber, values, isAligned }: TableRow,
  dateParser: DateParser,
): ImportRow | { reason: string } {
  if (!isAligned) {
    return { reason: 'Its cells don’t line up with the columns: some are missing or extra.' };
  }
  const list = LISTS_BY_STATUS.get(getShelfName(values.status));
  if (!list) {
    return {
      reason: values.status
        ? `The shelf ${quoteCell(values.status)} has no matching list in Tercet.`
        : 'Its reading status is empty.',
    };
  }
  const shelves = new Set(values.shelves.slice(0, MAX_SHELVES_LENGTH).split(',').map(getShelfName));
  const book = parseBook(values, shelves);
  if (
    book.title.length > MAX_TITLE_LENGTH ||
    [...book.authors, ...book.contributors].some((name) => name.length > MAX_NAME_LENGTH)
  ) {
    return { reason: 'Its title or author is too long.' };
  }
  return { rowNumber, book, ...parseRowRecords(values, list, shelves, dateParser) };
}

function parseBook(values: TableRow['values'], shelves: Set<string>): RowBook {
  const isOwnBook = shelves.has(SHELVES.ownBook);
  const authors = values.author ? [values.author] : parseNameList(values.authorList);
  const contributors = parseNameList(values.additionalAuthors).slice(0, MAX_NAME_COUNT);
  const isFiction = shelves.has(SHELVES.fiction);
  const isNonfiction = shelves.has(SHELVES.nonfiction) || shelves.has('nonfiction');
  return {
    title: values.title,
    authors: (isOwnBook ? [...authors, ...contributors] : authors).slice(0, MAX_NAME_COUNT),
    contributors,
    isbn13: parseIsbn(values.isbn13) ?? parseIsbn(values.isbn),
    goodreads_id: parseGoodreadsId(values.goodreadsId),
    is_fiction: isFiction === isNonfiction ? null : isFiction,
    page_count: parseInteger(values.pageCount, 1, 99_999),
    published_year:
      parseInteger(values.originalYear, -9999, 9999) ?? parseInteger(values.editionYear, 1, 9999),
    isOwnBook,
  };
}

function parseRowRecords(
  values: TableRow['values'],
  list: ListName,
  shelves: Set<string>,
  dateParser: DateParser,
): Pick<ImportRow, 'records' | 'warnings'> {
  const warnings: string[] = [];
  function parseDateCell(label: string, cell: string): string | null {
    if (!cell) {
      return null;
    }
    const result = dateParser.parseDate(cell);
    if ('date' in result) {
      return result.date;
    }
    const cause = DATE_PROBLEMS[result.problem];
    warnings.push(`The ${label} ${quoteCell(cell)} ${cause}, so it was left out.`);
    return null;
  }

  const rating = parseRating(values.rating);
  if (rating === undefined) {
    warnings.push(`The rating ${quoteCell(values.rating)} isn’t 1 to 5 stars, so it was left out.`);
  }
  if (list !== 'history') {
    if (rating) {
      warnings.push('The rating was left out, because the book isn’t marked as read.');
    }
    return {
      records: [{ list, addedOn: parseDateCell('date added', values.dateAdded) }],
      warnings,
    };
  }

  const finishedOn = parseDateCell('date read', values.dateRead);
  const addedOn = parseDateCell('date added', values.dateAdded) ?? finishedOn;
  const isLoved = shelves.has(SHELVES.loved) || (rating === 5 && !shelves.has(SHELVES.notLoved));
  const entry: RowRecord = {
    list,
    addedOn,
    kind: isLoved ? 'loved' : 'read',
    rating: rating ?? null,
    finished_on: finishedOn,
  };
  const otherList = (['saved', 'dismissed'] as const).find((name) => shelves.has(SHELVES[name]));
  if (!otherList) {
    return { records: [entry], warnings };
  }
  const listedOn = parseDateCell(`date ${otherList}`, values.dateListed) ?? addedOn;
  return { records: [entry, { list: otherList, addedOn: listedOn }], warnings };
}

/** Spells "To Read" and "to_read" as "to-read". */
function getShelfName(text: string): string {
  return normalizeText(text).replaceAll(' ', '-');
}

function quoteCell(cell: string): string {
  return `“${truncateText(cell, MAX_QUOTED_LENGTH)}”`;
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}
