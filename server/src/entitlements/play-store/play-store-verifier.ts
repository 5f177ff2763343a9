import { Logger } from '@nestjs/common';

import {
  createInvalidReceiptError,
  createStoreUnavailableError,
  PRODUCT_ID,
  type ReceiptVerifier,
  type StorePurchase,
} from '../receipt-verifier.js';
import type { PlayClient } from './play-client.js';

/** A leading dot is excluded, because `.` and `..` would change the path of the API request. */
const PURCHASE_TOKEN_PATTERN = /^[^.].{0,4095}$/;

/** A canceled subscription stops renewing, but grants access until it expires. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

export class PlayStoreVerifier implements ReceiptVerifier {
  private readonly logger = new Logger(PlayStoreVerifier.name);

  constructor(private readonly client: PlayClient) {}

  async verifyReceipt(purchaseToken: string): Promise<StorePurchase> {
    const subscription = PURCHASE_TOKEN_PATTERN.test(purchaseToken)
      ? await this.callStore(this.client.findSubscription(purchaseToken))
      : undefined;
    if (!subscription) {
      throw createInvalidReceiptError('Google Play has no such purchase of this app');
    }
    const lineItem = subscription.lineItems.find(({ productId }) => productId === PRODUCT_ID);
    if (!lineItem) {
      throw createInvalidReceiptError('The purchase is for another product');
    }
    const { subscriptionState, acknowledgementState, linkedPurchaseToken } = subscription;
    const isEntitled = ENTITLED_STATES.includes(subscriptionState);
    return {
      // A token stays the same across renewals.
      id: toPurchaseId(purchaseToken),
      subscriptionId: toPurchaseId(purchaseToken),
      buyerId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      expiresAt: isEntitled && lineItem.expiryTime ? lineItem.expiryTime : new Date(0),
      replacedId: linkedPurchaseToken && toPurchaseId(linkedPurchaseToken),
      // Google refunds a purchase that is not acknowledged within three days.
      acknowledge:
        acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
          ? () => this.callStore(this.client.acknowledgeSubscription(purchaseToken))
          : undefined,
    };
  }

  private async callStore<T>(request: Promise<T>): Promise<T> {
    try {
      return await request;
    } catch (error) {
      this.logger.error(error);
      throw createStoreUnavailableError('The request to Google Play failed');
    }
  }
}

function toPurchaseId(purchaseToken: string): string {
  return `play_store:${purchaseToken}`;
}
