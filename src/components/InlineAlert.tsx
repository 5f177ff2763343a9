import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import type { Tone } from './IconTile';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface InlineAlertProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function InlineAlert({
  message,
  tone = 'error',
  icon: Icon = TONE_ICONS[tone],
}: InlineAlertProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={[styles.alert, styles[tone]]}>
      <Icon size={18} color={colors[`${tone}Text`]} style={styles.icon} />
      <Text variant="smallMedium" color={`${tone}Text`} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  alert: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  accent: { backgroundColor: colors.accentTint },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
  icon: { flexShrink: 0 },
  message: { flex: 1 },
}));
