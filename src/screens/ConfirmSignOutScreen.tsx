import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { signOut } from '@/auth/signIn';
import { ConfirmationContent } from '@/components/ConfirmationContent';
import { UnsentWritesWarning } from '@/features/auth/UnsentWritesWarning';
import type { RootScreenProps } from '@/navigation/types';

export function ConfirmSignOutScreen({
  navigation,
}: RootScreenProps<'ConfirmSignOut'>): ReactElement {
  return (
    <ConfirmationContent
      icon={LogOut}
      title="Sign out?"
      message="Your books and your taste stay in your account for next time."
      confirmLabel="Yes, sign out"
      onConfirm={signOut}
      onCancel={() => navigation.goBack()}
    >
      <UnsentWritesWarning />
    </ConfirmationContent>
  );
}
