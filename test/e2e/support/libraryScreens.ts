import { expect, type Page } from '@playwright/test';

import { openTab } from './appShell';
import { openApp, type Reader } from './readers';

export async function openLibrary(page: Page, reader: Reader) {
  await openApp(page, reader);
  await openTab(page, 'Library');
}

export async function openImport(page: Page, reader: Reader) {
  await openLibrary(page, reader);
  await page.getByRole('button', { name: 'Add books' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
}

export function getBookRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title} by ` });
}

/** Drags a Library row until it rests open on its Remove button. */
export async function swipeLeft(page: Page, title: string) {
  const row = getBookRow(page, title);
  await row.hover();
  const { y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(width - 200, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: `Remove ${title}` })).toBeVisible();
  await expect.poll(async () => (await row.boundingBox())?.x).toBeCloseTo(-88, 0);
}
