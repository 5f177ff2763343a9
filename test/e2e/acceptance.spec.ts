import { expect } from '@playwright/test';

import type { RecommendationSet } from '@/api/generated/schema';

import { openTab, restartWithoutApi, waitUntilStored } from './support/appShell';
import { getButton, getSearchField, openBook, searchBooks } from './support/bookScreens';
import { test } from './support/fixtures';
import { getBookRow } from './support/libraryScreens';
import { readSharedText } from './support/platformControls';
import { createReader, fetchRecords, openApp } from './support/readers';
import { requestLink } from './support/signIn';
import {
  answerCards,
  fetchActiveSet,
  FIVE_ANSWERS,
  getNewSetButton,
  getSetCards,
  getSetTitles,
  openWithSet,
  startBurst,
} from './support/tonightScreens';

test('a new account sees the Book Burst prompt and no set', async ({ page }) => {
  const reader = await createReader();

  await openApp(page, reader);

  await expect(getButton(page, 'Start Book Burst')).toBeVisible();
  await expect(getSetCards(page)).toHaveCount(0);
  expect((await fetchActiveSet(reader)).set).toBeNull();
});

test('five answers and Finish give five history entries and three distinct books', async ({
  page,
}) => {
  const reader = await startBurst(page);

  await answerCards(page, FIVE_ANSWERS);
  await getButton(page, 'Finish').click();

  await expect(getSetCards(page)).toContainText(['Taste match', 'Popular', 'Acclaimed']);
  const { titles } = await fetchActiveSet(reader);
  await expect(getSetTitles(page)).toHaveText(titles);
  expect(new Set(titles).size).toBe(3);
  expect(await fetchRecords(reader, 'history')).toHaveLength(5);
});

test('switching to Non-fiction shows three non-fiction books', async ({ page }) => {
  const { reader } = await openWithSet(page, 2);

  await openTab(page, 'Non-fiction');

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
  await openTab(page, 'Library');
  await openTab(page, /^Dismissed/);
  await expect(getBookRow(page, titles[0]!)).toBeVisible();
});

test('New set opens the Paywall after three fiction sets', async ({ page }) => {
  await openWithSet(page, 3);

  await getButton(page, 'New set, 0 left today').click();

  await expect(page.getByRole('button', { name: 'Buy Premium' })).toBeVisible();
});

test('one character shows a hint without a request, and an author finds books', async ({
  page,
}) => {
  const queries: (string | null)[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname.endsWith('/books/search')) queries.push(url.searchParams.get('q'));
  });
  await openApp(page, await createReader());

  await searchBooks(page, 'a');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await page.getByRole('radio', { name: 'Author' }).click();
  await getSearchField(page).press('Enter');
  await getSearchField(page).fill('Daphne du Maurier');

  await expect(getButton(page, /^Rebecca by Daphne du Maurier/)).toBeVisible();
  expect(queries).toEqual(['Daphne du Maurier']);
});

test('a catalog book without ratings shows "No ratings yet"', async ({ page }) => {
  await openApp(page, await createReader());

  await openBook(page, 'The Rediscovery of America');

  await expect(page.getByText('No ratings yet')).toBeVisible();
});

test('a saved book marked read with 4 stars is in Saved and Read, and not in the next set', async ({
  page,
}) => {
  // A reader with the same history shows which book the second set would otherwise offer.
  const controlReader = await createReader({ lovedBookCount: 5 });
  await controlReader.api.post('/sets?category=fiction');
  const controlSet = await controlReader.api.post<RecommendationSet>('/sets?category=fiction');
  const { id, title } = controlSet.data.items[0]!.book;
  const reader = await createReader({ lovedBookCount: 5 });
  await reader.api.put(`/saved/${id}`);
  await openApp(page, reader);
  await expect(getButton(page, /^Open /)).toHaveCount(3);

  await openBook(page, title);
  await getButton(page, 'Mark read').click();
  await page.getByRole('radiogroup', { name: 'Rating', exact: true }).getByLabel('4 stars').click();
  await getButton(page, 'Add to Read').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Library');
  await openTab(page, 'Saved 1');
  await expect(getBookRow(page, title)).toBeVisible();
  await openTab(page, 'Read 6');
  await expect(getBookRow(page, title)).toHaveAccessibleName(/4 stars/);

  await openTab(page, 'Tonight');
  const response = page.waitForResponse(/\/sets\?/);
  await getButton(page, /^New set/).click();
  const { items } = (await (await response).json()) as RecommendationSet;
  expect(items).toHaveLength(3);
  expect(items.map(({ book }) => book.id)).not.toContain(id);
});

test('an offline start shows the cached set with a banner and New set disabled', async ({
  page,
}) => {
  const { titles } = await openWithSet(page);
  await waitUntilStored(page, /remaining_set_count/);

  await restartWithoutApi(page);

  await expect(page.getByText("You're offline. This is your latest set.")).toBeVisible();
  await expect(getSetTitles(page)).toHaveText(titles);
  await expect(getNewSetButton(page)).toBeDisabled();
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

test('signing in after deleting the account gives an empty app', async ({ page }) => {
  const reader = await createReader({ lovedBookCount: 5 });
  await openApp(page, reader);
  await getButton(page, /^Save/).first().click();
  await openTab(page, 'Settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  const link = await requestLink(page, reader.email);
  await page.goto(`/sign-in?token=${link.token}`);
  await getButton(page, 'Not now').click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Start Book Burst')).toBeVisible();
  await openTab(page, 'Library');
  for (const name of ['Saved 0', 'Read 0', 'Dismissed 0']) {
    await expect(page.getByRole('tab', { name })).toBeVisible();
  }
});
