import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { shareText } from '@/platform/phone/sharing';

import { TestDevice } from '../../support/TestDevice';
import {
  answerCards,
  launchDevice,
  launchWithSet,
  listSetCards,
  openBurst,
  pressByLabel,
} from '../../support/tonightScreens';

jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-share', () => ({}));

test('a new account sees the Book Burst prompt and no set', async () => {
  const device = await launchDevice(new TestDevice({ historyCount: 0 }));

  expect(screen.getByRole('button', { name: 'Start Book Burst' })).toBeOnTheScreen();
  expect(listSetCards()).toEqual([]);
  expect(device.api.getRequests('post /sets')).toEqual([]);
});

test('five answers and Finish give five history entries and three distinct books', async () => {
  const device = await launchDevice(new TestDevice({ historyCount: 0 }));
  await openBurst(device);

  await answerCards(device, ['Loved', 'Read', 'Loved', 'Read', 'Loved']);
  pressByLabel('Finish');
  await screen.findByRole('button', { name: 'New set, 2 left today' });

  expect(device.account.listRecords('history')).toHaveLength(5);
  expect(listSetCards()).toEqual([
    'Taste match: Novel 1',
    'Popular: Novel 2',
    'Acclaimed: Novel 3',
  ]);
});

test('switching to Non-fiction shows three non-fiction books', async () => {
  await launchWithSet();

  fireEvent.press(screen.getByRole('tab', { name: 'Non-fiction' }));
  await screen.findByRole('button', { name: 'New set, 2 left today' });

  expect(listSetCards()).toEqual([
    'Taste match: Sapiens',
    'Popular: Cosmos',
    'Acclaimed: Hiroshima',
  ]);
});

test('dismissing the Taste card replaces that slot, lists the book and uses no set', async () => {
  const device = await launchWithSet();

  pressByLabel('Dismiss Rebecca');
  await device.waitUntilIdle();

  expect(listSetCards()).toEqual(['Taste match: Emma', 'Popular: Dune', 'Acclaimed: Beloved']);
  expect(screen.getByRole('button', { name: 'New set, 3 left today' })).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Library'));
  fireEvent.press(await screen.findByRole('tab', { name: /^Dismissed/ }));
  expect(await screen.findByRole('button', { name: /^Rebecca by/ })).toBeOnTheScreen();
});

test('New set opens the Paywall after three fiction sets', async () => {
  const device = new TestDevice();
  device.account.createSet('fiction');
  device.account.usedSetCounts.fiction = 3;
  await launchDevice(device);

  pressByLabel('New set, 0 left today');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  await device.waitUntilIdle();
});

test('an offline start shows the cached set with a banner and New set disabled', async () => {
  const device = await launchWithSet();
  device.setOnline(false);

  await device.restart();
  await device.waitUntilIdle();

  expect(listSetCards()).toEqual(['Taste match: Rebecca', 'Popular: Dune', 'Acclaimed: Beloved']);
  expect(screen.getByRole('alert')).toHaveTextContent("You're offline. This is your latest set.");
  expect(screen.getByRole('button', { name: /^New set/ })).toBeDisabled();
});

test('sharing the set gives three lines of title, author and link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchWithSet({ services: { shareText } });

  pressByLabel('Share this set');

  expect(share).toHaveBeenCalledWith({
    message:
      'Rebecca by Daphne du Maurier https://example.com/rebecca\n' +
      'Dune by Frank Herbert https://example.com/dune\n' +
      'Beloved by Toni Morrison https://example.com/beloved',
  });
});
