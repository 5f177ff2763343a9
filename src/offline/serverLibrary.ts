import { queryOptions } from '@tanstack/react-query';

import { request } from '@/api/client';
import type { BookRecords, RecordItem } from '@/api/generated/schema';
import { invalidateQueries, queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { isSignedIn } from '@/auth/sessionStore';
import { createSerialRunner } from '@/lib/createSerialRunner';

import {
  assignRecords,
  LIST_NAMES,
  NO_RECORDS,
  type Library,
  type LibraryWrite,
  type ListName,
} from './libraryWrite';

const PAGE_SIZE = 500;

/**
 * Downloads and writes take turns. Otherwise a download that began before a write could finish
 * after it, and erase a change that is no longer in the queue.
 */
export const runWithLibraryLock = createSerialRunner();

/** The Library as the server last reported it, without queued writes. */
export const libraryQuery = queryOptions({
  queryKey: queryKeys.library,
  enabled: isSignedIn,
  queryFn: ({ signal }) => runWithLibraryLock(() => fetchLibrary(signal)),
});

export function getServerLibrary(): Library | undefined {
  return queryClient.getQueryData(libraryQuery.queryKey);
}

async function fetchLibrary(signal: AbortSignal): Promise<Library> {
  const library: Library = {};
  await Promise.all(
    LIST_NAMES.map(async (list) => {
      for (const { book, ...record } of await fetchList(list, signal)) {
        library[book.id] = { ...(library[book.id] ?? NO_RECORDS), book, [list]: record };
      }
    }),
  );
  return library;
}

async function fetchList(list: ListName, signal: AbortSignal): Promise<RecordItem[]> {
  const items: RecordItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await request(`get /${list}`, { query: { cursor, limit: PAGE_SIZE }, signal });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}

/** Sends `write` and caches the book's records from the response. The caller holds the lock. */
export async function sendWrite(write: LibraryWrite): Promise<void> {
  const records = await requestWrite(write);
  const state = queryClient.getQueryState(libraryQuery.queryKey);
  if (!state?.data) {
    invalidateQueries(queryKeys.library);
    return;
  }
  // One book is fresh, not the whole Library, so the query keeps its age.
  queryClient.setQueryData(
    libraryQuery.queryKey,
    assignRecords({ ...state.data }, write.book, records),
    { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt },
  );
}

function requestWrite({ book, change, changed_at }: LibraryWrite): Promise<BookRecords> {
  const path = { book_id: book.id };
  if (change.action === 'delete') {
    return request(`delete /${change.list}/{book_id}`, { path, query: { changed_at } });
  }
  const times = { changed_at, created_at: change.created_at };
  if (change.list !== 'history') {
    return request(`put /${change.list}/{book_id}`, { path, body: times });
  }
  const { kind, source, rating, finished_on } = change;
  const body = { ...times, kind: kind ?? 'read', keep_loved: !kind, source, rating, finished_on };
  return request('put /history/{book_id}', { path, body });
}
