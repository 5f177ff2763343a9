import { noop, onlineManager } from '@tanstack/react-query';

import { isPermanentError } from '@/api/errors';
import type { BookSummary } from '@/api/generated/schema';
import { invalidateQueries } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { getSession, subscribeToSessionChange } from '@/auth/sessionStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';
import { createBackoffTimer } from '@/lib/createBackoffTimer';
import { createSerialRunner } from '@/lib/createSerialRunner';

import { subscribeToResume } from './connectivity';
import { getBookRecords } from './libraryStore';
import { LIST_NAMES, type Change, type LibraryWrite } from './libraryWrite';
import { sendWrite } from './serverLibrary';
import { getQueuedWrites, updateQueue } from './writeQueueStore';

type RejectionListener = (write: LibraryWrite, error: unknown) => void;

const runInOrder = createSerialRunner();
const retryTimer = createBackoffTimer();
let notifyRejection: RejectionListener = noop;
let lastChangeTime = 0;

/** Shows `change` at once and sends it when it can. Requires a session. */
export function enqueueWrite(book: BookSummary, change: Change): void {
  const session = getSession();
  if (!session) throw new Error(`enqueueWrite requires a session (book ${book.id})`);
  const write = { book, change, changed_at: createChangeTime(book.id) };
  updateQueue(session.profile.id, (writes) => [...writes, write]);
  syncInBackground();
}

/** Resolves once the queue is empty. Rejects with the error of a write that must be retried. */
export async function flushWrites(): Promise<void> {
  if (getQueuedWrites().length > 0) await runInOrder(sendQueuedWrites);
}

/** Later than every earlier write and the records on screen, even if the clock is behind them. */
function createChangeTime(bookId: string): string {
  const records = getBookRecords(bookId);
  const earlierTimes = [getQueuedWrites().at(-1), ...LIST_NAMES.map((list) => records[list])].map(
    (earlier) => (earlier ? Date.parse(earlier.changed_at) : 0),
  );
  lastChangeTime = Math.max(Date.now(), Math.max(lastChangeTime, ...earlierTimes) + 1);
  return new Date(lastChangeTime).toISOString();
}

async function sendQueuedWrites(): Promise<void> {
  let hasSent = false;
  try {
    while (await sendNextWrite()) {
      hasSent = true;
      retryTimer.reset();
    }
  } catch (error) {
    retryTimer.schedule(syncInBackground);
    throw error;
  } finally {
    if (hasSent) invalidateQueries(queryKeys.activeSets, queryKeys.taste);
  }
}

/** Resolves to false if the queue is empty. */
async function sendNextWrite(): Promise<boolean> {
  // No await lies between here and `request`, so the write and the token belong to one profile.
  const session = getSession();
  const [write] = getQueuedWrites();
  if (!session || !write) return false;
  try {
    await sendWrite(write);
  } catch (error) {
    if (!isPermanentError(error) || getSession()?.token !== session.token) throw error;
    notifyRejection(write, error);
  }
  updateQueue(session.profile.id, (writes) =>
    writes.filter(({ changed_at }) => changed_at !== write.changed_at),
  );
  return true;
}

function syncInBackground(): void {
  runInOrder(async () => {
    if (onlineManager.isOnline() && !retryTimer.isScheduled()) await sendQueuedWrites();
  }).catch(noop);
}

function syncWithoutDelay(): void {
  retryTimer.reset();
  syncInBackground();
}

/** `onRejection` receives each write that the server refused, which is then dropped. */
export function startWriteSync(onRejection: RejectionListener): Cleanup {
  notifyRejection = onRejection;
  syncWithoutDelay();
  return combineCleanups(
    subscribeToSessionChange(syncWithoutDelay),
    subscribeToResume(syncWithoutDelay),
    retryTimer.reset,
  );
}
