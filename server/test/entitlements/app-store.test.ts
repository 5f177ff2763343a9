import { UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';

import { buildTransaction, sendReceipt, startAppStoreServer } from './app-store-server.js';
import { createChain, createSigner, signPayload } from './test-certificates.js';

const { root, chain, createReader, startInstance, verifyTransaction } = await startAppStoreServer();

const FORGERY_MESSAGE = 'receipt: Expected a subscription signed by the App Store';

it('grants Premium until the expiry of a signed transaction', async () => {
  const reader = await createReader();

  const { body } = await verifyTransaction(reader, buildTransaction(reader));

  expect(body).toMatchObject({ is_premium: true, premium_expires_at: '2099-01-01T00:00:00.000Z' });
  expect((await reader.api.get('/account')).body).toEqual(body);
});

it("accepts App Review's sandbox purchase", async () => {
  const reader = await createReader();

  const { body } = await verifyTransaction(
    reader,
    buildTransaction(reader, { environment: 'Sandbox' }),
  );

  expect(body.is_premium).toBe(true);
});

it('refuses a sandbox purchase with APP_STORE_ACCEPT_SANDBOX=false', async () => {
  const instance = await startInstance({ APP_STORE_ACCEPT_SANDBOX: 'false' });
  const reader = await instance.createReader();

  const { body } = await verifyTransaction(
    reader,
    buildTransaction(reader, { environment: 'Sandbox' }),
  );

  expect(body.message).toBe('receipt: The purchase is from a test environment');
});

it.each([
  [{ bundleId: 'com.example.other' }, 'The purchase is for another app'],
  [{ productId: 'other_product' }, 'The purchase is for another product'],
  [{ environment: 'Xcode' }, 'The purchase is from a test environment'],
  [{ environment: 'LocalTesting' }, 'The purchase is from a test environment'],
  [{ expiresDate: Date.parse('2025-02-01') }, 'The subscription is not active'],
  [{ revocationDate: Date.parse('2025-01-01') }, 'The purchase was revoked'],
  [{ expiresDate: undefined }, 'Expected a subscription signed by the App Store'],
])('refuses a transaction with %o', async (overrides, expectedMessage) => {
  const reader = await createReader();

  const { status, body } = await verifyTransaction(reader, buildTransaction(reader, overrides));

  expect([status, body]).toEqual([
    422,
    { code: 'invalid_receipt', message: `receipt: ${expectedMessage}` },
  ]);
  expect((await reader.api.get('/account')).body.is_premium).toBe(false);
});

const impostorRoot = await createSigner({ isAuthority: true, name: root.certificate.subject });
const [impostorLeaf] = await createChain(impostorRoot, {
  intermediate: { name: chain[1]?.certificate.subject },
});

it.each<[string, typeof chain]>([
  ["another root with the trusted root's name", await createChain(impostorRoot)],
  ['a leaf that the intermediate did not sign', [impostorLeaf, ...chain.slice(1)]],
  [
    "a key that is not the leaf's",
    [{ ...chain[0], privateKey: impostorLeaf.privateKey }, ...chain.slice(1)],
  ],
  ['a leaf without the marker', await createChain(root, { leaf: { markerOid: undefined } })],
  [
    'an intermediate without the marker',
    await createChain(root, { intermediate: { markerOid: undefined } }),
  ],
  [
    'an intermediate that is no authority',
    await createChain(root, { intermediate: { isAuthority: false } }),
  ],
  [
    'a leaf that expired before signing',
    await createChain(root, { leaf: { notAfter: new Date('2024-01-01') } }),
  ],
  ['a leaf alone', [chain[0]]],
])('refuses a transaction signed with %s', async (_, forgedChain) => {
  const reader = await createReader();

  const { body } = await sendReceipt(
    reader,
    await signPayload(buildTransaction(reader), forgedChain),
  );

  expect(body.message).toBe(FORGERY_MESSAGE);
});

it('accepts a transaction whose leaf expired after signing', async () => {
  const reader = await createReader();
  const oldChain = await createChain(root, { leaf: { notAfter: new Date('2025-06-01') } });

  const { body } = await sendReceipt(reader, await signPayload(buildTransaction(reader), oldChain));

  expect(body.is_premium).toBe(true);
});

it('refuses a payload that was changed after signing', async () => {
  const reader = await createReader();
  const [header, , signature] = (await signPayload(buildTransaction(reader), chain)).split('.');
  const [, otherPayload] = new UnsecuredJWT(buildTransaction(reader)).encode().split('.');

  const { body } = await sendReceipt(reader, [header, otherPayload, signature].join('.'));

  expect(body.message).toBe(FORGERY_MESSAGE);
});

it('refuses an unsigned transaction', async () => {
  const reader = await createReader();

  const { body } = await sendReceipt(reader, new UnsecuredJWT(buildTransaction(reader)).encode());

  expect(body.message).toBe(FORGERY_MESSAGE);
});

it("refuses the development server's fake receipt", async () => {
  const reader = await createReader();

  const { body } = await sendReceipt(reader, `fake:${reader.id}`);

  expect(body.message).toBe(FORGERY_MESSAGE);
});

it('answers 503 for a store without credentials', async () => {
  const { api } = await createReader();

  const { status, body } = await api
    .post('/entitlements/verify')
    .send({ store: 'play_store', receipt: 'token' });

  expect([status, body.code]).toEqual([503, 'store_unavailable']);
});
