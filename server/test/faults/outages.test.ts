import { afterEach, describe, expect, it, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/api-process.js';
import { startTestServer } from '../support/test-server.js';
import { startFaultProxy } from './fault-proxy.js';
import { blockProfile } from './profile-blocker.js';

const { environment, insertBooks, startInstance } = await startTestServer({ LOG_LEVEL: 'silent' });
await insertBooks([{ id: 'a' }, { id: 'b' }]);
const databaseProxy = await startFaultProxy(environment.DATABASE_URL, 5432);
const smtpProxy = await startFaultProxy(environment.SMTP_URL);
// With one connection, a leaked or unusable one fails every later request.
const { guest, createReader } = await startInstance({
  DATABASE_URL: databaseProxy.url,
  DATABASE_POOL_SIZE: '1',
  DATABASE_TIMEOUT_MS: '1500',
  SMTP_URL: smtpProxy.url,
});

async function restoreService() {
  databaseProxy.setMode('forward');
  smtpProxy.setMode('forward');
  await vi.waitFor(() => guest.get('/health').expect(200), WAIT_OPTIONS);
}

afterEach(restoreService);

describe.each(['reset', 'hang'] as const)('when connections %s', (mode) => {
  it('answers 503 without the database', async () => {
    const { api } = await createReader();
    databaseProxy.setMode(mode);

    const responses = await Promise.all([
      guest.get('/health'),
      guest.get('/books/a'),
      api.put('/saved/a'),
    ]);

    expect(responses.map(({ status, body }) => [status, body.code])).toEqual([
      [503, 'database_unavailable'],
      [503, 'database_unavailable'],
      [503, 'database_unavailable'],
    ]);
  });

  it('answers 503 in the middle of a transaction, and commits the next write', async () => {
    const { id, api } = await createReader();
    const blocker = await blockProfile(environment.DATABASE_URL, id);
    const statusPromise = api.put('/saved/a').then(({ status }) => status);
    await blocker.waitForBlockedQuery();

    databaseProxy.setMode(mode);
    await blocker.release();

    expect(await statusPromise).toBe(503);
    await restoreService();
    await api.put('/saved/b').expect(200);
    expect((await api.get('/saved')).body.items).toMatchObject([{ book_id: 'b' }]);
  });

  it('answers 503 without the SMTP server', async () => {
    smtpProxy.setMode(mode);

    const { status, body } = await guest.post('/auth/magic-link').send({ email: 'a@example.com' });

    expect([status, body.code]).toEqual([503, 'mail_unavailable']);
  });
});

it('answers 503 when a lock outlasts the statement timeout', async () => {
  const { id, api } = await createReader();
  await blockProfile(environment.DATABASE_URL, id);

  expect((await api.put('/saved/a')).status).toBe(503);
});
