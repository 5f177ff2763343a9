import { expect, type Page } from '@playwright/test';

import type { ActiveSet, Book } from '@/api/generated/schema';

import { getButton } from './support/bookScreens';
import { test } from './support/fixtures';
import { createLiteraryReader } from './support/literaryReader';
import { createReader, openApp } from './support/readers';
import {
  answerCards,
  dragTopCard,
  fetchActiveSet,
  getSetTitles,
  openBurst,
} from './support/tonightScreens';

const ACTIVE_SET_URL = '**/api/sets/active?*';
const BURST_URL = '**/api/burst?*';
const SERVER_ERROR = { status: 503, json: { code: 'database_unavailable', message: '' } };
const NO_SET: ActiveSet = { set: null, remaining_set_count: 3, history_entry_count: 5 };

async function openTonight(page: Page, lovedBookCount = 5) {
  await openApp(page, await createReader({ lovedBookCount }));
}

test('Tonight with a set', async ({ page, context, saveScreenshot }) => {
  const reader = await createLiteraryReader();
  await openApp(page, reader);
  await expect(getButton(page, 'New set, 2 left today')).toBeVisible();
  await saveScreenshot('tonight');

  const { items, titles } = await fetchActiveSet(reader);
  await reader.api.put(`/saved/${items[1]!.book.id}`, {});
  await reader.api.put(`/history/${items[2]!.book.id}`, { kind: 'read', source: 'detail' });
  await page.reload();
  await expect(getButton(page, `Saved ${titles[1]}`)).toBeVisible();
  await saveScreenshot('tonight-saved-and-read');

  await context.setOffline(true);
  await getButton(page, `Dismiss ${titles[0]}`).click();
  await expect(page.getByText('New pick on its way')).toBeVisible();
  await saveScreenshot('tonight-offline-pending-slot');

  await page.getByRole('tab', { name: 'Non-fiction' }).click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await saveScreenshot('tonight-offline-no-set');
});

test('Tonight with long text and an empty slot', async ({ page, saveScreenshot }) => {
  const reader = await createReader({ lovedBookCount: 5 });
  await reader.api.post('/sets?category=nonfiction');
  const { set, items } = await fetchActiveSet(reader, 'nonfiction');
  const title = 'The Man Who Mistook His Wife for a Hat and Other Clinical Tales';
  const award = 'National Book Critics Circle Award for General Nonfiction';
  Object.assign(items[0]!.book, { title, authors: ['Oliver Sacks', 'Will Self', 'Atul Gawande'] });
  Object.assign(items[2]!.book, { title: 'Evicted', authors: ['Matthew Desmond'] });
  Object.assign(items[2]!, { reason: `Won the ${award}`, reason_emphasis: award });
  const json = { ...NO_SET, set: { ...set, items: [items[0], items[2]] } };
  await page.route(ACTIVE_SET_URL, (route) => route.fulfill({ json }));
  await openApp(page, reader);
  await expect(getSetTitles(page)).toHaveCount(2);
  await saveScreenshot('tonight-empty-slot');
});

for (const [name, lovedBookCount, heading] of [
  ['prompt', 0, 'What have you loved?'],
  ['prompt-started', 3, 'Almost there'],
] as const) {
  test(`Tonight ${name}`, async ({ page, saveScreenshot }) => {
    await openTonight(page, lovedBookCount);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await saveScreenshot(`tonight-${name}`);
  });
}

test('Tonight loading', async ({ page, saveScreenshot }) => {
  await page.route(ACTIVE_SET_URL, () => undefined);
  await openTonight(page);
  await expect(page.getByRole('progressbar', { name: 'Choosing your books' })).toBeVisible();
  await saveScreenshot('tonight-loading');
});

test('Tonight without a set', async ({ page, saveScreenshot }) => {
  await page.route(ACTIVE_SET_URL, (route) => route.fulfill(SERVER_ERROR));
  await openTonight(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('tonight-error');

  const json = { ...NO_SET, remaining_set_count: 0 };
  await page.route(ACTIVE_SET_URL, (route) => route.fulfill({ json }));
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'See Premium')).toBeVisible();
  await saveScreenshot('tonight-limit');

  await page.route(ACTIVE_SET_URL, (route) => route.fulfill({ json: NO_SET }));
  await page.route('**/api/sets?*', (route) =>
    route.fulfill({ status: 409, json: { code: 'not_enough_candidates', message: '' } }),
  );
  await page.getByRole('tab', { name: 'Non-fiction' }).click();
  await expect(getButton(page, 'Try fiction')).toBeVisible();
  await saveScreenshot('tonight-no-candidates');
});

test('Book Burst', async ({ page, context, saveScreenshot }) => {
  const reader = await createLiteraryReader();
  // A fixed deck, because the adaptive order depends on the timing of the responses.
  const { data: deck } = await reader.api.get<{ items: Book[] }>('/burst?category=fiction');
  const { data: picturedBook } = await reader.api.get<Book>('/books/the-night-circus-morgenstern');
  deck.items.splice(7, 0, picturedBook);
  await page.route(BURST_URL, (route) => route.fulfill({ json: deck }));
  await openApp(page, reader);
  await openBurst(page);
  await answerCards(page, ['Read', 'Not for me', 'Loved', 'Not for me', 'Loved', 'Read', 'Skip']);
  await expect(getButton(page, 'Finish')).toBeVisible();
  await saveScreenshot('burst');

  await dragTopCard(page, { x: 115, y: -10 });
  await saveScreenshot('burst-dragging');
  await page.mouse.up();

  await context.setOffline(true);
  await expect(page.getByText('Offline. Answers will sync later.')).toBeVisible();
  await saveScreenshot('burst-offline');

  await answerCards(page, Array<string>(12).fill('Skip'));
  await expect(getButton(page, "See tonight's books")).toBeVisible();
  await saveScreenshot('burst-complete');
});

test('Book Burst ending with too few books', async ({ page, saveScreenshot }) => {
  await openTonight(page, 0);
  await openBurst(page);
  await saveScreenshot('burst-start');

  await answerCards(page, ['Loved', 'Read', ...Array<string>(18).fill('Skip')]);
  await expect(getButton(page, 'Keep going')).toBeVisible();
  await saveScreenshot('burst-too-few');
});

test('Book Burst without cards', async ({ page, saveScreenshot }) => {
  await page.route(BURST_URL, () => undefined);
  await openTonight(page, 0);
  await getButton(page, 'Start Book Burst').click();
  await expect(page.getByRole('progressbar', { name: 'Loading books' })).toBeVisible();
  await saveScreenshot('burst-loading');

  await page.route(BURST_URL, (route) => route.fulfill(SERVER_ERROR));
  await page.getByRole('button', { name: /switch to/ }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('burst-error');

  await page.route(BURST_URL, (route) => route.fulfill({ json: { items: [] } }));
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Go to Tonight')).toBeVisible();
  await saveScreenshot('burst-no-cards');

  await page.route(BURST_URL, (route) => route.abort());
  await getButton(page, 'Try fiction').click();
  await expect(page.getByText('New cards arrive when you reconnect.')).toBeVisible();
  await saveScreenshot('burst-offline-no-cards');
});
