import type { CatalogBook } from '../catalog-book.js';
import { mergeCatalog } from '../merge-catalog.js';
import { readSeedBooks } from '../read-seed-books.js';
import { readGoodbooks } from './read-goodbooks.js';

export interface GoodbooksCatalog {
  books: CatalogBook[];
  /** Maps the `book_id` of books.csv and ratings.csv to the id of one of `books`. */
  bookIds: Map<number, string>;
}

/** Returns, without a database, the catalog that importing `directory` into a new one produces. */
export async function loadGoodbooksCatalog(directory: string): Promise<GoodbooksCatalog> {
  const { books: importedBooks, goodreadsIds } = await readGoodbooks(directory);
  const books = mergeCatalog(await readSeedBooks(), importedBooks);
  const idsByGoodreadsId = new Map(books.map((book) => [book.goodreads_id, book.id]));
  const bookIds = new Map<number, string>();
  for (const [bookId, goodreadsId] of goodreadsIds) {
    const id = idsByGoodreadsId.get(goodreadsId);
    if (id) {
      bookIds.set(bookId, id);
    }
  }
  return { books, bookIds };
}
