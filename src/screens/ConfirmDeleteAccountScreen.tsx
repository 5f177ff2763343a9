import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useDeleteAccount } from '@/api/hooks/useAccount';
import { useProfile } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { ConfirmationContent } from '@/components/ConfirmationContent';
import { InlineAlert } from '@/components/InlineAlert';
import { openLink } from '@/components/openLink';
import { STORE } from '@/features/premium/storeLinks';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function ConfirmDeleteAccountScreen(): ReactElement {
  const closeSheet = useCloseRoute();
  const profile = useProfile();
  const deleteAccount = useDeleteAccount();

  return (
    <ConfirmationContent
      icon={Trash}
      title="Delete your account?"
      message="This erases your Library, ratings and taste on every device. It can't be undone."
      confirmLabel="Delete my account"
      isDestructive
      isLoading={deleteAccount.isPending}
      onConfirm={() => deleteAccount.mutate()}
      onCancel={closeSheet}
    >
      <InlineAlert
        tone="warning"
        message={`This doesn't end a Premium subscription. If you have one, cancel it in ${STORE.name} first.`}
      />
      {profile?.is_premium && (
        <Button
          variant="secondary"
          label="Manage subscription"
          onPress={() => openLink(STORE.subscriptionsUrl)}
        />
      )}
      {deleteAccount.isError && <InlineAlert message={getErrorMessage(deleteAccount.error)} />}
    </ConfirmationContent>
  );
}
