import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { Text, type TextColor } from './Text';
import { useHasLargeText } from './useHasLargeText';

type ButtonVariant = 'primary' | 'secondary' | 'selected' | 'ghost' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'text',
  selected: 'accentText',
  ghost: 'accentText',
  danger: 'onAccent',
};

export const BUTTON_HEIGHTS = { compact: 32, small: 40, medium: 48, large: 52 } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `selected` is the active state of a toggle, such as Saved. */
  variant?: ButtonVariant;
  size?: keyof typeof BUTTON_HEIGHTS;
  icon?: LucideIcon;
  /** Monospace text after the label, such as "2 left today". */
  detail?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  detail,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  maxFontSizeMultiplier = fontScaleLimits.default,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const detailSeparator = useHasLargeText() ? '\n' : ' · ';
  const isSmall = BUTTON_HEIGHTS[size] < sizes.touchTarget;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? (sizes.touchTarget - BUTTON_HEIGHTS[size]) / 2 : undefined}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        pressed && styles[`${variant}Pressed`],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isSmall && styles.smallContent, isLoading && styles.hidden]}>
        {Icon && <Icon size={isSmall ? sizes.iconSmall : 18} color={colors[color]} />}
        <Text
          variant={isSmall ? 'smallMedium' : 'button'}
          color={color}
          align="center"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
          {detail && (
            <Text variant="metadata" color={color}>
              {detailSeparator + detail}
            </Text>
          )}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: BUTTON_HEIGHTS.compact,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  small: { minHeight: BUTTON_HEIGHTS.small, paddingHorizontal: 10, borderRadius: radii.field },
  medium: { minHeight: BUTTON_HEIGHTS.medium, paddingHorizontal: spacing.lg },
  large: { minHeight: BUTTON_HEIGHTS.large, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  secondary: { backgroundColor: colors.raised, borderColor: colors.border },
  secondaryPressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  selectedPressed: { opacity: opacities.pressed },
  ghost: { backgroundColor: colors.transparent },
  ghostPressed: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.danger },
  dangerPressed: { backgroundColor: colors.dangerPressed },
  disabled: { opacity: opacities.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  smallContent: { gap: spacing.xs },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
