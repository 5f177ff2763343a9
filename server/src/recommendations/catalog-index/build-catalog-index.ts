import { setImmediate } from 'node:timers/promises';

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

const BATCH_SIZE = 2000;

type Steps<Result> = Generator<undefined, Result>;

export function buildCatalogIndex(
  catalogBooks: readonly IndexableBook[],
  neighborRows: readonly NeighborRow[] = [],
): CatalogIndex {
  const steps = runBuildSteps(catalogBooks, neighborRows);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Builds the same index, and lets the event loop serve requests between the steps. */
export async function buildCatalogIndexAsync(
  catalogBooks: readonly IndexableBook[],
  neighborRows: readonly NeighborRow[],
): Promise<CatalogIndex> {
  const steps = runBuildSteps(catalogBooks, neighborRows);
  let step = steps.next();
  while (!step.done) {
    await setImmediate();
    step = steps.next();
  }
  return step.value;
}

function* runBuildSteps(
  catalogBooks: readonly IndexableBook[],
  neighborRows: readonly NeighborRow[],
): Steps<CatalogIndex> {
  const books: IndexedBook[] = [];
  const booksById = new Map<string, IndexedBook>();
  const booksBySeries = new Map<string, IndexedBook[]>();
  const postings = new Map<string, number[]>();
  yield* visitInBatches(catalogBooks.toSorted(compareByPopularity), (catalogBook) => {
    const book = createIndexedBook(catalogBook, books.length);
    books.push(book);
    booksById.set(book.id, book);
    if (book.series_name !== null) {
      addToGroup(booksBySeries, book.series_name, book);
    }
    for (const key of getTasteKeys(book)) {
      addToGroup(postings, key, book.index);
    }
  });

  const cooccurrences = resolveCooccurrences(neighborRows, (id) => booksById.get(id)?.index);
  const subjectWeights = getSubjectWeights({ books, postings });
  const initialEligibility = {
    fiction: new Uint8Array(books.length),
    nonfiction: new Uint8Array(books.length),
  };
  yield* visitInBatches(books, (book) => {
    book.cooccurrence = cooccurrences.get(book.id);
    book.saliences = computeSaliences(book, subjectWeights);
    initialEligibility[book.is_fiction ? 'fiction' : 'nonfiction'][book.index] = Number(
      isInOrder(book, []),
    );
  });

  return {
    books,
    postings,
    booksById,
    booksBySeries,
    booksWithCovariances: books.filter((book) => book.cooccurrence?.covariances.length),
    columns: buildBookColumns(books),
    initialEligibility,
    subjectNorms: computeSubjectNorms({ books, postings }),
  };
}

function* visitInBatches<Item>(items: readonly Item[], visit: (item: Item) => void): Steps<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield;
    items.slice(start, start + BATCH_SIZE).forEach(visit);
  }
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

function addToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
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
