import { expect } from '@playwright/test';

import type { HistoryPage, RecommendationSet } from '@/api/generated/schema';

import { getButton, getSearchField, openBook, searchBooks } from './support/bookScreens';
import { test } from './support/fixtures';
import { readSharedText } from './support/platformControls';
import { createReader, openApp, type Reader } from './support/readers';

async function getHistory(reader: Reader) {
  return (await reader.api.get<HistoryPage>('/history')).data.items;
}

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

  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: 'Saved 1' }).click();
  await expect(page.getByRole('button', { name: `${title} by ` })).toBeVisible();
  await page.getByRole('tab', { name: 'Read 6' }).click();
  await expect(page.getByRole('button', { name: `${title} by ` })).toHaveAccessibleName(/4 stars/);

  await page.getByRole('tab', { name: 'Tonight' }).click();
  const response = page.waitForResponse(/\/sets\?/);
  await getButton(page, /^New set/).click();
  const { items } = (await (await response).json()) as RecommendationSet;
  expect(items).toHaveLength(3);
  expect(items.map(({ book }) => book.id)).not.toContain(id);
});

test('the sheet stores Loved and the finish date', async ({ page }) => {
  const reader = await createReader();
  await openApp(page, reader);
  await openBook(page, 'Piranesi');

  await getButton(page, 'Mark read').click();
  await page.getByRole('switch', { name: 'Loved it' }).click();
  await getButton(page, 'Finish date, Choose a date').click();
  await page.getByLabel('Finished on').fill('2024-09-28');
  await getButton(page, 'Add to Read').click();

  await expect(getButton(page, 'Finished Sep 28, 2024')).toBeVisible();
  await expect
    .poll(() => getHistory(reader))
    .toMatchObject([{ kind: 'loved', rating: null, finished_on: '2024-09-28', source: 'detail' }]);
});

test('one tap adds a result as read, also after an Undo', async ({ page }) => {
  const reader = await createReader();
  await openApp(page, reader);
  await searchBooks(page, 'Piranesi');

  await getButton(page, 'Add Piranesi to Read').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Add Piranesi to Read').click();

  await expect
    .poll(() => getHistory(reader))
    .toMatchObject([{ book_id: 'piranesi-clarke', source: 'search' }]);
});

test('scrolling to the end of the results loads the next page', async ({ page }) => {
  await openApp(page, await createReader());
  const pageNumbers = new Set<string | null>();
  page.on('request', (request) => pageNumbers.add(new URL(request.url()).searchParams.get('page')));
  await searchBooks(page, 'the');
  await getButton(page, / by /).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(pageNumbers).toContain('2');
  }).toPass();
});

test('Back from an author search returns to the book', async ({ page }) => {
  await openApp(page, await createReader());
  await openBook(page, 'The Dispossessed');

  await page.getByRole('link', { name: 'Books by Ursula K. Le Guin' }).click();
  await expect(getButton(page, /^A Wizard of Earthsea by/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'The Dispossessed' })).toBeVisible();
});

test('sharing a book gives its title, author and link', async ({ page }) => {
  await openApp(page, await createReader());
  await openBook(page, 'Piranesi');

  await getButton(page, 'Share').click();

  await expect
    .poll(() => readSharedText(page))
    .toBe(
      'Piranesi by Susanna Clarke https://search.worldcat.org/search?q=Piranesi+Susanna+Clarke',
    );
});

test('a book that the catalog lacks can be added and then found', async ({ page }) => {
  const reader = await createReader();
  await openApp(page, reader);
  await searchBooks(page, 'The Orchard Ledger');

  await getButton(page, 'Add it yourself').click();
  await page.getByRole('textbox', { name: 'Author' }).fill('Mara Quill');
  await getButton(page, 'Add book').click();

  await expect(getButton(page, 'The Orchard Ledger by Mara Quill, Read')).toBeVisible();
  await expect
    .poll(() => getHistory(reader))
    .toMatchObject([{ book: { title: 'The Orchard Ledger', owner_id: reader.profile.id } }]);
});
