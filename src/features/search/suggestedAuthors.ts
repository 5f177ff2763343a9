import type { CoverBook } from '@/components/cover/coverDesign';
import type { ListItem } from '@/offline/useLibrary';

const SUGGESTION_COUNT = 6;
const MIN_FAVORITE_RATING = 4;

export interface AuthorSuggestion {
  author: string;
  /** Illustrates the suggestion. */
  book: CoverBook;
}

const DEFAULT_BOOKS = [
  createBook('Beloved', 'Toni Morrison', 'Literary fiction'),
  createBook('A Wizard of Earthsea', 'Ursula K. Le Guin', 'Fantasy'),
  createBook('Emma', 'Jane Austen', 'Romance'),
  createBook('Crooked House', 'Agatha Christie', 'Mystery'),
  createBook('Klara and the Sun', 'Kazuo Ishiguro', 'Science fiction'),
  createBook('A Walk in the Woods', 'Bill Bryson', 'Travel', false),
];

function createBook(title: string, author: string, subject: string, isFiction = true): CoverBook {
  return { id: title, title, authors: [author], categories: [subject], is_fiction: isFiction };
}

function isFavorite({ book, record }: ListItem<'history'>): boolean {
  const isLiked = record.kind === 'loved' || (record.rating ?? 0) >= MIN_FAVORITE_RATING;
  return isLiked && book.owner_id === null;
}

/** The authors of the latest favourites in `history`, padded with well-known authors. */
export function getSuggestedAuthors(history: readonly ListItem<'history'>[]): AuthorSuggestion[] {
  const suggestions: AuthorSuggestion[] = [];
  for (const book of [...history.filter(isFavorite).map((item) => item.book), ...DEFAULT_BOOKS]) {
    const [author] = book.authors;
    if (author && !suggestions.some((suggestion) => suggestion.author === author)) {
      suggestions.push({ author, book });
    }
    if (suggestions.length === SUGGESTION_COUNT) break;
  }
  return suggestions;
}
