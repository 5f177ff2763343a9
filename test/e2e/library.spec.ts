import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { RecommendationSet } from '@/api/generated/schema';

import { openTab } from './support/appShell';
import { test } from './support/fixtures';
import { chooseFile, createGoodreadsCsv, importRows, LIBRARY_ROWS } from './support/libraryFiles';
import { getBookRow, openImport, openLibrary, swipeLeft } from './support/libraryScreens';
import { createReader, fetchRecords, openApp } from './support/readers';

async function createReaderWithLibrary() {
  const reader = await createReader();
  await importRows(reader, LIBRARY_ROWS);
  return reader;
}

async function downloadExport(page: Page, button: Locator) {
  const pendingDownload = page.waitForEvent('download');
  await button.click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), contents: await readFile(await download.path()) };
}

test('a new account that imports a file gets a set with none of its books', async ({ page }) => {
  await openImport(page, await createReader());
  const setResponse = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().includes('/sets?'),
    { timeout: 0 },
  );

  await chooseFile(page, createGoodreadsCsv(LIBRARY_ROWS));
  await page.getByRole('button', { name: 'Import 22 books' }).click();
  await expect(page.getByRole('heading', { name: '22 books added' })).toBeVisible();
  await page.getByRole('button', { name: "See tonight's picks" }).click();

  const set = (await (await setResponse).json()) as RecommendationSet;
  const titles = set.items.map(({ book }) => book.title);
  expect(titles).toHaveLength(3);
  expect(LIBRARY_ROWS.filter(([title]) => titles.includes(title))).toEqual([]);
  for (const title of titles) {
    await expect(page.getByRole('button', { name: title }).first()).toBeVisible();
  }
});

test("a file that is not UTF-8 is refused with the server's message", async ({ page }) => {
  await openImport(page, await createReader());

  const csv = createGoodreadsCsv([['Jane Eyre', 'Charlotte Brontë', 'read']]);
  await chooseFile(page, Buffer.from(csv, 'latin1'));

  await expect(page.getByRole('alert')).toContainText('This file isn’t UTF-8 text.');
});

test('Undo restores a book that was swiped and removed', async ({ page }) => {
  const reader = await createReaderWithLibrary();
  await openLibrary(page, reader);
  await openTab(page, 'Read 17');

  await swipeLeft(page, 'Circe');
  await page.getByRole('button', { name: 'Remove Circe' }).click();
  await expect(page.getByRole('tab', { name: 'Read 16' })).toBeVisible();
  await expect(getBookRow(page, 'Circe')).toBeHidden();
  const restoration = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getBookRow(page, 'Circe')).toHaveAccessibleName(
    'Circe by Madeline Miller, 5 stars, Loved · Nov 8',
  );
  await restoration;
  const history = await fetchRecords(reader, 'history');
  expect(history.find(({ book }) => book.title === 'Circe')).toMatchObject({
    kind: 'loved',
    rating: 5,
    finished_on: '2026-11-08',
  });
});

test('a recycled row does not stay swiped open', async ({ page }) => {
  const reader = await createReader();
  await importRows(
    reader,
    Array.from({ length: 80 }, (_, index) => [`Diary ${index}`, 'Example Author', 'to-read']),
  );
  await openLibrary(page, reader);
  const rows = page.getByRole('button', { name: /^Diary \d+ by/ });
  const firstTitle = (await rows.first().getAttribute('aria-label'))!.split(' by ')[0]!;
  await swipeLeft(page, firstTitle);

  await page.mouse.wheel(0, 4000);

  await expect(getBookRow(page, firstTitle)).toBeHidden();
  await expect(page.getByRole('button', { name: /^Remove Diary/ })).toHaveCount(0);
  await expect
    .poll(async () => {
      const boxes = await Promise.all((await rows.all()).map((row) => row.boundingBox()));
      return [...new Set(boxes.map((box) => box?.x))];
    })
    .toEqual([0]);
});

test('an author in Your taste opens the books behind the bar', async ({ page }) => {
  await openLibrary(page, await createReaderWithLibrary());
  await page.getByRole('button', { name: 'Your taste' }).click();

  await page.getByRole('button', { name: 'Madeline Miller, 2 books, strength 100%' }).click();

  await expect(page.getByRole('button', { name: / by / })).toHaveCount(2);
  await expect(getBookRow(page, 'Circe')).toBeVisible();
  await expect(getBookRow(page, 'The Song of Achilles')).toBeVisible();
});

test('the exported CSV has a byte order mark and imports into another account', async ({
  page,
}) => {
  await openApp(page, await createReaderWithLibrary());
  await openTab(page, 'Settings');

  const button = page.getByRole('button', { name: 'Export Library as CSV' });
  const { name, contents } = await downloadExport(page, button);

  expect(name).toMatch(/^tercet-\d{4}-\d\d-\d\d\.csv$/);
  expect([...contents.subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 'B'.charCodeAt(0)]);
  const { api } = await createReader();
  const { data } = await api.post<object>('/imports', contents, {
    headers: { 'Content-Type': 'text/csv' },
  });
  expect(data).toMatchObject({ matched_count: 21, added_count: 1, skipped: [] });
});

test("the exported JSON holds the reader's history", async ({ page }) => {
  await openApp(page, await createReaderWithLibrary());
  await openTab(page, 'Settings');

  const button = page.getByRole('button', { name: 'Export everything as JSON' });
  const { contents } = await downloadExport(page, button);

  expect(JSON.parse(contents.toString())).toHaveProperty('history.length', 17);
});
