import { expect, it, vi } from 'vitest';

import { spawnApiProcess, startApiProcess, WAIT_OPTIONS } from '../support/api-process.js';
import { createFixtures } from '../support/fixtures.js';
import { writeTemporaryFile } from '../support/temporary-file.js';
import { startTestServer } from '../support/test-server.js';
import { blockProfile } from './profile-blocker.js';
import { BOOK_ROWS, readSavedState, saveBooksUntilFault } from './write-load.js';

const { url, database, environment, createClient, insertBooks } = await startTestServer();
await insertBooks(BOOK_ROWS);
const malformedKeyPath = await writeTemporaryFile('{"private_key": secret');

it('loses no acknowledged write when an instance is killed', async () => {
  const instance = await startApiProcess(environment);
  const reader = await createFixtures(database, instance.url).createReader();

  const { acknowledgedIds } = await saveBooksUntilFault(reader, () =>
    instance.child.kill('SIGKILL'),
  );

  const otherInstance = createClient(reader.token);
  await otherInstance.put('/saved/book-0').expect(200);
  const { savedIds, weightedSaveCount } = await readSavedState(otherInstance);
  expect(savedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(weightedSaveCount).toBe(savedIds.length);
});

it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
  const instance = await startApiProcess(environment);
  const { guest, createReader } = createFixtures(database, instance.url);
  const { id, api } = await createReader();
  const blocker = await blockProfile(environment.DATABASE_URL, id);
  const statusPromise = api.put('/saved/book-0').then(({ status }) => status);
  await blocker.waitForBlockedQuery();

  instance.child.kill('SIGTERM');
  await vi.waitFor(() => expect(guest.get('/health')).rejects.toThrow(), WAIT_OPTIONS);
  await blocker.release();

  expect([await statusPromise, await instance.exitCode]).toEqual([200, 0]);
});

it.each([
  [
    'missing settings',
    { PORT: 'eighty', MAIL_FROM: 'tercet@example.com', PUBLIC_URL: 'https://tercet.example.com' },
    'DATABASE_URL: Required; SMTP_URL: Required; PORT: Invalid input: expected number, received NaN',
  ],
  [
    'a malformed key file',
    { ...environment, PLAY_SERVICE_ACCOUNT_FILE: malformedKeyPath },
    `PLAY_SERVICE_ACCOUNT_FILE: ${malformedKeyPath} is unreadable or malformed`,
  ],
])('exits with one message for %s', async (_, invalidEnvironment, expectedMessage) => {
  const { exitCode, getOutput } = spawnApiProcess(invalidEnvironment);

  expect(await exitCode).toBe(1);
  expect(getOutput()).toBe(`Invalid environment. ${expectedMessage}\n`);
});

it('exits when its port is in use', async () => {
  const { exitCode, getOutput } = spawnApiProcess({ ...environment, PORT: new URL(url).port });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('EADDRINUSE');
});
