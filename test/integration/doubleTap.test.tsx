import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterSearchText, findHeading, pressAndSettle } from '../support/interactions';
import { launchBookDetail, launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

const EMMA_ROW = 'Emma by Jane Austen, 1990';

/** Both presses arrive before the next render, as they do during a screen transition. */
function pressTwice(element: Parameters<typeof fireEvent.press>[0]) {
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

test('a double tap on a search result opens one Book detail', async () => {
  const device = new TestDevice();
  await launchTab(device, 'Search');
  enterSearchText('emm');

  pressTwice(await screen.findByLabelText(EMMA_ROW));
  await pressAndSettle(device, 'Back');

  expect(screen.getByLabelText(EMMA_ROW)).toBeOnTheScreen();
});

test('a double tap on an author opens one author search', async () => {
  const device = new TestDevice();
  await launchBookDetail(device, 'emma');

  pressTwice(screen.getByRole('link', { name: 'Books by Jane Austen' }));
  await pressAndSettle(device, 'Back');

  expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
});

test('a double tap on Back closes one screen', async () => {
  const device = new TestDevice();
  await launchBookDetail(device, 'emma');
  fireEvent.press(screen.getByRole('link', { name: 'Books by Jane Austen' }));
  await findHeading('Jane Austen');

  pressTwice(screen.getByRole('button', { name: 'Back' }));
  await device.waitUntilIdle();

  expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
});
