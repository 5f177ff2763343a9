import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressByLabel } from './interactions';
import type { TestDevice } from './TestDevice';

/** Each card's "label: title", in slot order. */
export function listSetCards() {
  return screen
    .queryAllByLabelText(/^(Taste match|Popular|Acclaimed): /)
    .map((card) => card.props['aria-label'] as string);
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
