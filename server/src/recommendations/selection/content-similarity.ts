import { isFictionGenre, isNonfictionGenre } from '../../books/subjects.js';
import { SUBJECT_KEY_PREFIX } from '../../taste/taste-weights.js';
import {
  type CatalogBook,
  type CatalogIndex,
  getSpecificity,
  type IndexedBook,
} from '../catalog-index/catalog-index.js';

// A book lists its most defining subject first, and a genre says more about it than a theme.
const SUBJECT_ORDER_DECAY = 0.85;
const THEME_FACTOR = 0.7;

const SHARED_AUTHOR_SIMILARITY = 0.4;
const SHARED_SERIES_SIMILARITY = 0.6;

/** How strongly `subject`, one of the book's own, characterizes `book`. */
export function getSubjectSalience(
  catalog: CatalogIndex,
  book: IndexedBook,
  subject: string,
): number {
  return (
    getSpecificity(catalog, SUBJECT_KEY_PREFIX + subject) *
    SUBJECT_ORDER_DECAY ** book.subjects.indexOf(subject) *
    (isFictionGenre(subject) || isNonfictionGenre(subject) ? 1 : THEME_FACTOR)
  );
}

/** The cosine of two books' subjects (0 to 1), plus a bonus each for a shared author and series. */
export function getContentSimilarity(
  catalog: CatalogIndex,
  left: IndexedBook,
  right: IndexedBook,
): number {
  const hasSharedSeries = left.series_name !== null && left.series_name === right.series_name;
  return (
    getSubjectCosine(catalog, left, right) +
    (hasSharedAuthor(left, right) ? SHARED_AUTHOR_SIMILARITY : 0) +
    (hasSharedSeries ? SHARED_SERIES_SIMILARITY : 0)
  );
}

export function hasSharedAuthor(left: CatalogBook, right: CatalogBook): boolean {
  return left.authors.some((author) => right.authors.includes(author));
}

function getSubjectCosine(catalog: CatalogIndex, left: IndexedBook, right: IndexedBook): number {
  const product = multiplySubjects(catalog, left, right);
  if (product === 0) {
    return 0;
  }
  return (
    product /
    Math.sqrt(multiplySubjects(catalog, left, left) * multiplySubjects(catalog, right, right))
  );
}

function multiplySubjects(catalog: CatalogIndex, left: IndexedBook, right: IndexedBook): number {
  let product = 0;
  for (const subject of left.subjects) {
    if (right.subjects.includes(subject)) {
      product +=
        getSubjectSalience(catalog, left, subject) * getSubjectSalience(catalog, right, subject);
    }
  }
  return product;
}
