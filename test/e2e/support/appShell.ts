import { expect, type Page } from '@playwright/test';

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}

/** Waits until a value in the preview's IndexedDB storage matches `pattern`. */
export async function waitUntilStored(page: Page, pattern: RegExp) {
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toMatch(pattern);
}

/** The preview itself still loads, as an installed app would. */
export async function restartWithoutApi(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}
