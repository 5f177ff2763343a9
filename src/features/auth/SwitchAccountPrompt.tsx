import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, type ReactElement } from 'react';

import type { SignInResult } from '@/api/generated/schema';
import { getSession } from '@/auth/sessionStore';
import { revokeSession, startLinkSession } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { UnsentWritesWarning } from './UnsentWritesWarning';

interface SwitchAccountPromptProps {
  session: SignInResult;
  currentEmail: string;
}

export function SwitchAccountPrompt({
  session,
  currentEmail,
}: SwitchAccountPromptProps): ReactElement {
  const navigation = useNavigation();

  // Covers the system's back button and gesture as well as the button below.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (getSession()?.token !== session.token) revokeSession(session);
      }),
    [navigation, session],
  );

  return (
    <EmptyState
      icon={ArrowLeftRight}
      title="Switch accounts?"
      message={`This link is for ${session.profile.email}. You're signed in as ${currentEmail}.`}
    >
      <UnsentWritesWarning />
      <Button label="Switch account" onPress={() => startLinkSession(session)} />
      <Button variant="ghost" label="Stay signed in" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
