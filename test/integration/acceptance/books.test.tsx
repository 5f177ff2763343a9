import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterSearchText,
  launchBookDetail,
  launchSearch,
  pressButton,
  selectTab,
} from '../../support/bookScreens';
import { TestDevice } from '../../support/TestDevice';

test('one character shows a hint without a request, and an author finds books', async () => {
  const device = new TestDevice();
  await launchSearch(device);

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

  await selectTab(screen.getByLabelText('Library'));
  await selectTab(await screen.findByRole('tab', { name: 'Saved 1' }));
  expect(await screen.findByLabelText(/^Emma by Jane Austen/)).toBeOnTheScreen();
  await selectTab(screen.getByRole('tab', { name: 'Read 6' }));
  expect(await screen.findByLabelText(/^Emma by Jane Austen, 4 stars/)).toBeOnTheScreen();

  await selectTab(screen.getByLabelText('Tonight'));
  await pressButton(/^New set/);
  expect(await screen.findByLabelText('Open Lolly Willowes')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open Emma')).toBeNull();
  await device.waitUntilIdle();
});
