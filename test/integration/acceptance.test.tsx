import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { shareText } from '@/platform/phone/sharing';

import {
  enterSearchText,
  pressAndSettle,
  pressButton,
  pressByLabel,
  selectTab,
} from '../support/interactions';
import { launchBookDetail, launchDevice, launchTab, launchWithSet } from '../support/launchers';
import { getEmailedLink, openLink, requestLink } from '../support/signIn';
import { TestDevice } from '../support/TestDevice';
import { answerCards, listSetCards, openBurst } from '../support/tonight';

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
  await screen.findByLabelText('Taste match: Emma');
  await device.waitUntilIdle();

  expect(listSetCards()).toEqual(['Taste match: Emma', 'Popular: Dune', 'Acclaimed: Beloved']);
  expect(screen.getByRole('button', { name: 'New set, 3 left today' })).toBeOnTheScreen();
  await selectTab('Library');
  await selectTab('Dismissed 1');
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

test('one character shows a hint without a request, and an author finds books', async () => {
  const device = new TestDevice();
  await launchTab(device, 'Search');

  enterSearchText('a');
  expect(screen.getByText('Type at least 2 characters')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Author' }));
  await device.waitUntilIdle();
  expect(device.api.getRequests('get /books/search')).toEqual([]);

  enterSearchText('Daphne du Maurier');
  expect(await screen.findByLabelText('Rebecca by Daphne du Maurier, 1990')).toBeOnTheScreen();
});

test('a catalog book without ratings shows "No ratings yet"', async () => {
  await launchBookDetail(new TestDevice(), 'lolly-willowes');

  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
});

test('a saved book marked read with 4 stars is in Saved and Read, and not in the next set', async () => {
  const device = new TestDevice();
  device.account.createSet('fiction');
  // Emma is the next candidate unless it is excluded.
  device.account.putRecord('saved', 'emma');
  await launchBookDetail(device, 'emma');

  await pressButton('Mark read');
  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  await pressButton('Add to Read');
  await pressButton('Back');

  await selectTab('Library');
  await selectTab('Saved 1');
  expect(await screen.findByLabelText(/^Emma by Jane Austen/)).toBeOnTheScreen();
  await selectTab('Read 6');
  expect(await screen.findByLabelText(/^Emma by Jane Austen, 4 stars/)).toBeOnTheScreen();

  await selectTab('Tonight');
  await pressButton(/^New set/);
  expect(await screen.findByLabelText('Open Lolly Willowes')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open Emma')).toBeNull();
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

test('signing in after deleting the account gives an empty app', async () => {
  const device = new TestDevice();
  device.account.putRecord('saved', 'dune');
  device.account.putRecord('dismissed', 'emma');
  await launchTab(device, 'Settings');

  await pressAndSettle(device, 'Delete account');
  await pressAndSettle(device, 'Delete my account');
  await requestLink(device, 'reader@example.com');
  await openLink(device, getEmailedLink(device));
  await pressAndSettle(device, 'Not now');
  await pressAndSettle(device, 'Close');

  expect(screen.getByRole('button', { name: 'Start Book Burst' })).toBeOnTheScreen();
  await selectTab('Library');
  for (const label of ['Saved 0', 'Read 0', 'Dismissed 0']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});
