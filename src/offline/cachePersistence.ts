import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type Query, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { queryClient, subscribeToQueryData } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { getSession, subscribeToSessionChange } from '@/auth/sessionStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';

import { chunkedStorage } from './chunkedStorage';

/** Increment when the shape of a persisted query changes. */
const CACHE_VERSION = 2;
const MAX_BOOK_DETAIL_COUNT = 100;

export const PERSIST_THROTTLE_MS = 250;

interface Partition {
  persister: Persister;
  isPersisted: (query: Query) => boolean;
}

/** The Library can take megabytes, so a change to any other query must not serialize it. */
const PARTITIONS = [
  createPartition('library-cache', [queryKeys.library]),
  createPartition('query-cache', [
    queryKeys.confirmedWrites,
    queryKeys.activeSets,
    queryKeys.taste,
    queryKeys.books,
  ]),
];

function createPartition(storageKey: string, keys: QueryKey[]): Partition {
  keys.forEach((queryKey) => queryClient.setQueryDefaults(queryKey, { gcTime: Infinity }));
  return {
    persister: createAsyncStoragePersister({
      storage: chunkedStorage,
      key: storageKey,
      throttleTime: PERSIST_THROTTLE_MS,
      serialize: serializeCache,
    }),
    isPersisted: (query) =>
      query.state.data !== undefined && keys.some((queryKey) => matchQuery({ queryKey }, query)),
  };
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
  const options = { queryClient, buster: getBuster(), maxAge: Infinity };
  await Promise.allSettled(
    PARTITIONS.map(({ persister }) => persistQueryClientRestore({ ...options, persister })),
  );
  // Another device may have changed anything since.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

function saveQuery(query: Query): void {
  const partition = PARTITIONS.find(({ isPersisted }) => isPersisted(query));
  if (!partition) return;
  const { persister, isPersisted } = partition;
  const dehydrateOptions = { shouldDehydrateQuery: isPersisted };
  void persistQueryClientSave({ queryClient, persister, buster: getBuster(), dehydrateOptions });
}

/** Also drops the saves that are waiting for the throttle. */
export function clearCache(): void {
  PARTITIONS.forEach(({ persister }) => void persister.removeClient());
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
}

export function startCachePersistence(): Cleanup {
  return combineCleanups(
    subscribeToSessionChange(clearCache),
    // `persistQueryClientSubscribe` would save every partition on each search keystroke.
    subscribeToQueryData(saveQuery),
  );
}
