import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Book } from '@/api/generated/schema';
import { COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme/tokens';

import type { BurstAction } from './burstActions';
import { BurstCard, STACK_CARD_COUNT } from './BurstCard';
import type { BurstResult } from './burstSession';

const MIN_CARD_WIDTH = 56;
const MAX_CARD_WIDTH = 280;
const MAX_CARD_WIDTH_RATIO = 0.7;
/** Answered cards stay mounted to finish leaving during rapid taps, and to return on undo. */
const MOUNTED_RESULT_COUNT = 3;

interface CardStackProps {
  /** Empty while loading. */
  cards: Book[];
  results: BurstResult[];
  onSwipe: (action: BurstAction, bookId: string) => void;
}

export function CardStack({ cards, results, onSwipe }: CardStackProps): ReactElement {
  const [width, setWidth] = useState<number | null>(null);

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableWidth = Math.min(
      layout.width * MAX_CARD_WIDTH_RATIO,
      layout.height / COVER_HEIGHT_RATIO,
      MAX_CARD_WIDTH,
    );
    setWidth(Math.max(Math.floor(availableWidth), MIN_CARD_WIDTH));
  }

  // Later siblings draw on top.
  const layers = [
    ...results.slice(-MOUNTED_RESULT_COUNT).map(({ book, action }) => ({ book, action, depth: 0 })),
    ...cards.slice(0, STACK_CARD_COUNT).map((book, depth) => ({ book, action: null, depth })),
  ].reverse();

  return (
    <View testID="burst-stack" onLayout={updateWidth} style={styles.stack}>
      {width !== null && (
        <View style={{ width, height: width * COVER_HEIGHT_RATIO }}>
          {cards.length === 0 && (
            <Skeleton height="100%" radius={radii.cover} style={StyleSheet.absoluteFill} />
          )}
          {layers.map((layer) => (
            <BurstCard key={layer.book.id} {...layer} width={width} onSwipe={onSwipe} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    zIndex: 2,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
});
