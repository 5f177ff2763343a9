import type { BookRow } from '../../database/tables/books.js';

/** Whether `book` may be offered to a reader who has read `readVolumes` of its series. */
export function isInOrder(
  book: Pick<BookRow, 'series_name' | 'series_index' | 'is_box_set'>,
  readVolumes: readonly number[],
): boolean {
  if (book.is_box_set) {
    return false;
  }
  if (book.series_name === null || book.series_index === null) {
    return true;
  }
  return isWholeVolume(book.series_index)
    ? book.series_index === Math.max(0, ...readVolumes.filter(isWholeVolume)) + 1
    : readVolumes.includes(1);
}

/** Prequels (0, 0.5) and novellas (2.5) are not whole volumes. */
function isWholeVolume(seriesIndex: number): boolean {
  return Number.isInteger(seriesIndex) && seriesIndex >= 1;
}
