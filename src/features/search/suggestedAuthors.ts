import type { CoverBook } from '@/components/cover/coverDesign';
import { ILLUSTRATION_BOOKS as BOOKS } from '@/components/cover/illustrationBooks';
import type { ListItem } from '@/offline/useLibrary';

const SUGGESTION_COUNT = 6;
const MIN_FAVORITE_RATING = 4;

export interface AuthorSuggestion {
  author: string;
  /** Illustrates the suggestion. */
  book: CoverBook;
}

const DEFAULT_BOOKS = [
  BOOKS.beloved,
  BOOKS.rebecca,
  BOOKS.emma,
  BOOKS.leftHandOfDarkness,
  BOOKS.walkInTheWoods,
  BOOKS.hamnet,
];

function isFavorite({ book, record }: ListItem<'history'>): boolean {
  const isLiked = record.kind === 'loved' || (record.rating ?? 0) >= MIN_FAVORITE_RATING;
  return isLiked && book.owner_id === null;
}

/** The authors of the latest favourites in `history`, padded with well-known authors. */
export function getSuggestedAuthors(history: readonly ListItem<'history'>[]): AuthorSuggestion[] {
  const favorites = history.filter(isFavorite).map(({ book }) => book);
  const suggestions: AuthorSuggestion[] = [];
  for (const book of [...favorites, ...DEFAULT_BOOKS]) {
    const [author] = book.authors;
    if (author && suggestions.every((suggestion) => suggestion.author !== author)) {
      suggestions.push({ author, book });
    }
    if (suggestions.length === SUGGESTION_COUNT) break;
  }
  return suggestions;
}
