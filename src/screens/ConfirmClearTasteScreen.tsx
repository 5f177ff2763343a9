import Eraser from 'lucide-react-native/icons/eraser';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useClearTaste } from '@/api/hooks/useTaste';
import { ConfirmationContent } from '@/components/ConfirmationContent';
import { InlineAlert } from '@/components/InlineAlert';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function ConfirmClearTasteScreen({
  navigation,
}: RootScreenProps<'ConfirmClearTaste'>): ReactElement {
  const closeSheet = useCloseRoute();
  const clearTaste = useClearTaste();

  if (clearTaste.isSuccess) {
    return (
      <ConfirmationContent
        icon={Zap}
        title="A fresh start"
        message="Your taste profile is clear. A quick Book Burst shows Tercet what you like now."
        confirmLabel="Start Book Burst"
        cancelLabel="Not now"
        onConfirm={() => navigation.replace('Burst')}
        onCancel={closeSheet}
      />
    );
  }

  return (
    <ConfirmationContent
      icon={Eraser}
      title="Clear your taste?"
      message="Tercet forgets what it has learned and starts over. Your Library stays as it is. This can't be undone."
      confirmLabel="Clear my taste"
      isDestructive
      isLoading={clearTaste.isPending}
      onConfirm={() => clearTaste.mutate()}
      onCancel={closeSheet}
    >
      {clearTaste.isError && <InlineAlert message={getErrorMessage(clearTaste.error)} />}
    </ConfirmationContent>
  );
}
