import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { BookRecords, SetItem } from '@/api/generated/schema';
import { Cover } from '@/components/cover/Cover';
import { SlotBadge } from '@/components/SlotBadge';
import { AverageRating } from '@/components/StarRating';
import { Text } from '@/components/Text';
import { formatAuthors } from '@/lib/formatAuthors';
import { opacities, spacing } from '@/theme/tokens';

import { PickActions } from './PickActions';
import { ReasonText } from './ReasonText';
import { useCardLayout } from './useCardLayout';

const MAX_SINGLE_LINE_TITLE_LENGTH = 24;

interface PickContentProps {
  item: SetItem;
  records: BookRecords;
}

export function PickContent({ item, records }: PickContentProps): ReactElement {
  const navigation = useNavigation();
  const { coverWidth, isStacked, flexDirection, hasFluidHeight } = useCardLayout();
  const { book } = item;
  const hasLongTitle = book.title.length > MAX_SINGLE_LINE_TITLE_LENGTH;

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
      <View style={[styles.body, { flexDirection }]}>
        <Cover book={book} width={coverWidth} />
        <View style={styles.column}>
          <View style={styles.badgeRow}>
            <SlotBadge slot={item.slot} label={item.label} />
            {book.avg_rating !== null && <AverageRating rating={book.avg_rating} />}
          </View>
          <View style={[styles.text, hasLongTitle && !hasFluidHeight && styles.denseText]}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={hasFluidHeight ? undefined : 2}
              style={styles.title}
            >
              {book.title}
            </Text>
            <Text
              variant="small"
              color="textSecondary"
              numberOfLines={hasFluidHeight ? 2 : 1}
              style={styles.detail}
            >
              {formatAuthors(book.authors)}
            </Text>
            <ReasonText
              item={item}
              numberOfLines={hasFluidHeight ? undefined : 2}
              style={styles.detail}
            />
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
  body: { gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
  badgeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, gap: 3, paddingTop: 6 },
  // Two lines of title, the author and two lines of reason fit beside the cover.
  denseText: { gap: 0 },
  title: { fontSize: 16, lineHeight: 18 },
  detail: { lineHeight: 16 },
});
