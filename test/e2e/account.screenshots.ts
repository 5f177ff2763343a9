import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { createLiteraryReader } from './support/literaryReader';
import { setBillingOutcome, stallProductRequest } from './support/platformControls';
import { createEmailAddress, createReader, openApp, openSignInLink } from './support/readers';
import { createReaderWithPassword, requestLink, submitPassword } from './support/signIn';

// The four projects share one database, so each needs an address of its own.
const SETTINGS_ADDRESSES: Record<string, string> = {
  'screenshots-dark-390': 'night.owl@example.com',
  'screenshots-dark-320': 'owl@example.com',
  'screenshots-light-390': 'bookworm@example.com',
  'screenshots-light-320': 'lark@example.com',
};

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openSettings(page: Page) {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).last()).toBeVisible();
}

test('welcome', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  await waitForText(page, 'One is your next.');
  await saveScreenshot('welcome');

  await page.getByRole('textbox', { name: 'Email address' }).fill('reader@example');
  await pressButton(page, 'Email me a sign-in link');
  await waitForText(page, 'Enter an address like');
  await saveScreenshot('welcome-invalid-email');

  await requestLink(page, createEmailAddress());
  await waitForText(page, 'Check your inbox');
  await saveScreenshot('welcome-inbox');

  await pressButton(page, 'Use a different address');
  await submitPassword(page, createEmailAddress());
  await waitForText(page, "don't match");
  await saveScreenshot('welcome-wrong-password');

  await page.goto('/sign-in?token=expired');
  await waitForText(page, 'This link has expired');
  await saveScreenshot('welcome-expired-link');

  await page.route('**/api/auth/verify', () => undefined);
  await page.goto('/sign-in?token=pending');
  await waitForText(page, 'Signing you in');
  await saveScreenshot('verify-link');
});

test('guest settings', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  await pressButton(page, 'Browse books as a guest');
  await openSettings(page);
  await waitForText(page, 'Make Tercet yours');
  await saveScreenshot('settings-guest');

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a password');
  await saveScreenshot('welcome-guest-password');
});

test('sign-in links during a session', async ({ page, saveScreenshot }) => {
  await openSignInLink(page, await createReader());
  await waitForText(page, 'Add a password');
  await saveScreenshot('password-offer');

  await openSignInLink(page, await createReader());
  await waitForText(page, 'Switch accounts?');
  await saveScreenshot('verify-link-switch');

  await page.goto('/sign-in?token=expired');
  await waitForText(page, "That link didn't work");
  await saveScreenshot('verify-link-failed');
});

test('password change', async ({ page, saveScreenshot }) => {
  await openApp(page, await createReaderWithPassword());
  await openSettings(page);
  await pressButton(page, 'Change password');
  await page.getByLabel('New password', { exact: true }).fill('short');
  await pressButton(page, 'Save password');
  await waitForText(page, 'Use at least 8');
  await saveScreenshot('password-change');

  await pressButton(page, 'Forgot your password?');
  await saveScreenshot('password-verify');

  await pressButton(page, 'Email me a link');
  await waitForText(page, 'Check your inbox');
  await saveScreenshot('password-inbox');
});

test('settings and confirmations', async ({ page, saveScreenshot }, { project }) => {
  await openApp(page, await createLiteraryReader(SETTINGS_ADDRESSES[project.name]));
  await openSettings(page);
  await waitForText(page, '5 books read');
  await saveScreenshot('settings');

  await page.getByText(/^Tercet \d/).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-end');

  await pressButton(page, 'Sign out');
  await saveScreenshot('confirm-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await saveScreenshot('confirm-delete-account');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Clear taste profile');
  await saveScreenshot('confirm-clear-taste');
  await pressButton(page, 'Clear my taste');
  await waitForText(page, 'A fresh start');
  await saveScreenshot('confirm-clear-taste-done');
});

test('expired session', async ({ page, saveScreenshot }) => {
  const reader = await createReader();
  await reader.api.post('/auth/signout');
  await openApp(page, reader);
  await waitForText(page, 'Your session has ended');
  await saveScreenshot('welcome-expired-session');
});

test('sign-out with an unsent write', async ({ page, saveScreenshot }) => {
  await openApp(page, await createReader({ lovedBookCount: 5 }));
  await page.route('**/api/saved/*', (route) => route.abort());
  await page.getByRole('button', { name: /^Save/ }).first().click();
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await waitForText(page, "1 change hasn't synced");
  await saveScreenshot('confirm-sign-out-unsent');
});

test('paywall while the price loads', async ({ page, saveScreenshot }) => {
  await openApp(page, await createReader());
  await openSettings(page);
  await stallProductRequest(page);
  await pressButton(page, 'Get Premium');
  await waitForText(page, 'Unlimited picks');
  await saveScreenshot('paywall-loading');
});

test('paywall', async ({ page, saveScreenshot }) => {
  await openApp(page, await createReader({ lovedBookCount: 5 }));
  await openSettings(page);
  await setBillingOutcome(page, 'unavailable');
  await pressButton(page, 'Get Premium');
  await waitForText(page, "isn't offering Premium");
  await saveScreenshot('paywall-unavailable');

  await setBillingOutcome(page, 'purchased');
  await pressButton(page, 'Retry');
  await waitForText(page, '$2.99 a month');
  await saveScreenshot('paywall');

  for (const [outcome, text] of [
    ['cancelled', 'Purchase canceled'],
    ['pending', 'waiting for approval'],
    ['failed', "didn't go through"],
    ['purchased', 'Premium is on'],
  ] as const) {
    await setBillingOutcome(page, outcome);
    await pressButton(page, 'Buy Premium');
    await waitForText(page, text);
    await saveScreenshot(`paywall-${outcome}`);
  }
});
