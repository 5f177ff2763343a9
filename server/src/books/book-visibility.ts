import { eq, isNull, or, type Placeholder, type SQL } from 'drizzle-orm';

import { books } from '../database/tables/books.js';

/** Matches catalog books and the own books of `userId`, which is undefined for a guest. */
export function isVisibleTo(userId: string | Placeholder | undefined): SQL | undefined {
  return or(isNull(books.owner_id), userId ? eq(books.owner_id, userId) : undefined);
}
