import type { IndexableBook, IndexedBook } from '../catalog-index/catalog-index.js';

const SHARED_AUTHOR_SIMILARITY = 0.4;
const SHARED_SERIES_SIMILARITY = 0.6;

/** The cosine of two books' subjects (0 to 1), plus a bonus each for a shared author and series. */
export function getContentSimilarity(left: IndexedBook, right: IndexedBook): number {
  const hasSharedSeries = left.series_name !== null && left.series_name === right.series_name;
  return (
    getSubjectCosine(left, right) +
    (hasSharedAuthor(left, right) ? SHARED_AUTHOR_SIMILARITY : 0) +
    (hasSharedSeries ? SHARED_SERIES_SIMILARITY : 0)
  );
}

export function hasSharedAuthor(left: IndexableBook, right: IndexableBook): boolean {
  return left.authors.some((author) => right.authors.includes(author));
}

export function getSubjectCosine(left: IndexedBook, right: IndexedBook): number {
  let cosine = 0;
  left.subjects.forEach((subject, leftPosition) => {
    const rightPosition = right.subjects.indexOf(subject);
    if (rightPosition !== -1) {
      cosine += (left.saliences[leftPosition] ?? 0) * (right.saliences[rightPosition] ?? 0);
    }
  });
  return cosine;
}
