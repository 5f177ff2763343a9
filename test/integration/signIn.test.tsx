import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getSession } from '@/auth/sessionStore';

import { enterText, findHeading, pressAndSettle } from '../support/interactions';
import { launchBookDetail } from '../support/launchers';
import {
  createLink,
  getEmailedLink,
  openLink,
  requestLink,
  submitPassword,
} from '../support/signIn';
import { TestDevice } from '../support/TestDevice';

async function launchWelcome(historyCount = 5) {
  const device = new TestDevice({ session: 'signedOut', historyCount });
  await device.launch();
  await findHeading(/Three books/);
  return device;
}

describe('Welcome', () => {
  test('a malformed address gets an inline error and no request', async () => {
    const device = await launchWelcome();

    await requestLink(device, 'reader@example');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(device.api.requests).toEqual([]);
  });

  test('an unreachable server gets an inline error and keeps the address', async () => {
    const device = await launchWelcome();
    device.api.isReachable = false;

    await requestLink(device, 'reader@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Tercet/);
    expect(screen.getByDisplayValue('reader@example.com')).toBeOnTheScreen();
  });

  test('a wrong password gets an inline error and no session', async () => {
    const device = await launchWelcome();

    await submitPassword(device, 'wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent("That email and password don't match.");
    expect(getSession()).toBeNull();
  });

  test.each([
    [5, 'Tonight'],
    [4, 'Book Burst'],
  ])('a password sign-in with %i history entries opens %s', async (historyCount, title) => {
    const device = await launchWelcome(historyCount);

    await submitPassword(device);

    expect(await findHeading(title)).toBeOnTheScreen();
  });

  test('a sign-in opens Tonight when the Library fails to load', async () => {
    const device = await launchWelcome();
    device.api.failNextRequest('get /history', { status: 503, code: 'database_unavailable' });

    await submitPassword(device);

    expect(await findHeading('Tonight')).toBeOnTheScreen();
  });

  test('a session that the server ended leads to Welcome with a notice', async () => {
    const device = new TestDevice();
    device.api.failNextRequest('get /account', { status: 401, code: 'unauthorized' });

    await device.launch();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    await device.waitUntilIdle();
  });

  test('Resend sends another link to the normalized address', async () => {
    const device = await launchWelcome();
    await requestLink(device, ' New@Example.com ');

    await pressAndSettle(device, 'Resend the email');

    expect([...device.api.linkTokens.values()]).toEqual(['new@example.com', 'new@example.com']);
    expect(screen.getByText('A new link is on its way.')).toBeOnTheScreen();
  });

  test('a pasted link signs in', async () => {
    const device = await launchWelcome();
    await requestLink(device, 'reader@example.com');

    await enterText(
      'Sign-in link',
      getEmailedLink(device).replace('tercet:/', 'https://example.com'),
    );
    await pressAndSettle(device, 'Continue with this link');

    expect(await findHeading('Tonight')).toBeOnTheScreen();
  });

  test('pasted text without a token gets an inline error', async () => {
    const device = await launchWelcome();
    await requestLink(device, 'reader@example.com');

    await enterText('Sign-in link', 'https://example.com/sign-in');
    await pressAndSettle(device, 'Continue with this link');

    expect(screen.getByText('Paste the whole link from the email.')).toBeOnTheScreen();
  });

  test("the platform's way back from the inbox step keeps the address", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const device = await launchWelcome();
    await requestLink(device, 'reader@example.com');

    if (Platform.OS === 'android') {
      const pressBack = addBackListener.mock.lastCall![1] as () => boolean;
      act(() => void pressBack());
    } else {
      await pressAndSettle(device, 'Use a different address');
    }

    expect(await screen.findByDisplayValue('reader@example.com')).toBeOnTheScreen();
  });
});

describe('sign-in links', () => {
  test('a new account is offered a password, then Book Burst, on a cold start', async () => {
    const device = new TestDevice({ session: 'signedOut' });
    await device.launch({ url: createLink(device, 'new@example.com') });
    await findHeading('Add a password.');

    await pressAndSettle(device, 'Not now');

    expect(await findHeading('Book Burst')).toBeOnTheScreen();
  });

  test('a link signs in while the app is running', async () => {
    const device = await launchWelcome();

    await openLink(device, createLink(device, 'reader@example.com'));

    expect(await findHeading('Tonight')).toBeOnTheScreen();
  });

  test.each(['signedOut', 'guest'] as const)(
    'an expired link shows its error on Welcome (%s)',
    async (session) => {
      const device = new TestDevice({ session });

      await device.launch({ url: 'tercet://sign-in?token=expired' });

      expect(await screen.findByText(/This link has expired/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
    },
  );

  test('an expired link keeps the current session', async () => {
    const device = new TestDevice();
    await device.launch({ url: 'tercet://sign-in?token=expired' });

    await pressAndSettle(device, 'Continue');

    expect(await findHeading('Tonight')).toBeOnTheScreen();
  });

  test('a link signs in although the stored session expires during its verification', async () => {
    const device = new TestDevice();
    device.api.failNextRequest('get /account', { status: 401, code: 'unauthorized' });
    const releaseAccount = device.api.holdResponses('get /account');
    const releaseVerification = device.api.holdResponses('post /auth/verify');
    await device.launch({ url: createLink(device, 'new@example.com') });
    await findHeading('Signing you in');

    releaseAccount();
    await waitFor(() => expect(getSession()).toBeNull());
    releaseVerification();

    expect(await findHeading('Add a password.')).toBeOnTheScreen();
    await device.waitUntilIdle();
  });

  test("declining another account's link keeps only the current session", async () => {
    const device = new TestDevice();
    await device.launch({ url: createLink(device, 'other@example.com') });

    await pressAndSettle(device, 'Stay signed in');

    expect(getSession()?.profile.email).toBe('reader@example.com');
    expect([...device.api.sessions.values()]).toEqual([device.account]);
  });

  test("accepting another account's link replaces the session", async () => {
    const device = new TestDevice();
    const otherAccount = device.api.createAccount('other@example.com');
    await device.launch({ url: createLink(device, 'other@example.com') });

    await pressAndSettle(device, 'Switch account');

    expect(await findHeading('Book Burst')).toBeOnTheScreen();
    expect([...device.api.sessions.values()]).toEqual([otherAccount]);
  });

  test('the link for a forgotten password leads to a new one, also after a restart', async () => {
    const device = await launchWelcome();
    await enterText('Email address', 'reader@example.com');
    await pressAndSettle(device, 'Use a password');
    await pressAndSettle(device, 'Forgot your password?');
    await device.restart({ url: getEmailedLink(device) });

    await enterText('New password', 'a-new-password');
    await pressAndSettle(device, 'Save password');

    expect(device.account.password).toBe('a-new-password');
    expect(await findHeading('Tonight')).toBeOnTheScreen();
  });
});

describe('guests', () => {
  test('browsing as a guest opens Search, also after a restart', async () => {
    const device = await launchWelcome();
    await pressAndSettle(device, 'Browse books as a guest');

    await device.restart();

    expect(await screen.findByLabelText('Search books')).toBeOnTheScreen();
  });

  test.each([
    ['Save', 'saved'],
    ['Dismiss', 'dismissed'],
    ['Mark read', 'history'],
  ] as const)('%s completes on the same book after sign-in', async (label, list) => {
    const device = new TestDevice({ session: 'guest', historyCount: 0 });
    await launchBookDetail(device, 'rebecca');
    await pressAndSettle(device, label);

    await submitPassword(device);

    expect(await findHeading('Rebecca')).toBeOnTheScreen();
    await device.waitUntilIdle();
    expect(device.account.listBookIds(list)).toEqual(['rebecca']);
  });

  test('leaving Welcome discards the action', async () => {
    const device = new TestDevice({ session: 'guest' });
    await launchBookDetail(device, 'rebecca');
    await pressAndSettle(device, 'Save');
    await screen.findByText('Sign in to save “Rebecca”.');
    await pressAndSettle(device, 'Back');

    await openLink(device, createLink(device, 'reader@example.com'));

    expect(await findHeading('Tonight')).toBeOnTheScreen();
    await device.waitUntilIdle();
    expect(device.account.listBookIds('saved')).toEqual([]);
  });
});
