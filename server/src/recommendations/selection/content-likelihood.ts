import {
  AUTHOR_KEY_PREFIX,
  SUBJECT_KEY_PREFIX,
  type TasteWeights,
} from '../../taste/taste-weights.js';
import {
  type CatalogIndex,
  getSpecificity,
  sumKeyWeights,
} from '../catalog-index/catalog-index.js';

const SUBJECT_FIT_WEIGHT = 1.1;
const AUTHOR_FIT_WEIGHT = 0.85;
const AUTHOR_WEIGHT_SCALE = 5;

// A recent book has had little time to collect ratings, so a close fit counts even without any.
const BASE_POPULARITY = 0.025;

/**
 * Estimates, for every book, how likely the reader is to like it, from its `ratings_count` and from
 * how well its subjects and authors fit `weights`. `factors` scale the two parts.
 */
export function estimateFromContent(
  catalog: CatalogIndex,
  weights: TasteWeights,
  factors: { popularity: number; fit: number },
): Float64Array {
  const entries = Object.entries(weights);
  const subjectFits = getSubjectFits(
    catalog,
    entries.filter(([key]) => key.startsWith(SUBJECT_KEY_PREFIX)),
  );
  const authorWeights = sumKeyWeights(
    catalog,
    entries.filter(([key]) => key.startsWith(AUTHOR_KEY_PREFIX)),
  );
  const likelihoods = new Float64Array(catalog.books.length);
  for (let index = 0; index < likelihoods.length; index++) {
    const popularity = catalog.columns.popularities[index] ?? 0;
    const subjectFit = subjectFits[index] ?? 0;
    const authorWeight = authorWeights[index] ?? 0;
    const fit =
      SUBJECT_FIT_WEIGHT * subjectFit * Math.abs(subjectFit) +
      (authorWeight && AUTHOR_FIT_WEIGHT * Math.tanh(authorWeight / AUTHOR_WEIGHT_SCALE));
    likelihoods[index] =
      factors.popularity * popularity + factors.fit * fit * Math.sqrt(popularity + BASE_POPULARITY);
  }
  return likelihoods;
}

/** Returns the cosine of each book's subjects and `subjectWeights`, weighted by specificity. */
function getSubjectFits(catalog: CatalogIndex, subjectWeights: [string, number][]): Float64Array {
  const norm = Math.hypot(
    ...subjectWeights.map(([key, weight]) => weight * getSpecificity(catalog, key)),
  );
  const fits = sumKeyWeights(
    catalog,
    subjectWeights.map(([key, weight]) => [
      key,
      (weight * getSpecificity(catalog, key) ** 2) / norm,
    ]),
  );
  for (let index = 0; index < fits.length; index++) {
    // A book without subjects has the norm 0.
    fits[index] = (fits[index] ?? 0) / (catalog.subjectNorms[index] || 1);
  }
  return fits;
}
