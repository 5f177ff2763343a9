import type { TasteWeights } from '../../taste/taste-weights.js';
import type { CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';
import { estimateFromContent } from './content-likelihood.js';

// The constants are regression weights fitted on held-out readers: see docs/recommendations.md.
const POPULARITY_WEIGHT = 3;
const LIFT_WEIGHT = 9;
const COEFFICIENT_WEIGHT = 0.6;
const STRONGEST_LIFT_WEIGHT = 0.2;
const CONTENT_FACTORS = { popularity: 0.2, fit: 1 };
const MIN_HISTORY_LENGTH = 5;
const SATURATED_HISTORY_LENGTH = 20;

/** A book that says something about the reader. A negative `strength` counts against its neighbors. */
export interface Evidence {
  book: IndexedBook;
  strength: number;
}

/** Weights that depend on the number of records: short histories lean on popularity and lift. */
interface Blend {
  popularity: number;
  lift: number;
  coefficient: number;
}

/**
 * Estimates, for every book, how likely the reader is to like it. Co-occurrence data decides as far
 * as it covers both the book and the reader's books; subjects and authors fill in the rest.
 */
export function estimateLikelihoods(
  catalog: CatalogIndex,
  evidence: readonly Evidence[],
  weights: TasteWeights,
): Float64Array {
  const blend = getBlend(evidence.length);
  const coverage = getCoverage(evidence);
  const likelihoods = estimateFromContent(catalog, weights, CONTENT_FACTORS);
  const { sums, strongestLifts } = sumNeighbors(catalog, evidence, blend);
  const { confidences, likedShares } = catalog.columns;
  for (let index = 0; index < likelihoods.length; index++) {
    likelihoods[index] =
      (likelihoods[index] ?? 0) * (1 - coverage * (confidences[index] ?? 0)) +
      coverage * blend.popularity * (likedShares[index] ?? 0) +
      (sums[index] ?? 0) +
      STRONGEST_LIFT_WEIGHT * (strongestLifts[index] ?? 0);
  }
  return likelihoods;
}

/** Returns what `source`, one of `evidenceCount` records, adds to the likelihood of `book`. */
export function getContribution(
  source: Evidence,
  book: IndexedBook,
  evidenceCount: number,
): number {
  const { cooccurrence } = source.book;
  const position = cooccurrence?.neighborIndexes.indexOf(book.index) ?? -1;
  if (!cooccurrence || position === -1) {
    return 0;
  }
  const blend = getBlend(evidenceCount);
  return (
    source.strength *
    ((blend.lift + STRONGEST_LIFT_WEIGHT) * (cooccurrence.lifts[position] ?? 0) +
      blend.coefficient * (cooccurrence.coefficients[position] ?? 0))
  );
}

function getBlend(evidenceCount: number): Blend {
  const length = Math.max(evidenceCount, MIN_HISTORY_LENGTH);
  return {
    popularity: POPULARITY_WEIGHT / length,
    lift: LIFT_WEIGHT / length ** 2,
    coefficient: COEFFICIENT_WEIGHT * Math.min(1, SATURATED_HISTORY_LENGTH / length),
  };
}

/** From 0 to 1: how much of `evidence` has co-occurrence data. */
function getCoverage(evidence: readonly Evidence[]): number {
  let coveredStrength = 0;
  let totalStrength = 0;
  for (const { book, strength } of evidence) {
    coveredStrength += Math.abs(strength) * (book.cooccurrence?.confidence ?? 0);
    totalStrength += Math.abs(strength);
  }
  return totalStrength > 0 ? coveredStrength / totalStrength : 1;
}

function sumNeighbors(
  catalog: CatalogIndex,
  evidence: readonly Evidence[],
  blend: Blend,
): { sums: Float32Array; strongestLifts: Float32Array } {
  const sums = new Float32Array(catalog.books.length);
  const strongestLifts = new Float32Array(catalog.books.length);
  for (const { book, strength } of evidence) {
    if (book.cooccurrence) {
      const { neighborIndexes, lifts, coefficients } = book.cooccurrence;
      for (let position = 0; position < neighborIndexes.length; position++) {
        const index = neighborIndexes[position] ?? -1;
        const lift = strength * (lifts[position] ?? 0);
        const coefficient = strength * (coefficients[position] ?? 0);
        sums[index] = (sums[index] ?? 0) + blend.lift * lift + blend.coefficient * coefficient;
        strongestLifts[index] = Math.max(strongestLifts[index] ?? 0, lift);
      }
    }
  }
  return { sums, strongestLifts };
}
