import { seedCatalog } from '../src/catalog/seed-catalog.js';
import { describeError, runCommand } from '../src/cli/run-command.js';
import { parseServerConfig } from '../src/config/server-config.js';
import { createApp } from '../src/create-app.js';
import { Database } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { fakeReceiptVerifier } from './fake-receipt-verifier.js';
import { serveMailInbox } from './mail-inbox.js';
import { createDatabase, getDevelopmentDatabaseUrl, runAdminQuery } from './postgres-admin.js';
import { startSmtpReceiver } from './smtp-receiver.js';
import {
  EMPTY_ACCOUNT_EMAIL,
  FULL_ACCOUNT_EMAIL,
  seedTestAccounts,
  TEST_PASSWORD,
} from './test-accounts.js';

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await createDatabase(name);
    }
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${describeError(error)}). Start it, or give another address or role: DATABASE_URL=postgres://role:password@host:5432/tercet_dev`,
      { cause: error },
    );
  }
  await migrateDatabase(databaseUrl);
  const database = new Database(databaseUrl);
  try {
    await seedCatalog(database);
  } finally {
    await database.close();
  }
}

async function startDevelopmentServer(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const smtpReceiver = await startSmtpReceiver();
  const config = parseServerConfig({
    MAIL_FROM: 'Tercet <tercet@example.com>',
    // The preview handles `/sign-in?token=` as the app handles its deep link.
    PUBLIC_URL: process.env.PREVIEW_URL ?? 'http://localhost:5173',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpReceiver.url,
  });
  const app = await createApp({ config, receiptVerifiers: { app_store: fakeReceiptVerifier } });
  serveMailInbox(app, smtpReceiver.messages);
  await seedTestAccounts(app);
  // The inbox has no authentication, so other machines get access only when HOST asks for it.
  await app.listen(config.PORT, config.HOST ?? '127.0.0.1');

  console.log(`Inbox        ${await app.getUrl()}/dev/inbox
SMTP         ${smtpReceiver.url}
Test logins  ${EMPTY_ACCOUNT_EMAIL} (empty), ${FULL_ACCOUNT_EMAIL} (full library)
Password     ${TEST_PASSWORD}`);
}

await runCommand(startDevelopmentServer);
if (process.exitCode) {
  // The SMTP receiver would keep the process alive after a failed start.
  process.exit();
}
