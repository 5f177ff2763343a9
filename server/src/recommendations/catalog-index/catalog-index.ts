import type { Category } from '../../books/category.js';
import type { BookRow } from '../../database/tables/books.js';
import type { BookColumns } from './book-columns.js';
import type { Cooccurrence } from './cooccurrence.js';

/** The columns of a catalog book that recommendations depend on. */
export type IndexableBook = Pick<
  BookRow,
  | 'id'
  | 'title'
  | 'authors'
  | 'categories'
  | 'is_fiction'
  | 'avg_rating'
  | 'published_year'
  | 'ratings_count'
  | 'is_rating_approximate'
  | 'accolades'
  | 'series_name'
  | 'series_index'
  | 'is_box_set'
>;

export interface IndexedBook extends IndexableBook {
  /** The book's index in `CatalogIndex.books`, and in every array of scores. */
  index: number;
  subjects: string[];
  /** How strongly each of `subjects` characterizes the book. The vector has length 1. */
  saliences: number[];
  cooccurrence: Cooccurrence | undefined;
}

export interface Postings {
  /** Ordered by `ratings_count` descending, then by id: the order that breaks every tie. */
  books: IndexedBook[];
  /** Maps each subject and author key to the indexes of its books. */
  postings: Map<string, number[]>;
}

export interface CatalogIndex extends Postings {
  booksById: Map<string, IndexedBook>;
  booksBySeries: Map<string, IndexedBook[]>;
  booksWithCovariances: IndexedBook[];
  columns: BookColumns;
  /** Per book: 1 if it is eligible for a reader without records. */
  initialEligibility: Record<Category, Uint8Array>;
  /** Per book: the length of its vector of subject specificities. */
  subjectNorms: Float64Array;
}

/** Returns, for every book, the sum of `weights` over its subjects and authors. */
export function sumKeyWeights(
  catalog: Postings,
  weights: readonly [key: string, weight: number][],
): Float64Array {
  const sums = new Float64Array(catalog.books.length);
  for (const [key, weight] of weights) {
    const bookIndexes = catalog.postings.get(key) ?? [];
    for (let position = 0; position < bookIndexes.length; position++) {
      const bookIndex = bookIndexes[position] ?? 0;
      sums[bookIndex] = (sums[bookIndex] ?? 0) + weight;
    }
  }
  return sums;
}

/** The inverse document frequency of a subject or author key: high if few books have it. */
export function getSpecificity(catalog: Postings, key: string): number {
  return Math.log1p(catalog.books.length / (catalog.postings.get(key)?.length ?? 1));
}

export function getBooks(catalog: CatalogIndex, bookIndexes: Iterable<number>): IndexedBook[] {
  return Array.from(bookIndexes, (index) => catalog.books[index]).filter(
    (book) => book !== undefined,
  );
}

/** Returns the catalog books among `bookIds`. */
export function findBooks(catalog: CatalogIndex, bookIds: readonly string[]): IndexedBook[] {
  return bookIds.map((id) => catalog.booksById.get(id)).filter((book) => book !== undefined);
}
