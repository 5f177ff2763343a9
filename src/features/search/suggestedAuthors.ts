import { getCoverDesign, type CoverBook, type CoverDesign } from '@/components/cover/coverDesign';
import type { ListItem } from '@/offline/useLibrary';
import { COVER_PALETTES, type CoverPaletteName } from '@/theme/coverPalettes';

const SUGGESTION_COUNT = 6;
const MIN_FAVORITE_RATING = 4;

export interface AuthorSuggestion {
  author: string;
  /** Illustrates the suggestion. */
  book: CoverBook;
  design: CoverDesign;
}

const DEFAULT_SUGGESTIONS = [
  createSuggestion('Toni Morrison', 'Beloved', 'oxblood', 'sprig'),
  createSuggestion('Ursula K. Le Guin', 'A Wizard of Earthsea', 'lagoon', 'waves'),
  createSuggestion('Jane Austen', 'Emma', 'lilac', 'quadrants'),
  createSuggestion('Agatha Christie', 'Crooked House', 'mustard', 'keyhole'),
  createSuggestion('Kazuo Ishiguro', 'Klara and the Sun', 'sky', 'sunburst'),
  createSuggestion('Bill Bryson', 'A Walk in the Woods', 'forest', 'compass'),
];

function createSuggestion(
  author: string,
  title: string,
  paletteName: CoverPaletteName,
  pattern: CoverDesign['pattern'],
): AuthorSuggestion {
  return {
    author,
    book: { id: title, title, authors: [author], categories: [], is_fiction: true },
    design: { palette: COVER_PALETTES[paletteName], pattern },
  };
}

function isFavorite({ book, record }: ListItem<'history'>): boolean {
  const isLiked = record.kind === 'loved' || (record.rating ?? 0) >= MIN_FAVORITE_RATING;
  return isLiked && book.owner_id === null;
}

/** The authors of the latest favourites in `history`, padded with well-known authors. */
export function getSuggestedAuthors(history: readonly ListItem<'history'>[]): AuthorSuggestion[] {
  const suggestions: AuthorSuggestion[] = [];
  const isNewAuthor = (author: string): boolean =>
    suggestions.every((suggestion) => suggestion.author !== author);
  for (const { book } of history.filter(isFavorite)) {
    const [author] = book.authors;
    if (author && isNewAuthor(author)) {
      suggestions.push({ author, book, design: getCoverDesign(book) });
    }
    if (suggestions.length === SUGGESTION_COUNT) break;
  }
  const defaults = DEFAULT_SUGGESTIONS.filter(({ author }) => isNewAuthor(author));
  return [...suggestions, ...defaults].slice(0, SUGGESTION_COUNT);
}
