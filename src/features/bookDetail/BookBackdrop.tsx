import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getCoverPalette, type CoverBook } from '@/components/cover/coverDesign';
import { Gradient } from '@/components/Gradient';
import { useTimedValue } from '@/components/useTimedValue';
import { useTheme } from '@/theme/ThemeProvider';

import { getBackdropOpacity } from './getBackdropOpacity';

interface BookBackdropProps {
  book: CoverBook;
  isVisible: boolean;
}

/** Sits behind the scroll view, so that overscrolling reveals no edge. */
export function BookBackdrop({ book, isVisible }: BookBackdropProps): ReactElement {
  const { colors } = useTheme();
  const tint = getCoverPalette(book).base;
  const opacity = useTimedValue(isVisible ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Gradient color={tint} opacity={getBackdropOpacity(tint, colors)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 480 },
});
