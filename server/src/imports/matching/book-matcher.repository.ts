import { Injectable } from '@nestjs/common';
import { and, gt, isNull } from 'drizzle-orm';

import { Database } from '../../database/database.js';
import { readBatches } from '../../database/read-batches.js';
import { books } from '../../database/tables/books.js';
import type { MatchableBook } from './book-matcher.js';

// One query for a large catalog would exceed the statement timeout on a busy server.
const BATCH_SIZE = 2000;

@Injectable()
export class BookMatcherRepository {
  constructor(private readonly database: Database) {}

  listCatalogBooks(): Promise<MatchableBook[]> {
    return readBatches((lastRow) =>
      this.database.client
        .select({
          id: books.id,
          title: books.title,
          alternative_titles: books.alternative_titles,
          authors: books.authors,
          isbn13: books.isbn13,
          goodreads_id: books.goodreads_id,
          series_name: books.series_name,
          series_index: books.series_index,
          is_box_set: books.is_box_set,
        })
        .from(books)
        .where(and(isNull(books.owner_id), lastRow && gt(books.id, lastRow.id)))
        .orderBy(books.id)
        .limit(BATCH_SIZE),
    );
  }
}
