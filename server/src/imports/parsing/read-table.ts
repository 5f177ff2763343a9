import { getTitleKey } from '../../books/book-text.js';
import { CSV_COLUMNS, unescapeFormula } from '../../exports/csv-format.js';
import { createFileLimitError, createInvalidFileError } from '../import-errors.js';
import { type CsvRecord, parseRecords } from './csv-records.js';

const MAX_ROW_COUNT = 20_000;
/** Bounds the work spent on blank rows, which do not count toward MAX_ROW_COUNT. */
const MAX_ROW_NUMBER = 100_000;
const HEADER_SEARCH_LENGTH = 4000;
const REQUIRED_COLUMN_COUNT = 3;
const DELIMITERS = [',', ';', '\t'];

/** The header names of each field, in Goodreads and StoryGraph files. */
const HEADER_NAMES = {
  title: [CSV_COLUMNS.title],
  author: [CSV_COLUMNS.author],
  authorList: ['Authors'],
  additionalAuthors: [CSV_COLUMNS.additionalAuthors],
  goodreadsId: [CSV_COLUMNS.goodreadsId],
  isbn: [CSV_COLUMNS.isbn, 'ISBN/UID'],
  isbn13: [CSV_COLUMNS.isbn13],
  status: [CSV_COLUMNS.status, 'Read Status'],
  shelves: [CSV_COLUMNS.shelves, 'Tags'],
  rating: [CSV_COLUMNS.rating, 'Star Rating'],
  dateRead: [CSV_COLUMNS.dateRead, 'Last Date Read'],
  dateAdded: [CSV_COLUMNS.dateAdded],
  dateListed: [CSV_COLUMNS.dateListed],
  pageCount: [CSV_COLUMNS.pageCount],
  editionYear: [CSV_COLUMNS.editionYear],
  originalYear: [CSV_COLUMNS.originalYear],
};

type Field = keyof typeof HEADER_NAMES;

export interface TableRow {
  rowNumber: number;
  /** Empty for a column that the file or the row lacks. */
  values: Record<Field, string>;
  /** False if the row ends before a known column, or continues after the last column. */
  isAligned: boolean;
}

interface Header extends CsvRecord {
  delimiter: string;
  /** -1 for a column that the file lacks. */
  columnIndexes: Record<Field, number>;
}

/** Returns the non-blank rows below the header of a Goodreads or StoryGraph file. */
export function readTable(file: Uint8Array): TableRow[] {
  // Excel hides a first line such as "sep=;", so it must not count as a row.
  const text = decodeFile(file).replace(/^sep=.\r?\n/i, '');
  const header = findHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  const lastKnownIndex = Math.max(...Object.values(header.columnIndexes));
  return listDataRecords(text, header).map(({ rowNumber, cells }) => ({
    rowNumber,
    values: mapFields((field) => cleanCell(cells[header.columnIndexes[field]] ?? '')),
    isAligned: cells.length > lastKnownIndex && !cells.slice(header.cells.length).some(Boolean),
  }));
}

function listDataRecords(text: string, header: Header): CsvRecord[] {
  const records: CsvRecord[] = [];
  for (const record of parseRecords(text, header.delimiter)) {
    if (record.rowNumber > header.rowNumber && record.cells.some(Boolean)) {
      records.push(record);
    }
    if (records.length > MAX_ROW_COUNT || record.rowNumber > MAX_ROW_NUMBER) {
      throw createFileLimitError(`${MAX_ROW_COUNT.toLocaleString('en-US')} rows`);
    }
  }
  return records;
}

function decodeFile(file: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file).trimEnd();
  } catch {
    throw createInvalidFileError(
      'This file isn’t UTF-8 text. Choose the CSV just as Goodreads or StoryGraph exported it, or save it from your spreadsheet as “CSV UTF-8”.',
    );
  }
}

function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    for (const record of parseRecords(text, delimiter)) {
      if (record.cells.length < REQUIRED_COLUMN_COUNT) {
        continue;
      }
      const keys = record.cells.map(getTitleKey);
      const columnIndexes = mapFields((field) =>
        Math.max(...HEADER_NAMES[field].map((name) => keys.indexOf(getTitleKey(name)))),
      );
      const { title, author, authorList, status } = columnIndexes;
      if (Math.min(title, Math.max(author, authorList), status) >= 0) {
        return { ...record, delimiter, columnIndexes };
      }
    }
  }
  throw createInvalidFileError(
    `${text ? 'This file doesn’t have the columns Tercet looks for' : 'This file is empty'}. Choose a CSV exported from Goodreads (with Title, Author and Exclusive Shelf) or StoryGraph (with Title, Authors and Read Status).`,
  );
}

function mapFields<T>(getValue: (field: Field) => T): Record<Field, T> {
  const fields = Object.keys(HEADER_NAMES) as Field[];
  return Object.fromEntries(fields.map((field) => [field, getValue(field)])) as Record<Field, T>;
}

function cleanCell(cell: string): string {
  return cell && unescapeFormula(cell.replace(/[\s\p{Cc}]+/gu, ' ').trim()).normalize('NFC');
}
