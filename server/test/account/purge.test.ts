import { SchedulerRegistry } from '@nestjs/schedule';
import { expect, it } from 'vitest';

import { magicLinks, sessions } from '../../src/database/tables/accounts.js';
import { events } from '../../src/database/tables/events.js';
import { revokedPurchases } from '../../src/database/tables/purchases.js';
import { rateLimits } from '../../src/database/tables/rate-limits.js';
import { readAllTables } from '../support/table-rows.js';
import { startTestServer } from '../support/test-server.js';

const { app, database, createReader } = await startTestServer();

const DAY_MS = 86_400_000;

async function insertRows(key: string, userId: string, remainingMs: number) {
  const { client } = database;
  const expires_at = new Date(Date.now() + remainingMs);
  const received_at = new Date(expires_at.getTime() - 90 * DAY_MS);
  await client.insert(sessions).values({ token_hash: key, user_id: userId, expires_at });
  await client.insert(magicLinks).values({ token_hash: key, email: 'a@example.com', expires_at });
  await client
    .insert(rateLimits)
    .values({ subject_hash: key, scope: 'api', request_count: 1, expires_at });
  await client
    .insert(revokedPurchases)
    .values({ purchase_hash: key, revoked_at: new Date(), expires_at });
  await client.insert(events).values({ install_id: key, name: 'app_opened', received_at });
}

it('deletes expired rows and events older than 90 days, and nothing else', async () => {
  const { id } = await createReader();
  await insertRows('current', id, DAY_MS);
  const expectedTables = await readAllTables(database);
  await insertRows('expired', id, -1000);

  for (const job of app.get(SchedulerRegistry).getCronJobs().values()) {
    await job.fireOnTick();
  }

  expect(await readAllTables(database)).toEqual(expectedTables);
});
