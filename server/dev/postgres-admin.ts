import { userInfo } from 'node:os';

import pg from 'pg';

/** `DATABASE_URL`, or `tercet_dev` on localhost as the operating system's user. */
export function getDevelopmentDatabaseUrl(): string {
  const roleName = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${roleName}@localhost:5432/tercet_dev`;
}

/** Returns the address of the database `databaseName` on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const name = pg.escapeIdentifier(databaseName);
  const template = pg.escapeIdentifier(templateName);
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const connection = new pg.Client(getDatabaseUrl('postgres'));
  await connection.connect();
  try {
    return await connection.query(text, values);
  } finally {
    await connection.end();
  }
}
