import { act } from '@testing-library/react-native';

import { useActiveSet } from '@/api/hooks/useActiveSet';
import { useBook } from '@/api/hooks/useBook';
import { useToastStore } from '@/components/toast/toastStore';
import { answerBurstCard } from '@/features/records/changeRecords';
import { useBookActions } from '@/features/records/useBookActions';
import { useNewSet } from '@/features/sets/useNewSet';
import { useBookRecords } from '@/offline/useLibrary';

import { REBECCA } from '../../support/books';
import { TestDevice } from '../../support/TestDevice';

const CREATED_AT = '2024-05-01T12:00:00.000Z';
const LOVED_ENTRY = {
  kind: 'loved',
  source: 'burst',
  rating: 5,
  finished_on: '2024-04-30',
} as const;

function useRebecca() {
  return {
    actions: useBookActions(),
    records: useBookRecords('rebecca'),
    setIds: useActiveSet('fiction').data?.set?.items.map(({ book }) => book.id),
    newSet: useNewSet(),
  };
}

function pressUndo() {
  act(() => useToastStore.getState().toast?.action?.onPress());
}

describe('records', () => {
  test('Mark read keeps loved and the fields left blank', async () => {
    const device = new TestDevice();
    device.account.putRecord('history', 'rebecca', LOVED_ENTRY);
    const app = await device.launchHook(useRebecca);

    act(() => app.current.actions.markRead(REBECCA, { rating: 3 }));
    expect(app.current.records.history).toMatchObject({ ...LOVED_ENTRY, rating: 3 });

    await device.waitUntilIdle();
    expect(app.current.records.history).toMatchObject({ ...LOVED_ENTRY, rating: 3 });
  });

  test('rating an unread book marks it read', async () => {
    const device = new TestDevice();
    const app = await device.launchHook(useRebecca);

    act(() => app.current.actions.rate(REBECCA, 4));
    await device.waitUntilIdle();

    expect(device.account.getRecords('rebecca').history).toMatchObject({ kind: 'read', rating: 4 });
  });

  test('Undo of a removal restores every field and the list position', async () => {
    const device = new TestDevice();
    device.account.putRecord('history', 'rebecca', { ...LOVED_ENTRY, changed_at: CREATED_AT });
    const app = await device.launchHook(useRebecca);
    act(() => app.current.actions.remove(REBECCA, 'history'));
    await device.waitUntilIdle();

    pressUndo();
    await device.waitUntilIdle();

    expect(device.account.getRecords('rebecca').history).toMatchObject({
      ...LOVED_ENTRY,
      created_at: CREATED_AT,
    });
  });

  test('Undo of a dismissal restores the save that it deleted', async () => {
    const device = new TestDevice();
    device.account.putRecord('saved', 'rebecca', { changed_at: CREATED_AT });
    const app = await device.launchHook(useRebecca);
    act(() => app.current.actions.dismiss(REBECCA));
    expect(app.current.records.saved).toBeNull();

    pressUndo();
    await device.waitUntilIdle();

    expect(device.account.getRecords('rebecca')).toMatchObject({
      saved: { created_at: CREATED_AT },
      dismissed: null,
    });
  });

  test('a Burst answer shows no toast and returns its own undo', async () => {
    const device = new TestDevice();
    await device.launchHook(useRebecca);

    act(() => answerBurstCard(REBECCA, 'dismissed')());
    await device.waitUntilIdle();

    expect(useToastStore.getState().toast).toBeNull();
    expect(device.api.getRequests('delete /dismissed/{book_id}')).toHaveLength(1);
  });

  test('an opened book is available after an offline cold start', async () => {
    const device = new TestDevice();
    const app = await device.launchHook(() => useBook('rebecca'));

    device.setOnline(false);
    await device.restart();
    await device.waitUntilIdle();

    expect(app.current.book?.description).toBe('A synopsis of Rebecca.');
  });
});

describe('the active set', () => {
  async function launchWithSet() {
    const device = new TestDevice();
    device.account.createSet('fiction');
    return { device, app: await device.launchHook(useRebecca) };
  }

  test('draws from the cache, and refreshes with one request', async () => {
    const { device, app } = await launchWithSet();
    device.api.requests.length = 0;
    const release = device.api.holdResponses('get /sets/active');

    await device.restart();
    expect(app.current.setIds).toEqual(['rebecca', 'dune', 'beloved']);

    release();
    await device.waitUntilIdle();
    expect(device.api.getRequests('get /sets/active')).toHaveLength(1);
  });

  test('fills the slot of an offline dismissal on reconnect', async () => {
    const { device, app } = await launchWithSet();
    device.setOnline(false);
    act(() => app.current.actions.dismiss(REBECCA));

    device.setOnline(true);
    await device.waitUntilIdle();

    expect(app.current.setIds).toEqual(['emma', 'dune', 'beloved']);
  });

  test('shows a replaced book again after Undo, even offline', async () => {
    const { device, app } = await launchWithSet();
    act(() => app.current.actions.dismiss(REBECCA));
    await device.waitUntilIdle();
    device.setOnline(false);

    pressUndo();
    await device.waitUntilIdle();

    expect(app.current.setIds).toEqual(['rebecca', 'dune', 'beloved']);
  });

  test('is generated only after the queue has drained', async () => {
    const device = new TestDevice({ historyCount: 4 });
    const app = await device.launchHook(useRebecca);

    act(() => {
      app.current.actions.markRead(REBECCA);
      app.current.newSet.mutate('fiction');
    });
    await device.waitUntilIdle();

    expect(app.current.setIds).toEqual(['dune', 'beloved', 'emma']);
  });

  test('costs one set when a lost response is retried', async () => {
    const { device, app } = await launchWithSet();
    device.api.failNextRequest('post /sets', 'timeout');
    const release = device.api.holdResponses('get /sets/active');
    await act(() => expect(app.current.newSet.mutateAsync('fiction')).rejects.toThrow('Timeout'));

    await act(() => app.current.newSet.mutateAsync('fiction'));
    release();

    expect(device.account.usedSetCounts.fiction).toBe(1);
  });
});
