import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { TestDevice } from './TestDevice';

/** Presses a button, and waits for the validation and the requests that follow. */
export async function pressAndSettle(device: TestDevice, name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(() => Promise.resolve(fireEvent.press(button)));
  await device.waitUntilIdle();
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(field, text)));
}

/** Starts on Welcome. */
export async function requestLink(device: TestDevice, email: string) {
  await enterText('Email address', email);
  await pressAndSettle(device, 'Email me a sign-in link');
}

/** Starts on Welcome. */
export async function submitPassword(device: TestDevice, password = 'three-books') {
  await enterText('Email address', 'reader@example.com');
  await pressAndSettle(device, 'Use a password');
  await enterText('Password', password);
  await pressAndSettle(device, 'Sign in');
}

export function getEmailedLink(device: TestDevice) {
  return `tercet://sign-in?token=${[...device.api.linkTokens.keys()].at(-1)}`;
}

export function createLink(device: TestDevice, email: string) {
  return `tercet://sign-in?token=${device.api.createLinkToken(email)}`;
}

/** Delivers a deep link to the running app. */
export async function openLink(device: TestDevice, url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
  await device.waitUntilIdle();
}

export async function launchSettings(device: TestDevice) {
  await device.launch();
  await device.waitUntilIdle();
  fireEvent.press(screen.getByLabelText('Settings'));
  await device.waitUntilIdle();
  return device;
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
