import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { request } from '../client';
import type { Book } from '../generated/schema';
import { queryKeys } from '../queryKeys';

export const MIN_SEARCH_LENGTH = 2;

export type SearchField = 'title' | 'author';

/** A change of `text` or `by` cancels the request in flight. The caller debounces. */
export function useBookSearch(text: string, by: SearchField): UseInfiniteQueryResult<Book[]> {
  const q = text.trim();
  return useInfiniteQuery({
    queryKey: queryKeys.search(q, by),
    enabled: q.length >= MIN_SEARCH_LENGTH,
    queryFn: ({ pageParam, signal }) =>
      request('get /books/search', { query: { q, by, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: ({ page, has_more }) => (has_more ? page + 1 : null),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
