import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ListName } from '../../library/book-records.js';
import { HISTORY_KINDS, HISTORY_SOURCES } from '../../library/history-values.js';
import { defineTimestamp } from '../columns.js';
import { profiles } from './accounts.js';
import { books } from './books.js';

export const historyKindEnum = pgEnum('history_kind', HISTORY_KINDS);
export const historySourceEnum = pgEnum('history_source', HISTORY_SOURCES);

const keyColumns = {
  user_id: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  book_id: text()
    .notNull()
    .references(() => books.id, { onDelete: 'cascade' }),
};

const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  ...keyColumns,
  created_at: defineTimestamp().notNull().defaultNow(),
  changed_at: defineTimestamp().notNull().defaultNow(),
};

export const historyEntries = pgTable(
  'history_entries',
  {
    ...recordColumns,
    kind: historyKindEnum().notNull(),
    rating: smallint(),
    finished_on: date(),
    source: historySourceEnum().notNull(),
  },
  (table) => [
    unique().on(table.user_id, table.book_id),
    index().on(table.user_id, table.created_at, table.id),
    index().on(table.book_id),
    check('history_entries_rating', sql`${table.rating} BETWEEN 1 AND 5`),
  ],
);

export const savedBooks = pgTable('saved_books', recordColumns, (table) => [
  unique().on(table.user_id, table.book_id),
  index().on(table.user_id, table.created_at, table.id),
  index().on(table.book_id),
]);

export const dismissals = pgTable('dismissals', recordColumns, (table) => [
  unique().on(table.user_id, table.book_id),
  index().on(table.user_id, table.created_at, table.id),
  index().on(table.book_id),
]);

export const RECORD_TABLES = { history: historyEntries, saved: savedBooks, dismissed: dismissals };

export type RecordTable = (typeof RECORD_TABLES)[ListName];
export type RecordRow<List extends ListName> = (typeof RECORD_TABLES)[List]['$inferSelect'];

/** The time of the last write to each record and field. It outlives the records, as a tombstone. */
export const recordClocks = pgTable(
  'record_clocks',
  {
    ...keyColumns,
    history: defineTimestamp(),
    kind: defineTimestamp(),
    rating: defineTimestamp(),
    finished_on: defineTimestamp(),
    saved: defineTimestamp(),
    dismissed: defineTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.book_id] }), index().on(table.book_id)],
);
