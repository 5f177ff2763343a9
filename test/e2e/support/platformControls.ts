import type { Page } from '@playwright/test';

import type { BillingOutcome, FakeBilling } from '../../../dev/fakeBilling';

declare const fakeBilling: FakeBilling;

/** Selects the fake store's answer until the page reloads. */
export async function setBillingOutcome(page: Page, outcome: BillingOutcome) {
  await page.evaluate((value) => fakeBilling.setOutcome(value), outcome);
}

/** Leaves the store's price request unanswered until the page reloads. */
export async function stallProductRequest(page: Page) {
  await page.evaluate(() => {
    fakeBilling.getProduct = () => new Promise(() => undefined);
  });
}

/** The preview shares text by copying it to the clipboard. */
export function readSharedText(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
