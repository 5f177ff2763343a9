import type { X509Certificate } from 'node:crypto';

import { compactVerify, decodeJwt } from 'jose';
import { z } from 'zod';

import { buyerIdSchema } from '../entitlements.schemas.js';
import {
  APP_ID,
  createInvalidReceiptError,
  PRODUCT_ID,
  type ReceiptVerifier,
  type StorePurchase,
} from '../receipt-verifier.js';
import { verifyCertificateChain } from './certificate-chain.js';

const epochMsSchema = z.number().transform((epochMs) => new Date(epochMs));

/** The fields of Apple's JWSTransactionDecodedPayload that decide access. */
const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: buyerIdSchema,
  signedDate: epochMsSchema,
  expiresDate: epochMsSchema,
  revocationDate: epochMsSchema.optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

/** Verifies StoreKit 2 signed transactions locally, with no request to Apple. */
export class AppStoreVerifier implements ReceiptVerifier {
  private readonly environments: string[];

  constructor(
    private readonly trustedRoots: X509Certificate[],
    acceptsSandbox: boolean,
  ) {
    this.environments = acceptsSandbox ? ['Production', 'Sandbox'] : ['Production'];
  }

  async verifyReceipt(receipt: string): Promise<StorePurchase> {
    const transaction = await this.readTransaction(receipt);
    const { bundleId, productId, environment } = transaction;
    if (bundleId !== APP_ID) {
      throw createInvalidReceiptError('The purchase is for another app');
    }
    if (productId !== PRODUCT_ID) {
      throw createInvalidReceiptError('The purchase is for another product');
    }
    if (!this.environments.includes(environment)) {
      throw createInvalidReceiptError('The purchase is from a test environment');
    }
    return {
      id: `app_store:${environment}:${transaction.transactionId}`,
      subscriptionId: `app_store:${environment}:${transaction.originalTransactionId}`,
      buyerId: transaction.appAccountToken,
      expiresAt: transaction.expiresDate,
      signedAt: transaction.signedDate,
      revokedAt: transaction.revocationDate,
    };
  }

  private async readTransaction(receipt: string): Promise<Transaction> {
    try {
      const transaction = transactionSchema.parse(decodeJwt(receipt));
      await compactVerify(
        receipt,
        ({ x5c = [] }) => verifyCertificateChain(x5c, this.trustedRoots, transaction.signedDate),
        { algorithms: ['ES256'] },
      );
      return transaction;
    } catch {
      throw createInvalidReceiptError('Expected a subscription signed by the App Store');
    }
  }
}
