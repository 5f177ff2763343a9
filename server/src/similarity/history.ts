/** A rating of this many stars or more means that the reader liked the book. */
export const MIN_LIKED_RATING = 4;

/** One reader's books, or their ids. `likedBooks` are among `readBooks`. */
export interface History<Book> {
  readBooks: Book[];
  likedBooks: Book[];
}

/** Replaces ids with books, and omits the ids that `booksById` lacks. */
export function resolveHistory<Id, Book>(
  { readBooks, likedBooks }: History<Id>,
  booksById: ReadonlyMap<Id, Book>,
): History<Book> {
  function resolveIds(ids: Id[]): Book[] {
    return ids.map((id) => booksById.get(id)).filter((book) => book !== undefined);
  }
  return { readBooks: resolveIds(readBooks), likedBooks: resolveIds(likedBooks) };
}
