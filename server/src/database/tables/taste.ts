import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import type { TasteWeights } from '../../taste/taste-weights.js';
import { defineTimestamp } from '../columns.js';
import { categoryEnum, profiles } from './accounts.js';

export const tasteVectors = pgTable(
  'taste_vectors',
  {
    user_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    category: categoryEnum().notNull(),
    weights: jsonb().$type<TasteWeights>().notNull(),
    updated_at: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.category] })],
);
