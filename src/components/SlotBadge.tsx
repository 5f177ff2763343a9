import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLOT_COLORS, type Slot } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { Text } from './Text';

const SLOT_ICONS: Record<Slot, LucideIcon> = {
  taste: Sparkles,
  popular: TrendingUp,
  acclaimed: Award,
};

export function SlotBadge({ slot, label }: { slot: Slot; label: string }): ReactElement {
  const { colors } = useTheme();
  const Icon = SLOT_ICONS[slot];
  return (
    <View style={[styles.badge, styles[slot]]}>
      <Icon size={12} color={colors.onFill} strokeWidth={2.25} />
      <Text
        variant="badge"
        color="onFill"
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
  taste: { backgroundColor: SLOT_COLORS.taste },
  popular: { backgroundColor: SLOT_COLORS.popular },
  acclaimed: { backgroundColor: SLOT_COLORS.acclaimed },
});
