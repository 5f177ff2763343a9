import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { CATEGORIES, type Category } from '../books/category.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { buildExcludedValues, buildJsonObject } from '../database/query-fragments.js';
import { profiles } from '../database/tables/accounts.js';
import { books } from '../database/tables/books.js';
import { RECORD_TABLES, type RecordRow, type RecordTable } from '../database/tables/library.js';
import { tasteVectors } from '../database/tables/taste.js';
import type { ListName } from '../library/book-records.js';
import type { TasteBook, TasteVectors, TasteWeights } from './taste-weights.js';

const getVectorsQuery = prepareQuery((client) =>
  client
    .select({ category: tasteVectors.category, weights: tasteVectors.weights })
    .from(tasteVectors)
    .where(
      and(
        eq(tasteVectors.user_id, sql.placeholder('userId')),
        sql`${tasteVectors.category} = ANY(${sql.placeholder('categories')})`,
      ),
    ),
);

const getSaveVectorQuery = prepareQuery((client) => {
  const { user_id, category, weights, updated_at } = tasteVectors;
  return client
    .insert(tasteVectors)
    .values({
      user_id: sql.placeholder('userId'),
      category: sql.placeholder('category'),
      weights: sql.placeholder('weights'),
      updated_at: sql.placeholder('updatedAt'),
    })
    .onConflictDoUpdate({
      target: [user_id, category],
      set: buildExcludedValues({ weights, updated_at }),
    });
});

@Injectable()
export class TasteRepository {
  constructor(private readonly database: Database) {}

  /** Reads the vectors of `categories`. Any other vector is returned empty. */
  async findVectors(
    userId: string,
    categories: readonly Category[] = CATEGORIES,
  ): Promise<TasteVectors> {
    const rows = await getVectorsQuery(this.database.client).execute({ userId, categories });
    const vectors: TasteVectors = { fiction: {}, nonfiction: {} };
    for (const { category, weights } of rows) {
      vectors[category] = weights;
    }
    return vectors;
  }

  async saveVector(userId: string, category: Category, weights: TasteWeights): Promise<void> {
    await getSaveVectorQuery(this.database.client).execute({
      userId,
      category,
      weights,
      updatedAt: new Date(),
    });
  }

  /** Returns every record of `list` with the fields of its book that carry weights. */
  async listRecords<List extends ListName>(
    userId: string,
    list: List,
  ): Promise<{ record: RecordRow<List>; book: TasteBook }[]> {
    const table: RecordTable = RECORD_TABLES[list];
    const { authors, categories, is_fiction } = books;
    return this.database.client
      .select({ record: table, book: buildJsonObject({ authors, categories, is_fiction }) })
      .from(table)
      .innerJoin(books, eq(books.id, table.book_id))
      .where(eq(table.user_id, userId));
  }

  async saveResetTime(userId: string, tasteResetAt: Date): Promise<void> {
    await this.database.client
      .update(profiles)
      .set({ taste_reset_at: tasteResetAt })
      .where(eq(profiles.id, userId));
  }
}
