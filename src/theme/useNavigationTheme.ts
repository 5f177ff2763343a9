import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './ThemeProvider';
import { fonts } from './typography';

const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.display, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
}
