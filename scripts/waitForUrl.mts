import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `url` until it answers with a 2xx status. Rejects when `signal` aborts. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
