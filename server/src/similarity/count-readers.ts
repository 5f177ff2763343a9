import type { BookRow } from '../database/tables/books.js';
import { PairCounts } from './pair-counts.js';

/** A pair that fewer readers share is never stored, so the table reveals no one's history. */
export const MIN_SHARED_READERS = 10;

// Pseudo-readers without books. They shrink the shares of a small population toward 0.
const POPULATION_SMOOTHING = 100;

export type SimilarityBook = Pick<BookRow, 'id' | 'is_fiction'>;

/** One list of books per reader. */
export type BookLists = readonly (readonly SimilarityBook[])[];

export interface CountedBook {
  book: SimilarityBook;
  number: number;
  readerCount: number;
  readerShare: number;
}

export function countReaders(lists: BookLists): Map<SimilarityBook, number> {
  const readerCounts = new Map<SimilarityBook, number>();
  for (const list of lists) {
    for (const book of new Set(list)) {
      readerCounts.set(book, (readerCounts.get(book) ?? 0) + 1);
    }
  }
  return readerCounts;
}

/** Numbers `books` from 0, and counts the `lists` that have each book and each pair of them. */
export function countCooccurrences(
  lists: BookLists,
  books: readonly SimilarityBook[],
): { countedBooks: CountedBook[]; pairs: PairCounts } {
  const numbersByBook = new Map(books.map((book, number) => [book, number]));
  const pairs = new PairCounts(books.length);
  for (const list of lists) {
    const numbers = list
      .map((book) => numbersByBook.get(book))
      .filter((number) => number !== undefined);
    pairs.addReader(Int32Array.from(new Set(numbers)).sort());
  }
  const countedBooks = books.map((book, number) => {
    const readerCount = pairs.getCount(number, number);
    return {
      book,
      number,
      readerCount,
      readerShare: readerCount / (lists.length + POPULATION_SMOOTHING),
    };
  });
  return { countedBooks, pairs };
}

/** How many more readers have both books than chance predicts. */
export function getExcessCount(left: CountedBook, right: CountedBook, pairs: PairCounts): number {
  return pairs.getCount(left.number, right.number) - left.readerCount * right.readerShare;
}
