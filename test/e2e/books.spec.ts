import { expect } from '@playwright/test';

import { getButton, openBook, searchBooks } from './support/bookScreens';
import { test } from './support/fixtures';
import { readSharedText } from './support/platformControls';
import { createReader, fetchRecords, openApp } from './support/readers';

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
    .poll(() => fetchRecords(reader, 'history'))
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
    .poll(() => fetchRecords(reader, 'history'))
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
    .poll(() => fetchRecords(reader, 'history'))
    .toMatchObject([{ book: { title: 'The Orchard Ledger', owner_id: reader.profile.id } }]);
});
