import { useState, type ReactElement } from 'react';

import { useProfile } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast/toastStore';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { hasRecentLinkVerification } from '@/features/auth/hasRecentLinkVerification';
import { PasswordForm } from '@/features/auth/PasswordForm';
import { PasswordLinkStep } from '@/features/auth/PasswordLinkStep';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function PasswordScreen({ route }: RootScreenProps<'Password'>): ReactElement | null {
  // Saving changes the profile while this screen is still closing.
  const [profile] = useState(useProfile());
  const [isLinkVerified] = useState(hasRecentLinkVerification);
  const [needsLink, setNeedsLink] = useState(!isLinkVerified && !profile?.has_password);
  const isOffer = route.params?.isOffer ?? false;
  const close = useCloseRoute();

  function handleSaved(): void {
    close();
    showToast({ message: 'Password saved' });
  }

  if (!profile) return null;
  if (needsLink) return <PasswordLinkStep email={profile.email} onBack={close} />;
  return (
    <AuthLayout
      title={profile.has_password ? 'Pick a new password.' : 'Add a password.'}
      message={
        profile.has_password
          ? 'Your other devices will be signed out.'
          : 'Skip the inbox next time. Email links will keep working too.'
      }
      onBack={isOffer ? undefined : close}
    >
      <PasswordForm
        needsCurrentPassword={!isLinkVerified}
        onSaved={handleSaved}
        onVerificationExpired={() => setNeedsLink(true)}
      />
      {isOffer && <Button size="large" variant="secondary" label="Not now" onPress={close} />}
      {!isLinkVerified && (
        <Button variant="ghost" label="Forgot your password?" onPress={() => setNeedsLink(true)} />
      )}
    </AuthLayout>
  );
}
