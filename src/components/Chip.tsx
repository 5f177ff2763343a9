import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';

import { Text, type TextColor } from './Text';
import { useSelectionAppearance } from './useSelectionAppearance';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: TextColor;
  /** Makes the chip one option of a single choice. */
  isSelected?: boolean;
  /** Without `onPress` the chip is a static tag. */
  onPress?: () => void;
}

export function Chip({ label, icon, iconColor, isSelected, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const selection = useSelectionAppearance();
  const Icon = isSelected && selection.hasCheckMark ? Check : icon;
  const unselectedColor = onPress || icon ? 'text' : 'textSecondary';
  const color = isSelected ? selection.color : unselectedColor;

  const chip = (
    <View style={[styles.chip, onPress && styles.interactive, isSelected && selection.style]}>
      {Icon && <Icon size={14} color={colors[iconColor ?? color]} />}
      <Text variant="smallMedium" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return chip;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {chip}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 30,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  interactive: { minHeight: 36, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
