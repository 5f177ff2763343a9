import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { sessions } from '../../src/database/tables/accounts.js';
import { startSignInServer } from '../support/sign-in-server.js';

const { database, guest, createClient, signInByLink } = await startSignInServer();

const PASSWORD = 'first password';

/** Returns a client whose session came from the password, not from a link. */
async function signInByPassword(email: string) {
  const { api } = await signInByLink(email);
  await api.put('/account/password').send({ password: PASSWORD }).expect(204);
  const { body } = await guest
    .post('/auth/password')
    .send({ email, password: PASSWORD })
    .expect(200);
  return createClient(body.token);
}

it('signs in with a password chosen after a link', async () => {
  const api = await signInByPassword('chosen@example.com');

  expect((await api.get('/account')).body.has_password).toBe(true);
});

it('answers a wrong password and an unknown address alike', async () => {
  await signInByPassword('known@example.com');

  const known = await guest
    .post('/auth/password')
    .send({ email: 'known@example.com', password: 'x' });
  const unknown = await guest
    .post('/auth/password')
    .send({ email: 'none@example.com', password: 'x' });

  expect([known.status, known.body.code]).toEqual([401, 'invalid_credentials']);
  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
});

it('requires the current password from a password session', async () => {
  const api = await signInByPassword('required@example.com');

  const { body } = await api.put('/account/password').send({ password: 'second password' });

  expect(body.code).toBe('current_password_required');
});

it('requires the current password once the link verification is old', async () => {
  const { api, profile } = await signInByLink('old@example.com');
  await database.client
    .update(sessions)
    .set({ link_verified_at: new Date(Date.now() - 16 * 60_000) })
    .where(eq(sessions.user_id, profile.id));

  const { body } = await api.put('/account/password').send({ password: 'second password' });

  expect(body.code).toBe('current_password_required');
});

it('rejects an incorrect current password', async () => {
  const api = await signInByPassword('incorrect@example.com');

  const { body } = await api
    .put('/account/password')
    .send({ password: 'second password', current_password: 'wrong' });

  expect(body.code).toBe('incorrect_password');
});

it('revokes only the other sessions on a password change', async () => {
  const api = await signInByPassword('revoke@example.com');
  const other = await signInByLink('revoke@example.com');

  await api
    .put('/account/password')
    .send({ password: 'second password', current_password: PASSWORD });

  expect((await other.api.get('/account')).status).toBe(401);
  expect((await api.get('/account')).status).toBe(200);
});

it('rejects a password shorter than 8 characters', async () => {
  const { api } = await signInByLink('short@example.com');

  const { body } = await api.put('/account/password').send({ password: 'short' }).expect(400);

  expect(body.message).toMatch(/^password: /);
});
