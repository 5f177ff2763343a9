import { getTableColumns, isNull, or, sql } from 'drizzle-orm';

import type { Database } from '../database/database.js';
import { splitBatches } from '../database/split-batches.js';
import { type ProfileRow, profiles } from '../database/tables/accounts.js';
import { type BookRow, books } from '../database/tables/books.js';
import { RECORD_TABLES } from '../database/tables/library.js';
import type { CatalogBook } from './catalog-book.js';

const BATCH_SIZE = 500;

const EXCLUDED_VALUES = Object.fromEntries(
  Object.values(getTableColumns(books))
    .filter((column) => !column.primary && !column.generated)
    .map(({ name }) => [name, sql`excluded.${sql.identifier(name)}`]),
);

export class CatalogRepository {
  constructor(private readonly database: Database) {}

  /** Makes other catalog updates wait until the transaction ends. */
  async lockCatalog(): Promise<void> {
    await this.database.client.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext('tercet.catalog'))`,
    );
  }

  /** Takes the profile lock of every reader until the transaction ends. Reads continue. */
  async lockAllProfiles(): Promise<void> {
    await this.database.client.execute(sql`LOCK TABLE ${profiles} IN EXCLUSIVE MODE`);
  }

  listBooks(): Promise<BookRow[]> {
    return this.database.client.select().from(books).where(isNull(books.owner_id));
  }

  async upsertBooks(rows: readonly CatalogBook[]): Promise<void> {
    for (const batch of splitBatches(rows, BATCH_SIZE)) {
      await this.database.client
        .insert(books)
        .values(batch)
        .onConflictDoUpdate({ target: books.id, set: EXCLUDED_VALUES });
    }
  }

  /** Merges the search indexes' pending entries and refreshes the planner's statistics. */
  async vacuumBooks(): Promise<void> {
    await this.database.client.execute(sql`VACUUM ANALYZE ${books}`);
  }

  /** Returns the readers who have a record on one of `bookIds`. */
  listReaders(bookIds: string[]): Promise<ProfileRow[]> {
    const conditions = Object.values(RECORD_TABLES).map(
      (table) =>
        sql`${profiles.id} IN (
          SELECT ${table.user_id} FROM ${table} WHERE ${table.book_id} = ANY(${sql.param(bookIds)})
        )`,
    );
    return this.database.client
      .select()
      .from(profiles)
      .where(or(...conditions));
  }
}
