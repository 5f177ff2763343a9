import type { Page } from '@playwright/test';

import { receiveSignInLink } from './mailbox';
import { createReader } from './readers';

const PASSWORD = 'three-books';

export async function createReaderWithPassword() {
  const reader = await createReader({ lovedBookCount: 5 });
  await reader.api.put('/account/password', { password: PASSWORD });
  return reader;
}

/** Starts on Welcome. */
export async function submitPassword(page: Page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Starts on Welcome, and returns the emailed link. */
export async function requestLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  return receiveSignInLink(email, () =>
    page.getByRole('button', { name: 'Email me a sign-in link' }).click(),
  );
}
