import type { HistoryKind, HistorySource } from './history-values.js';

export const LIST_NAMES = ['history', 'saved', 'dismissed'] as const;

export type ListName = (typeof LIST_NAMES)[number];

export interface LibraryRecord {
  book_id: string;
  created_at: Date;
  changed_at: Date;
}

export interface HistoryEntry extends LibraryRecord {
  kind: HistoryKind;
  source: HistorySource;
  rating: number | null;
  finished_on: string | null;
}

/** One reader's records of one book. */
export interface BookRecords {
  history: HistoryEntry | null;
  saved: LibraryRecord | null;
  dismissed: LibraryRecord | null;
}
