import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { SLOTS } from '../../recommendations/slot.js';
import { defineTimestamp } from '../columns.js';
import { categoryEnum, profiles } from './accounts.js';
import { books } from './books.js';

export const setStatusEnum = pgEnum('set_status', ['active', 'superseded']);
export const slotEnum = pgEnum('slot', SLOTS);

export const recommendationSets = pgTable(
  'recommendation_sets',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    category: categoryEnum().notNull(),
    status: setStatusEnum().notNull().default('active'),
    /** Orders a reader's sets. `created_at` cannot: a transaction may start before it gets the lock. */
    sequence_number: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    idempotency_key: text(),
    created_at: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('recommendation_sets_one_active')
      .on(table.user_id, table.category)
      .where(sql`${table.status} = 'active'`),
    unique('recommendation_sets_idempotency').on(
      table.user_id,
      table.category,
      table.idempotency_key,
    ),
    index('recommendation_sets_recency').on(table.user_id, table.category, table.sequence_number),
  ],
);

export const recommendationItems = pgTable(
  'recommendation_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    set_id: uuid()
      .notNull()
      .references(() => recommendationSets.id, { onDelete: 'cascade' }),
    slot: slotEnum().notNull(),
    book_id: text()
      .notNull()
      .references(() => books.id, { onDelete: 'cascade' }),
    score: numeric({ mode: 'number' }).notNull(),
    label: text().notNull(),
    reason: text().notNull(),
    reason_emphasis: text(),
    /** A replaced item stays, because it counts as shown and Undo can return it to its slot. */
    is_replaced: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.set_id, table.book_id),
    uniqueIndex('recommendation_items_one_per_slot')
      .on(table.set_id, table.slot)
      .where(sql`NOT ${table.is_replaced}`),
    index().on(table.book_id),
  ],
);

export const dailyUsage = pgTable(
  'daily_usage',
  {
    user_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    category: categoryEnum().notNull(),
    sets_generated: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.day, table.category] })],
);

export type SetRow = typeof recommendationSets.$inferSelect;
export type ItemRow = typeof recommendationItems.$inferSelect;
