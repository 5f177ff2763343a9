import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { TestDevice } from './TestDevice';

type DeviceOptions = ConstructorParameters<typeof TestDevice>[0];

/** Synchronous, so that successive calls are taps with no time in between. */
export function pressByLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
}

/** Each card's "label: title", in slot order. */
export function listSetCards() {
  return screen
    .queryAllByLabelText(/^(Taste match|Popular|Acclaimed): /)
    .map((card) => card.props['aria-label'] as string);
}

export async function launchDevice(device: TestDevice) {
  await device.launch();
  await device.waitUntilIdle();
  return device;
}

/** Opens Tonight on Rebecca, Dune and Beloved. */
export function launchWithSet(options?: DeviceOptions) {
  const device = new TestDevice(options);
  device.account.createSet('fiction');
  return launchDevice(device);
}

export async function openBurst(device: TestDevice) {
  pressByLabel('Book Burst');
  fireEvent(await screen.findByTestId('burst-stack'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 420 } },
  });
  await device.waitUntilIdle();
}

export function getBurstTitle() {
  return within(screen.getByLabelText('Current book')).getByRole('heading');
}

/** Presses the buttons with no render in between. */
export async function answerCards(device: TestDevice, labels: string[]) {
  act(() => labels.forEach(pressByLabel));
  await device.waitUntilIdle();
}
