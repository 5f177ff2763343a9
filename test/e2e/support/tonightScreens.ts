import { expect, type Page } from '@playwright/test';

import type { ActiveSet, Category } from '@/api/generated/schema';

import { getButton } from './bookScreens';
import { createReader, openApp, type Reader } from './readers';

export const FIVE_ANSWERS = ['Loved', 'Read', 'Loved', 'Read', 'Loved'];

export function getNewSetButton(page: Page) {
  return page.getByRole('button', { name: /^New set/ });
}

export function getSetCards(page: Page) {
  return page.getByRole('group', { name: /^(Taste match|Popular|Acclaimed|Critically loved): / });
}

export function getSetTitles(page: Page) {
  return getSetCards(page).getByRole('heading');
}

export function getBurstTitle(page: Page) {
  return page.getByRole('group', { name: 'Current book' }).getByRole('heading');
}

export async function fetchActiveSet(reader: Reader, category: Category = 'fiction') {
  const { data } = await reader.api.get<ActiveSet>('/sets/active', { params: { category } });
  const items = data.set?.items ?? [];
  return { ...data, items, titles: items.map(({ book }) => book.title) };
}

export async function openBurst(page: Page) {
  await getButton(page, 'Book Burst').click();
  await expect(getBurstTitle(page)).toBeVisible();
}

/** Presses each button in turn, and returns the titles of the cards that they answered. */
export async function answerCards(page: Page, labels: string[]) {
  const titles: string[] = [];
  for (const label of labels) {
    titles.push(await getBurstTitle(page).innerText());
    await getButton(page, label).click();
  }
  return titles;
}

/** Leaves the mouse button down. */
export async function dragTopCard(page: Page, offset: { x: number; y: number }) {
  const card = page.getByTestId('burst-top-card');
  // Waits until the card is at rest.
  await card.hover();
  const box = (await card.boundingBox())!;
  await page.mouse.down();
  const [x, y] = [box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y];
  await page.mouse.move(x, y, { steps: 12 });
}

export async function openWithSet(page: Page, setCount = 1) {
  const reader = await createReader({ lovedBookCount: 5 });
  for (let index = 0; index < setCount; index++) await reader.api.post('/sets?category=fiction');
  await openApp(page, reader);
  const { items, titles } = await fetchActiveSet(reader);
  await expect(getSetTitles(page)).toHaveText(titles);
  return { reader, items, titles };
}

export async function startBurst(page: Page) {
  const reader = await createReader();
  await openApp(page, reader);
  await openBurst(page);
  return reader;
}
