import { getTasteKeys } from '../../taste/taste-weights.js';
import {
  type CatalogIndex,
  getSpecificity,
  type IndexedBook,
  sumKeyWeights,
} from '../catalog-index/catalog-index.js';
import { getContentSimilarity, hasSharedAuthor } from './content-similarity.js';
import { listEligibleBooks } from './eligibility.js';
import { listHighest } from './ranking.js';

const SIMILAR_BOOK_COUNT = 10;
const SHORTLIST_SIZE = 150;
const MAX_BOOKS_PER_AUTHOR = 3;

// Between books of similar subjects, prefer the better known and the closer in time.
const POPULARITY_FACTOR = 0.025;
const ERA_FACTOR = 0.05;
const ERA_YEARS = 15;

/** Returns the books to read after `book`, best first. */
export function selectSimilarBooks(catalog: CatalogIndex, book: IndexedBook): IndexedBook[] {
  const overlaps = sumKeyWeights(
    catalog,
    getTasteKeys(book).map((key) => [key, getSpecificity(catalog, key)]),
  );
  const category = book.is_fiction ? 'fiction' : 'nonfiction';
  const related = listEligibleBooks(catalog, category, [book], [book]).filter(
    (other) => overlaps[other.index],
  );
  const shortlist = listHighest(related, SHORTLIST_SIZE, (other) => overlaps[other.index] ?? 0);
  const ranking = listHighest(shortlist, SHORTLIST_SIZE, (other) =>
    scoreByContent(catalog, book, other),
  );
  return limitAuthors(ranking).slice(0, SIMILAR_BOOK_COUNT);
}

function scoreByContent(catalog: CatalogIndex, book: IndexedBook, other: IndexedBook): number {
  const yearGap =
    book.published_year === null || other.published_year === null
      ? ERA_YEARS
      : Math.abs(book.published_year - other.published_year);
  return (
    getContentSimilarity(catalog, book, other) +
    POPULARITY_FACTOR * Math.log1p(other.ratings_count ?? 0) -
    ERA_FACTOR * Math.log1p(yearGap / ERA_YEARS)
  );
}

function limitAuthors(ranking: readonly IndexedBook[]): IndexedBook[] {
  return ranking.filter(
    (book, index) =>
      ranking.slice(0, index).filter((earlier) => hasSharedAuthor(book, earlier)).length <
      MAX_BOOKS_PER_AUTHOR,
  );
}
