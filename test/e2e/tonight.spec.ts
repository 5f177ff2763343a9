import { expect, type Page } from '@playwright/test';

import { getButton } from './support/bookScreens';
import { test } from './support/fixtures';
import { readSharedText } from './support/platformControls';
import { createReader, openApp } from './support/readers';
import {
  fetchActiveSet,
  getNewSetButton,
  getSetCards,
  getSetTitles,
} from './support/tonightScreens';

const OFFLINE_MESSAGE = "You're offline. This is your latest set.";

async function openWithSet(page: Page, setCount = 1) {
  const reader = await createReader({ lovedBookCount: 5 });
  for (let index = 0; index < setCount; index++) await reader.api.post('/sets?category=fiction');
  await openApp(page, reader);
  const { items, titles } = await fetchActiveSet(reader);
  await expect(getSetTitles(page)).toHaveText(titles);
  return { reader, items, titles };
}

/** Waits until a value in the preview's IndexedDB storage matches `pattern`. */
async function waitUntilStored(page: Page, pattern: RegExp) {
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toMatch(pattern);
}

/** The preview itself still loads, as an installed app would. */
async function restartWithoutApi(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}

test('a new account sees the Book Burst prompt and no set', async ({ page }) => {
  const reader = await createReader();

  await openApp(page, reader);

  await expect(getButton(page, 'Start Book Burst')).toBeVisible();
  await expect(getSetCards(page)).toHaveCount(0);
  expect((await fetchActiveSet(reader)).set).toBeNull();
});

test('three cards and New set fit the screen without scrolling', async ({ page }) => {
  await openWithSet(page);

  await expect(getNewSetButton(page)).toBeInViewport({ ratio: 1 });
});

test('switching to Non-fiction shows three non-fiction books', async ({ page }) => {
  const { reader } = await openWithSet(page, 2);

  await page.getByRole('tab', { name: 'Non-fiction' }).click();

  await expect(getButton(page, 'New set, 2 left today')).toBeVisible();
  const { items, titles } = await fetchActiveSet(reader, 'nonfiction');
  await expect(getSetTitles(page)).toHaveText(titles);
  expect(items.map(({ book }) => book.is_fiction)).toEqual([false, false, false]);
});

test('dismissing the Taste card replaces that slot, lists the book and uses no set', async ({
  page,
}) => {
  const { reader, titles } = await openWithSet(page);

  await getButton(page, `Dismiss ${titles[0]}`).click();

  await expect.poll(async () => (await fetchActiveSet(reader)).titles[0]).not.toBe(titles[0]);
  const active = await fetchActiveSet(reader);
  await expect(getSetTitles(page)).toHaveText([active.titles[0]!, titles[1]!, titles[2]!]);
  expect(active.remaining_set_count).toBe(2);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: /^Dismissed/ }).click();
  await expect(page.getByRole('button', { name: `${titles[0]} by ` })).toBeVisible();
});

test('replacing a card does not move the other two', async ({ page }) => {
  const { titles } = await openWithSet(page);
  const lastCard = getSetCards(page).last();
  const expectedBox = await lastCard.boundingBox();

  await getButton(page, `Dismiss ${titles[0]}`).click();

  expect(await lastCard.boundingBox()).toEqual(expectedBox);
  await expect(getSetTitles(page)).toHaveCount(3);
  expect(await lastCard.boundingBox()).toEqual(expectedBox);
});

test('New set opens the Paywall after three fiction sets', async ({ page }) => {
  await openWithSet(page, 3);

  await getButton(page, 'New set, 0 left today').click();

  await expect(page.getByRole('button', { name: 'Buy Premium' })).toBeVisible();
});

test('an offline start shows the cached set with a banner and New set disabled', async ({
  page,
}) => {
  const { titles } = await openWithSet(page);
  await waitUntilStored(page, /remaining_set_count/);

  await restartWithoutApi(page);

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(getSetTitles(page)).toHaveText(titles);
  await expect(getNewSetButton(page)).toBeDisabled();
});

test('a card dismissed offline stays pending across a restart and fills on reconnecting', async ({
  page,
  context,
}) => {
  const { reader, titles } = await openWithSet(page);
  await waitUntilStored(page, /remaining_set_count/);
  await context.setOffline(true);
  await getButton(page, `Dismiss ${titles[1]}`).click();
  await waitUntilStored(page, /queuesByProfileId\W+[\da-f-]{36}/);

  await restartWithoutApi(page);
  await expect(page.getByText('New pick on its way')).toBeVisible();
  await page.unroute('**/api/**');

  await expect(getSetTitles(page)).toHaveCount(3);
  const active = await fetchActiveSet(reader);
  await expect(getSetTitles(page)).toHaveText([titles[0]!, active.titles[1]!, titles[2]!]);
  expect(active.titles).not.toContain(titles[1]);
});

test('sharing the set gives three lines of title, author and link', async ({ page }) => {
  const { items } = await openWithSet(page);

  await getButton(page, 'Share this set').click();

  await expect.poll(async () => (await readSharedText(page)).split('\n')).toHaveLength(3);
  const lines = (await readSharedText(page)).split('\n');
  items.forEach(({ book }, index) => {
    expect(lines[index]).toContain(`${book.title} by ${book.authors[0]}`);
    expect(lines[index]!.split(' ').at(-1)).toBe(book.info_link);
  });
});
