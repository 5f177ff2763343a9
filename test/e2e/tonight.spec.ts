import { expect } from '@playwright/test';

import { restartWithoutApi, waitUntilStored } from './support/appShell';
import { getButton } from './support/bookScreens';
import { test } from './support/fixtures';
import {
  fetchActiveSet,
  getNewSetButton,
  getSetCards,
  getSetTitles,
  openWithSet,
} from './support/tonightScreens';

test('three cards and New set fit the screen without scrolling', async ({ page }) => {
  await openWithSet(page);

  await expect(getNewSetButton(page)).toBeInViewport({ ratio: 1 });
});

test('replacing a card does not move the other two', async ({ page }) => {
  const { titles } = await openWithSet(page);
  const lastCard = getSetCards(page).last();
  const expectedBox = await lastCard.boundingBox();

  await getButton(page, `Dismiss ${titles[0]}`).click();

  expect(await lastCard.boundingBox()).toEqual(expectedBox);
  await expect(getSetTitles(page)).toHaveCount(3);
  expect(await lastCard.boundingBox()).toEqual(expectedBox);
});

test('a card dismissed offline stays pending across a restart and fills on reconnecting', async ({
  page,
  context,
}) => {
  const { reader, titles } = await openWithSet(page);
  await waitUntilStored(page, /remaining_set_count/);
  await context.setOffline(true);
  await getButton(page, `Dismiss ${titles[1]}`).click();
  await waitUntilStored(page, /queuesByProfileId\W+[\da-f-]{36}/);

  await restartWithoutApi(page);
  await expect(page.getByText('New pick on its way')).toBeVisible();
  await page.unroute('**/api/**');

  await expect(getSetTitles(page)).toHaveCount(3);
  const active = await fetchActiveSet(reader);
  await expect(getSetTitles(page)).toHaveText([titles[0]!, active.titles[1]!, titles[2]!]);
  expect(active.titles).not.toContain(titles[1]);
});
