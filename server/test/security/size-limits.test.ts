import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { startTestServer } from '../support/test-server.js';

const { guest } = await startTestServer();

const LARGE_JSON = JSON.stringify({ token: 'a'.repeat(32 * 1024) });

it('refuses a JSON body above 32 kB', async () => {
  const { status, body } = await guest.post('/auth/verify').type('json').send(LARGE_JSON);

  expect([status, body.code]).toEqual([413, 'payload_too_large']);
});

it('applies the limit to a compressed body after decompression', async () => {
  const { status } = await guest
    .post('/auth/verify')
    .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
    .serialize((bytes) => bytes)
    .send(gzipSync(LARGE_JSON));

  expect(status).toBe(413);
});

it('refuses a URL and headers above 16 kB', async () => {
  const { status } = await guest.get('/books/search').query({ q: 'a'.repeat(16 * 1024) });

  expect(status).toBe(431);
});

it('refuses a search text above 200 characters', async () => {
  const { body } = await guest.get('/books/search').query({ q: 'a'.repeat(201) });

  expect(body.message).toMatch(/^q: /);
});

it.each([
  [50, 202],
  [51, 400],
])('answers a batch of %i events with %i', async (eventCount, expectedStatus) => {
  const events = Array.from({ length: eventCount }, () => ({ name: 'app_opened' }));

  const { status } = await guest.post('/events').send({ install_id: 'install-1', events });

  expect(status).toBe(expectedStatus);
});
