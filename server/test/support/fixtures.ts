import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { generateToken, hashToken } from '../../src/auth/tokens.js';
import { deriveIsFiction } from '../../src/books/subjects.js';
import type { Database } from '../../src/database/database.js';
import { profiles, sessions } from '../../src/database/tables/accounts.js';
import { books, type NewBookRow } from '../../src/database/tables/books.js';

/** Returns helpers that insert rows into `database`, and clients of the API at `url`. */
export function createFixtures(database: Database, url: string) {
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

  return { guest: supertest(url), createClient, createReader, insertBooks };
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
