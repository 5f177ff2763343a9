import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, type ReactElement } from 'react';

import type { SignInResult } from '@/api/generated/schema';
import { getSession } from '@/auth/sessionStore';
import { revokeSession, startLinkSession } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';

import { AuthLayout } from './AuthLayout';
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
    <AuthLayout title="Switch accounts?" message="This link belongs to another account.">
      <SettingsGroup>
        <SettingsRow icon={UserRound} label="Signed in now" description={currentEmail} />
        <SettingsRow icon={Link} label="This link" description={session.profile.email} />
      </SettingsGroup>
      <UnsentWritesWarning />
      <Button size="large" label="Switch account" onPress={() => startLinkSession(session)} />
      <Button
        size="large"
        variant="secondary"
        label="Stay signed in"
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
