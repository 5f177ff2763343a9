import { randomUUID } from 'node:crypto';

import { inject } from 'vitest';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/postgres-admin.js';
import { Database } from '../../src/database/database.js';

/** Creates a migrated, empty database. */
export async function createTestDatabase() {
  const name = `tercet_test_${randomUUID()}`;
  await createDatabase(name, inject('templateName'));
  const url = getDatabaseUrl(name);
  const database = new Database(url);
  return {
    url,
    database,
    async drop() {
      await database.close();
      await dropDatabase(name);
    },
  };
}
