export type Store = 'app_store' | 'play_store';

export interface Product {
  /** Formatted by the store in the reader's currency, such as "$2.99". */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

/** The body of POST /entitlements/verify. */
export interface Purchase {
  store: Store;
  /** A signed transaction (App Store) or a purchase token (Google Play). */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** Awaits approval or payment; the purchase arrives later through `addPurchaseListener`. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The Premium subscription in the phone's store. Methods reject when the store fails. */
export interface Billing {
  /** Resolves to null when the store does not offer the subscription on this device. */
  getProduct(): Promise<Product | null>;
  /** `accountId` is the profile's UUID, which the store embeds in the receipt. */
  buy(accountId: string): Promise<PurchaseResult>;
  /** May prompt for store credentials, so call it only on the reader's request. */
  restore(): Promise<Purchase[]>;
  /** Current and unfinished purchases. Never prompts. */
  getPurchases(): Promise<Purchase[]>;
  /** Call once the server has checked `purchase`; until then the store delivers it again. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports purchases that complete outside `buy`. Returns the unsubscribe function. */
  addPurchaseListener(listener: (purchase: Purchase) => void): () => void;
}
