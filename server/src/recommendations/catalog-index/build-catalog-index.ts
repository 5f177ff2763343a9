import { getSubjects, isFictionGenre, isNonfictionGenre } from '../../books/subjects.js';
import type { NeighborRow } from '../../database/tables/book-neighbors.js';
import { getTasteKeys, SUBJECT_KEY_PREFIX } from '../../taste/taste-weights.js';
import { buildBookColumns } from './book-columns.js';
import {
  type CatalogIndex,
  getSpecificity,
  type IndexableBook,
  type IndexedBook,
  type Postings,
  sumKeyWeights,
} from './catalog-index.js';
import { resolveCooccurrences } from './cooccurrence.js';
import { isInOrder } from './series-order.js';

// A book lists its most defining subject first, and a genre says more about it than a theme.
const SUBJECT_ORDER_DECAY = 0.85;
const THEME_FACTOR = 0.7;

export function buildCatalogIndex(
  catalogBooks: readonly IndexableBook[],
  neighborRows: readonly NeighborRow[] = [],
): CatalogIndex {
  const books = catalogBooks.toSorted(compareByPopularity).map(createIndexedBook);
  const booksById = new Map(books.map((book) => [book.id, book]));
  const postings = groupBooks(books, getTasteKeys, (book) => book.index);
  const cooccurrences = resolveCooccurrences(neighborRows, (id) => booksById.get(id)?.index);
  const subjectWeights = getSubjectWeights({ books, postings });
  for (const book of books) {
    book.cooccurrence = cooccurrences.get(book.id);
    book.saliences = computeSaliences(book, subjectWeights);
  }

  return {
    books,
    postings,
    booksById,
    booksBySeries: groupBooks(
      books,
      ({ series_name }) => (series_name === null ? [] : [series_name]),
      (book) => book,
    ),
    booksWithCovariances: books.filter((book) => book.cooccurrence?.covariances.length),
    columns: buildBookColumns(books),
    initialEligibility: {
      fiction: new Uint8Array(books.map((book) => Number(book.is_fiction && isInOrder(book, [])))),
      nonfiction: new Uint8Array(
        books.map((book) => Number(!book.is_fiction && isInOrder(book, []))),
      ),
    },
    subjectNorms: computeSubjectNorms({ books, postings }),
  };
}

function compareByPopularity(left: IndexableBook, right: IndexableBook): number {
  return (right.ratings_count ?? 0) - (left.ratings_count ?? 0) || (left.id < right.id ? -1 : 1);
}

/** Fields are copied by name so that all books share one V8 hidden class, which a spread may not. */
function createIndexedBook(book: IndexableBook, index: number): IndexedBook {
  return {
    index,
    id: book.id,
    title: book.title,
    authors: book.authors,
    categories: book.categories,
    is_fiction: book.is_fiction,
    published_year: book.published_year,
    avg_rating: book.avg_rating,
    ratings_count: book.ratings_count,
    is_rating_approximate: book.is_rating_approximate,
    accolades: book.accolades,
    series_name: book.series_name,
    series_index: book.series_index,
    is_box_set: book.is_box_set,
    subjects: getSubjects(book.categories),
    saliences: [],
    cooccurrence: undefined,
  };
}

function groupBooks<Value>(
  books: readonly IndexedBook[],
  getKeys: (book: IndexedBook) => string[],
  getValue: (book: IndexedBook) => Value,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const book of books) {
    for (const key of getKeys(book)) {
      const group = groups.get(key) ?? [];
      group.push(getValue(book));
      groups.set(key, group);
    }
  }
  return groups;
}

function listSubjectKeys({ postings }: Postings): string[] {
  return [...postings.keys()].filter((key) => key.startsWith(SUBJECT_KEY_PREFIX));
}

function getSubjectWeights(catalog: Postings): Map<string, number> {
  return new Map(
    listSubjectKeys(catalog).map((key) => {
      const subject = key.slice(SUBJECT_KEY_PREFIX.length);
      const factor = isFictionGenre(subject) || isNonfictionGenre(subject) ? 1 : THEME_FACTOR;
      return [subject, factor * getSpecificity(catalog, key)];
    }),
  );
}

function computeSaliences(book: IndexedBook, subjectWeights: Map<string, number>): number[] {
  const weights = book.subjects.map(
    (subject, position) => (subjectWeights.get(subject) ?? 0) * SUBJECT_ORDER_DECAY ** position,
  );
  const norm = Math.hypot(...weights);
  return weights.map((weight) => weight / norm);
}

function computeSubjectNorms(catalog: Postings): Float64Array {
  return sumKeyWeights(
    catalog,
    listSubjectKeys(catalog).map((key) => [key, getSpecificity(catalog, key) ** 2]),
  ).map(Math.sqrt);
}
