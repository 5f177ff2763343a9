import type { Book } from '../books/books.schemas.js';
import { CATEGORIES, type Category } from '../books/category.js';
import { getSubjects } from '../books/subjects.js';
import type { BookRecords, HistoryEntry, LibraryRecord } from '../library/book-records.js';

/** Maps `subject:<name>` and `author:<name>` keys to non-zero weights. */
export type TasteWeights = Record<string, number>;

export type TasteVectors = Record<Category, TasteWeights>;

export type TasteBook = Pick<Book, 'authors' | 'categories' | 'is_fiction'>;

export const SUBJECT_KEY_PREFIX = 'subject:';
export const AUTHOR_KEY_PREFIX = 'author:';

// Every weight is a multiple of 0.5, so sums are exact and incremental updates never drift.
const KIND_WEIGHTS = { loved: 2, read: 1 };
const NEUTRAL_RATING = 3;
export const SAVED_WEIGHT = 0.5;
export const DISMISSED_WEIGHT = -1.5;

export function getHistoryWeight({ kind, rating }: Pick<HistoryEntry, 'kind' | 'rating'>): number {
  return KIND_WEIGHTS[kind] + (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING;
}

/** Only records changed after the reader last cleared their taste profile count toward it. */
function isAfterReset(
  record: Pick<LibraryRecord, 'changed_at'>,
  tasteResetAt: Date | null,
): boolean {
  return tasteResetAt === null || record.changed_at > tasteResetAt;
}

/** Returns what a book's records add to each of its subjects and authors. */
export function getRecordsWeight(
  { history, saved, dismissed }: Partial<BookRecords>,
  tasteResetAt: Date | null,
): number {
  return (
    (history && isAfterReset(history, tasteResetAt) ? getHistoryWeight(history) : 0) +
    (saved && isAfterReset(saved, tasteResetAt) ? SAVED_WEIGHT : 0) +
    (dismissed && isAfterReset(dismissed, tasteResetAt) ? DISMISSED_WEIGHT : 0)
  );
}

export function getTasteKeys(book: Pick<TasteBook, 'authors' | 'categories'>): string[] {
  return [
    ...getSubjects(book.categories).map((subject) => SUBJECT_KEY_PREFIX + subject),
    ...book.authors.map((author) => AUTHOR_KEY_PREFIX + author),
  ];
}

/** Returns the categories whose vectors a book updates: both, if its own is unknown. */
export function getTasteCategories({ is_fiction }: TasteBook): readonly Category[] {
  if (is_fiction === null) {
    return CATEGORIES;
  }
  return [is_fiction ? 'fiction' : 'nonfiction'];
}

/** Adds `weight` to each subject and author of `book`, in place. */
export function addBookWeight(vectors: TasteVectors, book: TasteBook, weight: number): void {
  for (const category of getTasteCategories(book)) {
    const weights = vectors[category];
    for (const key of getTasteKeys(book)) {
      weights[key] = (weights[key] ?? 0) + weight;
      if (weights[key] === 0) {
        Reflect.deleteProperty(weights, key);
      }
    }
  }
}

export function computeVectors(
  weightedBooks: Iterable<{ book: TasteBook; weight: number }>,
): TasteVectors {
  const vectors: TasteVectors = { fiction: {}, nonfiction: {} };
  for (const { book, weight } of weightedBooks) {
    addBookWeight(vectors, book, weight);
  }
  return vectors;
}

/** Returns the weights of `category`, or the other category's while they are empty. */
export function selectWeights(vectors: TasteVectors, category: Category): TasteWeights {
  const otherCategory = category === 'fiction' ? 'nonfiction' : 'fiction';
  return Object.keys(vectors[category]).length > 0 ? vectors[category] : vectors[otherCategory];
}
