import { expect, it } from 'vitest';

import { hashToken } from '../../src/auth/tokens.js';
import { CATALOG_ROWS, populateReader } from '../support/populated-reader.js';
import { readAllTables } from '../support/table-rows.js';
import { startTestServer } from '../support/test-server.js';

const { database, createReader, insertBooks } = await startTestServer();
await insertBooks(CATALOG_ROWS);

it('leaves no row of the reader in any table', async () => {
  const tablesBefore = await readAllTables(database);
  const reader = await createReader();
  await populateReader(reader);
  const untouchedTables = Object.entries(await readAllTables(database))
    .filter(([name, rows]) => rows.length === tablesBefore[name]?.length)
    .map(([name]) => name);

  await reader.api.delete('/account').expect(204);

  // A new table of readers' data fails here until populateReader fills it.
  expect(untouchedTables).toEqual([
    'book_neighbors',
    'catalog_version',
    'events',
    'revoked_purchases',
  ]);
  expect(await readAllTables(database)).toEqual({
    ...tablesBefore,
    rate_limits: [expect.stringContaining(hashToken('127.0.0.1'))],
  });
});
