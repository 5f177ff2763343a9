import type { BookRecords, BookSummary, EventName } from '@/api/generated/schema';
import { findSetItem, getActiveSet, updateActiveSet } from '@/api/hooks/useActiveSet';
import { getSession } from '@/auth/sessionStore';
import { showToast } from '@/components/toast/toastStore';
import { trackEvent } from '@/features/analytics/analytics';
import { SLOTS } from '@/features/sets/slots';
import { getBookRecords } from '@/offline/libraryStore';
import { LIST_NAMES, type Change, type ListName } from '@/offline/libraryWrite';
import { enqueueWrite } from '@/offline/writeSync';

export type Undo = () => void;

const EVENT_NAMES: Record<ListName, EventName> = {
  history: 'book_marked_read',
  saved: 'book_saved',
  dismissed: 'book_dismissed',
};

export const LIST_LABELS: Record<ListName, string> = {
  history: 'Read',
  saved: 'Saved',
  dismissed: 'Dismissed',
};

/** Applies `change` without a toast. The result restores every record that the change altered. */
function changeRecords(book: BookSummary, change: Change): Undo {
  const profileId = getSession()?.profile.id;
  const shown = findSetItem(book.id);
  const before = getBookRecords(book.id);
  enqueueWrite(book, change);
  const after = getBookRecords(book.id);
  if (change.action === 'put' && !before[change.list]) trackEvent(EVENT_NAMES[change.list]);

  return () => {
    if (getSession()?.profile.id !== profileId) return;
    const changedLists = LIST_NAMES.filter((list) => before[list] !== after[list]);
    // Deletions go first: only DELETE /dismissed returns the book to its slot on the server.
    const deletions = changedLists.filter((list) => !before[list]);
    const restorations = changedLists.filter((list) => before[list]);
    for (const list of [...deletions, ...restorations]) {
      enqueueWrite(book, createRestoringChange(list, before));
    }
    if (shown && deletions.includes('dismissed')) restoreSetItem(shown);
  };
}

/** Applies `change`, and offers Undo for a removal, a dismissal or an addition from Search. */
export function changeRecordsWithToast(book: BookSummary, change: Change): void {
  const wasRead = getBookRecords(book.id).history !== null;
  const action = { label: 'Undo', onPress: changeRecords(book, change) };
  if (change.action === 'delete') {
    showToast({ message: `Removed “${book.title}” from ${LIST_LABELS[change.list]}`, action });
  } else if (change.list === 'dismissed') {
    showToast({ message: `Dismissed “${book.title}”`, action });
  } else if (change.list === 'history' && change.source === 'search' && !wasRead) {
    showToast({ message: `Added “${book.title}” to Read`, action });
  }
}

export function answerBurstCard(book: BookSummary, answer: 'loved' | 'read' | 'dismissed'): Undo {
  if (answer === 'dismissed') return changeRecords(book, { action: 'put', list: 'dismissed' });
  const kind = answer === 'loved' ? answer : undefined;
  return changeRecords(book, { action: 'put', list: 'history', source: 'burst', kind });
}

function createRestoringChange(list: ListName, records: BookRecords): Change {
  if (list === 'history' && records.history) {
    const { created_at, kind, source, rating, finished_on } = records.history;
    return { action: 'put', list, created_at, kind, source, rating, finished_on };
  }
  if (list !== 'history' && records[list]) {
    return { action: 'put', list, created_at: records[list].created_at };
  }
  return { action: 'delete', list };
}

function restoreSetItem({ set, item }: NonNullable<ReturnType<typeof findSetItem>>): void {
  const current = getActiveSet(set.category);
  if (current?.id !== set.id) return;
  const items = [...current.items.filter(({ slot }) => slot !== item.slot), item].sort(
    (a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot),
  );
  updateActiveSet(set.category, (active) => ({ ...active, set: { ...current, items } }));
}
