import { buyerIdSchema } from '../src/entitlements/entitlements.schemas.js';
import {
  createInvalidReceiptError,
  type ReceiptVerifier,
} from '../src/entitlements/receipt-verifier.js';

const PERIOD_MS = 30 * 86_400_000;

/** Accepts `fake:<profile id>`, as the app's fake Billing issues it, for 30 days from now. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    if (!receipt.startsWith('fake:')) {
      return Promise.reject(createInvalidReceiptError('Expected fake:<profile id>'));
    }
    return Promise.resolve({
      id: receipt,
      subscriptionId: receipt,
      buyerId: buyerIdSchema.parse(receipt.slice('fake:'.length)),
      expiresAt: new Date(Date.now() + PERIOD_MS),
    });
  },
};
