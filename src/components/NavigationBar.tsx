import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTimedValue } from './useTimedValue';

/** Excludes the top safe-area inset. */
export const NAVIGATION_BAR_HEIGHT = 60;

interface NavigationBarProps {
  title?: string;
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Floats over the content, without background or title until `isCollapsed`. */
  isOverlay?: boolean;
  isCollapsed?: boolean;
}

export function NavigationBar({
  title,
  onBack,
  leading,
  trailing,
  isOverlay = false,
  isCollapsed = false,
}: NavigationBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const progress = useTimedValue(isCollapsed ? 1 : 0);
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const titleStyle = useAnimatedStyle(() => ({ opacity: isOverlay ? progress.get() : 1 }));
  // A spacer mirrors this width to centre the title, and shrinks first when the title is long.
  const [trailingWidth, setTrailingWidth] = useState<number>(sizes.touchTarget);
  const backIcon = Platform.OS === 'android' ? ArrowLeft : ChevronLeft;

  return (
    <View style={[styles.bar, isOverlay && styles.overlay, { paddingTop: top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <View style={styles.side}>
        {onBack && <IconButton icon={backIcon} accessibilityLabel="Back" onPress={onBack} />}
        {leading}
      </View>
      <View style={[styles.spacer, { width: trailingWidth - sizes.touchTarget }]} />
      <Animated.View style={[styles.title, titleStyle]}>
        {title && (!isOverlay || isCollapsed) && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {title}
          </Text>
        )}
      </Animated.View>
      <View
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        style={[styles.side, styles.trailing]}
      >
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  overlay: { position: 'absolute', top: 0, right: 0, left: 0 },
  background: {
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: NAVIGATION_BAR_HEIGHT,
  },
  trailing: { justifyContent: 'flex-end' },
  spacer: { flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
