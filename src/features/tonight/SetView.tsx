import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecommendationSet } from '@/api/generated/schema';
import { Button, BUTTON_HEIGHTS } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Skeleton } from '@/components/Skeleton';
import { SLOT_LABELS, SLOTS } from '@/features/sets/slots';
import { useIsOnline } from '@/offline/connectivity';
import { radii, spacing } from '@/theme/tokens';

import { EmptySlot } from './EmptySlot';
import { PickCard } from './PickCard';
import { SlotFrame } from './SlotFrame';
import { SlotSkeleton } from './SlotPlaceholder';
import { useExtendedPending } from './useExtendedPending';

interface SetViewProps {
  set: RecommendationSet;
  /** Null for a premium reader. */
  remainingSetCount: number | null;
  isGenerating: boolean;
  onNewSet: () => void;
}

export function SetView({
  set,
  remainingSetCount,
  isGenerating,
  onNewSet,
}: SetViewProps): ReactElement {
  const isOnline = useIsOnline();
  const isBusy = useExtendedPending(isGenerating);
  return (
    <View style={styles.set}>
      {!isOnline && <OfflineBanner message="You're offline. This is your latest set." />}
      {SLOTS.map((slot) => {
        const item = set.items.find((candidate) => candidate.slot === slot);
        return item ? (
          <PickCard key={slot} item={item} />
        ) : (
          <EmptySlot key={slot} setId={set.id} slot={slot} />
        );
      })}
      <Button
        icon={RefreshCw}
        label="New set"
        detail={remainingSetCount === null ? undefined : `${remainingSetCount} left today`}
        isDisabled={!isOnline}
        isLoading={isBusy}
        onPress={onNewSet}
      />
    </View>
  );
}

export function SetSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Choosing your books" style={styles.set}>
      {SLOTS.map((slot) => (
        <SlotFrame key={slot} slot={slot} accessibilityLabel={SLOT_LABELS[slot]}>
          <SlotSkeleton slot={slot} />
        </SlotFrame>
      ))}
      <Skeleton height={BUTTON_HEIGHTS.medium} radius={radii.button} />
    </View>
  );
}

const styles = StyleSheet.create({ set: { gap: spacing.sm } });
