import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApiError } from '../support/fakeRoutes';
import { pressAndSettle } from '../support/interactions';
import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

function createDeviceWithTaste() {
  const device = new TestDevice({ historyCount: 0 });
  const changed_at = '2026-01-15T12:00:00.000Z';
  device.account.putRecord('history', 'dune', { rating: 5, finished_on: '2025-06-01' });
  device.account.putRecord('history', 'emma', { rating: 4, changed_at });
  device.account.putRecord('history', 'rebecca');
  device.api.setHandler('get /taste', () => ({
    fiction: {
      subjects: [
        { name: 'Literary', weight: 5 },
        { name: 'Gothic', weight: 1 },
      ],
      authors: [{ name: 'Frank Herbert', weight: 3 }],
    },
    nonfiction: { subjects: [], authors: [] },
  }));
  return device;
}

async function openTaste(device: TestDevice) {
  await launchTab(device, 'Library');
  await pressAndSettle(device, 'Your taste');
}

function listRowTitles() {
  const rows = screen.getAllByRole('button', { name: / by / });
  return rows.map((row) => (row.props.accessibilityLabel as string).split(' by ')[0]);
}

test('a subject bar opens the books behind it', async () => {
  await openTaste(createDeviceWithTaste());

  fireEvent.press(screen.getByRole('button', { name: 'Literary, 2 books, strength 100%' }));

  await screen.findByText('Fiction · 2 books');
  expect(listRowTitles()).toEqual(['Dune', 'Emma']);
});

test('books recorded before the taste profile was cleared are not behind a bar', async () => {
  const device = createDeviceWithTaste();
  device.account.profile.taste_reset_at = '2026-02-01T00:00:00.000Z';
  await openTaste(device);

  fireEvent.press(screen.getByRole('button', { name: 'Literary, 1 book, strength 100%' }));

  await screen.findByText('Fiction · 1 book');
  expect(listRowTitles()).toEqual(['Dune']);
});

test('every chart value has a label for screen readers', async () => {
  await openTaste(createDeviceWithTaste());

  expect(screen.getByRole('img', { name: '2025: 1 book, 320 pages' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '5 stars: 1 book' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Fiction: 100%, 3 books' })).toBeOnTheScreen();
});

test('the year chart says how many undated books it leaves out', async () => {
  await openTaste(createDeviceWithTaste());

  expect(screen.getByText('Leaves out 2 books without a finish date.')).toBeOnTheScreen();
});

test('a category without weights offers Book Burst', async () => {
  await openTaste(createDeviceWithTaste());

  fireEvent.press(screen.getByRole('tab', { name: 'Non-fiction' }));

  expect(screen.getByRole('heading', { name: 'No non-fiction taste yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Book Burst' })).toBeOnTheScreen();
});

test('an empty Library shows an invitation and no charts', async () => {
  await openTaste(new TestDevice({ historyCount: 0 }));

  expect(screen.getByRole('heading', { name: 'Your taste starts here' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Your reading' })).not.toBeOnTheScreen();
});

test('the statistics stay when the weights fail to load', async () => {
  const device = createDeviceWithTaste();
  device.api.setHandler('get /taste', () => {
    throw new FakeApiError(503, 'database_unavailable');
  });

  await openTaste(device);

  expect(screen.getByRole('heading', { name: "Couldn't load your taste" })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Your reading' })).toBeOnTheScreen();
});
