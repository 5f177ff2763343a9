import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { Database } from '../database/database.js';
import { books } from '../database/tables/books.js';
import { RECORD_TABLES, recordClocks, type RecordTable } from '../database/tables/library.js';
import { recommendationItems, recommendationSets } from '../database/tables/recommendations.js';
import type { BookState } from '../library/apply-write.js';
import { LIST_NAMES } from '../library/book-records.js';
import { type BookChange, EMPTY_STATE } from './build-changes.js';
import type { StoredLibrary } from './plan-import.js';

@Injectable()
export class ImportsRepository {
  constructor(private readonly database: Database) {}

  async readLibrary(userId: string): Promise<StoredLibrary> {
    const { client } = this.database;
    const statesByBookId = new Map<string, BookState>();
    const clockRows = await client
      .select()
      .from(recordClocks)
      .where(eq(recordClocks.user_id, userId));
    for (const clocks of clockRows) {
      statesByBookId.set(clocks.book_id, { ...EMPTY_STATE, clocks });
    }
    for (const list of LIST_NAMES) {
      const table: RecordTable = RECORD_TABLES[list];
      for (const record of await client.select().from(table).where(eq(table.user_id, userId))) {
        const { records, clocks } = statesByBookId.get(record.book_id) ?? EMPTY_STATE;
        statesByBookId.set(record.book_id, { records: { ...records, [list]: record }, clocks });
      }
    }
    const ownBooks = await client
      .select({ id: books.id })
      .from(books)
      .where(eq(books.owner_id, userId));
    return { userId, statesByBookId, ownBookIds: new Set(ownBooks.map(({ id }) => id)) };
  }

  /** Stores `changes`, which add records and neither replace nor delete one. */
  async saveChanges(userId: string, changes: readonly BookChange[]): Promise<void> {
    const bookIds = changes.map(({ bookId }) => bookId);
    await this.database.client
      .delete(recordClocks)
      .where(
        and(
          eq(recordClocks.user_id, userId),
          sql`${recordClocks.book_id} = ANY(${sql.param(bookIds)})`,
        ),
      );
    await this.insertRows(
      recordClocks,
      changes.map(({ bookId, next }) => ({ ...next.clocks, user_id: userId, book_id: bookId })),
    );
    for (const list of LIST_NAMES) {
      const addedRecords = changes
        .filter(({ previous, next }) => next.records[list] && !previous.records[list])
        .map(({ next }) => ({ ...next.records[list], user_id: userId }));
      await this.insertRows(RECORD_TABLES[list], addedRecords);
    }
  }

  async listActiveSetBookIds(userId: string): Promise<Set<string>> {
    const rows = await this.database.client
      .select({ book_id: recommendationItems.book_id })
      .from(recommendationSets)
      .innerJoin(recommendationItems, eq(recommendationItems.set_id, recommendationSets.id))
      .where(and(eq(recommendationSets.user_id, userId), eq(recommendationSets.status, 'active')));
    return new Set(rows.map((row) => row.book_id));
  }

  /** Sends `rows`, which all have the same keys, as one parameter, since a statement allows 65,535. */
  private async insertRows(table: PgTable, rows: readonly object[]): Promise<void> {
    if (!rows[0]) {
      return;
    }
    const names = Object.keys(rows[0]).map((name) => sql.identifier(name));
    const columns: SQL = sql.join(names, sql`, `);
    await this.database.client.execute(sql`
      INSERT INTO ${table} (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})
    `);
  }
}
