import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. Concurrent callers wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  try {
    await connection.query("SELECT pg_advisory_lock(hashtext('tercet.migrations'))");
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await connection.end();
  }
}
