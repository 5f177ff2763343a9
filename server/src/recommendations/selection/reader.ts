import type { ListName } from '../../library/book-records.js';
import type { HistoryKind } from '../../library/history-values.js';
import { DISMISSED_WEIGHT, getHistoryWeight, SAVED_WEIGHT } from '../../taste/taste-weights.js';
import { type CatalogIndex, findBooks, type IndexedBook } from '../catalog-index/catalog-index.js';
import type { Evidence } from './likelihood.js';

// How much a record says for, or against, the neighbors of its book. A rating overrides the kind.
const STRENGTHS_BY_KIND = { loved: 1.2, read: 0.8, saved: 0.4, dismissed: -0.5 };
const STRENGTHS_BY_RATING = [-0.3, -0.1, 0.45, 0.95, 1.2];

const RECENT_SIGNALS_PER_GROUP = 100;

export type RecordKind = HistoryKind | Exclude<ListName, 'history'>;

/** A reader's records that differ only in their book. */
export interface RecordGroup {
  kind: RecordKind;
  rating: number | null;
  is_after_reset: boolean;
  /** Newest first. */
  book_ids: string[];
}

/** A record that counts toward the reader's taste, with its taste weight. */
export interface Signal extends Evidence {
  kind: RecordKind;
  weight: number;
}

/** A reader's records, resolved against the catalog. Own books count in `historyEntryCount` only. */
export interface Reader {
  historyEntryCount: number;
  /** Every book in the history, saved or dismissed, also before a taste reset. */
  recordedBooks: IndexedBook[];
  readBooks: IndexedBook[];
  signals: Signal[];
  /** The newest signals of each kind and rating. They bound the cost of a long history. */
  recentSignals: Signal[];
}

export function buildReader(catalog: CatalogIndex, groups: readonly RecordGroup[]): Reader {
  const reader: Reader = {
    historyEntryCount: 0,
    recordedBooks: [],
    readBooks: [],
    signals: [],
    recentSignals: [],
  };
  for (const group of groups) {
    const { kind, rating } = group;
    const strength = STRENGTHS_BY_RATING[(rating ?? 0) - 1] ?? STRENGTHS_BY_KIND[kind];
    const weight = getGroupWeight(group);
    const books = findBooks(catalog, group.book_ids);
    reader.recordedBooks = reader.recordedBooks.concat(books);
    if (isHistoryKind(kind)) {
      reader.historyEntryCount += group.book_ids.length;
      reader.readBooks = reader.readBooks.concat(books);
    }
    if (group.is_after_reset) {
      const signals = books.map((book) => ({ book, kind, weight, strength }));
      reader.signals = reader.signals.concat(signals);
      reader.recentSignals.push(...signals.slice(0, RECENT_SIGNALS_PER_GROUP));
    }
  }
  return reader;
}

export function isHistoryKind(kind: RecordKind): kind is HistoryKind {
  return kind === 'read' || kind === 'loved';
}

function getGroupWeight({ kind, rating }: RecordGroup): number {
  if (isHistoryKind(kind)) {
    return getHistoryWeight({ kind, rating });
  }
  return kind === 'saved' ? SAVED_WEIGHT : DISMISSED_WEIGHT;
}
