import { readFile } from 'node:fs/promises';

import { expect, type Page, type Route } from '@playwright/test';

import { test } from './support/fixtures';
import { chooseFile, createGoodreadsCsv, importRows, LIBRARY_ROWS } from './support/libraryFiles';
import { getBookRow, openImport, openLibrary, swipeLeft } from './support/libraryScreens';
import { createReader } from './support/readers';

const LIST_ROUTES = /\/api\/(history|saved|dismissed)\?/;
const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'Failed' } };

async function openFullLibrary(page: Page) {
  const reader = await createReader();
  await importRows(reader, LIBRARY_ROWS);
  await openLibrary(page, reader);
  await expect(getBookRow(page, 'Piranesi')).toBeVisible();
}

async function waitForHeading(page: Page, name: string | RegExp) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView({ block: 'start' });
  });
}

test('Library', async ({ page, saveScreenshot }) => {
  await openFullLibrary(page);
  await saveScreenshot('library-saved');

  await swipeLeft(page, 'Piranesi');
  await saveScreenshot('library-swipe');
  await page.getByRole('button', { name: 'Remove Piranesi' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await saveScreenshot('library-removed');
  await page.getByRole('button', { name: 'Undo' }).click();

  await page.getByRole('tab', { name: /^Read/ }).click();
  await expect(getBookRow(page, 'Circe')).toBeVisible();
  await saveScreenshot('library-read');
  await getBookRow(page, 'Circe').evaluate((row) => row.scrollIntoView({ block: 'start' }));
  await expect(getBookRow(page, 'Educated')).toBeInViewport();
  await saveScreenshot('library-scrolled');

  await page.getByRole('tab', { name: /^Dismissed/ }).click();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('library-offline');

  await page.getByRole('button', { name: 'Add books' }).click();
  await waitForHeading(page, 'Add books');
  await saveScreenshot('library-add');
});

test('empty Library and taste', async ({ page, saveScreenshot }) => {
  await openLibrary(page, await createReader());
  await waitForHeading(page, 'Nothing saved yet');
  await saveScreenshot('library-empty-saved');
  await page.getByRole('tab', { name: 'Read 0' }).click();
  await waitForHeading(page, 'No books read yet');
  await saveScreenshot('library-empty-read');
  await page.getByRole('tab', { name: 'Dismissed 0' }).click();
  await waitForHeading(page, 'Nothing dismissed');
  await saveScreenshot('library-empty-dismissed');
  await page.getByRole('button', { name: 'Your taste' }).click();
  await waitForHeading(page, 'Your taste starts here');
  await saveScreenshot('taste-empty');
});

test('Library while loading', async ({ page, saveScreenshot }) => {
  await page.route(LIST_ROUTES, () => undefined);
  await openLibrary(page, await createReader());
  await expect(page.getByRole('progressbar', { name: 'Loading your books' })).toBeVisible();
  await saveScreenshot('library-loading');
  await page.getByRole('button', { name: 'Your taste' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading your taste' })).toBeVisible();
  await saveScreenshot('taste-loading');
});

test('Library after a failure', async ({ page, saveScreenshot }) => {
  await page.route(LIST_ROUTES, (route) => route.fulfill(SERVER_ERROR));
  await openLibrary(page, await createReader());
  await waitForHeading(page, "Couldn't load your Library");
  await saveScreenshot('library-error');
});

test('Library as a guest', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /as a guest/ }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await waitForHeading(page, 'A home for your books');
  await saveScreenshot('library-guest');
});

test('Your taste', async ({ page, saveScreenshot }) => {
  await openFullLibrary(page);
  await page.getByRole('button', { name: 'Your taste' }).click();
  await waitForHeading(page, 'Subjects');
  await saveScreenshot('taste');
  await scrollToHeading(page, 'Authors');
  await saveScreenshot('taste-authors');
  await scrollToHeading(page, 'Your reading');
  await saveScreenshot('taste-years');
  await page.getByRole('radio', { name: 'Pages' }).click();
  await scrollToHeading(page, 'Your ratings');
  await saveScreenshot('taste-ratings');

  await page
    .getByRole('button', { name: /strength 100%/ })
    .first()
    .click();
  await waitForHeading(page, /^Read$/);
  await saveScreenshot('taste-books');
});

test('Your taste with one book', async ({ page, saveScreenshot }) => {
  await openLibrary(page, await createReader({ lovedBookCount: 1 }));
  await page.getByRole('button', { name: 'Your taste' }).click();
  await waitForHeading(page, 'Subjects');
  await saveScreenshot('taste-sparse');
  await page.getByRole('tab', { name: 'Non-fiction' }).click();
  await waitForHeading(page, 'No non-fiction taste yet');
  await saveScreenshot('taste-empty-category');
  await scrollToHeading(page, 'Your reading');
  await saveScreenshot('taste-sparse-statistics');
});

test('Your taste after a failure', async ({ page, saveScreenshot }) => {
  await page.route('**/api/taste', (route) => route.fulfill(SERVER_ERROR));
  await openFullLibrary(page);
  await page.getByRole('button', { name: 'Your taste' }).click();
  await waitForHeading(page, "Couldn't load your taste");
  await saveScreenshot('taste-error');
});

test('Import', async ({ page, saveScreenshot }) => {
  await openImport(page, await createReader());
  await waitForHeading(page, 'Bring your books with you');
  await saveScreenshot('import');

  await chooseFile(page, 'Name,Price\nTea,3');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('import-invalid-file');

  await chooseFile(page, await readFile('server/test/imports/fixtures/goodreads-23-columns.csv'));
  await waitForHeading(page, '7 books to add');
  await saveScreenshot('import-preview');
  await page.getByRole('tab', { name: 'Skipped' }).click();
  await saveScreenshot('import-preview-skipped');

  const commitRoute = /\/api\/imports\?dry_run=false/;
  const heldRoute = new Promise<Route>((resolve) => {
    void page.route(commitRoute, resolve, { times: 1 });
  });
  await page.getByRole('button', { name: 'Import 7 books' }).click();
  await waitForHeading(page, 'Adding your books');
  await saveScreenshot('import-progress');
  await (await heldRoute).fulfill(SERVER_ERROR);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('import-error');

  await chooseFile(page, createGoodreadsCsv(LIBRARY_ROWS));
  await page.getByRole('button', { name: 'Import 22 books' }).click();
  await waitForHeading(page, '22 books added');
  await saveScreenshot('import-result');
});

test('Import of a file that was imported before', async ({ page, saveScreenshot }) => {
  const reader = await createReader();
  await importRows(reader, LIBRARY_ROWS);
  await openImport(page, reader);
  await chooseFile(page, createGoodreadsCsv(LIBRARY_ROWS));
  await waitForHeading(page, 'Nothing new to add');
  await saveScreenshot('import-nothing-new');
});
