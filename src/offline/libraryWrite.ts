import { z } from 'zod';

import type { BookRecords, BookSummary, LibraryRecord } from '@/api/generated/schema';
import { storedBookSchema } from '@/api/storedBookSchema';

export const LIST_NAMES = ['history', 'saved', 'dismissed'] as const;

export type ListName = (typeof LIST_NAMES)[number];

export interface LibraryEntry extends BookRecords {
  book: BookSummary;
}

/** Keyed by book id. Holds only the books that have a record. */
export type Library = Record<string, LibraryEntry>;

export const NO_RECORDS: BookRecords = { history: null, saved: null, dismissed: null };

/** An omitted field keeps its value, null clears it, and `created_at` restores a list position. */
export const changeSchema = z.union([
  z.object({ action: z.literal('delete'), list: z.enum(LIST_NAMES) }),
  z.object({
    action: z.literal('put'),
    list: z.enum(['saved', 'dismissed']),
    created_at: z.string().optional(),
  }),
  z.object({
    action: z.literal('put'),
    list: z.literal('history'),
    created_at: z.string().optional(),
    source: z.enum(['burst', 'detail', 'search', 'import']),
    kind: z.enum(['read', 'loved']).optional(),
    rating: z.number().nullish(),
    finished_on: z.string().nullish(),
  }),
]);

export type Change = z.infer<typeof changeSchema>;

export const libraryWriteSchema = z.object({
  book: storedBookSchema,
  change: changeSchema,
  /** Strictly increasing within a queue, so it also identifies the write. */
  changed_at: z.iso.datetime(),
});

export type LibraryWrite = z.infer<typeof libraryWriteSchema>;

/** Predicts the server's records after `write`. */
export function applyWrite(records: BookRecords, write: LibraryWrite): BookRecords {
  const { book, change, changed_at } = write;
  if (change.action === 'delete') return { ...records, [change.list]: null };

  const created_at = change.created_at ?? records[change.list]?.created_at ?? changed_at;
  const record: LibraryRecord = { book_id: book.id, created_at, changed_at };
  if (change.list !== 'history') {
    // Saving deletes the dismissal, and dismissing deletes the save.
    return { ...records, saved: null, dismissed: null, [change.list]: record };
  }

  const previous = records.history;
  const {
    kind = previous?.kind ?? 'read',
    rating = previous?.rating ?? null,
    finished_on = previous?.finished_on ?? null,
  } = change;
  const history = { ...record, kind, source: change.source, rating, finished_on };
  return { ...records, history, dismissed: null };
}

/** Mutates `library`, so that a caller with many updates copies it once. */
export function assignRecords(library: Library, book: BookSummary, records: BookRecords): void {
  if (LIST_NAMES.some((list) => records[list])) {
    library[book.id] = { ...records, book: library[book.id]?.book ?? book };
  } else {
    delete library[book.id];
  }
}
