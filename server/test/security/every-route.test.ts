import { expect, it } from 'vitest';

import { CATALOG_ROWS, populateReader } from '../support/populated-reader.js';
import { readAllTables } from '../support/table-rows.js';
import { startTestServer } from '../support/test-server.js';
import { fillPath, listOperations, sendSampleRequest } from './operations.js';

const { app, database, guest, createClient, createReader, insertBooks } = await startTestServer();
await insertBooks(CATALOG_ROWS);
const operations = listOperations(app);

const PUBLIC_OPERATIONS = [
  'GET /books/search',
  'GET /books/{id}',
  'GET /books/{id}/similar',
  'GET /health',
  'POST /auth/magic-link',
  'POST /auth/password',
  'POST /auth/verify',
  'POST /events',
];

it.each([
  ['a missing token', guest],
  ['an unknown token', createClient('unknown')],
])('rejects %s on every route but the public ones', async (_, client) => {
  const reachableNames = [];
  for (const { name, method, path } of operations) {
    if ((await client[method](fillPath(path, {}))).status !== 401) {
      reachableNames.push(name);
    }
  }

  expect(reachableNames.sort()).toEqual(PUBLIC_OPERATIONS);
});

it('forbids caching of every response', async () => {
  const reader = await createReader();
  const resources = await populateReader(reader);

  const headerValues = new Set();
  for (const operation of operations) {
    const { headers } = await sendSampleRequest(reader.api, operation, resources);
    headerValues.add(headers['cache-control']);
  }

  expect([...headerValues]).toEqual(['no-store']);
});

it("answers every read the same with and without another reader's data", async () => {
  const owner = await createReader();
  const resources = await populateReader(owner);
  const { api } = await createReader();
  async function readEveryRoute() {
    const responses = [];
    for (const operation of operations.filter(({ method }) => method === 'get')) {
      const { status, text } = await sendSampleRequest(api, operation, resources);
      responses.push({ name: operation.name, status, text });
    }
    return responses;
  }

  const responsesWithOwner = await readEveryRoute();
  await owner.api.delete('/account').expect(204);

  expect(responsesWithOwner).toEqual(await readEveryRoute());
});

it("refuses every route that names another reader's book, set or receipt", async () => {
  const resources = await populateReader(await createReader());
  const { api } = await createReader();

  const statuses: Record<string, number> = {};
  for (const operation of operations.filter(({ path }) => /\{|entitlements/.test(path))) {
    statuses[operation.name] = (await sendSampleRequest(api, operation, resources)).status;
  }

  expect(Object.entries(statuses).filter(([, status]) => status !== 404)).toEqual([
    ['POST /entitlements/verify', 409],
  ]);
});

it('changes no row of another reader on any route', async () => {
  const resources = await populateReader(await createReader());
  const tablesBefore = { ...(await readAllTables(database)), rate_limits: [] };
  const reader = await createReader();
  const ownResources = await populateReader(reader);

  // Signing out would end the session before the account's deletion.
  for (const operation of operations.filter(({ name }) => name !== 'POST /auth/signout')) {
    await sendSampleRequest(reader.api, operation, resources);
    await sendSampleRequest(reader.api, operation, { ...ownResources, bookId: 'unread-1' });
  }

  const rowsAfter = Object.values(await readAllTables(database)).flat();
  expect(rowsAfter).toEqual(expect.arrayContaining(Object.values(tablesBefore).flat()));
});
