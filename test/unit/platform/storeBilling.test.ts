import { Platform } from 'react-native';

import { storeBilling } from '@/platform/phone/storeBilling';
import NativeBilling from '@/platform/specs/NativeBilling';

jest.mock('@/platform/specs/NativeBilling', () => ({
  getProduct: jest.fn(),
  buy: jest.fn(),
  syncPurchases: jest.fn(),
  getReceipts: jest.fn(),
  finishPurchase: jest.fn(),
  observePurchases: jest.fn(),
  onPurchase: jest.fn(),
}));

const native = jest.mocked(NativeBilling);
const ACCOUNT_ID = '0b8f6d1e-52c4-4a7b-9d3e-6f1a2c4e8b70';
const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';

describe('getProduct', () => {
  test.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses the period %s', async (period, expected) => {
    native.getProduct.mockResolvedValue({ displayPrice: '2,99 €', period });

    expect(await storeBilling.getProduct()).toEqual({ displayPrice: '2,99 €', period: expected });
  });

  test('rejects a period that it cannot state', async () => {
    native.getProduct.mockResolvedValue({ displayPrice: '$2.99', period: 'P1M15D' });

    await expect(storeBilling.getProduct()).rejects.toThrow(
      'Unsupported subscription period: P1M15D',
    );
  });

  test('returns null when the store has no product', async () => {
    native.getProduct.mockResolvedValue(null);

    expect(await storeBilling.getProduct()).toBeNull();
  });
});

describe('buy', () => {
  beforeEach(() => {
    native.buy.mockResolvedValue({ status: 'purchased', receipt: 'receipt-1' });
  });

  test('passes the product id and the account id to the store', async () => {
    await storeBilling.buy(ACCOUNT_ID);

    expect(native.buy).toHaveBeenCalledWith('tercet_premium', ACCOUNT_ID);
  });

  test("returns the receipt with the platform's store", async () => {
    expect(await storeBilling.buy(ACCOUNT_ID)).toEqual({
      status: 'purchased',
      purchase: { store, receipt: 'receipt-1' },
    });
  });

  test('leaves the transaction unfinished', async () => {
    await storeBilling.buy(ACCOUNT_ID);

    expect(native.finishPurchase).not.toHaveBeenCalled();
  });

  test.each(['pending', 'cancelled'])('returns the status %s', async (status) => {
    native.buy.mockResolvedValue({ status });

    expect(await storeBilling.buy(ACCOUNT_ID)).toEqual({ status });
  });

  test('rejects a purchase without a receipt', async () => {
    native.buy.mockResolvedValue({ status: 'purchased' });

    await expect(storeBilling.buy(ACCOUNT_ID)).rejects.toThrow('receipt');
  });
});

test('getPurchases does not sync, which would prompt', async () => {
  native.getReceipts.mockResolvedValue(['receipt-1']);

  expect(await storeBilling.getPurchases()).toEqual([{ store, receipt: 'receipt-1' }]);
  expect(native.syncPurchases).not.toHaveBeenCalled();
});

test('restore returns the purchases that the sync delivered', async () => {
  native.getReceipts.mockResolvedValue([]);
  native.syncPurchases.mockImplementation(async () => {
    await Promise.resolve();
    native.getReceipts.mockResolvedValue(['receipt-2']);
  });

  expect(await storeBilling.restore()).toEqual([{ store, receipt: 'receipt-2' }]);
});

test('finishPurchase finishes the transaction of the receipt', async () => {
  await storeBilling.finishPurchase({ store, receipt: 'receipt-1' });

  expect(native.finishPurchase).toHaveBeenCalledWith('receipt-1');
});

describe('addPurchaseListener', () => {
  test('receives a purchase that is delivered as soon as observation starts', () => {
    const listener = jest.fn();
    native.observePurchases.mockImplementationOnce(() => {
      void native.onPurchase.mock.lastCall?.[0]('receipt-3');
    });

    storeBilling.addPurchaseListener(listener);

    expect(listener).toHaveBeenCalledWith({ store, receipt: 'receipt-3' });
  });

  test('returns a function that removes the subscription', () => {
    const remove = jest.fn();
    native.onPurchase.mockReturnValue({ remove } as never);

    storeBilling.addPurchaseListener(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
