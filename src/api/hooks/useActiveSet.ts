import {
  noop,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isSignedIn } from '@/auth/sessionStore';
import { flushWrites } from '@/offline/writeSync';

import { request } from '../client';
import type { ActiveSet, Category, RecommendationSet, SetItem, Slot } from '../generated/schema';
import { queryClient } from '../queryClient';
import { queryKeys } from '../queryKeys';

export function useActiveSet(category: Category): UseQueryResult<ActiveSet> {
  return useQuery({
    queryKey: queryKeys.activeSet(category),
    enabled: isSignedIn,
    queryFn: async ({ signal }) => {
      // A queued dismissal or Undo changes the set.
      await flushWrites().catch(noop);
      return request('get /sets/active', { query: { category }, signal });
    },
  });
}

/** Asks again for a slot that the set omits because it had no candidate. */
export function useReplaceSlot(): UseMutationResult<
  RecommendationSet,
  Error,
  { id: string; slot: Slot }
> {
  return useMutation({
    mutationFn: (path) => request('post /sets/{id}/slots/{slot}/replace', { path }),
    onSuccess: (set) => updateActiveSet(set.category, (active) => ({ ...active, set })),
  });
}

export function getActiveSet(category: Category): RecommendationSet | null {
  return queryClient.getQueryData<ActiveSet>(queryKeys.activeSet(category))?.set ?? null;
}

/** Cancels a refresh in flight, which would overwrite the update with older data. */
export function updateActiveSet(
  category: Category,
  update: (active: ActiveSet) => ActiveSet,
): void {
  const queryKey = queryKeys.activeSet(category);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ActiveSet>(queryKey, (active) => active && update(active));
}

/** Finds the cached active set that shows the book. */
export function findSetItem(bookId: string): { set: RecommendationSet; item: SetItem } | null {
  for (const [, active] of queryClient.getQueriesData<ActiveSet>({
    queryKey: queryKeys.activeSets,
  })) {
    const item = active?.set?.items.find(({ book }) => book.id === bookId);
    if (active?.set && item) return { set: active.set, item };
  }
  return null;
}
