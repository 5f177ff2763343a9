import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { HEADER_OVERLAP } from './Header';

/** Scrolling screen body, padded to clear the header, the screen edges and the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + (isAboveTabBar ? 0 : bottom) },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.section,
    paddingTop: HEADER_OVERLAP,
    paddingHorizontal: spacing.screen,
  },
});
