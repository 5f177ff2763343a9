import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

import type { Cleanup } from '@/lib/combineCleanups';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request without a network fails instead of pausing, so every screen has one error state.
    // Failed queries refetch on reconnect and on focus, which takes the place of retries.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 60_000 },
    // Mutation variables include passwords and whole files.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks the queries stale, and refetches those on screen without waiting for them. */
export function invalidateQueries(...keys: QueryKey[]): void {
  keys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

/** Calls `listener` when a query receives data, from a response or from `setQueryData`. */
export function subscribeToQueryData(listener: (query: Query) => void): Cleanup {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') listener(event.query as Query);
  });
}
