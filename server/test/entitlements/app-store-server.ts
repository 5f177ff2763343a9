import { randomUUID } from 'node:crypto';

import { writeTemporaryFile } from '../support/temporary-file.js';
import { startTestServer, type TestReader } from '../support/test-server.js';
import { createChain, createSigner, signPayload } from './test-certificates.js';

/** Starts the API with a generated certificate in place of Apple's root. */
export async function startAppStoreServer() {
  const root = await createSigner({ isAuthority: true });
  const chain = await createChain(root);
  const server = await startTestServer({
    APP_STORE_ROOT_CERTIFICATE_FILES: await writeTemporaryFile(
      new Uint8Array(root.certificate.rawData),
    ),
  });

  async function verifyTransaction(reader: TestReader, transaction: Record<string, unknown>) {
    return sendReceipt(reader, await signPayload(transaction, chain));
  }

  return { ...server, root, chain, verifyTransaction };
}

export function sendReceipt({ api }: TestReader, receipt: string) {
  return api.post('/entitlements/verify').send({ store: 'app_store', receipt });
}

export function buildTransaction(buyer: TestReader, overrides: Record<string, unknown> = {}) {
  return {
    transactionId: randomUUID(),
    originalTransactionId: randomUUID(),
    bundleId: 'com.tercet.app',
    productId: 'tercet_premium',
    type: 'Auto-Renewable Subscription',
    environment: 'Production',
    appAccountToken: buyer.id,
    signedDate: Date.parse('2025-01-01'),
    expiresDate: Date.parse('2099-01-01'),
    ...overrides,
  };
}
