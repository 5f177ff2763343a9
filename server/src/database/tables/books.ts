import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';
import { profiles } from './accounts.js';

export const books = pgTable(
  'books',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** Subtitled, original and regional titles, for search and matching. */
    alternative_titles: text().array().notNull().default([]),
    authors: text().array().notNull(),
    categories: text().array().notNull().default([]),
    /** Null only for a reader's own book of unknown category. */
    is_fiction: boolean(),
    description: text(),
    cover_url: text(),
    page_count: integer(),
    published_year: integer(),
    avg_rating: numeric({ precision: 2, scale: 1, mode: 'number' }),
    ratings_count: integer(),
    is_rating_approximate: boolean().notNull().default(false),
    isbn13: text(),
    info_link: text(),
    accolades: text().array().notNull().default([]),
    series_name: text(),
    series_index: doublePrecision(),
    is_box_set: boolean().notNull().default(false),
    goodreads_id: text(),
    /** Set for a reader's own book, which only that reader can see. */
    owner_id: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    fetched_at: defineTimestamp().notNull().defaultNow(),
    title_search_key: text().generatedAlwaysAs(
      sql`build_title_search_key(title, alternative_titles, series_name)`,
    ),
    author_search_key: text().generatedAlwaysAs(sql`build_author_search_key(authors)`),
  },
  (table) => [
    // Partial, so that search cannot read the whole catalog through it instead of a trigram index.
    index()
      .on(table.owner_id)
      .where(sql`${table.owner_id} IS NOT NULL`),
    index().using('gin', table.title_search_key.op('gin_trgm_ops')),
    index().using('gin', table.author_search_key.op('gin_trgm_ops')),
    check('books_category', sql`${table.is_fiction} IS NOT NULL OR ${table.owner_id} IS NOT NULL`),
    check('books_avg_rating', sql`${table.avg_rating} BETWEEN 0 AND 5`),
    check('books_ratings_count', sql`${table.ratings_count} >= 0`),
    check('books_page_count', sql`${table.page_count} > 0`),
  ],
);

export type BookRow = typeof books.$inferSelect;
export type NewBookRow = typeof books.$inferInsert;
