import { useEffect, useState, type ReactElement } from 'react';

import {
  continueAsGuest,
  isSignedIn,
  setPendingAction,
  useSessionStore,
} from '@/auth/sessionStore';
import type { LinkRequest } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { LinkSentMessage } from '@/features/auth/LinkSentMessage';
import { LinkSentPanel } from '@/features/auth/LinkSentPanel';
import { formatPitch } from '@/features/welcome/formatPitch';
import { SignInForm } from '@/features/welcome/SignInForm';
import { useAndroidBack } from '@/features/welcome/useAndroidBack';
import type { RootScreenProps } from '@/navigation/types';

export function WelcomeScreen({ navigation, route }: RootScreenProps<'Welcome'>): ReactElement {
  const pendingAction = useSessionStore((state) => state.pendingAction);
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [hasOpener] = useState(() => navigation.getState().routes[0]?.key !== route.key);
  const [sentRequest, setSentRequest] = useState<LinkRequest | null>(null);
  const [lastEmail, setLastEmail] = useState('');
  const linkError = route.params?.linkError;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isSignedIn()) setPendingAction(null);
      }),
    [navigation],
  );
  useAndroidBack(sentRequest && showForm);

  function clearLinkError(): void {
    navigation.setParams({ linkError: undefined });
  }

  function showForm(): void {
    clearLinkError();
    setSentRequest(null);
  }

  function showInboxStep(request: LinkRequest): void {
    setLastEmail(request.email);
    setSentRequest(request);
  }

  function browseAsGuest(): void {
    continueAsGuest();
    if (hasOpener) navigation.goBack();
    else navigation.replace('Tabs');
  }

  return (
    <AuthLayout
      title={sentRequest ? 'Check your inbox.' : 'Three books.\nOne is your next.'}
      message={sentRequest ? <LinkSentMessage request={sentRequest} /> : formatPitch(pendingAction)}
      onBack={hasOpener ? () => navigation.goBack() : undefined}
    >
      {linkError && <InlineAlert message={linkError} />}
      {hasExpired && !linkError && !sentRequest && (
        <InlineAlert tone="warning" message="Your session has ended. Sign in again." />
      )}
      {sentRequest ? (
        <>
          <LinkSentPanel request={sentRequest} onAttempt={clearLinkError} />
          <Button variant="ghost" label="Use a different address" onPress={showForm} />
        </>
      ) : (
        <SignInForm
          defaultEmail={lastEmail}
          onAttempt={clearLinkError}
          onLinkSent={showInboxStep}
          onBrowse={browseAsGuest}
        />
      )}
    </AuthLayout>
  );
}
