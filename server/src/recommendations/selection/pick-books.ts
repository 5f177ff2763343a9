import type { Category } from '../../books/category.js';
import { AUTHOR_KEY_PREFIX, selectWeights, type TasteVectors } from '../../taste/taste-weights.js';
import {
  type CatalogIndex,
  getBooks,
  type IndexedBook,
  sumKeyWeights,
} from '../catalog-index/catalog-index.js';
import type { Slot } from '../slot.js';
import { listWidelyRead, selectCandidates } from './candidate-sets.js';
import { listEligibleIndexes } from './eligibility.js';
import { filterIndexes } from './filter-indexes.js';
import { estimateLikelihoods } from './likelihood.js';
import type { Reader } from './reader.js';
import { explainPick, type Reason } from './reasons.js';
import { applySlotRule, getSlotLabel, getSlotRule } from './slot-rules.js';

interface PickRequest {
  catalog: CatalogIndex;
  reader: Reader;
  vectors: TasteVectors;
  category: Category;
  slots: readonly Slot[];
  /** The books of the reader's recent sets. */
  shownBooks: readonly IndexedBook[];
  /** The books that stay in the set's other slots. */
  keptBooks: readonly IndexedBook[];
}

export interface SlotPick extends Reason {
  slot: Slot;
  book_id: string;
  label: string;
  /** The book's taste score, in every slot. */
  score: number;
}

/** Picks a different book for each of `slots`, in order. A slot without a candidate is omitted. */
export function pickBooks(request: PickRequest): SlotPick[] {
  const { catalog, reader, vectors, category } = request;
  const weights = selectWeights(vectors, category);
  const tasteScores = sumKeyWeights(catalog, Object.entries(weights));
  const excludedBooks = [...reader.recordedBooks, ...request.shownBooks];
  const eligibleIndexes = listEligibleIndexes(catalog, category, excludedBooks, reader.readBooks);
  const likelihoods = reader.recentSignals.some(({ book }) => book.cooccurrence)
    ? estimateLikelihoods(catalog, reader.recentSignals, weights)
    : undefined;
  const reasonContext = {
    signals: reader.recentSignals,
    weights,
    areWeightsFiction: weights === vectors.fiction,
  };

  function pickBook(slot: Slot, omittedBooks: readonly IndexedBook[]): IndexedBook | undefined {
    const isOmitted = new Uint8Array(catalog.books.length);
    for (const book of omittedBooks) {
      isOmitted[book.index] = 1;
    }
    let candidates = filterIndexes(eligibleIndexes, (index) => !isOmitted[index]);
    if (likelihoods) {
      const pool = slot === 'popular' ? listWidelyRead(candidates) : candidates;
      candidates = selectCandidates(getSlotRule(slot, pool, catalog, tasteScores), likelihoods);
    }
    const index = applySlotRule(getSlotRule(slot, candidates, catalog, tasteScores));
    return index === undefined ? undefined : catalog.books[index];
  }

  const setBooks = [...request.keptBooks];
  const picks: SlotPick[] = [];
  for (const slot of request.slots) {
    const book =
      pickBook(slot, [...setBooks, ...listByAuthors(catalog, setBooks)]) ??
      pickBook(slot, setBooks);
    if (book) {
      setBooks.push(book);
      picks.push({
        slot,
        book_id: book.id,
        label: getSlotLabel(slot, book),
        score: tasteScores[book.index] ?? 0,
        ...explainPick(slot, book, reasonContext),
      });
    }
  }
  return picks;
}

/** Returns all books by the authors of `books`. */
function listByAuthors(catalog: CatalogIndex, books: readonly IndexedBook[]): IndexedBook[] {
  return books
    .flatMap((book) => book.authors)
    .flatMap((author) => getBooks(catalog, catalog.postings.get(AUTHOR_KEY_PREFIX + author) ?? []));
}
