import type { ReactElement } from 'react';

import type { LinkRequest } from '@/auth/signIn';
import { Text } from '@/components/Text';

export function LinkSentMessage({ request }: { request: LinkRequest }): ReactElement {
  const purpose = request.isPasswordReset ? 'choose a new password' : 'sign in';
  return (
    <>
      We sent a link to <Text variant="bodyMedium">{request.email}</Text>. Open it on this phone
      within 15 minutes to {purpose}.
    </>
  );
}
