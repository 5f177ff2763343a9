import type { BookRecords, BookSummary } from '@/api/generated/schema';
import { formatYear } from '@/lib/formatYear';

/** The reader's state of the book, or else its year and series position. */
export function formatResultMetadata(book: BookSummary, records: BookRecords): string {
  const states = [
    records.history && (records.history.kind === 'loved' ? 'Loved' : 'Read'),
    records.saved && 'Saved',
    records.dismissed && 'Dismissed',
  ].filter(Boolean);
  const facts = [
    book.published_year && formatYear(book.published_year),
    book.series_index !== null && `Book ${book.series_index}`,
    book.owner_id && 'Added by you',
  ].filter(Boolean);
  return (states.length > 0 ? states : facts).join(' · ');
}
