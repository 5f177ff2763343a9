import { expect } from '@playwright/test';

import { getButton } from './support/bookScreens';
import { test } from './support/fixtures';
import { createEmailAddress, fetchRecords, type Reader } from './support/readers';
import { requestLink } from './support/signIn';
import {
  answerCards,
  dragTopCard,
  FIVE_ANSWERS,
  getBurstTitle,
  getSetCards,
  getSetTitles,
  openBurst,
  startBurst,
} from './support/tonightScreens';

/** "kind: title" for history, and the title otherwise. Oldest first. */
async function listRecords(reader: Reader, list: 'history' | 'dismissed') {
  return (await fetchRecords(reader, list))
    .map(({ kind, book }) => (kind ? `${kind}: ${book.title}` : book.title))
    .reverse();
}

test('a new reader signs up by email, answers five cards and gets three books with reasons', async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.goto('/');
  const { url } = await requestLink(page, email);
  await page.goto(url);
  await getButton(page, 'Not now').click();

  const answeredTitles = await answerCards(page, FIVE_ANSWERS);
  await getButton(page, 'Finish').click();

  await expect(getSetTitles(page)).toHaveCount(3);
  await expect(getSetCards(page)).toContainText([
    /Because you (loved|read) \S|More from \S/,
    /A much-read \S/,
    /Won the \S/,
  ]);
  const titles = await getSetTitles(page).allInnerTexts();
  expect(new Set([...answeredTitles, ...titles]).size).toBe(8);
});

test('a drag in each direction shows its label and gives its answer', async ({ page }) => {
  const reader = await startBurst(page);
  const titles: string[] = [];

  for (const [label, offset] of [
    ['Read', { x: 150, y: 0 }],
    ['Loved', { x: 0, y: -150 }],
    ['Skip', { x: 0, y: 150 }],
    ['Not for me', { x: -150, y: 0 }],
  ] as const) {
    titles.push(await getBurstTitle(page).innerText());
    await dragTopCard(page, offset);
    const overlay = page.getByTestId('burst-top-card').getByText(label, { exact: true });
    await expect(overlay.locator('../..')).toHaveCSS('opacity', '1');
    await page.mouse.up();
    await expect(page.getByText(`${titles.length + 1} of 20`)).toBeVisible();
  }

  await expect.poll(() => listRecords(reader, 'dismissed')).toEqual([titles[3]]);
  expect(await listRecords(reader, 'history')).toEqual([
    `read: ${titles[0]}`,
    `loved: ${titles[1]}`,
  ]);
});

test('Undo returns a swiped card to the top and deletes its record', async ({ page }) => {
  const reader = await startBurst(page);
  const title = await getBurstTitle(page).innerText();
  const card = page.getByTestId('burst-top-card');
  const expectedBox = await card.boundingBox();
  await dragTopCard(page, { x: 150, y: 0 });
  await page.mouse.up();
  await expect.poll(() => listRecords(reader, 'history')).toEqual([`read: ${title}`]);

  await getButton(page, 'Undo last card').click();

  await expect(getBurstTitle(page)).toHaveText(title);
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  await expect.poll(() => listRecords(reader, 'history')).toEqual([]);
});

test('a session of twenty cards repeats none, and the next has none of them', async ({ page }) => {
  await startBurst(page);

  const titles = await answerCards(page, Array<string[]>(10).fill(['Skip', 'Read']).flat());
  await getButton(page, "See tonight's books").click();
  await openBurst(page);
  const nextTitles = await answerCards(page, ['Skip', 'Skip', 'Skip']);

  expect(new Set([...titles, ...nextTitles]).size).toBe(23);
});
