import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestDevice } from './TestDevice';

/** Synchronous, so that successive calls are taps with no time in between. */
export function pressByLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
}

/** Waits for the button, presses it, and waits for the form validation that may follow. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

/** Presses a button, and waits for the requests that follow. */
export async function pressAndSettle(device: TestDevice, name: string | RegExp) {
  await pressButton(name);
  await device.waitUntilIdle();
}

/** The tab navigator updates its state from a 32 ms timer after a switch. */
export async function selectTab(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(field, text)));
}

/** Synchronous, so that successive calls fall within one debounce interval. */
export function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search books'), text);
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
