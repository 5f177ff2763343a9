import type { ReactElement } from 'react';

import { useProfile } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast/toastStore';
import { PasswordSteps } from '@/features/auth/PasswordSteps';
import type { RootScreenProps } from '@/navigation/types';

export function PasswordScreen({ navigation, route }: RootScreenProps<'Password'>): ReactElement {
  const profile = useProfile();
  const close = (): void => navigation.goBack();

  function handleSaved(): void {
    close();
    showToast({ message: 'Password saved' });
  }

  return (
    <Screen>
      {route.params?.isOffer ? (
        <NavigationBar trailing={<Button variant="secondary" label="Not now" onPress={close} />} />
      ) : (
        <NavigationBar onBack={close} />
      )}
      {profile && <PasswordSteps profile={profile} onSaved={handleSaved} />}
    </Screen>
  );
}
