import { Injectable } from '@nestjs/common';
import { desc, eq, getTableColumns } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { buildJsonObject } from '../database/query-fragments.js';
import { sessions } from '../database/tables/accounts.js';
import { type BookRow, books } from '../database/tables/books.js';
import {
  RECORD_TABLES,
  recordClocks,
  type RecordRow,
  type RecordTable,
} from '../database/tables/library.js';
import { purchases } from '../database/tables/purchases.js';
import {
  dailyUsage,
  recommendationItems as items,
  recommendationSets as sets,
} from '../database/tables/recommendations.js';
import { tasteVectors } from '../database/tables/taste.js';
import type { ListName } from '../library/book-records.js';

const BOOK_COLUMNS = {
  id: books.id,
  title: books.title,
  authors: books.authors,
  is_fiction: books.is_fiction,
  page_count: books.page_count,
  published_year: books.published_year,
  series_name: books.series_name,
  series_index: books.series_index,
  isbn13: books.isbn13,
  goodreads_id: books.goodreads_id,
  owner_id: books.owner_id,
};

export type ExportedBook = Pick<BookRow, keyof typeof BOOK_COLUMNS>;

export type ExportedLists = { [List in ListName]: (RecordRow<List> & { book: ExportedBook })[] };

@Injectable()
export class ExportsRepository {
  constructor(private readonly database: Database) {}

  async readLists(userId: string): Promise<ExportedLists> {
    return {
      history: await this.listRecords(userId, 'history'),
      saved: await this.listRecords(userId, 'saved'),
      dismissed: await this.listRecords(userId, 'dismissed'),
    };
  }

  /** Returns the reader's rows outside the profile and the lists, without any hash of a secret. */
  async readOtherTables(userId: string): Promise<Record<string, object[]>> {
    const { client } = this.database;
    const { created_at, expires_at, link_verified_at } = sessions;
    return {
      own_books: await client
        .select({ ...BOOK_COLUMNS, created_at: books.fetched_at })
        .from(books)
        .where(eq(books.owner_id, userId)),
      record_clocks: await client
        .select()
        .from(recordClocks)
        .where(eq(recordClocks.user_id, userId)),
      taste_vectors: await client
        .select()
        .from(tasteVectors)
        .where(eq(tasteVectors.user_id, userId)),
      recommendation_sets: await client
        .select()
        .from(sets)
        .where(eq(sets.user_id, userId))
        .orderBy(desc(sets.sequence_number)),
      recommendation_items: await client
        .select({ ...getTableColumns(items), book: buildJsonObject(BOOK_COLUMNS) })
        .from(items)
        .innerJoin(sets, eq(sets.id, items.set_id))
        .innerJoin(books, eq(books.id, items.book_id))
        .where(eq(sets.user_id, userId))
        .orderBy(desc(sets.sequence_number), items.slot),
      daily_usage: await client.select().from(dailyUsage).where(eq(dailyUsage.user_id, userId)),
      purchases: await client
        .select({ expires_at: purchases.expires_at })
        .from(purchases)
        .where(eq(purchases.user_id, userId)),
      sessions: await client
        .select({ created_at, expires_at, link_verified_at })
        .from(sessions)
        .where(eq(sessions.user_id, userId)),
    };
  }

  private async listRecords<List extends ListName>(
    userId: string,
    list: List,
  ): Promise<(RecordRow<List> & { book: ExportedBook })[]> {
    const table: RecordTable = RECORD_TABLES[list];
    const rows = await this.database.client
      .select({ record: table, book: buildJsonObject(BOOK_COLUMNS) })
      .from(table)
      .innerJoin(books, eq(books.id, table.book_id))
      .where(eq(table.user_id, userId))
      .orderBy(desc(table.created_at), desc(table.id));
    return rows.map(({ record, book }) => ({ ...record, book }));
  }
}
