import type { Category } from '../books/category.js';
import {
  type CatalogIndex,
  getBooks,
  type IndexedBook,
} from '../recommendations/catalog-index/catalog-index.js';
import {
  getSubjectCosine,
  hasSharedAuthor,
} from '../recommendations/selection/content-similarity.js';
import { listEligibleIndexes } from '../recommendations/selection/eligibility.js';
import { findHighest, listHighest } from '../recommendations/selection/ranking.js';
import { isHistoryKind, type Reader } from '../recommendations/selection/reader.js';
import { computeVectors } from '../taste/taste-weights.js';
import { estimateRecognition } from './estimate-recognition.js';

export const CARD_COUNT = 20;
const SHORTLIST_SIZE = 80;

// A skip is no record and never reaches the stored weights. It only steers the next cards.
const SKIP_WEIGHT = -1;

// Each card lowers the scores of similar books that could follow it. Scores stay positive for that.
const SUBJECT_DISCOUNT = 0.4;
const AUTHOR_DISCOUNT = 0.5;
const RECENT_CARD_COUNT = 2;
const MIN_SCORE = 1e-6;

interface CardRequest {
  catalog: CatalogIndex;
  reader: Reader;
  category: Category;
  skippedBooks: readonly IndexedBook[];
  /** The cards that the device has shown or is showing, oldest first. */
  dealtBooks: readonly IndexedBook[];
}

interface CardOption {
  book: IndexedBook;
  score: number;
}

/** Returns the next cards: books that the reader is likely to know, spread over genres. */
export function selectCards(request: CardRequest, count = CARD_COUNT): IndexedBook[] {
  const { catalog, reader, category, skippedBooks, dealtBooks } = request;
  const recordedBooks = new Set(reader.signals.map(({ book }) => book));
  const skips = [...new Set(skippedBooks)].filter((book) => !recordedBooks.has(book));
  const answers = [
    ...skips.map((book) => ({ book, weight: SKIP_WEIGHT, isRead: false })),
    ...reader.recentSignals.map(({ book, weight, kind }) => ({
      book,
      weight,
      isRead: isHistoryKind(kind),
    })),
  ];
  const estimates = estimateRecognition(catalog, answers, computeVectors(answers)[category]);

  // With no read books, only standalone books and first volumes are in order.
  const excludedBooks = [...recordedBooks, ...skips, ...dealtBooks];
  const eligibleIndexes = listEligibleIndexes(catalog, category, excludedBooks, []);
  const shortlist = listHighest(eligibleIndexes, SHORTLIST_SIZE, (index) => estimates[index] ?? 0);
  let options = getBooks(catalog, shortlist).map((book) => ({
    book,
    score: Math.max(estimates[book.index] ?? 0, MIN_SCORE),
  }));
  for (const card of dealtBooks.slice(-RECENT_CARD_COUNT)) {
    options = discountOptions(options, card);
  }

  const cards: IndexedBook[] = [];
  while (cards.length < count) {
    const card = findHighest(options, ({ score }) => score)?.book;
    if (!card) {
      break;
    }
    cards.push(card);
    options = discountOptions(options, card);
  }
  return cards;
}

/** Removes `card` from `options`, and lowers the scores of the books that resemble it. */
function discountOptions(options: readonly CardOption[], card: IndexedBook): CardOption[] {
  return options
    .filter(({ book }) => book !== card)
    .map(({ book, score }) => {
      const subjectFactor = 1 - SUBJECT_DISCOUNT * getSubjectCosine(book, card);
      const authorFactor = hasSharedAuthor(book, card) ? 1 - AUTHOR_DISCOUNT : 1;
      return { book, score: score * subjectFactor * authorFactor };
    });
}
