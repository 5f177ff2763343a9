import { expect } from '@playwright/test';

import { getHeading, openTab } from './support/appShell';
import { getButton, getSearchField, openBook } from './support/bookScreens';
import { test } from './support/fixtures';
import { receiveSignInLink } from './support/mailbox';
import { setBillingOutcome } from './support/platformControls';
import {
  createEmailAddress,
  createReader,
  fetchRecords,
  openApp,
  openSignInLink,
} from './support/readers';
import { createReaderWithPassword, requestLink, submitPassword } from './support/signIn';

test('a password chosen after the first link signs in after a sign-out', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  const link = await requestLink(page, email);
  await page.getByRole('textbox', { name: 'Sign-in link' }).fill(link.url);
  await getButton(page, 'Continue with this link').click();
  await page.getByLabel('New password', { exact: true }).fill('a-first-password');
  await getButton(page, 'Save password').click();
  await getButton(page, 'Close').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await submitPassword(page, email, 'a-first-password');

  await expect(getHeading(page, 'Book Burst')).toBeVisible();
});

test('a wrong password is refused inline, and the right one opens Tonight', async ({ page }) => {
  const reader = await createReaderWithPassword();
  await page.goto('/');

  await submitPassword(page, reader.email, 'wrong-password');
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
  await getButton(page, 'Use an email link').click();
  await submitPassword(page, reader.email);

  await expect(getHeading(page, 'Tonight')).toBeVisible();
});

test('a forgotten password is replaced through an emailed link', async ({ page }) => {
  const { email, api } = await createReaderWithPassword();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Use a password').click();
  const link = await receiveSignInLink(email, () =>
    getButton(page, 'Forgot your password?').click(),
  );
  await expect(getHeading(page, 'Check your inbox.')).toBeVisible();

  await page.goto(`/sign-in?token=${link.token}`);
  await page.getByLabel('New password', { exact: true }).fill('a-new-password');
  await getButton(page, 'Save password').click();

  await expect(getHeading(page, 'Tonight')).toBeVisible();
  const { status } = await api.post('/auth/password', { email, password: 'a-new-password' });
  expect(status).toBe(200);
});

test('a session that the server ended leads to Welcome with a notice', async ({ page }) => {
  const reader = await createReader();
  await reader.api.post('/auth/signout');

  await openApp(page, reader);

  await expect(page.getByRole('alert')).toHaveText('Your session has ended. Sign in again.');
});

test("another account's link asks before it switches", async ({ page }) => {
  const reader = await createReader();
  await openApp(page, reader);

  await openSignInLink(page, await createReader());
  await getButton(page, 'Stay signed in').click();

  await openTab(page, 'Settings');
  await expect(page.getByText(reader.email)).toBeVisible();
});

test('a guest who saves a book signs in and returns to it, saved', async ({ page }) => {
  const reader = await createReaderWithPassword();
  await page.goto('/');
  await getButton(page, 'Browse books as a guest').click();
  await openBook(page, 'Piranesi');
  await getButton(page, 'Save').click();

  await submitPassword(page, reader.email);

  await expect(getButton(page, 'Saved')).toBeVisible();
  await expect
    .poll(() => fetchRecords(reader, 'saved'))
    .toMatchObject([{ book: { title: 'Piranesi' } }]);
  await getButton(page, 'Back').click();
  await expect(getSearchField(page)).toHaveValue('Piranesi');
});

test("a guest's action survives a cold start from the emailed link", async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Browse books as a guest').click();
  await openBook(page, 'Piranesi');
  await getButton(page, 'Mark read').click();
  const link = await requestLink(page, createEmailAddress());

  await page.goto(`/sign-in?token=${link.token}`);
  await getButton(page, 'Not now').click();

  await expect(getHeading(page, 'Piranesi')).toBeVisible();
  await expect(getButton(page, 'Read')).toBeVisible();
});

test('a purchase at the daily limit returns to Tonight with Premium', async ({ page }) => {
  const reader = await createReader({ lovedBookCount: 5 });
  for (let index = 0; index < 3; index += 1) await reader.api.post('/sets?category=fiction');
  await openApp(page, reader);
  await getButton(page, /^New set/).click();
  await expect(page.getByText('$2.99 a month')).toBeVisible();

  await getButton(page, 'Buy Premium').click();

  await expect(getHeading(page, 'Tonight')).toBeVisible();
  expect((await reader.api.get('/account')).data).toMatchObject({ is_premium: true });
});

test('a canceled purchase stays on the Paywall', async ({ page }) => {
  await openApp(page, await createReader());
  await openTab(page, 'Settings');
  await getButton(page, 'Get Premium').click();
  await setBillingOutcome(page, 'cancelled');

  await getButton(page, 'Buy Premium').click();

  await expect(page.getByRole('alert')).toHaveText("Purchase canceled. You weren't charged.");
});
