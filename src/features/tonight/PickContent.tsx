import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { BookRecords, SetItem } from '@/api/generated/schema';
import { Cover } from '@/components/cover/Cover';
import { SlotBadge } from '@/components/SlotBadge';
import { AverageRating } from '@/components/StarRating';
import { Text } from '@/components/Text';
import { formatAuthors } from '@/lib/formatAuthors';
import { opacities, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { PickActions } from './PickActions';
import { ReasonText } from './ReasonText';
import { useCardLayout } from './useCardLayout';

const WRAPPED_TITLE_MIN_HEIGHT = typography.heading.lineHeight * 1.5;

interface PickContentProps {
  item: SetItem;
  records: BookRecords;
}

export function PickContent({ item, records }: PickContentProps): ReactElement {
  const navigation = useNavigation();
  const { coverWidth, isStacked, hasLargeText } = useCardLayout();
  // The card has one spare line. The title takes it if it wraps, and otherwise the reason does.
  const [isTitleWrapped, setIsTitleWrapped] = useState(true);
  const reasonLineCount = isTitleWrapped ? 1 : 2;
  const { book } = item;

  const openBook = (): void => navigation.navigate('BookDetail', { bookId: book.id });
  const actions = <PickActions book={book} records={records} onOpen={openBook} />;

  // Screen readers and keyboards use the Open button.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openBook}
      style={({ pressed }) => [styles.pick, pressed && styles.pressed]}
    >
      <View style={styles.row}>
        <Cover book={book} width={coverWidth} />
        <View style={styles.column}>
          <View style={styles.badgeRow}>
            <SlotBadge slot={item.slot} label={item.label} />
            {book.avg_rating !== null && <AverageRating rating={book.avg_rating} />}
          </View>
          <View style={styles.text}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={hasLargeText ? undefined : 2}
              onLayout={({ nativeEvent }) =>
                setIsTitleWrapped(nativeEvent.layout.height > WRAPPED_TITLE_MIN_HEIGHT)
              }
            >
              {book.title}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={hasLargeText ? 2 : 1}>
              {formatAuthors(book.authors)}
            </Text>
            <ReasonText item={item} numberOfLines={hasLargeText ? undefined : reasonLineCount} />
          </View>
          {!isStacked && actions}
        </View>
      </View>
      {isStacked && actions}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pick: { gap: spacing.sm },
  pressed: { opacity: opacities.pressed },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  badgeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, justifyContent: 'center' },
});
