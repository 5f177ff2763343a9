import { isForYoungReaders } from '../../books/subjects.js';
import { getTasteKeys } from '../../taste/taste-weights.js';
import {
  type CatalogIndex,
  getBooks,
  getSpecificity,
  type IndexedBook,
  sumKeyWeights,
} from '../catalog-index/catalog-index.js';
import { getContentSimilarity, hasSharedAuthor } from './content-similarity.js';
import { listEligibleIndexes } from './eligibility.js';
import { filterIndexes } from './filter-indexes.js';
import { listHighest } from './ranking.js';

const SIMILAR_BOOK_COUNT = 10;
const SHORTLIST_SIZE = 150;
const MAX_BOOKS_PER_AUTHOR = 3;

// Between books of similar subjects, prefer the better known and the closer in time.
const POPULARITY_FACTOR = 0.025;
const ERA_FACTOR = 0.05;
const ERA_YEARS = 15;
const COOCCURRENCE_FACTOR = 1.5;

// A children's book and an adult one can share a genre, and still have few readers in common.
const OTHER_AUDIENCE_PENALTY = 0.25;

/** Returns the books to read after `book`, best first. */
export function selectSimilarBooks(catalog: CatalogIndex, book: IndexedBook): IndexedBook[] {
  const overlaps = sumKeyWeights(
    catalog,
    getTasteKeys(book).map((key) => [key, getSpecificity(catalog, key)]),
  );
  const category = book.is_fiction ? 'fiction' : 'nonfiction';
  const affinities = getNeighborAffinities(catalog, book);
  const eligibleIndexes = listEligibleIndexes(catalog, category, [book], [book]);
  const shortlist = new Set([
    ...filterIndexes(eligibleIndexes, (index) => affinities.has(index)),
    ...listHighest(
      filterIndexes(eligibleIndexes, (index) => overlaps[index] !== 0),
      SHORTLIST_SIZE,
      (index) => overlaps[index] ?? 0,
    ),
  ]);
  const ranking = listHighest(
    getBooks(catalog, shortlist),
    SHORTLIST_SIZE,
    (other) =>
      scoreByContent(book, other) + COOCCURRENCE_FACTOR * (affinities.get(other.index) ?? 0),
  );
  return takeBestBooks(ranking);
}

/** Maps the indexes of a book's neighbors to their correlation with it, scaled to at most 1. */
function getNeighborAffinities(
  catalog: CatalogIndex,
  { cooccurrence }: IndexedBook,
): Map<number, number> {
  if (!cooccurrence) {
    return new Map();
  }
  const correlations = Array.from(cooccurrence.neighborIndexes, (index, position) => {
    const likedShare = catalog.books[index]?.cooccurrence?.likedShare ?? 1;
    return { index, value: (cooccurrence.lifts[position] ?? 0) / Math.sqrt(likedShare) };
  });
  const scale = cooccurrence.confidence / Math.max(...correlations.map(({ value }) => value));
  return new Map(correlations.map(({ index, value }) => [index, value * scale]));
}

function scoreByContent(book: IndexedBook, other: IndexedBook): number {
  const yearGap =
    book.published_year === null || other.published_year === null
      ? ERA_YEARS
      : Math.abs(book.published_year - other.published_year);
  const isOtherAudience = isForYoungReaders(book.subjects) !== isForYoungReaders(other.subjects);
  return (
    getContentSimilarity(book, other) -
    (isOtherAudience ? OTHER_AUDIENCE_PENALTY : 0) +
    POPULARITY_FACTOR * Math.log1p(other.ratings_count ?? 0) -
    ERA_FACTOR * Math.log1p(yearGap / ERA_YEARS)
  );
}

/** Skips a book if MAX_BOOKS_PER_AUTHOR books that share an author with it rank higher. */
function takeBestBooks(ranking: readonly IndexedBook[]): IndexedBook[] {
  const books: IndexedBook[] = [];
  for (const [index, book] of ranking.entries()) {
    const authorBooks = ranking.slice(0, index).filter((other) => hasSharedAuthor(book, other));
    if (authorBooks.length < MAX_BOOKS_PER_AUTHOR) {
      books.push(book);
    }
    if (books.length === SIMILAR_BOOK_COUNT) {
      break;
    }
  }
  return books;
}
