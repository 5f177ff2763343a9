import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

import { useTimedValue } from './useTimedValue';

interface ProgressBarProps {
  accessibilityLabel: string;
  value: number;
  max: number;
  /** Draws one segment per unit of `max`. */
  isSegmented?: boolean;
}

export function ProgressBar({
  accessibilityLabel,
  value,
  max,
  isSegmented = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fraction = useTimedValue(max > 0 ? Math.min(value / max, 1) : 0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={isSegmented ? styles.segments : styles.track}
    >
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.segment, index < value && styles.fill]} />
        ))
      ) : (
        <Animated.View style={[styles.fill, fillStyle]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  segments: { flexDirection: 'row', gap: 3, height: 4 },
  segment: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
