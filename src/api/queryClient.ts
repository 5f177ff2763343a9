import { QueryClient, type QueryKey } from '@tanstack/react-query';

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
