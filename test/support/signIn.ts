import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enterText, pressAndSettle } from './interactions';
import type { TestDevice } from './TestDevice';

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
