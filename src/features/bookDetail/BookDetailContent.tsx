import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findSetItem } from '@/api/hooks/useActiveSet';
import type { CachedBook } from '@/api/hooks/useBook';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ReasonText } from '@/features/tonight/ReasonText';
import { useIsOnline } from '@/offline/connectivity';
import { SLOT_COLORS } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { BookHero } from './BookHero';
import { BookTags } from './BookTags';
import { DismissedNotice } from './DismissedNotice';
import { ReadingCard } from './ReadingCard';
import { RecordButtons } from './RecordButtons';
import { SecondaryActions } from './SecondaryActions';
import { SimilarBooks } from './SimilarBooks';
import { Synopsis } from './Synopsis';

interface BookDetailContentProps {
  book: CachedBook;
  hasLoadFailed: boolean;
}

export function BookDetailContent({ book, hasLoadFailed }: BookDetailContentProps): ReactElement {
  const isOnline = useIsOnline();
  // Read once, so that the layout holds still when a dismissal replaces the item.
  const setItem = useMemo(() => findSetItem(book.id)?.item, [book.id]);
  const isCatalogBook = book.owner_id === null;

  return (
    <>
      <View style={styles.group}>
        <BookHero book={book} setItem={setItem} />
        {setItem && (
          <View style={[styles.reason, { borderColor: SLOT_COLORS[setItem.slot] }]}>
            <ReasonText item={setItem} />
          </View>
        )}
        <BookTags book={book} />
        <View style={styles.controls}>
          {!isOnline && <OfflineBanner />}
          <RecordButtons book={book} />
          <ReadingCard book={book} />
          <DismissedNotice book={book} />
        </View>
      </View>
      <View style={styles.group}>
        {isCatalogBook && <Synopsis description={book.description} hasLoadFailed={hasLoadFailed} />}
        <SecondaryActions book={book} />
      </View>
      {isCatalogBook && <SimilarBooks bookId={book.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  controls: { gap: spacing.sm },
  reason: { paddingLeft: spacing.md, borderLeftWidth: 2 },
});
