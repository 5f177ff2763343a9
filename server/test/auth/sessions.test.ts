import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { sessions } from '../../src/database/tables/accounts.js';
import { startTestServer } from '../support/test-server.js';

const { database, createReader } = await startTestServer();

const DAY_MS = 86_400_000;

async function createReaderExpiringIn(durationMs: number) {
  const reader = await createReader();
  await database.client
    .update(sessions)
    .set({ expires_at: new Date(Date.now() + durationMs) })
    .where(eq(sessions.user_id, reader.id));
  return reader;
}

it('rejects the token after sign-out', async () => {
  const { api } = await createReader();
  await api.post('/auth/signout').expect(204);

  expect((await api.get('/account')).status).toBe(401);
});

it('rejects an expired session', async () => {
  const { api } = await createReaderExpiringIn(-1000);

  expect((await api.get('/account')).status).toBe(401);
});

it('renews a session to 90 days when it is used', async () => {
  const { api, id } = await createReaderExpiringIn(DAY_MS);
  await api.get('/account');

  const [session] = await database.client.select().from(sessions).where(eq(sessions.user_id, id));

  expect((Number(session?.expires_at) - Date.now()) / DAY_MS).toBeCloseTo(90);
});
