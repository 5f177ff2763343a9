import { memo, useEffect, type ReactElement } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Book } from '@/api/generated/schema';
import { Cover } from '@/components/cover/Cover';
import { useBookRecords } from '@/offline/useLibrary';
import { createStyles } from '@/theme/createStyles';
import { durations, radii } from '@/theme/tokens';

import { BURST_ACTIONS, type BurstAction } from './burstActions';
import { SwipeLabel } from './SwipeLabel';
import { EXIT_DISTANCE, useCardMotion } from './useCardMotion';

export const STACK_CARD_COUNT = 3;

const DRAG_DEGREES_PER_POINT = 0.05;

// One value for each depth: the top card, the two behind it, and a card that is entering.
const DEPTHS = [0, 1, 2, STACK_CARD_COUNT];
const DEPTH_DEGREES = [0, -6, 5.5, 0];
const DEPTH_SHIFT_RATIOS = [0, -0.08, 0.09, 0];
const DEPTH_SCALES = [1, 0.91, 0.88, 0.8];
const DEPTH_SHADES = [0, 0.4, 0.5, 1];
const DEPTH_OPACITIES = [1, 1, 1, 0];

interface BurstCardProps {
  book: Book;
  width: number;
  /** 0 for the top card and for answered cards. */
  depth: number;
  /** Set once the card is answered or skipped. */
  action: BurstAction | null;
  onSwipe: (action: BurstAction, bookId: string) => void;
}

export const BurstCard = memo(function BurstCard({
  book,
  width,
  depth,
  action,
  onSwipe,
}: BurstCardProps): ReactElement {
  const styles = useStyles();
  const isTop = depth === 0 && !action;
  const canDismiss = !useBookRecords(book.id).history;
  const { offset, gesture } = useCardMotion({
    bookId: book.id,
    action,
    isTop,
    canDismiss,
    onSwipe,
  });
  const animatedDepth = useSharedValue(depth === 0 ? 0 : STACK_CARD_COUNT);

  useEffect(() => {
    animatedDepth.set(withTiming(depth, { duration: durations.normal }));
  }, [animatedDepth, depth]);

  const cardStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    const getDepthValue = (values: number[]): number =>
      interpolate(animatedDepth.get(), DEPTHS, values);
    const exitProgress = Math.max(Math.abs(x), Math.abs(y)) / EXIT_DISTANCE;
    return {
      opacity:
        getDepthValue(DEPTH_OPACITIES) * interpolate(exitProgress, [0.65, 1], [1, 0], 'clamp'),
      transform: [
        { translateX: x + width * getDepthValue(DEPTH_SHIFT_RATIOS) },
        { translateY: y },
        { rotate: `${x * DRAG_DEGREES_PER_POINT + getDepthValue(DEPTH_DEGREES)}deg` },
        { scale: getDepthValue(DEPTH_SCALES) },
      ],
    };
  });
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedDepth.get(), DEPTHS, DEPTH_SHADES),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden
        testID={isTop ? 'burst-top-card' : undefined}
        style={[styles.card, !isTop && styles.inert, cardStyle]}
      >
        <Cover book={book} width={width} hasShadow />
        <Animated.View style={[styles.shade, shadeStyle]} />
        {depth === 0 &&
          BURST_ACTIONS.filter((labelAction) => labelAction !== 'dismissed' || canDismiss).map(
            (labelAction) => <SwipeLabel key={labelAction} action={labelAction} offset={offset} />,
          )}
      </Animated.View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  shade: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.cover,
    backgroundColor: colors.background,
  },
}));
