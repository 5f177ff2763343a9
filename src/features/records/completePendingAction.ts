import { noop } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { isSignedIn, setPendingAction, useSessionStore } from '@/auth/sessionStore';
import { showToast } from '@/components/toast/toastStore';
import { getBookRecords } from '@/offline/libraryStore';
import { libraryQuery } from '@/offline/serverLibrary';

import { changeRecordsWithToast } from './changeRecords';

/** Applies the change that the reader asked for as a guest, if there is one. */
export async function completePendingAction(): Promise<void> {
  if (!isSignedIn() || !useSessionStore.getState().pendingAction) return;
  // The account may already have records of this book.
  await queryClient.query(libraryQuery).catch(noop);

  // A sign-out in the meantime has cleared the action.
  const { pendingAction } = useSessionStore.getState();
  if (!isSignedIn() || !pendingAction) return;
  const { book, change } = pendingAction;
  setPendingAction(null);
  if (change.list === 'dismissed' && getBookRecords(book.id).history) {
    showToast({ message: `You've already read “${book.title}”` });
  } else {
    changeRecordsWithToast(book, change);
  }
}
