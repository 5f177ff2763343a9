import type { PendingAction } from '@/auth/pendingAction';

export function formatPitch(pendingAction: PendingAction | null): string {
  if (!pendingAction) {
    return 'One for your taste, one everyone is reading, and one that won the prizes.';
  }
  const { book, change } = pendingAction;
  if (change.list === 'history') return `Sign in to mark “${book.title}” as read.`;
  return `Sign in to ${change.list === 'saved' ? 'save' : 'dismiss'} “${book.title}”.`;
}
