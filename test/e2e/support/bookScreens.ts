import type { Page } from '@playwright/test';

import { openTab } from './appShell';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getSearchField(page: Page) {
  return page.getByRole('textbox', { name: 'Search books' });
}

export async function searchBooks(page: Page, text: string) {
  await openTab(page, 'Search');
  await getSearchField(page).fill(text);
}

/** Opens Book detail through a title search. */
export async function openBook(page: Page, title: string) {
  await searchBooks(page, title);
  await page
    .getByRole('button', { name: `${title} by ` })
    .first()
    .click();
}
