import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';

export const events = pgTable(
  'events',
  {
    install_id: text().notNull(),
    name: text().notNull(),
    received_at: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.received_at)],
);
