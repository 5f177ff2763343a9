import type { Book, HistoryEntry, LibraryRecord } from '@/api/generated/schema';

export function createRecord(book: Book, time = '2026-01-15T12:00:00.000Z'): LibraryRecord {
  return { book_id: book.id, created_at: time, changed_at: time };
}

export function createHistoryItem(book: Book, fields: Partial<HistoryEntry> = {}) {
  const record: HistoryEntry = {
    ...createRecord(book),
    kind: 'read',
    source: 'detail',
    rating: null,
    finished_on: null,
    ...fields,
  };
  return { book, record };
}
