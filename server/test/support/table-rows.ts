import { sql } from 'drizzle-orm';

import type { Database } from '../../src/database/database.js';

/** Reads the rows, as sorted JSON text, of every table that the schema has. */
export async function readAllTables({ client }: Database) {
  const tables = await client.execute<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await client.execute<{ json: string }>(
      sql`SELECT to_json(t)::text AS json FROM ${sql.identifier(tablename)} t ORDER BY 1`,
    );
    rowsByTable[tablename] = rows.map(({ json }) => json);
  }
  return rowsByTable;
}
