import { afterAll } from 'vitest';

import { fakeReceiptVerifier } from '../../dev/fake-receipt-verifier.js';
import { startSmtpReceiver } from '../../dev/smtp-receiver.js';
import { parseServerConfig } from '../../src/config/server-config.js';
import { createApp } from '../../src/create-app.js';
import { createStoreVerifiers } from '../../src/entitlements/create-store-verifiers.js';
import { createFixtures } from './fixtures.js';
import { createTestDatabase } from './test-database.js';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestReader = Awaited<ReturnType<TestServer['createReader']>>;

/** Starts the API on a database of its own, until the test file ends. Call it at the top level. */
export async function startTestServer(overrides: Record<string, string> = {}) {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const smtpReceiver = await startSmtpReceiver();
  const environment = {
    DATABASE_URL: testDatabase.url,
    DATABASE_TIMEOUT_MS: '30000',
    SMTP_URL: smtpReceiver.url,
    MAIL_FROM: 'tercet@example.com',
    PUBLIC_URL: 'https://tercet.example.com',
    AUTH_RATE_LIMIT_PER_MINUTE: '100000',
    API_RATE_LIMIT_PER_MINUTE: '100000',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const instances: Awaited<ReturnType<typeof createApp>>[] = [];

  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.close()));
    await smtpReceiver.close();
    await testDatabase.drop();
  });

  /** Starts one more instance on the same database. */
  async function startInstance(instanceOverrides: Record<string, string> = {}) {
    const config = parseServerConfig({ ...environment, ...instanceOverrides });
    const receiptVerifiers = { app_store: fakeReceiptVerifier, ...createStoreVerifiers(config) };
    const app = await createApp({ config, receiptVerifiers });
    instances.push(app);
    await app.listen(0, '127.0.0.1');
    const url = await app.getUrl();
    return { app, url, config, ...createFixtures(database, url) };
  }

  return {
    ...(await startInstance()),
    environment,
    database,
    messages: smtpReceiver.messages,
    startInstance,
  };
}
