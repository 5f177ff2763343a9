import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

import { useTimedValue } from '../useTimedValue';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Not interactive: the enclosing row has the switch role and is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const offset = useTimedValue(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  on: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
