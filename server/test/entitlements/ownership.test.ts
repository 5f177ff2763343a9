import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { TestReader } from '../support/test-server.js';
import { buildTransaction, startAppStoreServer } from './app-store-server.js';

const { createReader, verifyTransaction } = await startAppStoreServer();

type Transaction = ReturnType<typeof buildTransaction>;

async function createSubscriber() {
  const buyer = await createReader();
  const transaction = buildTransaction(buyer);
  expect((await verifyTransaction(buyer, transaction)).status).toBe(200);
  return { buyer, transaction };
}

function buildRenewal(transaction: Transaction) {
  return { ...transaction, transactionId: randomUUID(), expiresDate: Date.parse('2099-02-01') };
}

function buildRefund(transaction: Transaction) {
  const revocationDate = Date.parse('2025-01-10');
  return { ...transaction, revocationDate, signedDate: revocationDate };
}

async function getProfile({ api }: TestReader) {
  return (await api.get('/account')).body;
}

describe('one account at a time', () => {
  it("refuses another reader's purchase, even before its buyer has verified it", async () => {
    const transaction = buildTransaction(await createReader());

    const { status, body } = await verifyTransaction(await createReader(), transaction);

    expect([status, body.code]).toEqual([409, 'purchase_in_use']);
  });

  it('restores a purchase after the buying account was deleted', async () => {
    const { buyer, transaction } = await createSubscriber();
    await buyer.api.delete('/account').expect(204);

    const { body } = await verifyTransaction(await createReader(), transaction);

    expect(body.is_premium).toBe(true);
  });

  it('keeps the renewals of a restored purchase with the reader who restored it', async () => {
    const { buyer, transaction } = await createSubscriber();
    await buyer.api.delete('/account').expect(204);
    const restorer = await createReader();
    await verifyTransaction(restorer, transaction);
    const renewal = buildRenewal(transaction);

    expect((await verifyTransaction(await createReader(), renewal)).status).toBe(409);
    expect((await verifyTransaction(restorer, renewal)).status).toBe(200);
  });

  it('gives a purchase without an account token to one of several concurrent readers', async () => {
    const readers = await Promise.all([1, 2, 3, 4].map(() => createReader()));
    const transaction = buildTransaction(await createReader(), { appAccountToken: undefined });

    const responses = await Promise.all(
      readers.map((reader) => verifyTransaction(reader, transaction)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('lets another account buy a refunded subscription anew', async () => {
    const { buyer, transaction } = await createSubscriber();
    await verifyTransaction(buyer, buildRefund(transaction));
    const reader = await createReader();

    const { body } = await verifyTransaction(reader, {
      ...buildRenewal(transaction),
      appAccountToken: reader.id,
    });

    expect(body.is_premium).toBe(true);
  });
});

describe('renewals', () => {
  it('extends Premium', async () => {
    const { buyer, transaction } = await createSubscriber();

    const { body } = await verifyTransaction(buyer, buildRenewal(transaction));

    expect(body.premium_expires_at).toBe('2099-02-01T00:00:00.000Z');
  });

  it.each([
    ['an unexpired', {}],
    ['an expired', { expiresDate: Date.parse('2025-02-01') }],
    ['a refunded', { revocationDate: Date.parse('2025-01-10') }],
  ])('keeps the renewal after %s older transaction', async (_, overrides) => {
    const { buyer, transaction } = await createSubscriber();
    await verifyTransaction(buyer, buildRenewal(transaction));

    await verifyTransaction(buyer, { ...transaction, ...overrides });

    expect((await getProfile(buyer)).premium_expires_at).toBe('2099-02-01T00:00:00.000Z');
  });
});

describe('refunds', () => {
  it("ends the buyer's Premium, whoever sends the refunded transaction", async () => {
    const { buyer, transaction } = await createSubscriber();

    await verifyTransaction(await createReader(), buildRefund(transaction));

    expect((await getProfile(buyer)).is_premium).toBe(false);
  });

  it('refuses the receipt from before the refund, on a new account too', async () => {
    const { buyer, transaction } = await createSubscriber();
    await verifyTransaction(buyer, buildRefund(transaction));
    await buyer.api.delete('/account').expect(204);

    const { body } = await verifyTransaction(await createReader(), transaction);

    expect(body.message).toBe('receipt: The purchase was revoked');
  });

  it('grants Premium again when the refund is reversed', async () => {
    const { buyer, transaction } = await createSubscriber();
    await verifyTransaction(buyer, buildRefund(transaction));

    const { body } = await verifyTransaction(buyer, {
      ...transaction,
      signedDate: Date.parse('2025-01-20'),
    });

    expect(body.is_premium).toBe(true);
  });
});
