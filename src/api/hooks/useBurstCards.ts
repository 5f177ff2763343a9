import { noop, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { flushWrites } from '@/offline/writeSync';

import { request } from '../client';
import type { Book, Category } from '../generated/schema';
import { queryKeys } from '../queryKeys';

const MAX_ID_COUNT = 60;

/**
 * Deals cards once per mount; `fetchNextPage` appends more. `skippedIds` holds the books skipped
 * in earlier sessions, oldest first.
 */
export function useBurstCards(
  category: Category,
  skippedIds: string[],
): UseInfiniteQueryResult<Book[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.burst(category),
    queryFn: async ({ pageParam, signal }) => {
      // The server omits only the books whose records it has received.
      await flushWrites().catch(noop);
      const query = { category, skipped: joinIds(skippedIds), excluded: pageParam };
      return request('get /burst', { query, signal });
    },
    initialPageParam: '',
    getNextPageParam: (lastPage, pages) =>
      lastPage.items.length > 0
        ? joinIds(pages.flatMap(({ items }) => items.map(({ id }) => id)))
        : null,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 'static',
    gcTime: 0,
  });
}

function joinIds(ids: string[]): string {
  return ids.slice(-MAX_ID_COUNT).join(',');
}
