import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../database/database.js';
import { ProfileLock } from '../database/profile-lock.js';
import { TasteRepository } from '../taste/taste.repository.js';
import { TasteService } from '../taste/taste.service.js';
import type { CatalogBook } from './catalog-book.js';
import { CatalogRepository } from './catalog.repository.js';
import { mergeCatalog } from './merge-catalog.js';

export interface CatalogChanges {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

const TASTE_FIELDS = ['authors', 'categories', 'is_fiction'] as const;

/** Writes the catalog. It never deletes a book or changes an id, so readers' records survive. */
export class CatalogService {
  private readonly catalog: CatalogRepository;
  private readonly taste: TasteService;

  constructor(private readonly database: Database) {
    this.catalog = new CatalogRepository(database);
    this.taste = new TasteService(new ProfileLock(database), new TasteRepository(database));
  }

  /** Merges `bundledBooks` with `importedBooks` and earlier imports, in one transaction. */
  async updateCatalog(
    bundledBooks: readonly CatalogBook[],
    importedBooks: readonly CatalogBook[] = [],
  ): Promise<CatalogChanges> {
    const changes = await this.database.runInTransaction(async () => {
      await this.catalog.lockCatalog();
      const storedBooks = await this.catalog.listBooks();
      const storedById = new Map(storedBooks.map((book) => [book.id, book]));
      const allImportedBooks = combineImports(storedBooks, importedBooks);
      const books = mergeCatalog(bundledBooks, allImportedBooks, new Set(storedById.keys()));
      return this.saveBooks(books, storedById);
    });
    if (changes.addedCount + changes.updatedCount > 0) {
      await this.catalog.vacuumBooks();
    }
    return changes;
  }

  private async saveBooks(
    books: readonly CatalogBook[],
    storedById: ReadonlyMap<string, CatalogBook>,
  ): Promise<CatalogChanges> {
    const changedBooks = books.filter((book) => hasChanges(book, storedById.get(book.id)));
    const addedBooks = changedBooks.filter((book) => !storedById.has(book.id));
    const updatedBooks = changedBooks.filter((book) => storedById.has(book.id));
    const reweightedIds = updatedBooks
      .filter((book) => hasChanges(book, storedById.get(book.id), TASTE_FIELDS))
      .map((book) => book.id);

    await this.catalog.upsertBooks(addedBooks);
    await this.catalog.upsertBooks(updatedBooks);
    if (reweightedIds.length > 0) {
      // Locking only the affected readers would miss one whose first record on a changed book is
      // being written now, with the book's previous subjects.
      await this.catalog.lockAllProfiles();
      for (const profile of await this.catalog.listReaders(reweightedIds)) {
        await this.taste.recomputeVectors(profile);
      }
    }
    return {
      addedCount: addedBooks.length,
      updatedCount: updatedBooks.length,
      unchangedCount: books.length - changedBooks.length,
    };
  }
}

export function formatChanges(changes: CatalogChanges): string {
  const { addedCount, updatedCount, unchangedCount } = changes;
  return `${addedCount} books added, ${updatedCount} updated, ${unchangedCount} unchanged.`;
}

/** Returns the books of earlier imports, overridden by `importedBooks` under their stored ids. */
function combineImports(
  storedBooks: readonly CatalogBook[],
  importedBooks: readonly CatalogBook[],
): CatalogBook[] {
  const booksByGoodreadsId = new Map(storedBooks.map((book) => [book.goodreads_id, book]));
  booksByGoodreadsId.delete(null);
  for (const book of importedBooks) {
    const id = booksByGoodreadsId.get(book.goodreads_id)?.id ?? book.id;
    booksByGoodreadsId.set(book.goodreads_id, { ...book, id });
  }
  return [...booksByGoodreadsId.values()];
}

function hasChanges(
  book: CatalogBook,
  storedBook: CatalogBook | undefined,
  fields: readonly (keyof CatalogBook)[] = Object.keys(book) as (keyof CatalogBook)[],
): boolean {
  return fields.some((field) => !isDeepStrictEqual(book[field], storedBook?.[field]));
}
