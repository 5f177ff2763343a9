import type { Category } from '../../books/category.js';
import { getSubjects } from '../../books/subjects.js';
import type { BookRow } from '../../database/tables/books.js';
import { getTasteKeys } from '../../taste/taste-weights.js';

/** The columns of a catalog book that recommendations depend on. */
export type CatalogBook = Pick<
  BookRow,
  | 'id'
  | 'title'
  | 'authors'
  | 'categories'
  | 'is_fiction'
  | 'published_year'
  | 'avg_rating'
  | 'ratings_count'
  | 'is_rating_approximate'
  | 'accolades'
  | 'series_name'
  | 'series_index'
  | 'is_box_set'
>;

export interface IndexedBook extends CatalogBook {
  /** The book's index in `CatalogIndex.books`, and in every array of scores. */
  index: number;
  subjects: string[];
}

export interface CatalogIndex {
  /** Ordered by `ratings_count` descending, then by id: the order that breaks every tie. */
  books: IndexedBook[];
  booksById: Map<string, IndexedBook>;
  booksByCategory: Record<Category, IndexedBook[]>;
  /** Maps each subject and author key to the indexes of its books. */
  postings: Map<string, number[]>;
}

export function buildCatalogIndex(catalogBooks: readonly CatalogBook[]): CatalogIndex {
  const books = catalogBooks
    .toSorted(compareByPopularity)
    .map((book, index) => ({ index, subjects: getSubjects(book.categories), ...book }));

  const booksById = new Map<string, IndexedBook>();
  const postings = new Map<string, number[]>();
  for (const book of books) {
    booksById.set(book.id, book);
    for (const key of getTasteKeys(book)) {
      const bookIndexes = postings.get(key) ?? [];
      bookIndexes.push(book.index);
      postings.set(key, bookIndexes);
    }
  }

  const booksByCategory = {
    fiction: books.filter((book) => book.is_fiction),
    nonfiction: books.filter((book) => !book.is_fiction),
  };
  return { books, booksById, booksByCategory, postings };
}

function compareByPopularity(left: CatalogBook, right: CatalogBook): number {
  return (right.ratings_count ?? 0) - (left.ratings_count ?? 0) || (left.id < right.id ? -1 : 1);
}

/** Returns, for every book, the sum of `weights` over its subjects and authors. */
export function sumKeyWeights(
  catalog: CatalogIndex,
  weights: Iterable<[key: string, weight: number]>,
): Float64Array {
  const sums = new Float64Array(catalog.books.length);
  for (const [key, weight] of weights) {
    for (const bookIndex of catalog.postings.get(key) ?? []) {
      sums[bookIndex] = (sums[bookIndex] ?? 0) + weight;
    }
  }
  return sums;
}

/** The inverse document frequency of a subject or author key: high if few books have it. */
export function getSpecificity(catalog: CatalogIndex, key: string): number {
  return Math.log1p(catalog.books.length / (catalog.postings.get(key)?.length ?? 1));
}
