import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { isVisibleTo } from '../books/book-visibility.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { type BookRow, books } from '../database/tables/books.js';

const getBooksQuery = prepareQuery((client) =>
  client
    .select()
    .from(books)
    .where(sql`${books.id} = ANY(${sql.placeholder('bookIds')})`),
);

@Injectable()
export class RecommendedBooksRepository {
  constructor(private readonly database: Database) {}

  /** Returns the full rows of `selection`, in its order, without books deleted since. */
  async listBooks(selection: readonly { id: string }[]): Promise<BookRow[]> {
    const bookIds = selection.map((book) => book.id);
    const rows = await getBooksQuery(this.database.client).execute({ bookIds });
    return rows.sort((left, right) => bookIds.indexOf(left.id) - bookIds.indexOf(right.id));
  }

  async isBookVisible(userId: string | undefined, bookId: string): Promise<boolean> {
    const isMatch = and(eq(books.id, bookId), isVisibleTo(userId));
    return (await this.database.client.$count(books, isMatch)) > 0;
  }
}
