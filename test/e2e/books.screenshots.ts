import { expect, type Page } from '@playwright/test';

import type { Book } from '@/api/generated/schema';

import { getButton, getSearchField, openBook, searchBooks } from './support/bookScreens';
import { test } from './support/fixtures';
import { createLiteraryReader } from './support/literaryReader';
import { openApp } from './support/readers';

const SEARCH_ROUTE = '**/api/books/search?*';
const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'Internal error' } };

async function openAppAsReader(page: Page) {
  const reader = await createLiteraryReader();
  await reader.api.put('/history/rebecca-du-maurier', {
    kind: 'loved',
    source: 'detail',
    rating: 5,
    finished_on: '2024-10-12',
  });
  await reader.api.put('/saved/the-left-hand-of-darkness-le-guin');
  await reader.api.put('/history/a-wizard-of-earthsea-le-guin', {
    kind: 'read',
    source: 'search',
    rating: 4,
  });
  await openApp(page, reader);
  return reader;
}

async function waitForSimilarBooks(page: Page) {
  const section = page.getByRole('heading', { name: 'More like this' }).locator('..');
  await expect(section.getByRole('button').first()).toBeVisible();
}

test('a recommended book', async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await getButton(page, /^Open /)
    .first()
    .click();
  await waitForSimilarBooks(page);
  await saveScreenshot('book-recommended');

  await page.getByRole('heading', { name: 'More like this' }).locator('..').hover();
  await saveScreenshot('book-scrolled');
});

test('marking a book read', async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await openBook(page, 'Piranesi');
  await waitForSimilarBooks(page);
  await saveScreenshot('book');

  await getButton(page, 'Mark read').click();
  await expect(getButton(page, 'Add to Read')).toBeVisible();
  await saveScreenshot('mark-read');

  await page.getByRole('radiogroup', { name: 'Rating', exact: true }).getByLabel('4 stars').click();
  await page.getByRole('switch', { name: 'Loved it' }).click();
  await getButton(page, 'Finish date, Choose a date').click();
  await page.getByLabel('Finished on').fill('2024-09-28');
  await saveScreenshot('mark-read-filled');

  await getButton(page, 'Add to Read').click();
  await getButton(page, 'Save').click();
  await saveScreenshot('book-read');

  await getButton(page, 'Read').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await saveScreenshot('mark-read-edit');
});

test('a dismissed series volume and its author', async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await openBook(page, 'The Tombs of Atuan');
  await waitForSimilarBooks(page);
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await saveScreenshot('book-dismissed');

  await page.getByRole('link', { name: 'Books by Ursula K. Le Guin' }).click();
  await expect(getButton(page, /^The Dispossessed by/)).toBeVisible();
  await saveScreenshot('author-search');
});

test('an unrated book with long text', async ({ page, saveScreenshot }) => {
  await page.route('**/api/books/the-rediscovery-of-america-blackhawk', async (route) => {
    const book = (await (await route.fetch()).json()) as Book;
    await route.fulfill({
      json: {
        ...book,
        title: `${book.title}: Native Peoples and the Unmaking of U.S. History`,
        authors: [...book.authors, 'Maximiliana Featherstonehaugh de la Cruz'],
        description: Array(4).fill(book.description).join('\n\n'),
      },
    });
  });
  await openAppAsReader(page);
  await openBook(page, 'The Rediscovery of America');
  await expect(getButton(page, 'Show more')).toBeVisible();
  await saveScreenshot('book-long-text');
});

test('a book offline', async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await openBook(page, 'Rebecca');
  await waitForSimilarBooks(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').last()).toContainText('offline');
  await saveScreenshot('book-offline');
});

test('a book while loading and failing', async ({ page, saveScreenshot }) => {
  await page.route('**/api/books/piranesi-clarke', () => undefined);
  await page.goto('/books/piranesi-clarke');
  await expect(page.getByRole('progressbar', { name: 'Loading book' })).toBeVisible();
  await saveScreenshot('book-loading');

  await page.route('**/api/books/piranesi-clarke', (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await expect(page.getByText("Couldn't load this book — retry")).toBeVisible();
  await saveScreenshot('book-error');
});

test('search as a guest', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  await getButton(page, 'Browse books as a guest').click();
  await expect(getSearchField(page)).toBeVisible();
  await saveScreenshot('search-guest');
});

test('search', async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await searchBooks(page, '');
  await saveScreenshot('search');

  await page.getByRole('radio', { name: 'Author' }).click();
  await getSearchField(page).fill('le guin');
  await getButton(page, 'Add The Dispossessed to Read').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await saveScreenshot('search-results');

  await getButton(page, 'Undo').click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await getSearchField(page).fill('The Orchard Ledger');
  await getSearchField(page).press('Enter');
  await expect(page.getByText('No title matches “The Orchard Ledger”.')).toBeVisible();
  await saveScreenshot('search-empty');

  await getSearchField(page).fill('a');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await saveScreenshot('search-recent');
});

test('search while loading, failing and offline', async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await page.route(SEARCH_ROUTE, () => undefined);
  await searchBooks(page, 'night');
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
  await saveScreenshot('search-loading');

  await page.route(SEARCH_ROUTE, (route) => route.fulfill(SERVER_ERROR));
  await getSearchField(page).fill('nights');
  await expect(page.getByText("Couldn't search")).toBeVisible();
  await saveScreenshot('search-error');

  await page.context().setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await saveScreenshot('search-offline');
});

test("a reader's own book", async ({ page, saveScreenshot }) => {
  await openAppAsReader(page);
  await searchBooks(page, 'The Orchard Ledger');
  await getButton(page, 'Add it yourself').click();
  await expect(getButton(page, 'Add book')).toBeVisible();
  await saveScreenshot('add-book');

  await getButton(page, 'Add book').click();
  await expect(page.getByText("Enter the author's name.")).toBeVisible();
  await saveScreenshot('add-book-invalid');

  await page.route('**/api/books', (route) => route.fulfill(SERVER_ERROR), { times: 1 });
  await page.getByRole('textbox', { name: 'Author' }).fill('Mara Quill');
  await getButton(page, 'Add book').click();
  await expect(page.getByText('Something went wrong. Try again.')).toBeVisible();
  await saveScreenshot('add-book-error');

  await getButton(page, 'Add book').click();
  await getButton(page, /^The Orchard Ledger by/).click();
  await expect(getButton(page, 'Find a copy')).toBeVisible();
  await saveScreenshot('book-own');
});
