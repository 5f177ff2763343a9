import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { useDeleteAccount } from '@/api/hooks/useAccount';
import { useActiveSet } from '@/api/hooks/useActiveSet';
import { setPendingAction, useProfile, useSessionStore } from '@/auth/sessionStore';
import { signOut, startLinkSession, useSignInWithPassword, useVerifyLink } from '@/auth/signIn';
import { useBookActions } from '@/features/records/useBookActions';
import { useLibraryCount } from '@/offline/useLibrary';
import { useWriteQueueStore } from '@/offline/writeQueueStore';

import { REBECCA } from '../../support/books';
import { TestDevice } from '../../support/TestDevice';

function useSessionState() {
  const { mutateAsync } = useSignInWithPassword();
  const { mutateAsync: verifyLink } = useVerifyLink();
  return {
    email: useProfile()?.email,
    historyCount: useLibraryCount('history'),
    savedCount: useLibraryCount('saved'),
    setId: useActiveSet('fiction').data?.set?.id,
    actions: useBookActions(),
    signIn: (email: string) => mutateAsync({ email, password: 'three-books' }),
    signInWithLink: (token: string) => verifyLink(token).then(startLinkSession),
    deleteAccount: useDeleteAccount().mutateAsync,
  };
}

test('the app hides the splash screen once the session is restored', async () => {
  const device = new TestDevice();
  await device.launch();
  await device.waitUntilIdle();

  expect(device.services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('requests carry the bearer token and the time zone', async () => {
  const device = new TestDevice();
  await device.launchHook(useSessionState);

  expect(device.api.getRequests('get /account')[0]?.header).toMatchObject({
    Authorization: 'Bearer session-2',
    'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

test('a guest sends no account request', async () => {
  const device = new TestDevice({ session: 'guest' });
  await device.launchHook(useSessionState);

  expect(device.api.requests).toEqual([]);
});

test('an unreachable server does not sign the reader out', async () => {
  const device = new TestDevice();
  device.api.isReachable = false;
  const app = await device.launchHook(useSessionState);

  expect(app.current.email).toBe('reader@example.com');
});

test.each(['not JSON', '{"state":{"session":{"token":7}},"version":0}'])(
  'the stored session %s reads as signed out',
  async (stored) => {
    const device = new TestDevice({ session: 'signedOut' });
    const app = await device.launchHook(useSessionState);
    await AsyncStorage.setItem('tercet.session', stored);

    await device.restart();

    expect(app.current.email).toBeUndefined();
  },
);

test('sign-out works offline and clears the cached account data', async () => {
  const device = new TestDevice();
  device.account.createSet('fiction');
  const app = await device.launchHook(useSessionState);
  device.setOnline(false);
  const signedOutState = { email: undefined, historyCount: 0, setId: undefined };

  act(signOut);
  await device.waitUntilIdle();
  expect(app.current).toMatchObject(signedOutState);

  await device.restart();
  expect(app.current).toMatchObject(signedOutState);
});

test("a 401 keeps the queue for that profile's next sign-in", async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useSessionState);
  device.api.sessions.clear();
  act(() => app.current.actions.save(REBECCA));
  await waitFor(() => expect(useSessionStore.getState().hasExpired).toBe(true));

  await act(() => app.current.signIn('reader@example.com'));
  await device.waitUntilIdle();

  expect(device.account.listBookIds('saved')).toEqual(['rebecca']);
});

test("another account neither sees nor sends the first account's data", async () => {
  const device = new TestDevice();
  const otherAccount = device.api.createAccount('other@example.com');
  const app = await device.launchHook(useSessionState);
  device.setOnline(false);
  act(() => app.current.actions.save(REBECCA));
  act(signOut);
  device.setOnline(true);

  await act(() => app.current.signIn('other@example.com'));
  await device.waitUntilIdle();

  expect(app.current).toMatchObject({ historyCount: 0, savedCount: 0 });
  expect(otherAccount.listBookIds('saved')).toEqual([]);
});

test('a response that arrives after an account switch is discarded', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useSessionState);
  const release = device.api.holdResponses('put /saved/{book_id}');
  act(() => app.current.actions.save(REBECCA));
  await waitFor(() => expect(device.api.getRequests('put /saved/{book_id}')).toHaveLength(1));

  await act(() => app.current.signInWithLink(device.api.createLinkToken('other@example.com')));
  release();
  await device.waitUntilIdle();

  expect(app.current).toMatchObject({ email: 'other@example.com', historyCount: 0, savedCount: 0 });
});

test('deleting the account deletes its queue', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useSessionState);
  device.api.failNextRequest('put /saved/{book_id}', { status: 503, code: 'unavailable' });
  act(() => app.current.actions.save(REBECCA));

  await act(() => app.current.deleteAccount());

  expect(useWriteQueueStore.getState().queuesByProfileId).toEqual({});
});

test("a guest's action completes after a restart and a sign-in by link", async () => {
  const device = new TestDevice({ session: 'guest' });
  const app = await device.launchHook(useSessionState);
  act(() => setPendingAction({ book: REBECCA, change: { action: 'put', list: 'saved' } }));
  await device.restart();

  await act(() => app.current.signInWithLink(device.api.createLinkToken('reader@example.com')));

  await waitFor(() => expect(device.account.listBookIds('saved')).toEqual(['rebecca']));
  expect(useSessionStore.getState().lastSignIn).toEqual({
    shouldOfferPassword: false,
    returnBookId: 'rebecca',
  });
});
