import type { AddBookValues } from './addBookSchema';

// A form sheet closes on a swipe without a prompt, so its input is kept for the next opening.
const draftsByKey = new Map<string, AddBookValues>();

export function getDraft(key: string): AddBookValues | undefined {
  return draftsByKey.get(key);
}

export function setDraft(key: string, values: AddBookValues): void {
  draftsByKey.set(key, values);
}

export function clearDrafts(): void {
  draftsByKey.clear();
}
