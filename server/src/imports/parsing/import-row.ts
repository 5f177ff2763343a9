import type { ListName } from '../../library/book-records.js';
import type { HistoryKind } from '../../library/history-values.js';

/** What a row says about a book. */
export interface RowBook {
  title: string;
  authors: string[];
  /** Goodreads mixes co-authors with translators and illustrators, so these only aid matching. */
  contributors: string[];
  isbn13: string | null;
  goodreads_id: string | null;
  is_fiction: boolean | null;
  page_count: number | null;
  published_year: number | null;
  /** Set in Tercet's export for a book that the reader added, which is never a catalog book. */
  isOwnBook: boolean;
}

/** A record that a row asks for. `addedOn` is an ISO date. */
export type RowRecord = { addedOn: string | null } & (
  | { list: 'history'; kind: HistoryKind; rating: number | null; finished_on: string | null }
  | { list: Exclude<ListName, 'history'> }
);

export interface ImportRow {
  rowNumber: number;
  book: RowBook;
  /** A history entry may be followed by a save or a dismissal. */
  records: [RowRecord, ...RowRecord[]];
  warnings: string[];
}
