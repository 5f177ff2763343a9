import { z } from 'zod';

export type DateProblem = 'unreadable' | 'ambiguous' | 'future';
type ParsedDate = { date: string } | { problem: DateProblem };

const FIELD_ORDERS = ['ymd', 'dmy', 'mdy'] as const;
type FieldOrder = (typeof FIELD_ORDERS)[number];

/** The ISO dates that one cell can denote. `fixed` does not depend on the file's field order. */
type Candidates = Partial<Record<FieldOrder | 'fixed', string>>;

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d.*$/;
const MAX_CELL_LENGTH = 60;
const MIN_YEAR = 1900;
/** Spreadsheets read a two-digit year from this one on as 19xx. */
const CENTURY_PIVOT = 50;

const isoDateSchema = z.iso.date();

/**
 * Parses the dates of one file. A spreadsheet writes all of them in one field order, so a cell such
 * as 25/12/2024 settles 01/02/2024. Without such evidence the parser does not guess.
 */
export class DateParser {
  private readonly candidatesByCell = new Map<string, Candidates>();
  private readonly fieldOrders: readonly FieldOrder[];

  /** `cells` are all date cells of the file, and `today` is the reader's ISO date. */
  constructor(
    cells: readonly string[],
    private readonly today: string,
  ) {
    for (const cell of new Set(cells)) {
      this.candidatesByCell.set(cell, findCandidates(cell, Number(today.slice(0, 4))));
    }
    const evidence = [...this.candidatesByCell.values()].filter((candidates) =>
      FIELD_ORDERS.some((order) => candidates[order]),
    );
    const consistentOrders = FIELD_ORDERS.filter((order) => evidence.every((item) => item[order]));
    this.fieldOrders = consistentOrders.length > 0 ? consistentOrders : FIELD_ORDERS;
  }

  parseDate(cell: string): ParsedDate {
    const candidates = this.candidatesByCell.get(cell) ?? {};
    const dates = [candidates.fixed, ...this.fieldOrders.map((order) => candidates[order])];
    const [date, otherDate] = new Set(dates.filter(Boolean));
    if (!date) {
      return { problem: 'unreadable' };
    }
    if (otherDate) {
      return { problem: 'ambiguous' };
    }
    return date > this.today ? { problem: 'future' } : { date };
  }
}

function findCandidates(cell: string, currentYear: number): Candidates {
  if (cell.length > MAX_CELL_LENGTH) {
    return {};
  }
  const text = cell.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return { fixed: convertSerialNumber(Number.parseInt(text)) };
  }
  const tokens =
    text
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
      .match(/\d+|[a-z]+/g) ?? [];
  if (tokens.length !== 3) {
    return {};
  }
  const [first = '', second = '', third = ''] = tokens;
  const ymd = buildDate(first, second, third, currentYear);
  const dmy = buildDate(third, second, first, currentYear);
  const mdy = buildDate(third, first, second, currentYear);
  if (first.length === 4) {
    return { fixed: ymd };
  }
  if (/[a-z]/.test(first + second)) {
    return { fixed: dmy ?? mdy };
  }
  return { ymd: tokens.every((token) => token.length === 2) ? ymd : undefined, dmy, mdy };
}

/** Converts a spreadsheet's day count, which starts at 1899-12-30. */
function convertSerialNumber(serialNumber: number): string {
  return new Date(Date.UTC(1899, 11, 30 + serialNumber)).toISOString().slice(0, 10);
}

function buildDate(
  yearToken: string,
  monthToken: string,
  dayToken: string,
  currentYear: number,
): string | undefined {
  const year = parseYear(yearToken, currentYear);
  const month = Number(monthToken) || MONTH_PREFIXES.indexOf(monthToken.slice(0, 3)) + 1;
  const date = `${year}-${String(month).padStart(2, '0')}-${dayToken.padStart(2, '0')}`;
  return year >= MIN_YEAR && isoDateSchema.safeParse(date).success ? date : undefined;
}

/** Returns NaN for a two-digit year in the future, which shows that the field is not the year. */
function parseYear(token: string, currentYear: number): number {
  const year = Number(token);
  if (token.length !== 2) {
    return year;
  }
  if (year >= CENTURY_PIVOT) {
    return 1900 + year;
  }
  return 2000 + year <= currentYear ? 2000 + year : NaN;
}
