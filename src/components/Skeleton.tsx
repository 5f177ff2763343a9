import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = 6, style }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.skeleton, { width, height, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({ skeleton: { backgroundColor: colors.track } }));
