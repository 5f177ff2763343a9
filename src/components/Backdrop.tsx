import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Gradient } from './Gradient';
import { useTimedValue } from './useTimedValue';

interface BackdropProps {
  color: string;
  opacity: number;
  isVisible: boolean;
}

/** A tint at the top of a screen. Sits behind the scroll view, so overscrolling reveals no edge. */
export function Backdrop({ color, opacity, isVisible }: BackdropProps): ReactElement {
  const visibility = useTimedValue(isVisible ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Gradient color={color} opacity={opacity} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: '56%' },
});
