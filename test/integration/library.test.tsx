import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as bookRowModule from '@/components/BookRow';

import { pressAndSettle, pressButton, selectTab } from '../support/interactions';
import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

function createDeviceWithSavedBooks() {
  const device = new TestDevice({ historyCount: 0 });
  device.account.putRecord('saved', 'rebecca', { changed_at: '2026-02-15T12:00:00.000Z' });
  device.account.putRecord('saved', 'dune', { changed_at: '2026-02-10T12:00:00.000Z' });
  device.account.putRecord('saved', 'emma', { changed_at: '2025-11-15T12:00:00.000Z' });
  return device;
}

function removeWithAccessibilityAction(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
}

test('the segments count each list, and the header counts each book once', async () => {
  const device = createDeviceWithSavedBooks();
  device.account.putRecord('history', 'dune');
  device.account.putRecord('dismissed', 'beloved');

  await launchTab(device, 'Library');

  expect(screen.getByRole('tab', { name: 'Saved 3' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Read 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Dismissed 1' })).toBeOnTheScreen();
  expect(screen.getByText('4 books')).toBeOnTheScreen();
});

test('saved books are listed under month headings', async () => {
  await launchTab(createDeviceWithSavedBooks(), 'Library');

  expect(screen.getByRole('heading', { name: 'February 2026' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'November 2025' })).toBeOnTheScreen();
});

test('a read book shows its finish date, and an undated one the date it was added', async () => {
  const device = new TestDevice({ historyCount: 0 });
  device.account.putRecord('history', 'dune', {
    kind: 'loved',
    rating: 5,
    finished_on: '2025-01-08',
  });
  device.account.putRecord('history', 'emma', { changed_at: new Date(2026, 2, 4).toISOString() });
  await launchTab(device, 'Library');

  fireEvent.press(screen.getByRole('tab', { name: 'Read 2' }));

  expect(
    await screen.findByLabelText('Dune by Frank Herbert, 5 stars, Loved · Jan 8'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Emma by Jane Austen, Added Mar 4')).toBeOnTheScreen();
});

test('the Remove accessibility action deletes the record', async () => {
  const device = createDeviceWithSavedBooks();
  await launchTab(device, 'Library');

  removeWithAccessibilityAction(/^Dune by/);
  await device.waitUntilIdle();

  expect(screen.queryByRole('button', { name: /^Dune by/ })).not.toBeOnTheScreen();
  expect(device.account.listBookIds('saved')).toEqual(['rebecca', 'emma']);
});

test('Undo returns a removed book to its position', async () => {
  const device = createDeviceWithSavedBooks();
  await launchTab(device, 'Library');
  removeWithAccessibilityAction(/^Dune by/);

  await pressAndSettle(device, 'Undo');

  expect(screen.getByRole('button', { name: /^Dune by/ })).toBeOnTheScreen();
  expect(device.account.listBookIds('saved')).toEqual(['rebecca', 'dune', 'emma']);
});

test('removing a book renders no other row again', async () => {
  const renderRow = jest.spyOn(bookRowModule, 'BookRow');
  const device = createDeviceWithSavedBooks();
  await launchTab(device, 'Library');
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  removeWithAccessibilityAction(/^Dune by/);
  await device.waitUntilIdle();

  expect(renderRow.mock.calls.map(([{ book }]) => book.id)).toEqual([]);
});

test.each(['Saved 0', 'Read 0', 'Dismissed 0'])(
  'the empty list %s links to Search',
  async (name) => {
    await launchTab(new TestDevice({ historyCount: 0 }), 'Library');
    fireEvent.press(screen.getByRole('tab', { name }));

    await pressButton('Search for a book');

    expect(await screen.findByLabelText('Search books')).toBeOnTheScreen();
  },
);

test('a cold start without a network shows the cached Library under a banner', async () => {
  const device = createDeviceWithSavedBooks();
  await launchTab(device, 'Library');
  device.setOnline(false);

  await device.restart();
  await selectTab('Library');
  await device.waitUntilIdle();

  expect(screen.getByRole('button', { name: /^Dune by/ })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});

test('Retry loads a Library that failed to load', async () => {
  const device = createDeviceWithSavedBooks();
  device.api.isReachable = false;
  await launchTab(device, 'Library');
  expect(screen.getByRole('heading', { name: "Couldn't load your Library" })).toBeOnTheScreen();
  device.api.isReachable = true;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await device.waitUntilIdle();

  await waitFor(() => expect(screen.getByRole('button', { name: /^Dune by/ })).toBeOnTheScreen());
});

test('Add it yourself opens the form for an own book', async () => {
  await launchTab(new TestDevice({ historyCount: 0 }), 'Library');

  fireEvent.press(screen.getByRole('button', { name: 'Add books' }));
  await pressButton('Add it yourself');

  expect(await screen.findByRole('button', { name: 'Add book' })).toBeOnTheScreen();
});

test('a guest is invited to sign in', async () => {
  await launchTab(new TestDevice({ session: 'guest' }), 'Library');

  expect(screen.getByRole('heading', { name: 'A home for your books' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
