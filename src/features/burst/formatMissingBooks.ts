import { MIN_HISTORY_COUNT } from '@/offline/useLibrary';

/** Says how many history entries the first set still needs. */
export function formatMissingBooks(missingCount: number): string {
  const quantity = missingCount < MIN_HISTORY_COUNT ? `${missingCount} more` : missingCount;
  const noun = missingCount === 1 ? 'book' : 'books';
  return `Add ${quantity} ${noun} you've read, and we'll pick three for tonight.`;
}
