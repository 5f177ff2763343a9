import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestDevice } from './TestDevice';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** The tab navigator updates its state from a 32 ms timer after a switch. */
export async function selectTab(tab: ReturnType<typeof screen.getByRole>) {
  fireEvent.press(tab);
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

export function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search books'), text);
}

export async function launchSearch(device: TestDevice) {
  await device.launch();
  await device.waitUntilIdle();
  await selectTab(screen.getByLabelText('Search'));
}

export async function launchBookDetail(device: TestDevice, bookId: string) {
  await device.launch({ url: `tercet://books/${bookId}` });
  await screen.findByRole('button', { name: 'Back' });
  await device.waitUntilIdle();
}
