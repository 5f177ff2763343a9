import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { CATEGORIES } from '../../books/category.js';
import { defineTimestamp } from '../columns.js';

export const categoryEnum = pgEnum('category', CATEGORIES);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    password_hash: text(),
    created_at: defineTimestamp().notNull().defaultNow(),
    is_premium: boolean().notNull().default(false),
    premium_expires_at: defineTimestamp(),
    default_category: categoryEnum().notNull().default('fiction'),
    taste_reset_at: defineTimestamp(),
  },
  (table) => [check('profiles_email_lowercase', sql`${table.email} = lower(${table.email})`)],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    link_verified_at: defineTimestamp(),
    created_at: defineTimestamp().notNull().defaultNow(),
    expires_at: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.user_id), index().on(table.expires_at)],
);

export const magicLinks = pgTable(
  'magic_links',
  {
    token_hash: text().primaryKey(),
    email: text().notNull(),
    expires_at: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.email)],
);

export type ProfileRow = typeof profiles.$inferSelect;
