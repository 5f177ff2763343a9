import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/Gradient';
import { useTheme } from '@/theme/ThemeProvider';

/** Keeps the status bar legible over covers and scrolled content. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { height: top * 2 }]}>
      <Gradient color={colors.background} opacity={0.95} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
