import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { magicLinks, profiles } from '../../src/database/tables/accounts.js';
import { startSignInServer } from '../support/sign-in-server.js';

const { database, guest, messages, requestLinkToken, signInByLink } = await startSignInServer();

it('mails one link on the public address', async () => {
  await requestLinkToken('link@example.com');

  expect(messages[0]?.to).toBe('link@example.com');
  expect(messages[0]?.text.match(/https?:\S+/g)).toEqual([
    expect.stringMatching(/^https:\/\/tercet\.example\.com\/sign-in\?token=[\w-]{43}$/),
  ]);
});

it('creates no account before the link is verified', async () => {
  await requestLinkToken('unverified@example.com');

  const count = await database.client.$count(
    profiles,
    eq(profiles.email, 'unverified@example.com'),
  );

  expect(count).toBe(0);
});

it('creates the account on verification', async () => {
  const { api } = await signInByLink('first@example.com');

  expect((await api.get('/account')).body).toEqual({
    id: expect.any(String),
    email: 'first@example.com',
    created_at: expect.any(String),
    is_premium: false,
    premium_expires_at: null,
    default_category: 'fiction',
    has_password: false,
    taste_reset_at: null,
  });
});

it('ignores case and surrounding spaces in an address', async () => {
  const first = await signInByLink('case@example.com');
  const second = await signInByLink('  Case@Example.COM ');

  expect(second.profile.id).toBe(first.profile.id);
});

it('rejects a malformed address', async () => {
  const { body } = await guest.post('/auth/magic-link').send({ email: 'reader' }).expect(400);

  expect(body.message).toBe('email: Invalid email address');
});

it('accepts a link once under concurrent use', async () => {
  const token = await requestLinkToken('once@example.com');

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => guest.post('/auth/verify').send({ token })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

it('rejects an expired link', async () => {
  const token = await requestLinkToken('late@example.com');
  await database.client.update(magicLinks).set({ expires_at: new Date(Date.now() - 1000) });

  const { body } = await guest.post('/auth/verify').send({ token }).expect(401);

  expect(body.code).toBe('invalid_link');
});

it('stores no plain token', async () => {
  const token = await requestLinkToken('hash@example.com');

  expect(JSON.stringify(await database.client.select().from(magicLinks))).not.toContain(token);
});

it('does not consume the token when the link is opened', async () => {
  const token = await requestLinkToken('scanner@example.com');

  const page = await guest.get('/sign-in').query({ token });

  expect(page.text).toContain(`href="tercet://sign-in?token=${String(token)}"`);
  await guest.post('/auth/verify').send({ token }).expect(200);
});

it('keeps markup in the token as text on the link page', async () => {
  const page = await guest.get('/sign-in').query({ token: '"><b>' });

  expect(page.text).toContain('token=%22%3E%3Cb%3E"');
});
