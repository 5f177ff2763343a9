import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, radii, sizes } from '@/theme/tokens';

import type { TextColor } from './Text';

type IconButtonVariant = 'secondary' | 'primary' | 'selected' | 'ghost';

const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  secondary: 'text',
  primary: 'onAccent',
  selected: 'accentText',
  ghost: 'textSecondary',
};

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: 'medium' | 'large';
  color?: TextColor;
  /** Fills the icon's outline, for the active state of a toggle. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  size = 'medium',
  color = ICON_COLORS[variant],
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        pressed && (variant === 'primary' ? styles.primaryPressed : styles.pressed),
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        size={size === 'large' ? sizes.iconLarge : sizes.icon}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: 60, height: 60 },
  secondary: { backgroundColor: colors.raised, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  ghost: { backgroundColor: colors.transparent },
  pressed: { backgroundColor: colors.pressed },
  primaryPressed: { backgroundColor: colors.accentPressed },
  disabled: { opacity: opacities.disabled },
}));
