import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import { generateToken, hashToken } from '../../src/auth/tokens.js';
import { deriveIsFiction } from '../../src/books/subjects.js';
import { parseServerConfig } from '../../src/config/server-config.js';
import { createApp } from '../../src/create-app.js';
import { profiles, sessions } from '../../src/database/tables/accounts.js';
import { books, type NewBookRow } from '../../src/database/tables/books.js';
import { createTestDatabase } from './test-database.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestReader = Awaited<ReturnType<TestServer['createReader']>>;

/** Starts the API on a database of its own, until the test file ends. Call it at the top level. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const config = parseServerConfig({
    DATABASE_URL: testDatabase.url,
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'tercet@example.com',
    PUBLIC_URL: 'https://tercet.example.com',
    AUTH_RATE_LIMIT_PER_MINUTE: '100000',
    API_RATE_LIMIT_PER_MINUTE: '100000',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const app = await createApp({ config });
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();

  afterAll(async () => {
    await app.close();
    await testDatabase.drop();
  });

  function createClient(token: string) {
    return supertest.agent(url).auth(token, { type: 'bearer' });
  }

  async function createReader(profile: Partial<typeof profiles.$inferInsert> = {}) {
    const id = randomUUID();
    const email = profile.email ?? `${id}@example.com`;
    const token = generateToken();
    await database.client.insert(profiles).values({ ...profile, id, email });
    await database.client
      .insert(sessions)
      .values({ token_hash: hashToken(token), user_id: id, expires_at: new Date('2100-01-01') });
    return { id, email, token, api: createClient(token) };
  }

  async function insertBooks(rows: (Partial<NewBookRow> & { id: string })[]) {
    await database.client.insert(books).values(rows.map(buildBook));
  }

  return {
    app,
    url,
    config,
    database,
    guest: supertest(url),
    createClient,
    createReader,
    insertBooks,
  };
}

function buildBook(row: Partial<NewBookRow> & { id: string }): NewBookRow {
  const categories = row.categories ?? ['Fantasy'];
  return {
    title: `Title ${row.id}`,
    authors: [`Author ${row.id}`],
    categories,
    is_fiction: deriveIsFiction(categories),
    ...row,
  };
}
