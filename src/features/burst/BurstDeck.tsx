import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/offline/connectivity';
import { spacing } from '@/theme/tokens';

import { ActionButtons } from './ActionButtons';
import { CardCaption } from './CardCaption';
import { CardStack } from './CardStack';
import { ImportOffer } from './ImportOffer';
import type { Burst } from './useBurst';

/** The cards and their controls. Without cards it is the loading skeleton. */
export function BurstDeck({ burst }: { burst: Burst }): ReactElement {
  const { cards, results, applyAction } = burst;
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <>
      <CardStack cards={cards} results={results} onSwipe={applyAction} />
      <CardCaption book={cards[0]} />
      <ActionButtons book={cards[0]} onAction={applyAction} />
      <View style={[styles.footer, { marginBottom: bottom }]}>
        {isOnline ? (
          <ImportOffer size="small" />
        ) : (
          <OfflineBanner message="Offline. Answers will sync later." />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    justifyContent: 'center',
    minHeight: 56,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
