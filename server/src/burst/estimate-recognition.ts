import type { CatalogIndex, IndexedBook } from '../recommendations/catalog-index/catalog-index.js';
import type { Cooccurrence } from '../recommendations/catalog-index/cooccurrence.js';
import { estimateFromContent } from '../recommendations/selection/content-likelihood.js';
import { solveLinearSystem } from '../similarity/solve-linear-system.js';
import type { TasteWeights } from '../taste/taste-weights.js';

// The regression is quadratic in the number of answers, and gains little from more.
const MAX_ANSWER_COUNT = 150;

// A few answers say little about subjects, and a guess must rarely displace a measured book.
const CONTENT_FACTORS = { popularity: 0.1, fit: 0.22 };

interface Observation {
  cooccurrence: Cooccurrence;
  isRead: boolean;
}

/**
 * Estimates, for every book, how likely the reader is to have read it. For the most liked books it
 * is the linear regression on `answers`; for the others, subjects and authors decide.
 */
export function estimateRecognition(
  catalog: CatalogIndex,
  answers: readonly { book: IndexedBook; isRead: boolean }[],
  weights: TasteWeights,
): Float64Array {
  const observations = answers
    .flatMap(({ book: { cooccurrence }, isRead }) =>
      cooccurrence?.covariances.length ? { cooccurrence, isRead } : [],
    )
    .slice(0, MAX_ANSWER_COUNT);
  const shifts = predictShifts(observations);

  const estimates = estimateFromContent(catalog, weights, CONTENT_FACTORS);
  for (const { index, cooccurrence } of catalog.booksWithCovariances) {
    if (cooccurrence) {
      const { confidence, readShare, bookNumber } = cooccurrence;
      estimates[index] =
        confidence * (readShare + (shifts[bookNumber] ?? 0)) +
        (1 - confidence) * (estimates[index] ?? 0);
    }
  }
  return estimates;
}

/** Returns, by book number, how far `observations` move a book from its share of all readers. */
function predictShifts(observations: readonly Observation[]): Float64Array {
  const books = observations.map(({ cooccurrence }) => cooccurrence);
  const matrix = new Float64Array(books.length ** 2);
  books.forEach(({ covariances }, row) => {
    matrix.set(
      books.map(({ bookNumber }) => covariances[bookNumber] ?? 0),
      row * books.length,
    );
  });
  const residuals = observations.map(
    ({ cooccurrence, isRead }) => Number(isRead) - cooccurrence.readShare,
  );
  const coefficients = solveLinearSystem(matrix, new Float64Array(residuals));

  const shifts = new Float64Array(books[0]?.covariances.length ?? 0);
  books.forEach(({ covariances }, row) => {
    const coefficient = coefficients[row] ?? 0;
    for (let number = 0; number < shifts.length; number++) {
      shifts[number] = (shifts[number] ?? 0) + coefficient * (covariances[number] ?? 0);
    }
  });
  return shifts;
}
