import { HttpStatus, Inject, Injectable } from '@nestjs/common';

import type { Profile } from '../account/account.schemas.js';
import { ProfilesRepository } from '../account/profiles.repository.js';
import { toProfile } from '../account/to-profile.js';
import { hashToken } from '../auth/tokens.js';
import { ProfileLock } from '../database/profile-lock.js';
import type { ProfileRow } from '../database/tables/accounts.js';
import { ApiError } from '../http/api-error.js';
import type { Receipt } from './entitlements.schemas.js';
import { PurchasesRepository } from './purchases.repository.js';
import {
  createInvalidReceiptError,
  createStoreUnavailableError,
  RECEIPT_VERIFIERS,
  type ReceiptVerifiers,
  type StorePurchase,
} from './receipt-verifier.js';

@Injectable()
export class EntitlementsService {
  constructor(
    @Inject(RECEIPT_VERIFIERS) private readonly verifiers: ReceiptVerifiers,
    private readonly profileLock: ProfileLock,
    private readonly profiles: ProfilesRepository,
    private readonly purchases: PurchasesRepository,
  ) {}

  async verifyReceipt(userId: string, { store, receipt }: Receipt): Promise<Profile> {
    const verifier = this.verifiers[store];
    if (!verifier) {
      throw createStoreUnavailableError(`The server has no credentials for ${store}`);
    }
    const purchase = await verifier.verifyReceipt(receipt);

    if (purchase.revokedAt) {
      await this.revokePurchase(purchase.id, purchase.revokedAt, purchase.expiresAt);
      throw createInvalidReceiptError('The purchase was revoked');
    }
    if (purchase.expiresAt <= new Date()) {
      await this.endPurchase(purchase.id);
      throw createInvalidReceiptError('The subscription is not active');
    }
    const profile = await this.grantPurchase(userId, purchase);
    if (purchase.replacedId) {
      await this.revokePurchase(purchase.replacedId, new Date(), purchase.expiresAt);
    }
    await purchase.acknowledge?.();
    return profile;
  }

  private grantPurchase(userId: string, purchase: StorePurchase): Promise<Profile> {
    const purchaseHash = hashToken(purchase.id);
    const subscriptionHash = hashToken(purchase.subscriptionId);
    return this.profileLock.runExclusively(userId, async (profile) => {
      await this.purchases.lockSubscription(subscriptionHash);

      // A receipt signed after the revocation, and without it, means that the refund was reversed.
      const revokedAt = await this.purchases.findRevocationTime(purchaseHash);
      if (revokedAt && !(purchase.signedAt && purchase.signedAt > revokedAt)) {
        throw createInvalidReceiptError('The purchase was revoked');
      }
      const ownerId = await this.findOwnerId(purchase);
      if (ownerId && ownerId !== userId) {
        throw new ApiError(
          HttpStatus.CONFLICT,
          'purchase_in_use',
          'The purchase belongs to another account',
        );
      }
      await this.purchases.save({
        purchase_hash: purchaseHash,
        subscription_hash: subscriptionHash,
        user_id: userId,
        expires_at: purchase.expiresAt,
      });
      return this.updatePremium(profile);
    });
  }

  /** The buyer while that account exists, otherwise the holder of it or of its predecessor. */
  private async findOwnerId(purchase: StorePurchase): Promise<string | undefined> {
    const buyer = purchase.buyerId ? await this.profiles.findById(purchase.buyerId) : undefined;
    return (
      buyer?.id ??
      (await this.purchases.findSubscriberId(hashToken(purchase.subscriptionId))) ??
      (purchase.replacedId && this.purchases.findHolderId(hashToken(purchase.replacedId)))
    );
  }

  /** Ends a purchase, and refuses its earlier receipts until `expiresAt`. */
  private async revokePurchase(
    purchaseId: string,
    revokedAt: Date,
    expiresAt: Date,
  ): Promise<void> {
    await this.purchases.saveRevocation({
      purchase_hash: hashToken(purchaseId),
      revoked_at: revokedAt,
      expires_at: expiresAt,
    });
    await this.endPurchase(purchaseId);
  }

  /** Ends a purchase for its holder, who need not be the reader that sent the receipt. */
  private async endPurchase(purchaseId: string): Promise<void> {
    const purchaseHash = hashToken(purchaseId);
    const holderId = await this.purchases.findHolderId(purchaseHash);
    if (holderId) {
      await this.profileLock.runExclusively(holderId, async (profile) => {
        await this.purchases.expire(purchaseHash);
        await this.updatePremium(profile);
      });
    }
  }

  /** The latest expiry of all purchases counts, so an older receipt never shortens Premium. */
  private async updatePremium(profile: ProfileRow): Promise<Profile> {
    const expiresAt = await this.purchases.findLatestExpiry(profile.id);
    const premium = {
      is_premium: expiresAt !== null && expiresAt > new Date(),
      premium_expires_at: expiresAt,
    };
    await this.profiles.update(profile.id, premium);
    return toProfile({ ...profile, ...premium });
  }
}
