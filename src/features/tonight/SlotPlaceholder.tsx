import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Slot } from '@/api/generated/schema';
import { BUTTON_HEIGHTS } from '@/components/Button';
import { COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { Skeleton } from '@/components/Skeleton';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/Text';
import { SLOT_LABELS } from '@/features/sets/slots';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { useCardLayout } from './useCardLayout';

interface SlotNoticeProps {
  slot: Slot;
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Explains why the slot has no book. */
export function SlotNotice({
  slot,
  icon: Icon,
  title,
  message,
  children,
}: SlotNoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { coverWidth, flexDirection } = useCardLayout();
  return (
    <View style={[styles.body, { flexDirection }]}>
      <View
        style={[styles.outline, { width: coverWidth, height: coverWidth * COVER_HEIGHT_RATIO }]}
      >
        <Icon size={sizes.iconLarge} color={colors.textSecondary} />
      </View>
      <View style={styles.column}>
        <SlotBadge slot={slot} label={SLOT_LABELS[slot]} />
        <View style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

export function SlotSkeleton({ slot }: { slot: Slot }): ReactElement {
  const styles = useStyles();
  const { coverWidth, isStacked, flexDirection } = useCardLayout();
  const actions = (
    <View style={styles.actions}>
      <Skeleton width={70} height={BUTTON_HEIGHTS.compact} radius={radii.field} />
      <Skeleton width={86} height={BUTTON_HEIGHTS.compact} radius={radii.field} />
    </View>
  );
  return (
    <View style={styles.skeleton}>
      <View style={[styles.body, { flexDirection }]}>
        <Skeleton
          width={coverWidth}
          height={coverWidth * COVER_HEIGHT_RATIO}
          radius={radii.cover}
        />
        <View style={styles.column}>
          <SlotBadge slot={slot} label={SLOT_LABELS[slot]} />
          <View style={[styles.text, styles.skeleton]}>
            <Skeleton width="75%" height={16} />
            <Skeleton width="45%" height={10} />
            <Skeleton width="90%" height={10} />
          </View>
          {!isStacked && actions}
        </View>
      </View>
      {isStacked && actions}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
  text: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', gap: 6 },
  skeleton: { gap: spacing.sm },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.cover,
  },
}));
