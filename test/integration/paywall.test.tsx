import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findHeading, pressAndSettle, pressButton } from '../support/interactions';
import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

async function launchPaywall(device = new TestDevice()) {
  await launchTab(device, 'Settings');
  await pressAndSettle(device, 'Get Premium');
  return device;
}

test.each([
  [{ unit: 'month', count: 1 }, '€4,49 a month'],
  [{ unit: 'month', count: 3 }, '€4,49 every 3 months'],
] as const)("the store's price for %j reads %s", async (period, expectedText) => {
  const device = new TestDevice();
  jest.spyOn(device.billing, 'getProduct').mockResolvedValue({ displayPrice: '€4,49', period });

  await launchPaywall(device);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the Paywall links to the privacy policy', async () => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValueOnce(true);
  await launchPaywall();

  await pressButton('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test('buying is disabled until the price has loaded', async () => {
  const device = await launchTab(new TestDevice(), 'Settings');
  jest.spyOn(device.billing, 'getProduct').mockReturnValue(new Promise(() => undefined));

  await pressButton('Get Premium');

  expect(await screen.findByRole('button', { name: 'Buy Premium' })).toBeDisabled();
});

test('an unavailable product can be retried', async () => {
  const device = new TestDevice();
  device.billing.setOutcome('unavailable');
  await launchPaywall(device);
  device.billing.setOutcome('purchased');

  await pressAndSettle(device, 'Retry');

  expect(screen.getByText('$2.99 a month')).toBeOnTheScreen();
});

test('a purchase returns to the screen that opened the Paywall', async () => {
  const device = await launchPaywall();

  await pressAndSettle(device, 'Buy Premium');

  expect(await findHeading('Settings')).toBeOnTheScreen();
  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /^Purchase canceled/],
  ['pending', /waiting for approval/],
  ['failed', /didn't go through/],
] as const)('a %s purchase stays on the Paywall with a notice', async (outcome, message) => {
  const device = await launchPaywall();
  device.billing.setOutcome(outcome);

  await pressAndSettle(device, 'Buy Premium');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(device.account.profile.is_premium).toBe(false);
});

test('a pending purchase closes the Paywall once it is approved', async () => {
  const device = await launchPaywall();
  device.billing.setOutcome('pending');
  await pressAndSettle(device, 'Buy Premium');

  act(() => device.billing.completePendingPurchase());

  expect(await findHeading('Settings')).toBeOnTheScreen();
  await device.waitUntilIdle();
});

test('a payment that could not be verified is not reported as failed', async () => {
  const device = await launchPaywall();
  device.api.isReachable = false;

  await pressAndSettle(device, 'Buy Premium');

  expect(screen.getByRole('alert')).toHaveTextContent(/^You've subscribed, but/);
});

test('Restore says when there is no subscription', async () => {
  const device = await launchPaywall();

  await pressAndSettle(device, 'Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No active subscription/);
});

test('Restore closes the Paywall when the store has a subscription', async () => {
  const device = await launchPaywall();
  await device.billing.buy(device.account.profile.id);

  await pressAndSettle(device, 'Restore');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('Settings restores a subscription', async () => {
  const device = await launchTab(new TestDevice(), 'Settings');
  await device.billing.buy(device.account.profile.id);

  await pressAndSettle(device, 'Restore purchases');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});
