import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoverPalette, type CoverBook } from '@/components/cover/coverDesign';
import { Gradient } from '@/components/Gradient';
import { useTheme } from '@/theme/ThemeProvider';

import { getBackdropOpacity } from './getBackdropOpacity';

/** Sits behind the scroll view, so that overscrolling reveals no edge. */
export function BookBackdrop({ book }: { book: CoverBook }): ReactElement {
  const { colors } = useTheme();
  const tint = getCoverPalette(book).base;
  return (
    <View style={styles.backdrop}>
      <Gradient color={tint} opacity={getBackdropOpacity(tint, colors)} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 480 },
});
