import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppearanceStore, type Appearance } from './appearanceStore';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: COLORS.dark },
  light: { scheme: 'light', colors: COLORS.light },
};

const ThemeContext = createContext<Theme>(THEMES.dark);

interface ThemeProviderProps {
  /** Applies the override to native views, such as the keyboard and the date picker. */
  setNativeAppearance?: (appearance: Appearance) => void;
  children: ReactNode;
}

export function ThemeProvider({ setNativeAppearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const appearance = useAppearanceStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    setNativeAppearance?.(appearance);
  }, [appearance, setNativeAppearance]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
