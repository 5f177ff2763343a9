import { bigint, pgTable } from 'drizzle-orm/pg-core';

/** One row, which triggers increment whenever catalog books or their neighbors change. */
export const catalogVersion = pgTable('catalog_version', {
  version: bigint({ mode: 'number' }).notNull(),
});
