import { matchQuery, replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { BookRecords } from '@/api/generated/schema';
import { subscribeToQueryData } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { subscribeToSessionChange } from '@/auth/sessionStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';

import {
  applyWrite,
  assignRecords,
  NO_RECORDS,
  type Library,
  type LibraryEntry,
  type ListName,
} from './libraryWrite';
import { buildServerLibrary, getSnapshot } from './serverLibrary';
import { getQueuedWrites, useWriteQueueStore } from './writeQueueStore';

interface LibraryState {
  library: Library;
  /** Unordered. An unchanged list keeps its identity. */
  lists: Record<ListName, LibraryEntry[]>;
  bookCount: number;
  /** False until the server's Library has been downloaded once. */
  isLoaded: boolean;
}

/** What the reader sees: the server's Library with the queued writes applied. Derived state. */
export const useLibraryStore = create<LibraryState>(() => ({
  library: {},
  lists: { history: [], saved: [], dismissed: [] },
  bookCount: 0,
  isLoaded: false,
}));

export function getLibraryEntry(bookId: string): LibraryEntry | undefined {
  return useLibraryStore.getState().library[bookId];
}

export function getBookRecords(bookId: string): BookRecords {
  return getLibraryEntry(bookId) ?? NO_RECORDS;
}

function predictLibrary(): Library {
  const library = buildServerLibrary();
  for (const write of getQueuedWrites()) {
    assignRecords(library, write.book, applyWrite(library[write.book.id] ?? NO_RECORDS, write));
  }
  return library;
}

function deriveLibrary(): void {
  const previous = useLibraryStore.getState();
  // Unchanged entries keep their identity, so only the changed book's components render.
  const library = replaceEqualDeep(previous.library, predictLibrary());
  const isLoaded = getSnapshot() !== undefined;
  if (library === previous.library && isLoaded === previous.isLoaded) return;

  const entries = Object.values(library);
  function deriveList(list: ListName): LibraryEntry[] {
    const [before, after] = [previous.lists[list], entries.filter((entry) => entry[list])];
    const isUnchanged =
      before.length === after.length && before.every((entry, index) => entry === after[index]);
    return isUnchanged ? before : after;
  }
  const lists = {
    history: deriveList('history'),
    saved: deriveList('saved'),
    dismissed: deriveList('dismissed'),
  };
  useLibraryStore.setState({ library, lists, bookCount: entries.length, isLoaded });
}

export function startLibraryStore(): Cleanup {
  deriveLibrary();
  return combineCleanups(
    subscribeToSessionChange(deriveLibrary),
    // This covers a confirmed write too, since it then leaves the queue.
    useWriteQueueStore.subscribe(deriveLibrary),
    subscribeToQueryData((query) => {
      if (matchQuery({ queryKey: queryKeys.library }, query)) deriveLibrary();
    }),
  );
}
