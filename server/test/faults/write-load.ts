import { vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/api-process.js';
import type { TestReader } from '../support/test-server.js';

export const BOOK_ROWS = Array.from({ length: 400 }, (_, index) => ({ id: `book-${index}` }));

const CONNECTION_COUNT = 4;
const WRITES_BEFORE_FAULT = 20;

/** Saves books over several connections, causes a fault meanwhile, and stops at the failures. */
export async function saveBooksUntilFault({ api }: TestReader, causeFault: () => unknown) {
  const remainingIds = BOOK_ROWS.map(({ id }) => id);
  const acknowledgedIds: string[] = [];

  /** Resolves to the status of the failure, or to undefined if it got no response. */
  async function saveUntilFailure() {
    for (let bookId = remainingIds.pop(); bookId; bookId = remainingIds.pop()) {
      const response = await api.put(`/saved/${bookId}`).catch(() => undefined);
      if (response?.status !== 200) {
        return response?.status;
      }
      acknowledgedIds.push(bookId);
    }
    throw new Error('Every write succeeded before the fault took effect');
  }

  const failures = Promise.all(Array.from({ length: CONNECTION_COUNT }, saveUntilFailure));
  await vi.waitUntil(() => acknowledgedIds.length >= WRITES_BEFORE_FAULT, WAIT_OPTIONS);
  await causeFault();
  return { acknowledgedIds, failureStatuses: await failures };
}

/** Returns the saved ids, and how many saves the taste weights account for. */
export async function readSavedState(api: TestReader['api']) {
  const { body: page } = await api.get('/saved?limit=500').expect(200);
  const { body: taste } = await api.get('/taste').expect(200);
  return {
    savedIds: page.items.map(({ book_id }: { book_id: string }) => book_id) as string[],
    weightedSaveCount: taste.fiction.subjects[0].weight / 0.5,
  };
}
