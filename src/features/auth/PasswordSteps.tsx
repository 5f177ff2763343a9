import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Profile } from '@/api/generated/schema';
import { useSessionStore } from '@/auth/sessionStore';
import { useSendMagicLink } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { Text } from '@/components/Text';

import { FormLayout } from './FormLayout';
import { LinkSentMessage } from './LinkSentMessage';
import { LinkSentPanel } from './LinkSentPanel';
import { PasswordForm } from './PasswordForm';
import { PasswordIntro } from './PasswordIntro';

/** For this long after a sign-in by link, the server does not ask for the current password. */
const LINK_VERIFICATION_WINDOW_MS = 15 * 60_000;

function hasRecentLinkVerification(): boolean {
  const { linkVerifiedAt } = useSessionStore.getState();
  return linkVerifiedAt !== null && Date.now() - linkVerifiedAt < LINK_VERIFICATION_WINDOW_MS;
}

interface PasswordStepsProps {
  profile: Profile;
  onSaved: () => void;
}

export function PasswordSteps({ profile, onSaved }: PasswordStepsProps): ReactElement {
  // Saving changes the profile while the screen is still closing.
  const [hasPassword] = useState(profile.has_password);
  const [step, setStep] = useState<'choose' | 'change' | 'verify'>(() => {
    if (hasRecentLinkVerification()) return 'choose';
    return hasPassword ? 'change' : 'verify';
  });
  const sendLink = useSendMagicLink();
  const request = { email: profile.email, isPasswordReset: true };

  if (sendLink.isSuccess) {
    return (
      <FormLayout
        intro={
          <PasswordIntro icon={MailCheck} title="Check your inbox">
            <LinkSentMessage request={request} />
          </PasswordIntro>
        }
      >
        <LinkSentPanel request={request} />
      </FormLayout>
    );
  }

  if (step === 'verify') {
    return (
      <FormLayout
        intro={
          <PasswordIntro icon={ShieldCheck} title="Confirm it's you">
            <Text color="textSecondary">
              We'll email a link to <Text variant="bodyMedium">{profile.email}</Text>. Open it to
              choose your password.
            </Text>
          </PasswordIntro>
        }
      >
        {sendLink.isError && <InlineAlert message={getErrorMessage(sendLink.error)} />}
        <Button
          size="large"
          label="Email me a link"
          isLoading={sendLink.isPending}
          onPress={() => sendLink.mutate(request)}
        />
      </FormLayout>
    );
  }

  return (
    <FormLayout
      intro={
        <PasswordIntro icon={KeyRound} title={hasPassword ? 'Change password' : 'Add a password'}>
          <Text color="textSecondary">
            {hasPassword
              ? 'Your other devices will be signed out.'
              : 'Skip the inbox next time. Email links will keep working too.'}
          </Text>
        </PasswordIntro>
      }
    >
      <PasswordForm
        needsCurrentPassword={step === 'change'}
        onSaved={onSaved}
        onVerificationExpired={() => setStep('verify')}
      />
      {step === 'change' && (
        <Button variant="ghost" label="Forgot your password?" onPress={() => setStep('verify')} />
      )}
    </FormLayout>
  );
}
