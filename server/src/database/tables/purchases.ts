import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';
import { profiles } from './accounts.js';

/** One row per App Store transaction or Google Play purchase token. */
export const purchases = pgTable(
  'purchases',
  {
    purchase_hash: text().primaryKey(),
    subscription_hash: text().notNull(),
    user_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    expires_at: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.subscription_hash), index().on(table.user_id)],
);

/** Refunded and replaced purchases. They name no reader, so they outlive a deleted account. */
export const revokedPurchases = pgTable('revoked_purchases', {
  purchase_hash: text().primaryKey(),
  revoked_at: defineTimestamp().notNull(),
  expires_at: defineTimestamp().notNull(),
});
