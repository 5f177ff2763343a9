import type { ListName } from '../../library/book-records.js';
import type { HistoryKind } from '../../library/history-values.js';
import { DISMISSED_WEIGHT, getHistoryWeight, SAVED_WEIGHT } from '../../taste/taste-weights.js';
import type { CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';

export type RecordKind = HistoryKind | Exclude<ListName, 'history'>;

/** A reader's records that differ only in their book. */
export interface RecordGroup {
  kind: RecordKind;
  rating: number | null;
  is_after_reset: boolean;
  book_ids: string[];
}

/** A record that counts toward the reader's taste, with its taste weight. */
export interface Signal {
  book: IndexedBook;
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
}

export function buildReader(catalog: CatalogIndex, groups: readonly RecordGroup[]): Reader {
  const reader: Reader = { historyEntryCount: 0, recordedBooks: [], readBooks: [], signals: [] };
  for (const group of groups) {
    const { kind } = group;
    const weight = getGroupWeight(group);
    if (isHistoryKind(kind)) {
      reader.historyEntryCount += group.book_ids.length;
    }
    for (const book of findBooks(catalog, group.book_ids)) {
      reader.recordedBooks.push(book);
      if (isHistoryKind(kind)) {
        reader.readBooks.push(book);
      }
      if (group.is_after_reset) {
        reader.signals.push({ book, kind, weight });
      }
    }
  }
  return reader;
}

/** Returns the catalog books among `bookIds`. */
export function findBooks(catalog: CatalogIndex, bookIds: readonly string[]): IndexedBook[] {
  return bookIds.map((id) => catalog.booksById.get(id)).filter((book) => book !== undefined);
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
