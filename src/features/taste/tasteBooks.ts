import type { BookSummary, Category, NamedWeight } from '@/api/generated/schema';
import type { BookItem } from '@/features/library/groupByMonth';
import type { RootStackParamList } from '@/navigation/types';
import { LIST_NAMES, type LibraryEntry, type ListName } from '@/offline/libraryWrite';

const MAX_BAR_COUNT = 6;

/** A subject or an author within a category. */
export type TasteKey = RootStackParamList['TasteBooks'];

export interface TasteItem extends BookItem {
  list: ListName;
}

export interface TasteBar {
  tasteKey: TasteKey;
  /** Relative to the strongest bar, above 0 and up to 1. */
  strength: number;
  bookCount: number;
  /** The read and saved books, best liked first. */
  books: BookSummary[];
}

/**
 * Returns each book that counts toward the taste profile, once: under Read if it is also saved.
 * Read books come first, best liked first.
 */
export function listTasteItems(
  entries: readonly LibraryEntry[],
  tasteResetAt: string | null,
): TasteItem[] {
  const items = entries.flatMap((entry) => {
    for (const list of LIST_NAMES) {
      const record = entry[list];
      if (record && record.changed_at > (tasteResetAt ?? '')) {
        return { book: entry.book, record, list };
      }
    }
    return [];
  });
  return items.sort(
    (a, b) =>
      LIST_NAMES.indexOf(a.list) - LIST_NAMES.indexOf(b.list) ||
      getPreferenceRank(b) - getPreferenceRank(a) ||
      Date.parse(b.record.created_at) - Date.parse(a.record.created_at),
  );
}

/** Loved books rank above all others; an unrated book ranks as three stars. */
function getPreferenceRank({ record }: TasteItem): number {
  if (!('kind' in record)) return 0;
  return (record.kind === 'loved' ? 5 : 0) + (record.rating ?? 3);
}

/** A reader's own book of unknown category counts in both categories. */
export function filterTasteItems(
  items: readonly TasteItem[],
  { category, kind, name }: TasteKey,
): TasteItem[] {
  const isFiction = category === 'fiction';
  return items.filter(
    ({ book }) =>
      (book.is_fiction ?? isFiction) === isFiction &&
      (kind === 'subject' ? book.categories : book.authors).includes(name),
  );
}

/** A dismissed book never illustrates the reader's taste. */
export function listCoverBooks(items: readonly TasteItem[]): BookSummary[] {
  return items.filter(({ list }) => list !== 'dismissed').map(({ book }) => book);
}

/** `weights` are ordered highest first, as the API returns them. */
export function createTasteBars(
  weights: readonly NamedWeight[],
  items: readonly TasteItem[],
  scope: { category: Category; kind: TasteKey['kind'] },
): TasteBar[] {
  const maxWeight = weights[0]?.weight ?? 0;
  return weights
    .slice(0, MAX_BAR_COUNT)
    .filter(({ weight }) => weight > 0)
    .map(({ name, weight }) => {
      const tasteKey = { ...scope, name };
      const keyItems = filterTasteItems(items, tasteKey);
      const books = listCoverBooks(keyItems);
      return { tasteKey, strength: weight / maxWeight, bookCount: keyItems.length, books };
    });
}

/** Picks one book per bar, avoiding a book that an earlier bar shows. */
export function pickCoverBooks(bars: readonly TasteBar[]): (BookSummary | undefined)[] {
  const coverBooks: (BookSummary | undefined)[] = [];
  for (const { books } of bars) {
    coverBooks.push(books.find((book) => !coverBooks.includes(book)) ?? books[0]);
  }
  return coverBooks;
}
