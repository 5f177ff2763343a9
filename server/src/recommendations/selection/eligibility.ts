import type { Category } from '../../books/category.js';
import type { CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';
import { isInOrder } from '../catalog-index/series-order.js';

/**
 * Returns the indexes of the books of `category`, most rated first, without `excludedBooks`, box
 * sets, and series volumes that are out of order for someone who has read `readBooks`.
 */
export function listEligibleIndexes(
  catalog: CatalogIndex,
  category: Category,
  excludedBooks: readonly IndexedBook[],
  readBooks: readonly IndexedBook[],
): Int32Array {
  const isEligible = catalog.initialEligibility[category].slice();
  for (const [seriesName, readVolumes] of groupReadVolumes(readBooks)) {
    for (const book of catalog.booksBySeries.get(seriesName) ?? []) {
      const isOfCategory = book.is_fiction === (category === 'fiction');
      isEligible[book.index] = Number(isOfCategory && isInOrder(book, readVolumes));
    }
  }
  for (const book of excludedBooks) {
    isEligible[book.index] = 0;
  }

  const indexes = new Int32Array(isEligible.length);
  let count = 0;
  for (let index = 0; index < isEligible.length; index++) {
    if (isEligible[index]) {
      indexes[count++] = index;
    }
  }
  return indexes.subarray(0, count);
}

function groupReadVolumes(readBooks: readonly IndexedBook[]): Map<string, number[]> {
  const volumesBySeries = new Map<string, number[]>();
  for (const { series_name, series_index } of readBooks) {
    if (series_name !== null && series_index !== null) {
      volumesBySeries.set(series_name, [...(volumesBySeries.get(series_name) ?? []), series_index]);
    }
  }
  return volumesBySeries;
}
