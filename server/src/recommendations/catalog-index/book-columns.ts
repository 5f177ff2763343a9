import type { IndexedBook } from './catalog-index.js';

/** Per-book values that selection scans for the whole catalog. Arrays scan far faster than objects. */
export interface BookColumns {
  /** `ratings_count` as a fraction of the highest. */
  popularities: Float64Array;
  /** `ratings_count` times `avg_rating`, in tenths of a star so that equal products are equal. */
  ratingProducts: Float64Array;
  averageRatings: Float64Array;
  accoladeCounts: Float64Array;
  /** The fields of `Cooccurrence`, or 0. */
  likedShares: Float64Array;
  confidences: Float64Array;
}

export function buildBookColumns(books: readonly IndexedBook[]): BookColumns {
  function buildColumn(getValue: (book: IndexedBook) => number): Float64Array {
    const column = new Float64Array(books.length);
    for (const book of books) {
      column[book.index] = getValue(book);
    }
    return column;
  }

  const highestRatingsCount = Math.max(1, books[0]?.ratings_count ?? 0);
  return {
    popularities: buildColumn((book) => (book.ratings_count ?? 0) / highestRatingsCount),
    ratingProducts: buildColumn(
      (book) => (book.ratings_count ?? 0) * Math.round((book.avg_rating ?? 0) * 10),
    ),
    averageRatings: buildColumn((book) => book.avg_rating ?? 0),
    accoladeCounts: buildColumn((book) => book.accolades.length),
    likedShares: buildColumn((book) => book.cooccurrence?.likedShare ?? 0),
    confidences: buildColumn((book) => book.cooccurrence?.confidence ?? 0),
  };
}
