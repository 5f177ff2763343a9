import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  continueAsGuest,
  isSignedIn,
  setPendingAction,
  useSessionStore,
} from '@/auth/sessionStore';
import type { LinkRequest } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { NAVIGATION_BAR_HEIGHT, NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { FormLayout } from '@/features/auth/FormLayout';
import { LinkSentMessage } from '@/features/auth/LinkSentMessage';
import { LinkSentPanel } from '@/features/auth/LinkSentPanel';
import { SignInForm } from '@/features/welcome/SignInForm';
import { StatusBarScrim } from '@/features/welcome/StatusBarScrim';
import { useAndroidBack } from '@/features/welcome/useAndroidBack';
import { WelcomeHero } from '@/features/welcome/WelcomeHero';
import { WelcomePitch } from '@/features/welcome/WelcomePitch';
import type { RootScreenProps } from '@/navigation/types';

export function WelcomeScreen({ navigation, route }: RootScreenProps<'Welcome'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [isGuest] = useState(() => useSessionStore.getState().isGuest);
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
    if (isGuest) navigation.goBack();
    else navigation.replace('Tabs');
  }

  return (
    <Screen>
      <FormLayout
        overlayHeight={top + (isGuest ? NAVIGATION_BAR_HEIGHT : 0)}
        intro={
          <WelcomeHero
            title={sentRequest ? 'Check your inbox.' : 'Three books.\nOne is your next.'}
          >
            {sentRequest ? <LinkSentMessage request={sentRequest} /> : <WelcomePitch />}
          </WelcomeHero>
        }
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
      </FormLayout>
      <StatusBarScrim />
      {isGuest && <NavigationBar isOverlay onBack={() => navigation.goBack()} />}
    </Screen>
  );
}
