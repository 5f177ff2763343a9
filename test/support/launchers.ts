import { screen } from '@testing-library/react-native';

import { selectTab } from './interactions';
import { TestDevice, type TestDeviceOptions } from './TestDevice';

/** Every launcher resolves once the app is idle. */
export async function launchDevice(device: TestDevice) {
  await device.launch();
  await device.waitUntilIdle();
  return device;
}

/** Opens Tonight on Rebecca, Dune and Beloved. */
export function launchWithSet(options?: TestDeviceOptions) {
  const device = new TestDevice(options);
  device.account.createSet('fiction');
  return launchDevice(device);
}

export async function launchTab(device: TestDevice, tab: 'Search' | 'Library' | 'Settings') {
  await launchDevice(device);
  await selectTab(tab);
  await device.waitUntilIdle();
  return device;
}

export async function launchBookDetail(device: TestDevice, bookId: string) {
  await device.launch({ url: `tercet://books/${bookId}` });
  await screen.findByRole('button', { name: 'Back' });
  await device.waitUntilIdle();
}
