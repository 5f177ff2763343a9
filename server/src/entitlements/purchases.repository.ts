import { Injectable } from '@nestjs/common';
import { and, eq, gt, max, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { purchases, revokedPurchases } from '../database/tables/purchases.js';

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  /** Serializes changes to one subscription until the enclosing transaction ends. */
  async lockSubscription(subscriptionHash: string): Promise<void> {
    await this.database.client.execute(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${subscriptionHash}, 0))`,
    );
  }

  /** Returns the reader who holds an unexpired purchase of the subscription. */
  async findSubscriberId(subscriptionHash: string): Promise<string | undefined> {
    const [purchase] = await this.database.client
      .select({ user_id: purchases.user_id })
      .from(purchases)
      .where(
        and(
          eq(purchases.subscription_hash, subscriptionHash),
          gt(purchases.expires_at, new Date()),
        ),
      );
    return purchase?.user_id;
  }

  async findHolderId(purchaseHash: string): Promise<string | undefined> {
    const [purchase] = await this.database.client
      .select({ user_id: purchases.user_id })
      .from(purchases)
      .where(eq(purchases.purchase_hash, purchaseHash));
    return purchase?.user_id;
  }

  async findLatestExpiry(userId: string): Promise<Date | null> {
    const [row] = await this.database.client
      .select({ expires_at: max(purchases.expires_at) })
      .from(purchases)
      .where(eq(purchases.user_id, userId));
    return row?.expires_at ?? null;
  }

  async save(purchase: typeof purchases.$inferInsert): Promise<void> {
    await this.database.client
      .insert(purchases)
      .values(purchase)
      .onConflictDoUpdate({ target: purchases.purchase_hash, set: purchase });
  }

  /** Ends a purchase now, unless it has expired already. */
  async expire(purchaseHash: string): Promise<void> {
    const now = new Date();
    await this.database.client
      .update(purchases)
      .set({ expires_at: now })
      .where(and(eq(purchases.purchase_hash, purchaseHash), gt(purchases.expires_at, now)));
  }

  async findRevocationTime(purchaseHash: string): Promise<Date | undefined> {
    const [revocation] = await this.database.client
      .select({ revoked_at: revokedPurchases.revoked_at })
      .from(revokedPurchases)
      .where(eq(revokedPurchases.purchase_hash, purchaseHash));
    return revocation?.revoked_at;
  }

  async saveRevocation(revocation: typeof revokedPurchases.$inferInsert): Promise<void> {
    await this.database.client
      .insert(revokedPurchases)
      .values(revocation)
      .onConflictDoUpdate({ target: revokedPurchases.purchase_hash, set: revocation });
  }
}
