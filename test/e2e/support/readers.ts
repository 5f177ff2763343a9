import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { components } from '@/api/generated/schema';

import { createApiClient } from './apiClient';
import { receiveSignInLink } from './mailbox';

type Schemas = components['schemas'];

export type Reader = Awaited<ReturnType<typeof createReader>>;

export function createEmailAddress() {
  return `reader-${randomBytes(4).toString('hex')}@example.com`;
}

async function requestLinkToken(email: string) {
  const link = await receiveSignInLink(email, () =>
    createApiClient().post('/auth/magic-link', { email }),
  );
  return link.token;
}

/** Creates an account through the API. `api` sends requests as that reader. */
export async function createReader({ lovedBookCount = 0, email = createEmailAddress() } = {}) {
  const { data: session } = await createApiClient().post<Schemas['SignInResult']>('/auth/verify', {
    token: await requestLinkToken(email),
  });
  const api = createApiClient(session.token);

  if (lovedBookCount > 0) {
    const { data: cards } = await api.get<{ items: { id: string }[] }>('/burst?category=fiction');
    for (const book of cards.items.slice(0, lovedBookCount)) {
      await api.put(`/history/${book.id}`, { kind: 'loved', source: 'burst' });
    }
  }
  return { email, profile: session.profile, session, api };
}

/** Newest first. */
export async function fetchRecords(reader: Reader, list: 'history' | 'saved' | 'dismissed') {
  type Item = Schemas['RecordItem'] & Partial<Schemas['HistoryEntry']>;
  return (await reader.api.get<{ items: Item[] }>(`/${list}`)).data.items;
}

/** Opens the app as a reader who signed in earlier. A later sign-out survives a reload. */
export async function openApp(page: Page, { session }: Reader) {
  await page.addInitScript(
    (stored) => {
      if (!localStorage.getItem('tercet.session')) localStorage.setItem('tercet.session', stored);
    },
    JSON.stringify({ state: { session }, version: 0 }),
  );
  await page.goto('/');
}

/** Opens the app on a fresh sign-in link, as the page behind the emailed link does. */
export async function openSignInLink(page: Page, reader: Reader) {
  await page.goto(`/sign-in?token=${await requestLinkToken(reader.email)}`);
}
