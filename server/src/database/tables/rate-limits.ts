import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';

/** A migration makes this table UNLOGGED, so counting a request waits for no disk write. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    /** The hash of a profile id, an email address or a network address. */
    subject_hash: text().notNull(),
    scope: text().notNull(),
    request_count: integer().notNull(),
    expires_at: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject_hash, table.scope] })],
);
