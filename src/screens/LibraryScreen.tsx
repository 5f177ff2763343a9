import type { ReactElement } from 'react';

import { useIsSignedIn } from '@/auth/sessionStore';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { GuestInvitation } from '@/features/auth/GuestInvitation';
import { LibraryTabs } from '@/features/library/LibraryTabs';

export function LibraryScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  if (isSignedIn) {
    return (
      <Screen>
        <LibraryTabs />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title="Library" label="Your books" />
      <ScreenScrollView>
        <GuestInvitation
          title="A home for your books"
          message="Sign in to save books for later and keep track of what you've read."
        />
      </ScreenScrollView>
    </Screen>
  );
}
