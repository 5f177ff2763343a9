import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Book, BookRecords } from '@/api/generated/schema';
import { Button, BUTTON_HEIGHTS } from '@/components/Button';
import { Text } from '@/components/Text';
import { useBookActions } from '@/features/records/useBookActions';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { useCardLayout } from './useCardLayout';

interface PickActionsProps {
  book: Book;
  records: BookRecords;
  onOpen: () => void;
}

export function PickActions({ book, records, onOpen }: PickActionsProps): ReactElement {
  const styles = useStyles();
  const { hasDismissIcon } = useCardLayout();
  const { save, remove, dismiss } = useBookActions();
  const saveLabel = records.saved ? 'Saved' : 'Save';

  return (
    <View style={styles.row}>
      <Button
        size="compact"
        variant={records.saved ? 'selected' : 'secondary'}
        icon={records.saved ? BookmarkCheck : Bookmark}
        label={saveLabel}
        accessibilityLabel={`${saveLabel} ${book.title}`}
        onPress={() => (records.saved ? remove(book, 'saved') : save(book))}
      />
      {records.history ? (
        <ReadStatus isLoved={records.history.kind === 'loved'} />
      ) : (
        <Button
          size="compact"
          variant="secondary"
          icon={hasDismissIcon ? X : undefined}
          label="Dismiss"
          accessibilityLabel={`Dismiss ${book.title}`}
          onPress={() => dismiss(book)}
        />
      )}
      <Button
        size="compact"
        variant="ghost"
        label="Open"
        accessibilityLabel={`Open ${book.title}`}
        onPress={onOpen}
        style={styles.open}
      />
    </View>
  );
}

function ReadStatus({ isLoved }: { isLoved: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = isLoved ? Heart : Check;
  return (
    <View style={styles.status}>
      <Icon size={sizes.iconSmall} color={colors.successText} />
      <Text variant="smallMedium" color="successText">
        {isLoved ? 'Loved' : 'Read'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The button's hit slop completes its touch target.
  open: { marginLeft: 'auto', paddingHorizontal: 0 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: BUTTON_HEIGHTS.compact,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.successTint,
  },
}));
