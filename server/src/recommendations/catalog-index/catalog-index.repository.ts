import { Inject, Injectable } from '@nestjs/common';
import { and, gt, isNull } from 'drizzle-orm';

import { SERVER_CONFIG, type ServerConfig } from '../../config/server-config.js';
import { Database, type DatabaseClient } from '../../database/database.js';
import { books } from '../../database/tables/books.js';
import { catalogVersion } from '../../database/tables/catalog-version.js';
import type { CatalogBook } from './catalog-index.js';

// Requests are served between batches.
const BATCH_SIZE = 2000;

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

@Injectable()
export class CatalogIndexRepository {
  constructor(
    private readonly database: Database,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  async getVersion(): Promise<number | undefined> {
    const [row] = await this.database.client.select().from(catalogVersion);
    return row?.version;
  }

  /**
   * Reads the catalog on a connection of its own: the requests that wait for it may hold every
   * connection of the shared pool.
   */
  async readSnapshot(): Promise<CatalogBook[]> {
    const database = new Database(this.config.DATABASE_URL);
    try {
      return await database.client.transaction(listCatalogBooks, {
        isolationLevel: 'repeatable read',
      });
    } finally {
      await database.close();
    }
  }
}

function listCatalogBooks(client: DatabaseClient): Promise<CatalogBook[]> {
  return readBatches((lastRow) =>
    client
      .select(CATALOG_COLUMNS)
      .from(books)
      .where(and(isNull(books.owner_id), lastRow && gt(books.id, lastRow.id)))
      .orderBy(books.id)
      .limit(BATCH_SIZE),
  );
}

async function readBatches<Row>(readBatch: (lastRow?: Row) => Promise<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  let batch: Row[];
  do {
    batch = await readBatch(rows.at(-1));
    rows.push(...batch);
  } while (batch.length === BATCH_SIZE);
  return rows;
}
