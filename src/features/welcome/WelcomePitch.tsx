import type { ReactElement } from 'react';

import type { PendingAction } from '@/auth/pendingAction';
import { useSessionStore } from '@/auth/sessionStore';
import { Text } from '@/components/Text';

function describePendingAction({ book, change }: PendingAction): string {
  const title = `“${book.title}”`;
  if (change.list === 'history') return `mark ${title} as read`;
  return change.list === 'saved' ? `save ${title}` : `dismiss ${title}`;
}

export function WelcomePitch(): ReactElement {
  const pendingAction = useSessionStore((state) => state.pendingAction);
  return (
    <Text color="textSecondary">
      {pendingAction
        ? `Sign in to ${describePendingAction(pendingAction)}. New here? The link creates your account.`
        : 'One for your taste, one everyone is reading, and one that won the prizes.'}
    </Text>
  );
}
