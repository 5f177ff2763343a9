import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { SignInProgress } from '@/features/auth/SignInProgress';
import { SwitchAccountPrompt } from '@/features/auth/SwitchAccountPrompt';
import { useLinkSignIn } from '@/features/auth/useLinkSignIn';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function VerifyLinkScreen({ route }: RootScreenProps<'VerifyLink'>): ReactElement {
  const closeRoute = useCloseRoute();
  const signIn = useLinkSignIn(route.params?.token ?? '');
  switch (signIn.status) {
    case 'verifying':
      return <SignInProgress />;
    case 'conflict':
      return <SwitchAccountPrompt session={signIn.session} currentEmail={signIn.currentEmail} />;
    case 'failed':
      return (
        <AuthLayout title="That link didn't work." message="You're still signed in.">
          <InlineAlert message={signIn.message} />
          <Button size="large" label="Continue" onPress={closeRoute} />
        </AuthLayout>
      );
  }
}
