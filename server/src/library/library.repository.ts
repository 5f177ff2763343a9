import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { BOOK_SUMMARY_JSON } from '../books/book-json.js';
import { isVisibleTo } from '../books/book-visibility.js';
import type { BookSummary } from '../books/books.schemas.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { buildExcludedValues, buildPlaceholders } from '../database/query-fragments.js';
import { books } from '../database/tables/books.js';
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
import { LIST_NAMES, type ListName } from './book-records.js';
import type { PageQuery } from './library.schemas.js';

export type LibraryItem<List extends ListName> = RecordRow<List> & { book: BookSummary };

/** Sorts after every record. */
const FIRST_PAGE_CURSOR = { created_at: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

const getPageQuery = prepareQuery((client, list: ListName) => {
  const table: RecordTable = RECORD_TABLES[list];
  const cursor = sql`(${sql.placeholder('created_at')}, ${sql.placeholder('id')})`;
  const isAfterCursor = sql`(${table.created_at}, ${table.id}) < ${cursor}`;
  return client
    .select({ record: table, book: BOOK_SUMMARY_JSON })
    .from(table)
    .innerJoin(books, eq(books.id, table.book_id))
    .where(and(eq(table.user_id, sql.placeholder('userId')), isAfterCursor))
    .orderBy(desc(table.created_at), desc(table.id))
    .limit(sql.placeholder('limit'));
});

const getBookStateQuery = prepareQuery((client) =>
  client
    .select({ book: BOOK_SUMMARY_JSON, ...RECORD_TABLES, clocks: recordClocks })
    .from(books)
    .leftJoin(historyEntries, matchKey(historyEntries))
    .leftJoin(savedBooks, matchKey(savedBooks))
    .leftJoin(dismissals, matchKey(dismissals))
    .leftJoin(recordClocks, matchKey(recordClocks))
    .where(and(eq(books.id, sql.placeholder('bookId')), isVisibleTo(sql.placeholder('userId')))),
);

const getSaveClocksQuery = prepareQuery((client) => {
  const { user_id, book_id, ...clockColumns } = getTableColumns(recordClocks);
  return client
    .insert(recordClocks)
    .values(buildPlaceholders({ user_id, book_id, ...clockColumns }))
    .onConflictDoUpdate({ target: [user_id, book_id], set: buildExcludedValues(clockColumns) });
});

const getSaveRecordQuery = prepareQuery((client, list: ListName) => {
  const table: RecordTable = RECORD_TABLES[list];
  const { id, user_id, book_id, ...valueColumns } = getTableColumns(table);
  return client
    .insert(table)
    .values({ ...buildPlaceholders({ id, user_id, book_id, ...valueColumns }), id: sql`DEFAULT` })
    .onConflictDoUpdate({ target: [user_id, book_id], set: buildExcludedValues(valueColumns) });
});

const getDeleteRecordQuery = prepareQuery((client, list: ListName) =>
  client.delete(RECORD_TABLES[list]).where(matchKey(RECORD_TABLES[list])),
);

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
  ): Promise<{ book: BookSummary; state: BookState } | undefined> {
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
    const { client } = this.database;
    await getSaveClocksQuery(client).execute({ ...next.clocks, user_id: userId, book_id: bookId });

    for (const list of LIST_NAMES) {
      const record = next.records[list];
      if (record !== previous.records[list]) {
        await (record
          ? getSaveRecordQuery(client, list).execute({ ...record, user_id: userId })
          : getDeleteRecordQuery(client, list).execute({ userId, bookId }));
      }
    }
  }
}

function matchKey(table: RecordTable | typeof recordClocks): SQL | undefined {
  return and(
    eq(table.user_id, sql.placeholder('userId')),
    eq(table.book_id, sql.placeholder('bookId')),
  );
}
