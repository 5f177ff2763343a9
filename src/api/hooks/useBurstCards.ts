import { noop, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isSignedIn } from '@/auth/sessionStore';
import { flushWrites } from '@/offline/writeSync';

import { request } from '../client';
import type { BookList, Category } from '../generated/schema';
import { queryKeys } from '../queryKeys';

/** The API's limit for each of `skippedIds` and `excludedIds`. */
export const MAX_BURST_ID_COUNT = 60;

interface BurstCardsOptions {
  category: Category;
  skippedIds: string[];
  excludedIds: string[];
  isEnabled: boolean;
}

/** The next cards. A change of options cancels the request in flight and sends another. */
export function useBurstCards({
  category,
  skippedIds,
  excludedIds,
  isEnabled,
}: BurstCardsOptions): UseQueryResult<BookList> {
  const query = { category, skipped: skippedIds.join(), excluded: excludedIds.join() };
  return useQuery({
    queryKey: queryKeys.burst(query),
    enabled: () => isEnabled && isSignedIn(),
    queryFn: async ({ signal }) => {
      // The server adapts only to the answers that it has received.
      await flushWrites().catch(noop);
      return request('get /burst', { query, signal });
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
