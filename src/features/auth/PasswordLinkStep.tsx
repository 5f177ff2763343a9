import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useSendMagicLink } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { Text } from '@/components/Text';

import { AuthLayout } from './AuthLayout';
import { LinkSentMessage } from './LinkSentMessage';
import { LinkSentPanel } from './LinkSentPanel';

interface PasswordLinkStepProps {
  email: string;
  onBack: () => void;
}

/** Verifies a signed-in reader by link, in place of the current password. */
export function PasswordLinkStep({ email, onBack }: PasswordLinkStepProps): ReactElement {
  const sendLink = useSendMagicLink();
  const request = { email, isPasswordReset: true };

  if (sendLink.isSuccess) {
    return (
      <AuthLayout
        title="Check your inbox."
        message={<LinkSentMessage request={request} />}
        onBack={onBack}
      >
        <LinkSentPanel request={request} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Confirm it's you."
      message={
        <>
          We'll email a link to <Text variant="bodyMedium">{email}</Text>. Open it to choose your
          password.
        </>
      }
      onBack={onBack}
    >
      {sendLink.isError && <InlineAlert message={getErrorMessage(sendLink.error)} />}
      <Button
        size="large"
        label="Email me a link"
        isLoading={sendLink.isPending}
        onPress={() => sendLink.mutate(request)}
      />
    </AuthLayout>
  );
}
