import type { Database } from '../database/database.js';
import { type CatalogChanges, CatalogService } from './catalog.service.js';
import { readSeedBooks } from './read-seed-books.js';

/** Loads the bundled catalog. It writes only the books that differ from the stored ones. */
export async function seedCatalog(database: Database): Promise<CatalogChanges> {
  return new CatalogService(database).updateCatalog(await readSeedBooks());
}
