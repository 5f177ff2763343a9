import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { request } from '../client';
import type { Book, SearchPage } from '../generated/schema';
import { queryKeys } from '../queryKeys';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export type SearchField = 'title' | 'author';

/**
 * A change of `text` or `by` cancels the request in flight, and the previous results stay as
 * placeholder data. The caller debounces.
 */
export function useBookSearch(text: string, by: SearchField): UseInfiniteQueryResult<Book[]> {
  const q = text.trim();
  return useInfiniteQuery({
    queryKey: queryKeys.search(q, by),
    enabled: q.length >= MIN_SEARCH_LENGTH,
    queryFn: ({ pageParam, signal }) =>
      request('get /books/search', { query: { q, by, page: pageParam }, signal }),
    placeholderData: keepPreviousData,
    initialPageParam: 1,
    getNextPageParam: ({ page, has_more }) => (has_more ? page + 1 : null),
    select: flattenPages,
  });
}

function flattenPages({ pages }: InfiniteData<SearchPage>): Book[] {
  return pages.flatMap(({ items }) => items);
}
