import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Book } from '@/api/generated/schema';
import { getCoverPalette } from '@/components/cover/coverDesign';
import { Gradient } from '@/components/Gradient';
import { useTimedValue } from '@/components/useTimedValue';
import { useTheme } from '@/theme/ThemeProvider';

import type { Burst } from './useBurst';

const TINT_OPACITIES = { dark: 0.2, light: 0.14 };

/** Tints the screen with the top card's colour. The adjacent cards' tints cross-fade with it. */
export function BurstBackdrop({ cards, results }: Pick<Burst, 'cards' | 'results'>): ReactElement {
  const books = [...results.slice(-1).map(({ book }) => book), ...cards.slice(0, 2)];
  return (
    <View style={StyleSheet.absoluteFill}>
      {books.map((book) => (
        <Tint key={book.id} book={book} isVisible={book === cards[0]} />
      ))}
    </View>
  );
}

function Tint({ book, isVisible }: { book: Book; isVisible: boolean }): ReactElement {
  const { scheme } = useTheme();
  const opacity = useTimedValue(isVisible ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Gradient color={getCoverPalette(book).base} opacity={TINT_OPACITIES[scheme]} />
    </Animated.View>
  );
}
