import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { ACTION_ICONS } from './actionIcons';
import { ACTION_LABELS, getDragAction, SWIPE_THRESHOLD, type BurstAction } from './burstActions';

const FADE_RANGE = [SWIPE_THRESHOLD / 6, SWIPE_THRESHOLD * 0.7];

interface SwipeLabelProps {
  action: BurstAction;
  offset: SharedValue<{ x: number; y: number }>;
}

/** Fades in over the card while it moves in the direction of `action`. */
export function SwipeLabel({ action, offset }: SwipeLabelProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = ACTION_ICONS[action];
  const color = action === 'loved' ? 'onAccent' : 'onFill';

  const fadeStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    const distance = getDragAction(x, y) === action ? Math.max(Math.abs(x), Math.abs(y)) : 0;
    const progress = interpolate(distance, FADE_RANGE, [0, 1], 'clamp');
    return { opacity: progress, transform: [{ scale: 0.8 + 0.2 * progress }] };
  });

  return (
    <Animated.View style={[styles.overlay, fadeStyle]}>
      <View style={[styles.label, styles[action]]}>
        <Icon size={sizes.icon} color={colors[color]} strokeWidth={2.5} />
        <Text variant="title" color={color} allowFontScaling={false}>
          {ACTION_LABELS[action]}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    // The longest label is wider than the card on a small phone.
    right: -spacing.xxl,
    left: -spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.onAccent,
    borderRadius: radii.pill,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  dismissed: { backgroundColor: colors.error },
  skipped: { backgroundColor: colors.onAccent },
  read: { backgroundColor: colors.success },
  loved: { backgroundColor: colors.accent },
}));
