import { Injectable } from '@nestjs/common';
import { and, desc, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { isVisibleTo } from '../books/book-visibility.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { type BookRow, books } from '../database/tables/books.js';
import {
  dismissals,
  historyEntries,
  RECORD_TABLES,
  recordClocks,
  type RecordRow,
  type RecordTable,
  savedBooks,
} from '../database/tables/library.js';
import { type BookState, INITIAL_CLOCKS } from './apply-write.js';
import { LIST_NAMES, type LibraryRecord, type ListName } from './book-records.js';
import type { PageQuery } from './library.schemas.js';

export type LibraryItem<List extends ListName> = RecordRow<List> & { book: BookRow };

/** Sorts after every record. */
const FIRST_PAGE_CURSOR = { created_at: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

const getPageQuery = prepareQuery((client, list: ListName) => {
  const table: RecordTable = RECORD_TABLES[list];
  const cursor = sql`(${sql.placeholder('created_at')}, ${sql.placeholder('id')})`;
  const isAfterCursor = sql`(${table.created_at}, ${table.id}) < ${cursor}`;
  return client
    .select({ record: table, book: books })
    .from(table)
    .innerJoin(books, eq(books.id, table.book_id))
    .where(and(eq(table.user_id, sql.placeholder('userId')), isAfterCursor))
    .orderBy(desc(table.created_at), desc(table.id))
    .limit(sql.placeholder('limit'));
});

const getBookStateQuery = prepareQuery((client) => {
  const userId = sql.placeholder('userId');
  const bookId = sql.placeholder('bookId');
  return client
    .select({ book: books, ...RECORD_TABLES, clocks: recordClocks })
    .from(books)
    .leftJoin(historyEntries, matchKey(historyEntries, userId, bookId))
    .leftJoin(savedBooks, matchKey(savedBooks, userId, bookId))
    .leftJoin(dismissals, matchKey(dismissals, userId, bookId))
    .leftJoin(recordClocks, matchKey(recordClocks, userId, bookId))
    .where(and(eq(books.id, bookId), isVisibleTo(userId)));
});

@Injectable()
export class LibraryRepository {
  constructor(private readonly database: Database) {}

  /** Returns up to `limit` records after `cursor`, newest first. */
  async listItems<List extends ListName>(
    userId: string,
    list: List,
    { cursor, limit }: PageQuery,
  ): Promise<LibraryItem<List>[]> {
    const rows = await getPageQuery(this.database.client, list).execute({
      ...(cursor ?? FIRST_PAGE_CURSOR),
      userId,
      limit,
    });
    return rows.map(({ record, book }) => ({ ...record, book }));
  }

  /** Returns undefined if `bookId` does not exist or belongs to another reader. */
  async findBookState(
    userId: string,
    bookId: string,
  ): Promise<{ book: BookRow; state: BookState } | undefined> {
    const [row] = await getBookStateQuery(this.database.client).execute({ userId, bookId });
    if (!row) {
      return undefined;
    }
    const { book, clocks, ...records } = row;
    return { book, state: { records, clocks: clocks ?? INITIAL_CLOCKS } };
  }

  async saveBookState(
    userId: string,
    bookId: string,
    previous: BookState,
    next: BookState,
  ): Promise<void> {
    await this.database.client
      .insert(recordClocks)
      .values({ ...next.clocks, user_id: userId, book_id: bookId })
      .onConflictDoUpdate({
        target: [recordClocks.user_id, recordClocks.book_id],
        set: next.clocks,
      });

    for (const list of LIST_NAMES) {
      if (next.records[list] !== previous.records[list]) {
        await this.saveRecord(RECORD_TABLES[list], userId, bookId, next.records[list]);
      }
    }
  }

  private async saveRecord(
    table: RecordTable,
    userId: string,
    bookId: string,
    record: LibraryRecord | null,
  ): Promise<void> {
    if (!record) {
      await this.database.client.delete(table).where(matchKey(table, userId, bookId));
      return;
    }
    await this.database.client
      .insert(table)
      .values({ ...record, user_id: userId })
      .onConflictDoUpdate({ target: [table.user_id, table.book_id], set: record });
  }
}

function matchKey(
  table: RecordTable | typeof recordClocks,
  userId: string | Placeholder,
  bookId: string | Placeholder,
): SQL | undefined {
  return and(eq(table.user_id, userId), eq(table.book_id, bookId));
}
