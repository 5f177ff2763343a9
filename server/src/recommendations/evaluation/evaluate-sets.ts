import type { Category } from '../../books/category.js';
import { MIN_LIKED_RATING } from '../../similarity/history.js';
import { type CatalogIndex, findBooks, type IndexedBook } from '../catalog-index/catalog-index.js';
import { listEligibleIndexes } from '../selection/eligibility.js';
import { pickBooks } from '../selection/pick-books.js';
import { findHighest } from '../selection/ranking.js';
import { type Slot, SLOTS } from '../slot.js';
import { type RatedBook, simulateReader } from './evaluation-readers.js';

const MIN_TARGET_COUNT = 5;

export interface SetScenario {
  catalog: CatalogIndex;
  /** The same books without the similarity table, where every eligible book is a candidate. */
  plainCatalog: CatalogIndex;
  readers: readonly RatedBook[][];
  category: Category;
  historyLength: number;
}

interface Trial {
  history: RatedBook[];
  targetIds: Set<string>;
}

type Picks = Partial<Record<Slot, IndexedBook>>;

/** Generates each reader's first set, and returns one row of figures per method. */
export function evaluateSets(scenario: SetScenario): Record<string, Record<string, number>> {
  const { catalog, plainCatalog, category } = scenario;
  const trials = listTrials(scenario);
  const methods: Record<string, (history: RatedBook[]) => Picks> = {
    'candidate sets': (history) => pickFirstSet(catalog, category, history),
    'whole catalog': (history) => pickFirstSet(plainCatalog, category, history),
    'most-liked book': (history) => ({ taste: findMostLiked(catalog, category, history) }),
  };
  return Object.fromEntries(
    Object.entries(methods).map(([name, pick]) => [
      name,
      summarizeResults(
        scenario,
        trials.map((trial) => ({ ...trial, picks: pick(trial.history) })),
      ),
    ]),
  );
}

function listTrials({ readers, category, historyLength }: SetScenario): Trial[] {
  return readers
    .map((ratedBooks) => {
      const targets = ratedBooks
        .slice(historyLength)
        .filter(
          ({ book, rating }) =>
            rating >= MIN_LIKED_RATING && book.is_fiction === (category === 'fiction'),
        );
      return {
        history: ratedBooks.slice(0, historyLength),
        targetIds: new Set(targets.map(({ book }) => book.id)),
      };
    })
    .filter(({ targetIds }) => targetIds.size >= MIN_TARGET_COUNT);
}

function pickFirstSet(catalog: CatalogIndex, category: Category, history: RatedBook[]): Picks {
  const picks = pickBooks({
    catalog,
    ...simulateReader(catalog, history),
    category,
    slots: SLOTS,
    shownBooks: [],
    keptBooks: [],
  });
  return Object.fromEntries(picks.map((pick) => [pick.slot, catalog.booksById.get(pick.book_id)]));
}

function findMostLiked(
  catalog: CatalogIndex,
  category: Category,
  history: RatedBook[],
): IndexedBook | undefined {
  const readBooks = history.map(({ book }) => book);
  const index = findHighest(
    listEligibleIndexes(catalog, category, readBooks, readBooks),
    (bookIndex) => catalog.columns.likedShares[bookIndex] ?? 0,
  );
  return index === undefined ? undefined : catalog.books[index];
}

function summarizeResults(
  { catalog, category }: SetScenario,
  results: (Trial & { picks: Picks })[],
): Record<string, number> {
  function getHitRate(slots: readonly Slot[]): number {
    const hits = results.filter(({ picks, targetIds }) =>
      slots.some((slot) => targetIds.has(picks[slot]?.id ?? '')),
    );
    return hits.length / results.length;
  }

  const pickedIds = results.flatMap(({ picks }) => Object.values(picks).map((book) => book.id));
  const categoryBooks = catalog.books.filter(
    (book) => book.is_fiction === (category === 'fiction'),
  );
  const filledSlots = SLOTS.filter((slot) => results.some(({ picks }) => picks[slot]));
  const picksWithoutData = findBooks(catalog, pickedIds).filter((book) => !book.cooccurrence);
  return {
    readers: results.length,
    ...Object.fromEntries(filledSlots.map((slot) => [slot, getHitRate([slot])])),
    'any slot': getHitRate(SLOTS),
    'distinct books': new Set(pickedIds).size / categoryBooks.length,
    'picks without data': picksWithoutData.length / pickedIds.length,
    'out of order': results.flatMap(({ picks, history }) =>
      Object.values(picks).filter((book) => isOutOfOrder(book, history)),
    ).length,
  };
}

/** Checks a pick independently of the eligibility code. A box set counts as out of order. */
function isOutOfOrder(book: IndexedBook, history: RatedBook[]): boolean {
  if (book.series_name === null || book.series_index === null) {
    return book.is_box_set;
  }
  const readVolumes = history
    .filter((entry) => entry.book.series_name === book.series_name)
    .map((entry) => entry.book.series_index ?? 0)
    .filter(Number.isInteger);
  const isWholeVolume = Number.isInteger(book.series_index) && book.series_index > 0;
  const isInOrder = isWholeVolume
    ? book.series_index === Math.max(0, ...readVolumes) + 1
    : readVolumes.includes(1);
  return book.is_box_set || !isInOrder;
}
