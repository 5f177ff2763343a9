import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { splitBatches } from '../database/split-batches.js';
import { type BookRow, books } from '../database/tables/books.js';
import { BOOK_JSON } from './book-json.js';
import { isVisibleTo } from './book-visibility.js';
import type { Book } from './books.schemas.js';

export type OwnBookRow = Pick<BookRow, 'id' | 'title' | 'authors' | 'is_fiction' | 'info_link'> &
  Partial<Pick<BookRow, 'isbn13' | 'goodreads_id' | 'page_count' | 'published_year'>>;

const BATCH_SIZE = 1000;

const getVisibleBookQuery = prepareQuery((client) =>
  client
    .select({ book: BOOK_JSON })
    .from(books)
    .where(and(eq(books.id, sql.placeholder('id')), isVisibleTo(sql.placeholder('userId')))),
);

const getBooksQuery = prepareQuery((client) =>
  client
    .select({ book: BOOK_JSON })
    .from(books)
    .where(sql`${books.id} = ANY(${sql.placeholder('ids')})`),
);

@Injectable()
export class BooksRepository {
  constructor(private readonly database: Database) {}

  async findVisible(userId: string | undefined, id: string): Promise<Book | undefined> {
    const [row] = await getVisibleBookQuery(this.database.client).execute({ id, userId });
    return row?.book;
  }

  /** Returns the books in the order of `ids`, which the caller has checked for visibility. */
  async listByIds(ids: readonly string[]): Promise<Book[]> {
    const rows = await getBooksQuery(this.database.client).execute({ ids });
    return rows
      .map((row) => row.book)
      .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
  }

  countOwnBooks(userId: string): Promise<number> {
    return this.database.client.$count(books, eq(books.owner_id, userId));
  }

  async updateIsFiction(id: string, isFiction: boolean): Promise<void> {
    await this.database.client.update(books).set({ is_fiction: isFiction }).where(eq(books.id, id));
  }

  /** Inserts `rows`, except those whose id exists. */
  async insertOwnBooks(userId: string, rows: readonly OwnBookRow[]): Promise<void> {
    for (const batch of splitBatches(rows, BATCH_SIZE)) {
      await this.database.client
        .insert(books)
        .values(batch.map((row) => ({ ...row, owner_id: userId })))
        .onConflictDoNothing();
    }
  }
}
