import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { signOut } from '@/auth/signIn';
import { ConfirmationContent } from '@/components/ConfirmationContent';
import { UnsentWritesWarning } from '@/features/auth/UnsentWritesWarning';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function ConfirmSignOutScreen(): ReactElement {
  const closeSheet = useCloseRoute();
  return (
    <ConfirmationContent
      icon={LogOut}
      title="Sign out?"
      message="Your books and your taste stay in your account for next time."
      confirmLabel="Yes, sign out"
      onConfirm={signOut}
      onCancel={closeSheet}
    >
      <UnsentWritesWarning />
    </ConfirmationContent>
  );
}
