import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useAnalyticsStore } from '@/features/analytics/analytics';
import { setAppearance, useAppearanceStore } from '@/theme/appearanceStore';

import {
  enterText,
  findHeading,
  pressAndSettle,
  pressButton,
  pressByLabel,
  selectTab,
} from '../support/interactions';
import { launchBookDetail, launchTab } from '../support/launchers';
import { createLink, getEmailedLink, openLink } from '../support/signIn';
import { TestDevice } from '../support/TestDevice';

test('Settings links to the privacy policy', async () => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValueOnce(true);
  await launchTab(new TestDevice(), 'Settings');

  await pressButton('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

describe('preferences', () => {
  test('the default category is stored in the account', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');

    pressByLabel('Non-fiction');
    await device.waitUntilIdle();

    expect(device.account.profile.default_category).toBe('nonfiction');
  });

  test('a default category that could not be saved reverts with an error', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');
    device.setOnline(false);

    pressByLabel('Non-fiction');
    await device.waitUntilIdle();

    expect(screen.getByText(/Can't reach Tercet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fiction')).toBeSelected();
  });

  test('the appearance can be overridden', async () => {
    await launchTab(new TestDevice(), 'Settings');

    pressByLabel('Dark');

    expect(useAppearanceStore.getState().appearance).toBe('dark');
    act(() => setAppearance('system'));
  });

  test('a guest can opt out of analytics', async () => {
    await launchTab(new TestDevice({ session: 'guest' }), 'Settings');

    fireEvent.press(screen.getByRole('switch', { name: 'Share anonymous usage' }));

    expect(useAnalyticsStore.getState().isEnabled).toBe(false);
  });

  test('a guest sees an invitation and the version, and no account rows', async () => {
    await launchTab(new TestDevice({ session: 'guest' }), 'Settings');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByText('Tercet 1.0.0')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });
});

describe('password', () => {
  async function changePassword(currentPassword: string, newPassword: string) {
    const device = await launchTab(new TestDevice(), 'Settings');
    await pressAndSettle(device, 'Change password');
    await enterText('Current password', currentPassword);
    await enterText('New password', newPassword);
    await pressAndSettle(device, 'Save password');
    return device;
  }

  test('the current password allows a change', async () => {
    const device = await changePassword('three-books', 'a-new-password');

    expect(device.account.password).toBe('a-new-password');
    expect(await findHeading('Settings')).toBeOnTheScreen();
  });

  test.each([
    ['wrong-password', 'a-new-password', "That isn't your current password."],
    ['three-books', 'short', 'Use at least 8 characters.'],
  ])('changing from %s to %s is refused', async (currentPassword, newPassword, message) => {
    const device = await changePassword(currentPassword, newPassword);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.account.password).toBe('three-books');
  });

  test('an emailed link stands in for a forgotten password', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');
    await pressAndSettle(device, 'Change password');
    await pressAndSettle(device, 'Forgot your password?');
    await pressAndSettle(device, 'Email me a link');
    await openLink(device, getEmailedLink(device));

    await enterText('New password', 'a-new-password');
    await pressAndSettle(device, 'Save password');

    expect(device.account.password).toBe('a-new-password');
  });

  test('a first password needs a link unless the session was just verified', async () => {
    const device = new TestDevice();
    device.account.profile.has_password = false;
    await launchTab(device, 'Settings');

    await pressAndSettle(device, 'Add a password');

    expect(screen.getByRole('button', { name: 'Email me a link' })).toBeOnTheScreen();
  });

  test('a verification that expires during the form leads to a new link', async () => {
    const device = new TestDevice({ session: 'signedOut' });
    await device.launch({ url: createLink(device, 'new@example.com') });
    await enterText('New password', 'a-new-password');
    device.api.linkVerifiedSessions.clear();

    await pressAndSettle(device, 'Save password');

    expect(screen.getByRole('button', { name: 'Email me a link' })).toBeOnTheScreen();
  });
});

describe('confirmations', () => {
  test('sign-out revokes the session and opens Welcome', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');
    await pressAndSettle(device, 'Sign out');

    await pressAndSettle(device, 'Yes, sign out');

    expect(await findHeading(/Three books/)).toBeOnTheScreen();
    expect(device.api.sessions.size).toBe(0);
  });

  test('sign-out warns about unsent writes', async () => {
    const device = new TestDevice();
    await launchBookDetail(device, 'emma');
    device.setOnline(false);
    await pressAndSettle(device, 'Save');
    await pressAndSettle(device, 'Back');
    await selectTab('Settings');

    await pressAndSettle(device, 'Sign out');

    expect(screen.getByText(/^1 change hasn't synced yet/)).toBeOnTheScreen();
  });

  test('clearing the taste profile offers Book Burst', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');
    await pressAndSettle(device, 'Clear taste profile');

    await pressAndSettle(device, 'Clear my taste');
    await pressAndSettle(device, 'Start Book Burst');

    expect(device.api.getRequests('delete /taste')).toHaveLength(1);
    expect(await findHeading('Book Burst')).toBeOnTheScreen();
  });

  test.each(['Clear taste profile', 'Delete account', 'Sign out'])(
    'canceling "%s" sends no request',
    async (label) => {
      const device = await launchTab(new TestDevice(), 'Settings');
      const requestCount = device.api.requests.length;

      await pressAndSettle(device, label);
      await pressAndSettle(device, 'Cancel');

      expect(await findHeading('Settings')).toBeOnTheScreen();
      expect(device.api.requests.slice(requestCount)).toEqual([]);
    },
  );

  test('account deletion first warns about the store subscription', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');

    await pressAndSettle(device, 'Delete account');

    expect(screen.getByText(/cancel it in (the App Store|Google Play) first/)).toBeOnTheScreen();
  });

  test('a failed account deletion is shown in the sheet', async () => {
    const device = await launchTab(new TestDevice(), 'Settings');
    await pressAndSettle(device, 'Delete account');
    device.setOnline(false);

    await pressAndSettle(device, 'Delete my account');

    expect(screen.getByText(/Can't reach Tercet/)).toBeOnTheScreen();
  });
});
