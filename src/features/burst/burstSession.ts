import { createStore, type StoreApi } from 'zustand';

import type { Book, Category } from '@/api/generated/schema';
import { getSession } from '@/auth/sessionStore';
import { answerBurstCard, type Undo } from '@/features/records/changeRecords';
import { getBookRecords } from '@/offline/libraryStore';
import { LIST_NAMES } from '@/offline/libraryWrite';

import type { BurstAction } from './burstActions';
import { skipBook } from './skippedBooksStore';

export const SESSION_CARD_COUNT = 20;
/** The top card and the one that a drag uncovers. Each further card kept delays the adaptation. */
const VISIBLE_CARD_COUNT = 2;

export interface BurstResult {
  book: Book;
  category: Category;
  action: BurstAction;
  undo: Undo;
}

interface BurstState {
  category: Category;
  /** The cards to come, top card first. */
  decks: Record<Category, Book[]>;
  results: BurstResult[];
  /** The cards seen so far. Receiving cards leaves it unchanged, and so causes no new request. */
  excludedIds: string[];
  /** The latest argument of `receiveCards`. */
  receivedBooks: Book[] | null;
}

export interface BurstSession extends BurstState {
  /** Applies to the top card; ignored if `bookId` is given and is not that card's. */
  applyAction: (action: BurstAction, bookId?: string) => void;
  undoLastAction: () => void;
  setCategory: (category: Category) => void;
  /** Keeps the visible cards and replaces the rest. */
  receiveCards: (books: Book[]) => void;
  removeRecordedCards: () => void;
  restart: () => void;
}

/** A store rather than React state, so that two taps within one render act on two cards. */
export function createBurstSession(initialCategory: Category): StoreApi<BurstSession> {
  return createStore<BurstSession>((set, get) => {
    function updateDeck(category: Category, deck: Book[], results: BurstResult[]): void {
      const decks = { ...get().decks, [category]: deck };
      set({ category, decks, results, excludedIds: listSeenIds(deck, results) });
    }

    return {
      category: initialCategory,
      decks: { fiction: [], nonfiction: [] },
      results: [],
      excludedIds: [],
      receivedBooks: null,

      applyAction: (action, bookId) => {
        const { category, decks, results } = get();
        const [book, ...deck] = decks[category];
        if (!book || results.length === SESSION_CARD_COUNT) return;
        if (bookId !== undefined && bookId !== book.id) return;
        if (action === 'dismissed' && getBookRecords(book.id).history) return;
        const undo = action === 'skipped' ? skipBook(book.id) : answerBurstCard(book, action);
        updateDeck(category, deck, [...results, { book, category, action, undo }]);
      },

      undoLastAction: () => {
        const { decks, results } = get();
        const last = results.at(-1);
        if (!last) return;
        last.undo();
        updateDeck(last.category, [last.book, ...decks[last.category]], results.slice(0, -1));
      },

      setCategory: (category) => updateDeck(category, get().decks[category], get().results),

      receiveCards: (books) => {
        const { category, decks, results } = get();
        const visibleCards = decks[category].slice(0, VISIBLE_CARD_COUNT);
        const seenIds = listSeenIds(visibleCards, results);
        const newCards = books.filter(({ id }) => !seenIds.includes(id) && !hasCurrentRecord(id));
        set({
          decks: { ...decks, [category]: [...visibleCards, ...newCards] },
          receivedBooks: books,
        });
      },

      removeRecordedCards: () => {
        const { category, decks, results } = get();
        if (![...decks.fiction, ...decks.nonfiction].some(({ id }) => hasCurrentRecord(id))) return;
        const filterDeck = (deck: Book[]): Book[] => deck.filter(({ id }) => !hasCurrentRecord(id));
        set({
          decks: { fiction: filterDeck(decks.fiction), nonfiction: filterDeck(decks.nonfiction) },
        });
        updateDeck(category, get().decks[category], results);
      },

      restart: () => updateDeck(get().category, get().decks[get().category], []),
    };
  });
}

export function listAddedBooks(results: BurstResult[]): Book[] {
  return results
    .filter(({ action }) => action === 'read' || action === 'loved')
    .map(({ book }) => book);
}

function listSeenIds(deck: Book[], results: BurstResult[]): string[] {
  const books = [...results.map(({ book }) => book), ...deck.slice(0, VISIBLE_CARD_COUNT)];
  return books.map(({ id }) => id);
}

/** A book recorded before a taste reset may be asked about again. */
function hasCurrentRecord(bookId: string): boolean {
  const resetTime = getSession()?.profile.taste_reset_at ?? '';
  const records = getBookRecords(bookId);
  return LIST_NAMES.some((list) => (records[list]?.changed_at ?? '') > resetTime);
}
