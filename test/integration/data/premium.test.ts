import { act, waitFor } from '@testing-library/react-native';

import { getErrorCode } from '@/api/errors';
import { useProfile } from '@/auth/sessionStore';
import { useBuyPremium, useRestorePurchases } from '@/features/premium/usePremium';
import { useNewSet } from '@/features/sets/useNewSet';

import { TestDevice } from '../../support/TestDevice';

async function launchPremium(device = new TestDevice()) {
  const finishPurchase = jest.spyOn(device.billing, 'finishPurchase');
  const app = await device.launchHook(() => ({
    isPremium: useProfile()?.is_premium,
    buy: useBuyPremium().mutateAsync,
    restore: useRestorePurchases().mutateAsync,
    createSet: useNewSet().mutateAsync,
  }));
  return { device, app, finishPurchase };
}

test('a purchase is verified, then finished', async () => {
  const { app, finishPurchase } = await launchPremium();

  await act(() => expect(app.current.buy()).resolves.toBe('purchased'));

  expect(app.current.isPremium).toBe(true);
  expect(finishPurchase).toHaveBeenCalledWith({ store: 'app_store', receipt: 'fake:profile-1' });
});

test('an interrupted verification completes at the next start', async () => {
  const { device, app, finishPurchase } = await launchPremium();
  device.api.failNextRequest('post /entitlements/verify', { status: 503, code: 'unavailable' });
  await act(() => expect(app.current.buy()).rejects.toThrow('Status 503'));
  expect(finishPurchase).not.toHaveBeenCalled();

  await device.restart();

  await waitFor(() => expect(app.current.isPremium).toBe(true));
  expect(finishPurchase).toHaveBeenCalledTimes(1);
});

test('a pending purchase grants Premium when the store completes it', async () => {
  const { device, app } = await launchPremium();
  device.billing.setOutcome('pending');
  await act(() => expect(app.current.buy()).resolves.toBe('pending'));
  expect(app.current.isPremium).toBe(false);

  device.billing.completePendingPurchase();

  await waitFor(() => expect(app.current.isPremium).toBe(true));
});

test('restore reports that there is nothing to restore', async () => {
  const { app } = await launchPremium();

  await act(() => expect(app.current.restore()).resolves.toBe(false));
});

test("restore refuses another account's purchase", async () => {
  const { device, app } = await launchPremium();
  await device.billing.buy('another-profile');

  await act(() =>
    expect(app.current.restore().catch(getErrorCode)).resolves.toBe('purchase_in_use'),
  );
});

test('a free reader at the daily limit is refused', async () => {
  const { device, app } = await launchPremium();
  device.account.usedSetCounts.fiction = 3;

  await act(() =>
    expect(app.current.createSet('fiction').catch(getErrorCode)).resolves.toBe(
      'daily_limit_reached',
    ),
  );
});

test('a renewal that the server has not seen lifts the daily limit', async () => {
  const { device, app } = await launchPremium();
  device.account.usedSetCounts.fiction = 3;
  await device.billing.buy('profile-1');

  await act(() => expect(app.current.createSet('fiction')).resolves.toMatchObject({ id: 'set-1' }));
});

test('the subscription is verified again when it expires', async () => {
  const device = new TestDevice();
  const renewal = { store: 'app_store', receipt: 'fake:profile-1' } as const;
  jest.spyOn(device.billing, 'getPurchases').mockResolvedValueOnce([]).mockResolvedValue([renewal]);
  device.account.profile.is_premium = true;
  device.account.profile.premium_expires_at = new Date(Date.now() + 3000).toISOString();
  await launchPremium(device);

  await waitFor(() =>
    expect(device.account.profile.premium_expires_at).toBe('2099-01-01T00:00:00.000Z'),
  );
});
