import { fireEvent, screen } from '@testing-library/react-native';

import type { TestDevice } from './TestDevice';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search books'), text);
}

export async function launchSearch(device: TestDevice) {
  await device.launch();
  await device.waitUntilIdle();
  fireEvent.press(screen.getByLabelText('Search'));
  await screen.findByLabelText('Search books');
}

export async function launchBookDetail(device: TestDevice, bookId: string) {
  await device.launch({ url: `tercet://books/${bookId}` });
  await screen.findByRole('button', { name: 'Back' });
  await device.waitUntilIdle();
}
