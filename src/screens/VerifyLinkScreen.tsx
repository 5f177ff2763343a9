import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SignInProgress } from '@/features/auth/SignInProgress';
import { SwitchAccountPrompt } from '@/features/auth/SwitchAccountPrompt';
import { useLinkSignIn } from '@/features/auth/useLinkSignIn';
import type { RootScreenProps } from '@/navigation/types';

export function VerifyLinkScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyLink'>): ReactElement {
  const signIn = useLinkSignIn(route.params?.token ?? '');
  return (
    <Screen hasTopInset>
      <ScreenScrollView>
        {signIn.status === 'verifying' && <SignInProgress />}
        {signIn.status === 'conflict' && (
          <SwitchAccountPrompt session={signIn.session} currentEmail={signIn.currentEmail} />
        )}
        {signIn.status === 'failed' && (
          <EmptyState
            icon={Link2Off}
            tone="warning"
            title="That link didn't work"
            message={`${signIn.message} You're still signed in.`}
            action={{ label: 'Continue', onPress: () => navigation.goBack() }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
