import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ACTION_DIRECTIONS, getSwipeAction, type BurstAction } from './burstActions';

export const EXIT_DISTANCE = 520;

const EXIT_TIMING = { duration: 420, easing: Easing.inOut(Easing.quad) };
const RELEASE_TIMING = { duration: 320, easing: Easing.out(Easing.quad) };
const RETURN_SPRING = { duration: 320, dampingRatio: 0.8 };

interface CardMotionOptions {
  bookId: string;
  /** Moves the card off the stack. Null moves it back. */
  action: BurstAction | null;
  isTop: boolean;
  canDismiss: boolean;
  onSwipe: (action: BurstAction, bookId: string) => void;
}

interface CardMotion {
  offset: SharedValue<{ x: number; y: number }>;
  gesture: PanGesture;
}

function getTargetOffset(action: BurstAction | null): { x: number; y: number } {
  'worklet';
  const { x, y } = action ? ACTION_DIRECTIONS[action] : { x: 0, y: 0 };
  return { x: x * EXIT_DISTANCE, y: y * EXIT_DISTANCE };
}

export function useCardMotion({
  bookId,
  action,
  isTop,
  canDismiss,
  onSwipe,
}: CardMotionOptions): CardMotion {
  const offset = useSharedValue(getTargetOffset(action));
  // The action that `offset` is at or is moving to. A swipe sets it before React has rendered.
  const animatedAction = useSharedValue(action);

  useEffect(() => {
    if (animatedAction.get() === action) return;
    animatedAction.set(action);
    const target = getTargetOffset(action);
    offset.set(action ? withTiming(target, EXIT_TIMING) : withSpring(target, RETURN_SPRING));
  }, [action, animatedAction, offset]);

  const gesture = usePanGesture({
    testID: `burst-card-${bookId}`,
    enabled: isTop,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      if (!animatedAction.get()) offset.set({ x: translationX, y: translationY });
    },
    onDeactivate: (event) => {
      'worklet';
      // A button has answered the card during the drag.
      if (animatedAction.get()) return;
      const swipeAction = event.canceled ? null : getSwipeAction(event);
      if (!swipeAction || (swipeAction === 'dismissed' && !canDismiss)) {
        offset.set(withSpring(getTargetOffset(null), RETURN_SPRING));
        return;
      }
      animatedAction.set(swipeAction);
      offset.set(withTiming(getTargetOffset(swipeAction), RELEASE_TIMING));
      scheduleOnRN(onSwipe, swipeAction, bookId);
    },
  });

  return { offset, gesture };
}
