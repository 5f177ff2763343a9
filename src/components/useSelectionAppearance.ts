import { Platform, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import type { TextColor } from './Text';

interface SelectionAppearance {
  style: ViewStyle;
  color: TextColor;
  hasCheckMark: boolean;
}

/** A selected chip or segment is solid on iOS, and outlined with a check mark on Android. */
export function useSelectionAppearance(): SelectionAppearance {
  const styles = useStyles();
  return Platform.OS === 'android'
    ? { style: styles.outlined, color: 'accentText', hasCheckMark: true }
    : { style: styles.solid, color: 'onAccent', hasCheckMark: false };
}

const useStyles = createStyles(({ colors }) => ({
  solid: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
