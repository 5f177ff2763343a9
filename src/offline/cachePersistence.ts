import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, noop, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { getSession, subscribeToSessionChange } from '@/auth/sessionStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';

import { chunkedStorage } from './chunkedStorage';

/** Increment when the shape of a persisted query changes. */
const CACHE_VERSION = 1;
const MAX_BOOK_DETAIL_COUNT = 100;
const PERSISTED_KEYS = [queryKeys.library, queryKeys.activeSets, queryKeys.taste, queryKeys.books];

export const PERSIST_THROTTLE_MS = 250;

PERSISTED_KEYS.forEach((queryKey) => queryClient.setQueryDefaults(queryKey, { gcTime: Infinity }));

const persister = createAsyncStoragePersister({
  storage: chunkedStorage,
  key: 'query-cache',
  throttleTime: PERSIST_THROTTLE_MS,
  serialize: serializeCache,
});

function isPersisted(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    PERSISTED_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  );
}

/** Keeps the latest book details only, and the data but not the error of a failed refresh. */
function serializeCache(client: PersistedClient): string {
  const evicted = client.clientState.queries
    .filter(({ queryKey }) => queryKey[0] === queryKeys.books[0])
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MAX_BOOK_DETAIL_COUNT);
  const queries = client.clientState.queries
    .filter((query) => !evicted.includes(query))
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** A cache stored under another buster is discarded, so no account restores another's. */
function getBuster(): string {
  return `${CACHE_VERSION}:${getSession()?.profile.id ?? 'guest'}`;
}

/** Call once the session is restored. An unreadable cache is discarded. */
export async function restoreCache(): Promise<void> {
  const options = { queryClient, persister, buster: getBuster(), maxAge: Infinity };
  await persistQueryClientRestore(options).catch(noop);
  // Another device may have changed anything since.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

function saveCache(): void {
  const dehydrateOptions = { shouldDehydrateQuery: isPersisted };
  void persistQueryClientSave({ queryClient, persister, buster: getBuster(), dehydrateOptions });
}

function clearCache(): void {
  void persister.removeClient();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
}

export function startCachePersistence(): Cleanup {
  return combineCleanups(
    subscribeToSessionChange(clearCache),
    // The library's own subscription would serialize the whole Library on every search keystroke.
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && isPersisted(event.query as Query)) saveCache();
    }),
  );
}
