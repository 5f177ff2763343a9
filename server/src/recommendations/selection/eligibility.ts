import type { Category } from '../../books/category.js';
import type { CatalogBook, CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';

interface SeriesProgress {
  highestVolume: number;
  hasReadFirstVolume: boolean;
}

/**
 * Returns the books of `category`, most rated first, without `excludedBooks`, box sets, and series
 * volumes that are out of order for someone who has read `readBooks`.
 */
export function listEligibleBooks(
  catalog: CatalogIndex,
  category: Category,
  excludedBooks: readonly IndexedBook[],
  readBooks: readonly CatalogBook[],
): IndexedBook[] {
  const isExcluded = new Uint8Array(catalog.books.length);
  for (const book of excludedBooks) {
    isExcluded[book.index] = 1;
  }
  const progressBySeries = getSeriesProgress(readBooks);
  return catalog.booksByCategory[category].filter(
    (book) => !isExcluded[book.index] && !book.is_box_set && isInOrder(book, progressBySeries),
  );
}

function getSeriesProgress(readBooks: readonly CatalogBook[]): Map<string, SeriesProgress> {
  const progressBySeries = new Map<string, SeriesProgress>();
  for (const { series_name, series_index } of readBooks) {
    if (series_name !== null && series_index !== null && isWholeVolume(series_index)) {
      const progress = progressBySeries.get(series_name);
      progressBySeries.set(series_name, {
        highestVolume: Math.max(series_index, progress?.highestVolume ?? 0),
        hasReadFirstVolume: series_index === 1 || (progress?.hasReadFirstVolume ?? false),
      });
    }
  }
  return progressBySeries;
}

function isInOrder(
  { series_name, series_index }: CatalogBook,
  progressBySeries: Map<string, SeriesProgress>,
): boolean {
  if (series_name === null || series_index === null) {
    return true;
  }
  const progress = progressBySeries.get(series_name);
  return isWholeVolume(series_index)
    ? series_index === (progress?.highestVolume ?? 0) + 1
    : (progress?.hasReadFirstVolume ?? false);
}

/** Prequels (0, 0.5) and novellas (2.5) are not whole volumes. */
function isWholeVolume(seriesIndex: number): boolean {
  return Number.isInteger(seriesIndex) && seriesIndex >= 1;
}
