import type { Billing, Product, Purchase, PurchaseResult } from '@/platform/billing';

export type BillingOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed' | 'unavailable';

export interface FakeBilling extends Billing {
  /** Selects how the store answers from now on. The default is 'purchased'. */
  setOutcome(outcome: BillingOutcome): void;
  /** Approves the purchase that `buy` left pending. */
  completePendingPurchase(): void;
}

const PRODUCT: Product = { displayPrice: '$2.99', period: { unit: 'month', count: 1 } };

/** Issues receipts that only the development server's verifier accepts. */
export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>();
  let outcome: BillingOutcome = 'purchased';
  let purchases: Purchase[] = [];
  let pendingPurchase: Purchase | null = null;

  function buy(accountId: string): Promise<PurchaseResult> {
    const purchase: Purchase = { store: 'app_store', receipt: `fake:${accountId}` };
    switch (outcome) {
      case 'purchased':
        purchases = [purchase];
        return Promise.resolve({ status: 'purchased', purchase });
      case 'pending':
        pendingPurchase = purchase;
        return Promise.resolve({ status: 'pending' });
      case 'cancelled':
        return Promise.resolve({ status: 'cancelled' });
      case 'failed':
      case 'unavailable':
        return Promise.reject(new Error(`Fake store outcome: ${outcome}`));
    }
  }

  function completePendingPurchase(): void {
    const purchase = pendingPurchase;
    if (purchase === null) {
      throw new Error('No purchase is pending');
    }
    pendingPurchase = null;
    purchases = [purchase];
    listeners.forEach((listener) => listener(purchase));
  }

  return {
    getProduct: () => Promise.resolve(outcome === 'unavailable' ? null : PRODUCT),
    buy,
    restore: () =>
      outcome === 'failed'
        ? Promise.reject(new Error('Fake store outcome: failed'))
        : Promise.resolve(purchases),
    getPurchases: () => Promise.resolve(purchases),
    finishPurchase: () => Promise.resolve(),
    addPurchaseListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
    },
    completePendingPurchase,
  };
}
