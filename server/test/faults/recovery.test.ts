import { expect, it, onTestFinished, vi } from 'vitest';

import { Database } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { WAIT_OPTIONS } from '../support/api-process.js';
import { createFixtures } from '../support/fixtures.js';
import { CATALOG_ROWS, populateReader } from '../support/populated-reader.js';
import { readAllTables } from '../support/table-rows.js';
import { startTestServer } from '../support/test-server.js';
import { startPostgresCluster } from './postgres-cluster.js';
import { BOOK_ROWS, readSavedState, saveBooksUntilFault } from './write-load.js';

const cluster = await startPostgresCluster();
const { startInstance } = await startTestServer({ LOG_LEVEL: 'silent' });

async function createDatabase(name: string) {
  await cluster.runProgram('createdb', `--maintenance-db=${cluster.getUrl('postgres')}`, name);
  return cluster.getUrl(name);
}

async function serveDatabase(databaseUrl: string) {
  await migrateDatabase(databaseUrl);
  const { url } = await startInstance({ DATABASE_URL: databaseUrl });
  const database = new Database(databaseUrl);
  onTestFinished(() => database.close());
  return { database, ...createFixtures(database, url) };
}

it('loses no acknowledged write in a PostgreSQL crash, and resumes by itself', async () => {
  const { guest, createReader, insertBooks } = await serveDatabase(await createDatabase('crash'));
  await insertBooks(BOOK_ROWS);
  const reader = await createReader();

  const { acknowledgedIds, failureStatuses } = await saveBooksUntilFault(reader, cluster.crash);
  await cluster.start();

  expect(failureStatuses).toEqual([503, 503, 503, 503]);
  await vi.waitFor(() => guest.get('/health').expect(200), WAIT_OPTIONS);
  await reader.api.put('/saved/book-0').expect(200);
  const { savedIds, weightedSaveCount } = await readSavedState(reader.api);
  expect(savedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(weightedSaveCount).toBe(savedIds.length);
});

it('restores every row from a backup, and serves the reader from the copy', async () => {
  const originalUrl = await createDatabase('original');
  const original = await serveDatabase(originalUrl);
  await original.insertBooks(CATALOG_ROWS);
  const reader = await original.createReader();
  await populateReader(reader);

  // docs/deployment.md gives these two commands.
  await cluster.runProgram('pg_dump', '--format=custom', '--file=tercet.dump', originalUrl);
  const copyUrl = await createDatabase('copy');
  await cluster.runProgram(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${copyUrl}`,
    'tercet.dump',
  );

  const copy = await serveDatabase(copyUrl);
  expect(await readAllTables(copy.database)).toEqual(await readAllTables(original.database));
  const api = copy.createClient(reader.token);
  await api.post('/sets?category=fiction').expect(201);
  const { body } = await api.get('/books/search?q=diary').expect(200);
  expect(body.items).toMatchObject([{ title: 'Private Diary' }]);
});
