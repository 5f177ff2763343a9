import { queryOptions } from '@tanstack/react-query';

import { request } from '@/api/client';
import type { BookRecords, BookSummary, RecordItem } from '@/api/generated/schema';
import { invalidateQueries, queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { isSignedIn } from '@/auth/sessionStore';

import {
  assignRecords,
  LIST_NAMES,
  NO_RECORDS,
  type Library,
  type LibraryWrite,
  type ListName,
} from './libraryWrite';

const PAGE_SIZE = 500;

interface LibrarySnapshot {
  library: Library;
  /** The last write that was confirmed before the download began, which `library` includes. */
  writeSequence: number;
}

/** A book's records in the response to a write. */
interface ConfirmedWrite {
  sequence: number;
  book: BookSummary;
  records: BookRecords;
}

/** The last download. Writes leave it unchanged, so they neither wait for it nor store it again. */
export const libraryQuery = queryOptions({
  queryKey: queryKeys.library,
  enabled: isSignedIn,
  queryFn: async ({ signal }): Promise<LibrarySnapshot> => {
    const writeSequence = getLastWriteSequence();
    return { library: await fetchLibrary(signal), writeSequence };
  },
});

export function getSnapshot(): LibrarySnapshot | undefined {
  return queryClient.getQueryData(libraryQuery.queryKey);
}

/** The confirmed writes that the snapshot may lack, oldest first. */
function getConfirmedWrites(): ConfirmedWrite[] {
  const writes = queryClient.getQueryData<ConfirmedWrite[]>(queryKeys.confirmedWrites) ?? [];
  const snapshotSequence = getSnapshot()?.writeSequence ?? 0;
  return writes.filter(({ sequence }) => sequence > snapshotSequence);
}

function getLastWriteSequence(): number {
  return getConfirmedWrites().at(-1)?.sequence ?? getSnapshot()?.writeSequence ?? 0;
}

/** Returns a new object: the Library as the server last reported it, without queued writes. */
export function buildServerLibrary(): Library {
  const library = { ...getSnapshot()?.library };
  for (const { book, records } of getConfirmedWrites()) assignRecords(library, book, records);
  return library;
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

/** Sends `write` and caches the book's records from the response. */
export async function sendWrite(write: LibraryWrite): Promise<void> {
  const records = await requestWrite(write);
  queryClient.setQueryData<ConfirmedWrite[]>(queryKeys.confirmedWrites, [
    ...getConfirmedWrites(),
    { sequence: getLastWriteSequence() + 1, book: write.book, records },
  ]);
  if (!getSnapshot()) invalidateQueries(queryKeys.library);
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
