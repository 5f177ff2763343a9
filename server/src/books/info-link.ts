import { splitSubtitle } from './book-text.js';

const LIBRARY_SEARCH_URL = 'https://search.worldcat.org/search';

/** Returns a link to a library search for the main title and the first author. */
export function buildInfoLink(title: string, authors: readonly string[]): string {
  const terms = [splitSubtitle(title).mainTitle, ...authors.slice(0, 1)].join(' ');
  return `${LIBRARY_SEARCH_URL}?${new URLSearchParams({ q: terms }).toString()}`;
}
