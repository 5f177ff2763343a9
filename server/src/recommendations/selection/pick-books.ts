import type { Category } from '../../books/category.js';
import { selectWeights, type TasteVectors } from '../../taste/taste-weights.js';
import {
  type CatalogIndex,
  type IndexedBook,
  sumKeyWeights,
} from '../catalog-index/catalog-index.js';
import type { Slot } from '../slot.js';
import { hasSharedAuthor } from './content-similarity.js';
import { listEligibleBooks } from './eligibility.js';
import type { Reader } from './reader.js';
import { explainPick, type Reason } from './reasons.js';
import { applySlotRule, getSlotLabel } from './slot-rules.js';

export interface PickRequest {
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
  const eligibleBooks = listEligibleBooks(catalog, category, excludedBooks, reader.readBooks);

  const isFictionVector = weights === vectors.fiction;
  const likedSignals = reader.signals.filter(
    ({ book, weight }) => weight > 0 && book.is_fiction === isFictionVector,
  );

  const setBooks = [...request.keptBooks];
  function pickAmong(
    slot: Slot,
    conflicts: (book: IndexedBook, setBook: IndexedBook) => boolean,
  ): IndexedBook | undefined {
    const books = eligibleBooks.filter((book) =>
      setBooks.every((setBook) => book !== setBook && !conflicts(book, setBook)),
    );
    return applySlotRule(slot, books, tasteScores);
  }

  const picks: SlotPick[] = [];
  for (const slot of request.slots) {
    const book = pickAmong(slot, hasSharedAuthor) ?? pickAmong(slot, () => false);
    if (book) {
      setBooks.push(book);
      picks.push({
        slot,
        book_id: book.id,
        label: getSlotLabel(slot, book),
        score: tasteScores[book.index] ?? 0,
        ...explainPick(slot, book, { catalog, weights, likedSignals }),
      });
    }
  }
  return picks;
}
