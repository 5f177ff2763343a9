import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { RecommendationSet, Slot } from '@/api/generated/schema';
import { useReplaceSlot } from '@/api/hooks/useActiveSet';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast/toastStore';
import { SLOT_LABELS } from '@/features/sets/slots';
import { useIsOnline } from '@/offline/connectivity';

import { SlotFrame } from './SlotFrame';
import { SlotNotice } from './SlotPlaceholder';

/** A slot for which the server had no candidate. */
export function EmptySlot({ setId, slot }: { setId: string; slot: Slot }): ReactElement {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useReplaceSlot();

  function reportResult(set: RecommendationSet | undefined, error: Error | null): void {
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } else if (!set?.items.some((item) => item.slot === slot)) {
      showToast({ message: 'Nothing new here yet.' });
    }
  }

  return (
    <SlotFrame slot={slot} accessibilityLabel={`${SLOT_LABELS[slot]}: no book`}>
      <SlotNotice
        slot={slot}
        icon={SearchX}
        title="No book left here"
        message="You've seen every book that fits."
      >
        <Button
          size="compact"
          variant="secondary"
          icon={RefreshCw}
          label="Look again"
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={() => mutate({ id: setId, slot }, { onSettled: reportResult })}
        />
      </SlotNotice>
    </SlotFrame>
  );
}
