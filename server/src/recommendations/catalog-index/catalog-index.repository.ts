import { Inject, Injectable } from '@nestjs/common';
import { and, gt, isNull, sql } from 'drizzle-orm';

import { SERVER_CONFIG, type ServerConfig } from '../../config/server-config.js';
import { Database, type DatabaseClient } from '../../database/database.js';
import { prepareQuery } from '../../database/prepare-query.js';
import { readBatches } from '../../database/read-batches.js';
import { bookNeighbors, type NeighborRow } from '../../database/tables/book-neighbors.js';
import { books } from '../../database/tables/books.js';
import { catalogVersion } from '../../database/tables/catalog-version.js';
import type { IndexableBook } from './catalog-index.js';

// Requests are served between batches.
const BATCH_SIZE = 1000;
const BATCH_TIMEOUT_MS = 10_000;

const CATALOG_COLUMNS = {
  id: books.id,
  title: books.title,
  authors: books.authors,
  categories: books.categories,
  is_fiction: books.is_fiction,
  published_year: books.published_year,
  avg_rating: books.avg_rating,
  ratings_count: books.ratings_count,
  is_rating_approximate: books.is_rating_approximate,
  accolades: books.accolades,
  series_name: books.series_name,
  series_index: books.series_index,
  is_box_set: books.is_box_set,
};

const getVersionQuery = prepareQuery((client) => client.select().from(catalogVersion));

@Injectable()
export class CatalogIndexRepository {
  constructor(
    private readonly database: Database,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  async getVersion(): Promise<number | undefined> {
    const [row] = await getVersionQuery(this.database.client).execute();
    return row?.version;
  }

  /**
   * Reads the catalog on a connection of its own: the requests that wait for it may hold every
   * connection of the shared pool.
   */
  async readSnapshot(): Promise<{ books: IndexableBook[]; neighborRows: NeighborRow[] }> {
    const database = new Database(this.config.DATABASE_URL, { query_timeout: BATCH_TIMEOUT_MS });
    try {
      return await database.runInTransaction(async () => {
        const { client } = database;
        await client.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ`);
        return {
          books: await listCatalogBooks(client),
          neighborRows: await listNeighborRows(client),
        };
      });
    } finally {
      await database.close();
    }
  }
}

function listCatalogBooks(client: DatabaseClient): Promise<IndexableBook[]> {
  return readBatches((lastRow) =>
    client
      .select(CATALOG_COLUMNS)
      .from(books)
      .where(and(isNull(books.owner_id), lastRow && gt(books.id, lastRow.id)))
      .orderBy(books.id)
      .limit(BATCH_SIZE),
  );
}

function listNeighborRows(client: DatabaseClient): Promise<NeighborRow[]> {
  return readBatches((lastRow) =>
    client
      .select()
      .from(bookNeighbors)
      .where(lastRow && gt(bookNeighbors.book_number, lastRow.book_number))
      .orderBy(bookNeighbors.book_number)
      .limit(BATCH_SIZE),
  );
}
