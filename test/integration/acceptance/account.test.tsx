import { fireEvent, screen } from '@testing-library/react-native';

import {
  getEmailedLink,
  launchSettings,
  openLink,
  pressAndSettle,
  requestLink,
} from '../../support/accountScreens';
import { TestDevice } from '../../support/TestDevice';

test('signing in after deleting the account gives an empty app', async () => {
  const device = new TestDevice();
  device.account.putRecord('saved', 'dune');
  device.account.putRecord('dismissed', 'emma');
  await launchSettings(device);

  await pressAndSettle(device, 'Delete account');
  await pressAndSettle(device, 'Delete my account');
  await requestLink(device, 'reader@example.com');
  await openLink(device, getEmailedLink(device));
  await pressAndSettle(device, 'Not now');
  await pressAndSettle(device, 'Close');

  expect(screen.getByRole('button', { name: 'Start Book Burst' })).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Library'));
  for (const label of ['Saved 0', 'Read 0', 'Dismissed 0']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});
