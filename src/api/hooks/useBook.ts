import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getLibraryEntry } from '@/offline/libraryStore';

import { request } from '../client';
import type { Book, BookList, BookSummary, NewBook, SearchPage } from '../generated/schema';
import { invalidateQueries, queryClient } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { findSetItem } from './useActiveSet';

const CATALOG_STALE_TIME_MS = 60 * 60_000;

/** A copy from the Library has no `description` until the book's own query succeeds. */
export type CachedBook = BookSummary & Partial<Book>;

interface BookResult {
  book: CachedBook | undefined;
  query: UseQueryResult<Book>;
}

export function useBook(bookId: string): BookResult {
  const query = useQuery({
    queryKey: queryKeys.book(bookId),
    queryFn: ({ signal }) => request('get /books/{id}', { path: { id: bookId }, signal }),
    staleTime: CATALOG_STALE_TIME_MS,
  });
  const cachedBook = useMemo(() => findCachedBook(bookId), [bookId]);
  return { book: query.data ?? cachedBook, query };
}

export function useSimilarBooks(bookId: string): UseQueryResult<Book[]> {
  return useQuery({
    queryKey: queryKeys.similarBooks(bookId),
    queryFn: ({ signal }) => request('get /books/{id}/similar', { path: { id: bookId }, signal }),
    select: (list) => list.items,
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

export function useCreateOwnBook(): UseMutationResult<Book, Error, NewBook> {
  return useMutation({
    mutationFn: (body) => request('post /books', { body }),
    onSuccess: (book) => {
      queryClient.setQueryData(queryKeys.book(book.id), book);
      invalidateQueries(queryKeys.searches);
    },
  });
}

function findCachedBook(bookId: string): BookSummary | undefined {
  const searchPages = queryClient
    .getQueriesData<InfiniteData<SearchPage>>({ queryKey: queryKeys.searches })
    .flatMap(([, search]) => search?.pages ?? []);
  const similarLists = queryClient
    .getQueriesData<BookList>({ queryKey: queryKeys.similarBookLists })
    .flatMap(([, list]) => list ?? []);
  return (
    findSetItem(bookId)?.item.book ??
    [...searchPages, ...similarLists]
      .flatMap(({ items }) => items)
      .find(({ id }) => id === bookId) ??
    getLibraryEntry(bookId)?.book
  );
}
