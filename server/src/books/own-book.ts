import { createHash } from 'node:crypto';

import { getAuthorKey, normalizeText } from './book-text.js';
import type { OwnBookRow } from './books.repository.js';
import { buildInfoLink } from './info-link.js';

type OwnBookDraft = Omit<OwnBookRow, 'id' | 'info_link'>;

export const MAX_OWN_BOOK_COUNT = 50_000;

/** Derives the id from owner, title and authors, so that adding a book twice gives one book. */
export function buildOwnBook(userId: string, draft: OwnBookDraft): OwnBookRow {
  const identity = [userId, normalizeText(draft.title), ...draft.authors.map(getAuthorKey)];
  const digest = createHash('sha256').update(JSON.stringify(identity)).digest('hex');
  return {
    ...draft,
    id: `own-${digest.slice(0, 32)}`,
    info_link: buildInfoLink(draft.title, draft.authors),
  };
}
