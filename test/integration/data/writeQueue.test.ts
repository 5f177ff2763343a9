import { act, waitFor } from '@testing-library/react-native';

import { useToastStore } from '@/components/toast/toastStore';
import { useBookActions } from '@/features/records/useBookActions';
import { chunkedStorage } from '@/offline/chunkedStorage';
import { useIsOnline } from '@/offline/connectivity';
import {
  useBookRecords,
  useLibraryList,
  useLibraryQuery,
  useMissingHistoryCount,
} from '@/offline/useLibrary';
import { usePendingWriteCount } from '@/offline/writeQueueStore';

import { createBooks, DUNE, EMMA, REBECCA } from '../../support/books';
import { TestDevice } from '../../support/TestDevice';

function useQueueState() {
  return {
    actions: useBookActions(),
    savedIds: useLibraryList('saved').map(({ book }) => book.id),
    pendingCount: usePendingWriteCount(),
    missingCount: useMissingHistoryCount(),
    isOnline: useIsOnline(),
    refetch: useLibraryQuery().refetch,
  };
}

test('offline writes show at once and survive a restart', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.setOnline(false);

  act(() => app.current.actions.save(REBECCA));
  expect(app.current.savedIds).toEqual(['rebecca']);

  await device.restart();
  expect(app.current).toMatchObject({ savedIds: ['rebecca'], pendingCount: 1, isOnline: false });
});

test('writes replay in order with strictly increasing times', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.setOnline(false);
  act(() => [REBECCA, DUNE, EMMA].forEach(app.current.actions.save));

  device.setOnline(true);
  await device.waitUntilIdle();

  const requests = device.api.getRequests('put /saved/{book_id}');
  expect(requests.map(({ path }) => path.book_id)).toEqual(['rebecca', 'dune', 'emma']);
  expect(device.account.listBookIds('saved')).toEqual(['emma', 'dune', 'rebecca']);
});

test('a stale write does not resurrect a record that another device deleted', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.setOnline(false);
  act(() => app.current.actions.save(REBECCA));
  device.account.deleteRecord('saved', 'rebecca', { changed_at: '2098-01-01T00:00:00.000Z' });

  device.setOnline(true);
  await device.waitUntilIdle();

  expect(app.current.savedIds).toEqual([]);
});

test('a write wins over the record on screen when the clock is behind it', async () => {
  const device = new TestDevice();
  device.account.putRecord('saved', 'rebecca', {
    changed_at: new Date(Date.now() + 60_000).toISOString(),
  });
  const app = await device.launchHook(useQueueState);

  act(() => app.current.actions.remove(REBECCA, 'saved'));
  await device.waitUntilIdle();

  expect(device.account.listBookIds('saved')).toEqual([]);
});

test.each([
  ['429', { status: 429, code: 'too_many_requests' }],
  ['503', { status: 503, code: 'unavailable' }],
  ['a timeout', 'timeout' as const],
])('a write is retried after %s', async (_name, failure) => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.api.failNextRequest('put /saved/{book_id}', failure);

  act(() => app.current.actions.save(REBECCA));
  await device.waitUntilIdle();

  expect(device.api.getRequests('put /saved/{book_id}')).toHaveLength(2);
  expect(device.account.listBookIds('saved')).toEqual(['rebecca']);
});

test('a refused write is dropped and reported, and the next one is sent', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.api.failNextRequest('put /saved/{book_id}', { status: 404, code: 'book_not_found' });

  act(() => [REBECCA, DUNE].forEach(app.current.actions.save));
  await device.waitUntilIdle();

  expect(app.current.savedIds).toEqual(['dune']);
  expect(useToastStore.getState().toast?.message).toBe(
    "Couldn't update “Rebecca”. This book is no longer available.",
  );
});

test('a download that began before a write neither delays nor hides it', async () => {
  const device = new TestDevice();
  const savedStates: boolean[] = [];
  const app = await device.launchHook(() => {
    savedStates.push(useBookRecords('rebecca').saved !== null);
    return useQueueState();
  });
  const release = device.api.holdResponses('get /saved');
  act(() => void app.current.refetch());
  await waitFor(() => expect(device.api.getRequests('get /saved')).toHaveLength(2));

  savedStates.length = 0;
  act(() => app.current.actions.save(REBECCA));
  await waitFor(() => expect(app.current.pendingCount).toBe(0));
  release();
  await device.waitUntilIdle();

  expect(new Set(savedStates)).toEqual(new Set([true]));
});

test("a later download replaces a confirmed write with another device's change", async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  act(() => app.current.actions.save(REBECCA));
  await device.waitUntilIdle();
  device.account.deleteRecord('saved', 'rebecca', { changed_at: '2098-01-01T00:00:00.000Z' });

  await act(() => app.current.refetch());

  expect(app.current.savedIds).toEqual([]);
});

test('a confirmed write is available after an offline cold start', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  act(() => app.current.actions.save(REBECCA));
  await device.waitUntilIdle();

  device.setOnline(false);
  await device.restart();

  expect(app.current).toMatchObject({ savedIds: ['rebecca'], pendingCount: 0 });
});

test('a write does not store the downloaded Library again', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  await waitFor(async () => expect(await chunkedStorage.getItem('library-cache')).not.toBeNull());
  const setItem = jest.spyOn(chunkedStorage, 'setItem');

  act(() => app.current.actions.save(REBECCA));

  await waitFor(() => expect(setItem).toHaveBeenCalledWith('query-cache', expect.any(String)));
  expect(setItem).not.toHaveBeenCalledWith('library-cache', expect.any(String));
});

test('an unreachable server counts as offline until it answers again', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.api.isReachable = false;
  act(() => app.current.actions.save(REBECCA));
  await waitFor(() => expect(app.current.isOnline).toBe(false));

  device.api.isReachable = true;

  await waitFor(() => expect(app.current).toMatchObject({ isOnline: true, pendingCount: 0 }));
});

test('the history count includes queued writes', async () => {
  const device = new TestDevice({ historyCount: 3 });
  const app = await device.launchHook(useQueueState);
  device.setOnline(false);

  act(() => app.current.actions.markRead(REBECCA));

  expect(app.current.missingCount).toBe(1);
});

test('a Library of 2,000 books is available after an offline cold start', async () => {
  const device = new TestDevice();
  const books = createBooks(2000, 'Saved');
  device.api.books.push(...books);
  books.forEach(({ id }) => device.account.putRecord('saved', id));
  const app = await device.launchHook(useQueueState);

  device.setOnline(false);
  await device.restart();

  expect(device.api.getRequests('get /saved')).toHaveLength(4);
  expect(app.current.savedIds).toHaveLength(2000);
});

test("a write does not render another book's subscriber", async () => {
  const device = new TestDevice();
  device.account.putRecord('saved', 'dune');
  const app = await device.launchHook(() => ({ ...useBookActions(), ...useBookRecords('dune') }));
  app.renderCount = 0;

  act(() => app.current.save(REBECCA));
  await device.waitUntilIdle();

  expect(app.renderCount).toBe(0);
});

test("an offline cold start gets another device's changes on reconnect", async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useQueueState);
  device.setOnline(false);
  await device.restart();
  await device.waitUntilIdle();
  act(() => app.current.actions.save(REBECCA));
  device.account.putRecord('saved', 'dune', { changed_at: '2024-05-01T12:00:00.000Z' });

  device.setOnline(true);
  await device.waitUntilIdle();

  expect(app.current.savedIds).toEqual(['rebecca', 'dune']);
});
