import { Platform } from 'react-native';
import { z } from 'zod';

import type { Billing, Product, Purchase, PurchaseResult } from '../billing';
import NativeBilling from '../specs/NativeBilling';

/** The subscription's id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'tercet_premium';

const PERIOD_UNITS: Record<string, Product['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

const nativeResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('purchased'), receipt: z.string().min(1) }),
  z.object({ status: z.enum(['pending', 'cancelled']) }),
]);

function parsePeriod(duration: string): Product['period'] {
  const [, count, designator = ''] = /^P(\d+)([A-Z])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (unit === undefined) {
    throw new Error(`Unsupported subscription period: ${duration}`);
  }
  return { unit, count: Number(count) };
}

function createPurchase(receipt: string): Purchase {
  return { store: Platform.OS === 'ios' ? 'app_store' : 'play_store', receipt };
}

async function getProduct(): Promise<Product | null> {
  const product = await NativeBilling.getProduct(PRODUCT_ID);
  // iOS resolves a nil result as undefined.
  return product
    ? { displayPrice: product.displayPrice, period: parsePeriod(product.period) }
    : null;
}

async function buy(accountId: string): Promise<PurchaseResult> {
  const result = nativeResultSchema.parse(await NativeBilling.buy(PRODUCT_ID, accountId));
  return result.status === 'purchased'
    ? { status: 'purchased', purchase: createPurchase(result.receipt) }
    : { status: result.status };
}

async function getPurchases(): Promise<Purchase[]> {
  const receipts = await NativeBilling.getReceipts(PRODUCT_ID);
  return receipts.map(createPurchase);
}

async function restore(): Promise<Purchase[]> {
  await NativeBilling.syncPurchases();
  return getPurchases();
}

function finishPurchase({ receipt }: Purchase): Promise<void> {
  return NativeBilling.finishPurchase(receipt);
}

function addPurchaseListener(listener: (purchase: Purchase) => void): () => void {
  const subscription = NativeBilling.onPurchase((receipt) => listener(createPurchase(receipt)));
  NativeBilling.observePurchases();
  return () => subscription.remove();
}

export const storeBilling: Billing = {
  getProduct,
  buy,
  restore,
  getPurchases,
  finishPurchase,
  addPurchaseListener,
};
