import { StyleSheet } from 'react-native';

import type { ColorScheme } from './colors';
import { useTheme, type Theme } from './ThemeProvider';

/** Returns a hook whose style sheet is built once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
