import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits, typography } from '@/theme/typography';

import { Text } from './Text';
import { useTimedValue } from './useTimedValue';

/**
 * The expanded header overlaps the view below by this many points and slides up to uncover them,
 * so collapsing causes no layout pass. That view needs the same top padding.
 */
export const HEADER_OVERLAP = 12;

const COLLAPSED_TITLE_SCALE = typography.title.fontSize / typography.largeTitle.fontSize;

interface HeaderProps {
  title: string;
  label: string;
  actions?: ReactNode;
  isCollapsed?: boolean;
  /** Pinned below the title, such as a segmented control or a search field. */
  children?: ReactNode;
}

export function Header({
  title,
  label,
  actions,
  isCollapsed = false,
  children,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const progress = useTimedValue(isCollapsed ? 1 : 0);

  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -HEADER_OVERLAP * progress.get() }],
  }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const titleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, COLLAPSED_TITLE_SCALE]) }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[styles.header, { paddingTop: top + spacing.sm }, headerStyle]}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Animated.View style={labelStyle}>
            <Text
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {label}
            </Text>
          </Animated.View>
          <Animated.View style={[styles.title, titleStyle]}>
            <Text role="heading" variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
          </Animated.View>
        </View>
        {actions}
      </View>
      {children}
      <Animated.View style={[styles.divider, dividerStyle]} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    gap: spacing.md,
    marginBottom: -HEADER_OVERLAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  titles: { flex: 1 },
  title: { transformOrigin: 'left 25%' },
  divider: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: sizes.border,
    backgroundColor: colors.border,
  },
}));
