import { matchQuery, replaceEqualDeep, type Query } from '@tanstack/react-query';
import { create } from 'zustand';

import type { BookRecords } from '@/api/generated/schema';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { subscribeToSessionChange } from '@/auth/sessionStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';

import { NO_RECORDS, overlayWrites, type Library, type LibraryEntry } from './libraryWrite';
import { getServerLibrary } from './serverLibrary';
import { getQueuedWrites, useWriteQueueStore } from './writeQueueStore';

interface LibraryState {
  library: Library;
  /** False until the server's Library has been downloaded once. */
  isLoaded: boolean;
}

/** What the reader sees: the server's Library with the queued writes applied. Derived state. */
export const useLibraryStore = create<LibraryState>(() => ({ library: {}, isLoaded: false }));

export function getLibraryEntry(bookId: string): LibraryEntry | undefined {
  return useLibraryStore.getState().library[bookId];
}

export function getBookRecords(bookId: string): BookRecords {
  return getLibraryEntry(bookId) ?? NO_RECORDS;
}

function deriveLibrary(): void {
  const serverLibrary = getServerLibrary();
  const library = overlayWrites(serverLibrary ?? {}, getQueuedWrites());
  // Unchanged entries keep their identity, so only the changed book's components render.
  useLibraryStore.setState((state) =>
    replaceEqualDeep(state, { library, isLoaded: serverLibrary !== undefined }),
  );
}

export function startLibraryStore(): Cleanup {
  deriveLibrary();
  return combineCleanups(
    subscribeToSessionChange(deriveLibrary),
    useWriteQueueStore.subscribe(deriveLibrary),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && matchQuery({ queryKey: queryKeys.library }, query as Query)) {
        deriveLibrary();
      }
    }),
  );
}
