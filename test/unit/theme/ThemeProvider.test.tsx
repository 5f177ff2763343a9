import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, renderHook } from '@testing-library/react-native';
import { useColorScheme, View } from 'react-native';

import { setAppearance, useAppearanceStore } from '@/theme/appearanceStore';
import { createStyles } from '@/theme/createStyles';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('light');
  setAppearance('system');
});

test.each(['light', 'dark'] as const)('follows a %s system scheme', (scheme) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });
  expect(result.current.scheme).toBe(scheme);
});

test('an override restyles mounted components', () => {
  const useStyles = createStyles(({ colors }) => ({ box: { backgroundColor: colors.background } }));
  const { result } = renderHook(useStyles, { wrapper: ThemeProvider });
  act(() => setAppearance('dark'));
  expect(result.current.box).toEqual({ backgroundColor: '#09090B' });
});

test('components share one style sheet per scheme', () => {
  const buildStyles = jest.fn(() => ({ box: { flex: 1 } }));
  const useStyles = createStyles(buildStyles);
  const Box = () => <View style={useStyles().box} />;
  render(
    <ThemeProvider>
      <Box />
      <Box />
    </ThemeProvider>,
  );
  expect(buildStyles).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['sepia', 'system'],
])('a stored appearance of %s is restored as %s', async (stored, expected) => {
  const storedState = JSON.stringify({ state: { appearance: stored }, version: 0 });
  await AsyncStorage.setItem('tercet.appearance', storedState);
  await useAppearanceStore.persist.rehydrate();
  expect(useAppearanceStore.getState().appearance).toBe(expected);
});
