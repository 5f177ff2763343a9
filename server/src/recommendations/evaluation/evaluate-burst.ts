import type { Category } from '../../books/category.js';
import { CARD_COUNT, selectCards } from '../../burst/select-cards.js';
import {
  type CatalogIndex,
  findBooks,
  getBooks,
  type IndexedBook,
} from '../catalog-index/catalog-index.js';
import { listEligibleIndexes } from '../selection/eligibility.js';
import { buildReader, type RecordGroup } from '../selection/reader.js';
import { getHistoryKind } from './evaluation-readers.js';
import type { SetScenario } from './evaluate-sets.js';

// The device keeps the card behind the current one, so an answer first affects the card after it.
const CARDS_ON_SCREEN = 2;

/** Returns how many of a session's cards a reader has rated, on average, for each method. */
export function evaluateBurst({
  catalog,
  plainCatalog,
  readers,
  category,
}: Omit<SetScenario, 'historyLength'>): Record<string, number> {
  function getMeanRecognized(listCards: (ratings: Map<string, number>) => IndexedBook[]): number {
    const counts = readers.map((ratedBooks) => {
      const ratings = new Map(ratedBooks.map(({ book, rating }) => [book.id, rating]));
      return listCards(ratings).filter((card) => ratings.has(card.id)).length;
    });
    return counts.reduce((sum, count) => sum + count, 0) / readers.length;
  }

  // The baseline shows no book that is missing from the dataset, which nobody could recognize.
  const popularCards = getBooks(catalog, listEligibleIndexes(catalog, category, [], []))
    .filter((book) => book.cooccurrence)
    .slice(0, CARD_COUNT);
  const popularityOrder = getMeanRecognized(() => popularCards);
  const adaptive = getMeanRecognized((ratings) => simulateSession(catalog, category, ratings));
  return {
    'popularity order': popularityOrder,
    adaptive,
    ratio: adaptive / popularityOrder,
    'adaptive, no table': getMeanRecognized((ratings) =>
      simulateSession(plainCatalog, category, ratings),
    ),
  };
}

/** The reader answers a card if `ratings` has its book, and skips it otherwise. */
function simulateSession(
  catalog: CatalogIndex,
  category: Category,
  ratings: Map<string, number>,
): IndexedBook[] {
  const cards: IndexedBook[] = [];
  for (let answerCount = 0; answerCount <= CARD_COUNT - CARDS_ON_SCREEN; answerCount++) {
    const answeredIds = cards.slice(0, answerCount).map((card) => card.id);
    const groups = answeredIds.flatMap((id): RecordGroup[] => {
      const rating = ratings.get(id);
      return rating === undefined
        ? []
        : [{ kind: getHistoryKind(rating), rating: null, is_after_reset: true, book_ids: [id] }];
    });
    const nextCards = selectCards(
      {
        catalog,
        reader: buildReader(catalog, groups),
        category,
        skippedBooks: findBooks(
          catalog,
          answeredIds.filter((id) => !ratings.has(id)),
        ),
        dealtBooks: cards,
      },
      answerCount + CARDS_ON_SCREEN - cards.length,
    );
    cards.push(...nextCards);
  }
  return cards;
}
