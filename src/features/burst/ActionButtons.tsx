import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Book } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { Text, type TextColor } from '@/components/Text';
import { useBookRecords } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { ACTION_ICONS } from './actionIcons';
import { ACTION_LABELS, BURST_ACTIONS, type BurstAction } from './burstActions';

const ICON_COLORS: Record<BurstAction, TextColor> = {
  dismissed: 'errorText',
  skipped: 'textSecondary',
  read: 'successText',
  loved: 'onAccent',
};

interface ActionButtonsProps {
  book: Book | undefined;
  onAction: (action: BurstAction) => void;
}

export function ActionButtons({ book, onAction }: ActionButtonsProps): ReactElement {
  // After a taste reset a card can be a read book, which offers no dismissal.
  const isRead = useBookRecords(book?.id ?? '').history !== null;
  return (
    <View style={styles.row}>
      {BURST_ACTIONS.map((action) => (
        <View key={action} style={styles.action}>
          <IconButton
            size="large"
            variant={action === 'loved' ? 'primary' : 'secondary'}
            icon={ACTION_ICONS[action]}
            color={ICON_COLORS[action]}
            accessibilityLabel={ACTION_LABELS[action]}
            isDisabled={!book || (action === 'dismissed' && isRead)}
            onPress={() => onAction(action)}
          />
          <Text
            aria-hidden
            variant="smallMedium"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {ACTION_LABELS[action]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingTop: spacing.md },
  action: { flex: 1, alignItems: 'center', gap: 6 },
});
