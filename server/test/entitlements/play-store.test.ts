import { randomUUID } from 'node:crypto';

import { afterEach, expect, it } from 'vitest';

import { startTestServer, type TestReader } from '../support/test-server.js';
import { startMockPlayApi } from './mock-play-api.js';

const { environment, subscriptions, failureStatuses, requestLines } = await startMockPlayApi();
const { createReader } = await startTestServer({ ...environment, LOG_LEVEL: 'silent' });

afterEach(() => {
  Object.assign(failureStatuses, { get: undefined, acknowledge: undefined });
});

function addSubscription(buyer: TestReader, overrides: Record<string, unknown> = {}) {
  const token = `${randomUUID()}.AO-J1_x`;
  subscriptions.set(token, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.id },
    lineItems: [{ productId: 'tercet_premium', expiryTime: '2099-01-01T00:00:00.123456789Z' }],
    ...overrides,
  });
  return token;
}

function setState(token: string, state: string) {
  subscriptions.set(token, {
    ...subscriptions.get(token),
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });
}

function sendToken({ api }: TestReader, token: string) {
  return api.post('/entitlements/verify').send({ store: 'play_store', receipt: token });
}

function countAcknowledgements(token: string) {
  return requestLines.filter((line) => line.endsWith(`${token}:acknowledge`)).length;
}

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'grants Premium until expiry in the state %s',
  async (state) => {
    const reader = await createReader();
    const token = addSubscription(reader);
    setState(token, state);

    const { body } = await sendToken(reader, token);

    expect([body.is_premium, body.premium_expires_at]).toEqual([true, '2099-01-01T00:00:00.123Z']);
  },
);

it.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])(
  'refuses the state %s, and does not acknowledge it',
  async (state) => {
    const reader = await createReader();
    const token = addSubscription(reader);
    setState(token, state);

    const { status } = await sendToken(reader, token);

    expect([status, countAcknowledgements(token)]).toEqual([422, 0]);
  },
);

it.each([
  ['tercet_premium', '2025-01-01T00:00:00Z', 'receipt: The subscription is not active'],
  ['other_product', '2099-01-01T00:00:00Z', 'receipt: The purchase is for another product'],
])('refuses %s that expires at %s', async (productId, expiryTime, expectedMessage) => {
  const reader = await createReader();
  const token = addSubscription(reader, { lineItems: [{ productId, expiryTime }] });

  expect((await sendToken(reader, token)).body.message).toBe(expectedMessage);
});

it.each([
  [400, 'invalid_receipt'],
  [404, 'invalid_receipt'],
  [410, 'invalid_receipt'],
  [401, 'store_unavailable'],
  [429, 'store_unavailable'],
  [500, 'store_unavailable'],
])("reports Google's status %i as %s", async (status, expectedCode) => {
  const reader = await createReader();
  failureStatuses.get = status;

  expect((await sendToken(reader, addSubscription(reader))).body.code).toBe(expectedCode);
});

it.each(['..', 'a/../b', 'a?b'])('keeps the token %s inside its path segment', async (token) => {
  const requestCount = requestLines.length;

  await sendToken(await createReader(), token).expect(422);

  const otherRequests = requestLines
    .slice(requestCount)
    .filter((line) => !/^POST \/token$|\/tokens\/[^/?]+$/.test(line));
  expect(otherRequests).toEqual([]);
});

it('acknowledges a purchase once', async () => {
  const reader = await createReader();
  const token = addSubscription(reader);

  await sendToken(reader, token).expect(200);
  await sendToken(reader, token).expect(200);

  expect(countAcknowledgements(token)).toBe(1);
});

it('asks for a retry when the acknowledgement fails', async () => {
  const reader = await createReader();
  const token = addSubscription(reader);
  failureStatuses.acknowledge = 503;
  await sendToken(reader, token).expect(503);
  failureStatuses.acknowledge = undefined;

  await sendToken(reader, token).expect(200);

  expect(subscriptions.get(token)?.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

it('reuses its access token', async () => {
  const reader = await createReader();

  await sendToken(reader, addSubscription(reader)).expect(200);

  expect(requestLines.filter((line) => line === 'POST /token')).toHaveLength(1);
});

it("refuses another reader's purchase, and does not acknowledge it", async () => {
  const token = addSubscription(await createReader());

  const { status } = await sendToken(await createReader(), token);

  expect([status, countAcknowledgements(token)]).toEqual([409, 0]);
});

it('ends Premium when Google has revoked the subscription', async () => {
  const reader = await createReader();
  const token = addSubscription(reader);
  await sendToken(reader, token).expect(200);
  setState(token, 'EXPIRED');

  await sendToken(reader, token).expect(422);

  expect((await reader.api.get('/account')).body.is_premium).toBe(false);
});

it('grants Premium again after an account hold', async () => {
  const reader = await createReader();
  const token = addSubscription(reader);
  await sendToken(reader, token).expect(200);
  setState(token, 'ON_HOLD');
  await sendToken(reader, token).expect(422);
  setState(token, 'ACTIVE');

  expect((await sendToken(reader, token)).body.is_premium).toBe(true);
});

it('revokes the linked token when another account buys its replacement', async () => {
  const [first, second] = [await createReader(), await createReader()];
  const oldToken = addSubscription(first);
  await sendToken(first, oldToken).expect(200);

  await sendToken(second, addSubscription(second, { linkedPurchaseToken: oldToken })).expect(200);

  await sendToken(first, oldToken).expect(422);
  expect((await first.api.get('/account')).body.is_premium).toBe(false);
});

it("gives a replacement without an account id to the linked token's holder", async () => {
  const holder = await createReader();
  const oldToken = addSubscription(holder);
  await sendToken(holder, oldToken).expect(200);
  const newToken = addSubscription(holder, {
    linkedPurchaseToken: oldToken,
    externalAccountIdentifiers: undefined,
  });

  expect((await sendToken(await createReader(), newToken)).status).toBe(409);
  expect((await sendToken(holder, newToken)).body.is_premium).toBe(true);
});
