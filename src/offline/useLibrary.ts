import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { BookRecords, BookSummary } from '@/api/generated/schema';

import { useLibraryStore } from './libraryStore';
import { NO_RECORDS, type ListName } from './libraryWrite';
import { libraryQuery } from './serverLibrary';

export const MIN_HISTORY_COUNT = 5;

export interface ListItem<List extends ListName> {
  book: BookSummary;
  record: NonNullable<BookRecords[List]>;
}

/** Renders again only when this book's records change. */
export function useBookRecords(bookId: string): BookRecords {
  return useLibraryStore((state) => state.library[bookId] ?? NO_RECORDS);
}

/** Newest first. Unchanged `book` and `record` values keep their identity, for memoized rows. */
export function useLibraryList<List extends ListName>(list: List): ListItem<List>[] {
  const entries = useLibraryStore((state) => state.lists[list]);
  return useMemo(
    () =>
      entries
        .flatMap((entry) => {
          const record: BookRecords[List] = entry[list];
          return record ? [{ book: entry.book, record }] : [];
        })
        .sort(compareNewestFirst),
    [entries, list],
  );
}

export function useLibraryCount(list: ListName): number {
  return useLibraryStore((state) => state.lists[list].length);
}

export function useIsLibraryLoaded(): boolean {
  return useLibraryStore((state) => state.isLoaded);
}

/** Counts a book once, even when it is both saved and read. */
export function useLibraryBookCount(): number {
  return useLibraryStore((state) => state.bookCount);
}

/** How many more history entries a set needs; undefined until the Library has loaded. */
export function useMissingHistoryCount(): number | undefined {
  return useLibraryStore(({ lists, isLoaded }) =>
    isLoaded ? Math.max(0, MIN_HISTORY_COUNT - lists.history.length) : undefined,
  );
}

/** For loading, error and pull-to-refresh states. Its `data` lacks the later writes. */
export function useLibraryQuery(): UseQueryResult<unknown> {
  return useQuery(libraryQuery);
}

/** UTC timestamps sort as text, and localeCompare is too slow on Hermes for thousands of rows. */
function compareNewestFirst(a: ListItem<ListName>, b: ListItem<ListName>): number {
  if (a.record.created_at === b.record.created_at) return a.book.id < b.book.id ? 1 : -1;
  return a.record.created_at < b.record.created_at ? 1 : -1;
}
