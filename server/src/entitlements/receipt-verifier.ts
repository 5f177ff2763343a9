import { HttpStatus } from '@nestjs/common';

import { ApiError } from '../http/api-error.js';
import type { Receipt } from './entitlements.schemas.js';

/** The bundle id on the App Store, and the package name on Google Play. */
export const APP_ID = 'com.tercet.app';
export const PRODUCT_ID = 'tercet_premium';

/** What a store says about an authentic purchase of Premium. */
export interface StorePurchase {
  id: string;
  /** Shared by all renewals of one subscription. */
  subscriptionId: string;
  /** The profile id that the phone gave the store. A purchase outside the app has none. */
  buyerId?: string;
  /** The end of access. It is in the past if the purchase grants none. */
  expiresAt: Date;
  /** When the store signed the receipt, if the receipt itself carries the purchase's state. */
  signedAt?: Date;
  revokedAt?: Date;
  /** The id of a purchase that this one supersedes. */
  replacedId?: string;
  /** Tells the store that access was granted, if the store waits for that. */
  acknowledge?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /** Rejects with `createInvalidReceiptError` or `createStoreUnavailableError`. */
  verifyReceipt(receipt: string): Promise<StorePurchase>;
}

/** A store without credentials has no verifier. */
export type ReceiptVerifiers = Partial<Record<Receipt['store'], ReceiptVerifier>>;

export const RECEIPT_VERIFIERS = Symbol('RECEIPT_VERIFIERS');

export function createInvalidReceiptError(message: string): ApiError {
  return new ApiError(HttpStatus.UNPROCESSABLE_ENTITY, 'invalid_receipt', `receipt: ${message}`);
}

export function createStoreUnavailableError(message: string): ApiError {
  return new ApiError(HttpStatus.SERVICE_UNAVAILABLE, 'store_unavailable', message);
}
