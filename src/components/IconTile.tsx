import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

export type Tone = 'accent' | 'success' | 'warning' | 'error';

const ICON_SIZES = { small: 17, medium: 22, large: 28 };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = 'small',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, styles[size], styles[tone]]}>
      <Icon size={ICON_SIZES[size]} color={colors[`${tone}Text`]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 44, height: 44, borderRadius: 14 },
  large: { width: 64, height: 64, borderRadius: radii.card },
  accent: { backgroundColor: colors.accentTint },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
}));
