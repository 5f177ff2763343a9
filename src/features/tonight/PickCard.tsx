import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import Animated, { FadeInRight, LayoutAnimationConfig } from 'react-native-reanimated';

import type { SetItem, Slot } from '@/api/generated/schema';
import { useIsOnline } from '@/offline/connectivity';
import { useBookRecords } from '@/offline/useLibrary';
import { durations } from '@/theme/tokens';

import { PickContent } from './PickContent';
import { SlotFrame } from './SlotFrame';
import { SlotNotice, SlotSkeleton } from './SlotPlaceholder';
import { useExtendedPending } from './useExtendedPending';

const REPLACEMENT_ANIMATION = FadeInRight.duration(durations.normal);

/** A dismissed book leaves its slot pending until the server has sent the replacement. */
export const PickCard = memo(function PickCard({ item }: { item: SetItem }): ReactElement {
  const { slot, label, book } = item;
  const records = useBookRecords(book.id);
  const isPending = useExtendedPending(records.dismissed !== null);

  return (
    <SlotFrame
      slot={slot}
      accessibilityLabel={`${label}: ${isPending ? 'waiting for a new pick' : book.title}`}
    >
      <LayoutAnimationConfig skipEntering>
        {isPending ? (
          <PendingSlot slot={slot} />
        ) : (
          <Animated.View key={book.id} entering={REPLACEMENT_ANIMATION}>
            <PickContent item={item} records={records} />
          </Animated.View>
        )}
      </LayoutAnimationConfig>
    </SlotFrame>
  );
});

function PendingSlot({ slot }: { slot: Slot }): ReactElement {
  const isOnline = useIsOnline();
  if (isOnline) return <SlotSkeleton slot={slot} />;
  return (
    <SlotNotice
      slot={slot}
      icon={WifiOff}
      title="New pick on its way"
      message="It arrives when you reconnect."
    />
  );
}
