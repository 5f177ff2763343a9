import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Card } from '@/components/Card';
import { StarRatingInput } from '@/components/StarRating';
import { Text } from '@/components/Text';
import { formatCalendarDate } from '@/features/markRead/calendarDate';
import { useOpenMarkRead } from '@/features/markRead/useOpenMarkRead';
import { useBookActions } from '@/features/records/useBookActions';
import { useBookRecords } from '@/offline/useLibrary';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { useHeroLayout } from './useHeroLayout';

/** The reader's own rating and, for a read book, its finish date. */
export function ReadingCard({ book }: { book: BookSummary }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { history } = useBookRecords(book.id);
  const { rate } = useBookActions();
  const openMarkRead = useOpenMarkRead();
  const { isNarrow, isStacked } = useHeroLayout();
  const finishLabel = history?.finished_on
    ? `Finished ${formatCalendarDate(history.finished_on)}`
    : 'Add a finish date';

  return (
    <Card style={styles.card}>
      <View style={isNarrow || isStacked ? styles.ratingColumn : styles.ratingRow}>
        <Text variant="bodyMedium">Your rating</Text>
        <StarRatingInput
          accessibilityLabel="Your rating"
          rating={history?.rating ?? null}
          onChange={(rating) => rate(book, rating)}
        />
      </View>
      {history && (
        <Pressable
          role="button"
          aria-label={finishLabel}
          onPress={() => openMarkRead(book)}
          style={({ pressed }) => [styles.dateRow, pressed && styles.pressed]}
        >
          <CalendarCheck size={18} color={colors.textSecondary} />
          <Text color={history.finished_on ? 'text' : 'textSecondary'} style={styles.date}>
            {finishLabel}
          </Text>
          <ChevronRight size={18} color={colors.textSecondary} />
        </Pressable>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.button },
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  ratingColumn: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xxs },
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  date: { flex: 1 },
  pressed: { backgroundColor: colors.pressed },
}));
