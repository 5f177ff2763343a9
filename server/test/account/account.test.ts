import { expect, it } from 'vitest';

import { startSignInServer } from '../support/sign-in-server.js';

const { createReader, insertBooks, signInByLink } = await startSignInServer();

it('changes the default category', async () => {
  const { api } = await createReader();

  const { body } = await api.patch('/account').send({ default_category: 'nonfiction' });

  expect(body.default_category).toBe('nonfiction');
});

it('ignores profile fields that a reader may not set', async () => {
  const { api } = await createReader();

  const { body } = await api
    .patch('/account')
    .send({ default_category: 'fiction', is_premium: true });

  expect(body.is_premium).toBe(false);
});

it('reports premium as ended after premium_expires_at', async () => {
  const { api } = await createReader({
    is_premium: true,
    premium_expires_at: new Date('2020-01-01'),
  });

  expect((await api.get('/account')).body.is_premium).toBe(false);
});

it('gives an empty account when a deleted address signs in again', async () => {
  await insertBooks([{ id: 'a' }]);
  const deleted = await signInByLink('again@example.com');
  await deleted.api.put('/saved/a').expect(200);
  await deleted.api.delete('/account').expect(204);

  const { api } = await signInByLink('again@example.com');

  expect((await api.get('/saved')).body.items).toEqual([]);
});
