import { beforeEach, expect, it } from 'vitest';

import { rateLimits } from '../../src/database/tables/rate-limits.js';
import { startTestServer } from '../support/test-server.js';

const direct = await startTestServer({
  AUTH_RATE_LIMIT_PER_MINUTE: '2',
  API_RATE_LIMIT_PER_MINUTE: '3',
});
const proxied = await direct.startInstance({ TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });
const { database, guest, createReader } = direct;

beforeEach(async () => {
  await database.client.delete(rateLimits);
});

async function collectStatuses<T>(inputs: T[], send: (input: T) => Promise<{ status: number }>) {
  const statuses = [];
  for (const input of inputs) {
    statuses.push((await send(input)).status);
  }
  return statuses;
}

function requestLink(client: typeof guest, forwardedFor: string, email: string) {
  return client.post('/auth/magic-link').set('X-Forwarded-For', forwardedFor).send({ email });
}

function requestLinksFrom(client: typeof guest, forwardedValues: string[]) {
  return collectStatuses([...forwardedValues.entries()], ([index, forwardedFor]) =>
    requestLink(client, forwardedFor, `reader${index}@example.com`),
  );
}

it('limits sign-in links per client, and ignores X-Forwarded-For without a trusted proxy', async () => {
  const statuses = await requestLinksFrom(guest, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

  expect(statuses).toEqual([202, 202, 429]);
});

it('counts the clients behind a trusted proxy separately', async () => {
  const statuses = await requestLinksFrom(proxied.guest, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

  expect(statuses).toEqual([202, 202, 202]);
});

it('ignores addresses that a client prepends to X-Forwarded-For', async () => {
  const statuses = await requestLinksFrom(proxied.guest, [
    '198.51.100.1, 192.0.2.1',
    '198.51.100.2, 192.0.2.1',
    '198.51.100.3, 192.0.2.1, 10.0.0.5',
  ]);

  expect(statuses).toEqual([202, 202, 429]);
});

it('counts an IPv6 /64 as one client', async () => {
  const statuses = await requestLinksFrom(proxied.guest, [
    '2001:db8::1',
    '2001:db8::2',
    '2001:db8:0:0:ffff::3',
    '2001:db8:0:1::1',
  ]);

  expect(statuses).toEqual([202, 202, 429, 202]);
});

it('counts IPv4-mapped addresses as IPv4 clients', async () => {
  const statuses = await requestLinksFrom(proxied.guest, [
    '::ffff:192.0.2.1',
    '::ffff:192.0.2.2',
    '::ffff:192.0.2.3',
  ]);

  expect(statuses).toEqual([202, 202, 202]);
});

it('limits sign-in links per email address, however it is spelled', async () => {
  const emails = ['one@example.com', 'ONE@example.com', ' One@Example.com '];

  const statuses = await collectStatuses([...emails.entries()], ([index, email]) =>
    requestLink(proxied.guest, `192.0.2.${index}`, email),
  );

  expect(statuses).toEqual([202, 202, 429]);
});

it('limits password attempts per email address, but still sends it a link', async () => {
  const email = 'guessed@example.com';

  const statuses = await collectStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.3'], (address) =>
    proxied.guest
      .post('/auth/password')
      .set('X-Forwarded-For', address)
      .send({ email, password: 'guess' }),
  );

  expect(statuses).toEqual([401, 401, 429]);
  await requestLink(proxied.guest, '192.0.2.4', email).expect(202);
});

it('limits password changes per reader', async () => {
  const { api } = await proxied.createReader();

  const statuses = await collectStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.3'], (address) =>
    api
      .put('/account/password')
      .set('X-Forwarded-For', address)
      .send({ password: 'new password', current_password: 'guess' }),
  );

  expect(statuses).toEqual([403, 403, 429]);
});

it('holds the limit across instances under concurrent requests', async () => {
  const { api, token } = await createReader();
  const clients = [api, proxied.createClient(token)];

  const responses = await Promise.all(
    clients.flatMap((client) => Array.from({ length: 10 }, () => client.get('/account'))),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
});

it('says when to retry', async () => {
  await collectStatuses([1, 2, 3], () => guest.get('/books/a'));

  const { body, headers } = await guest.get('/books/a').expect(429);

  expect(body.code).toBe('rate_limited');
  expect(headers['retry-after']).toMatch(/^[1-9]\d?$/);
});

it('gives readers at one network address a limit each', async () => {
  const first = await createReader();
  const second = await createReader();
  await collectStatuses([1, 2, 3, 4], () => first.api.get('/account'));

  expect((await second.api.get('/account')).status).toBe(200);
});

it('counts from zero once the window ends', async () => {
  const { api } = await createReader();
  await collectStatuses([1, 2, 3, 4], () => api.get('/account'));
  await database.client.update(rateLimits).set({ expires_at: new Date(Date.now() - 1000) });

  const statuses = await collectStatuses([1, 2, 3, 4], () => api.get('/account'));

  expect(statuses).toEqual([200, 200, 200, 429]);
});

it('never limits the health check', async () => {
  const statuses = await collectStatuses([1, 2, 3, 4], () => guest.get('/health'));

  expect(statuses).toEqual([200, 200, 200, 200]);
});
