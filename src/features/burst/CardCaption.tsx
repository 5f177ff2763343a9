import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Book } from '@/api/generated/schema';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatAuthors } from '@/lib/formatAuthors';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits, typography } from '@/theme/typography';

const MAX_LARGE_TITLE_LENGTH = 24;
const CAPTION_HEIGHT = 2 * typography.heading.lineHeight + typography.body.lineHeight;

/** Names the top card. Its height does not depend on the title, so the stack keeps its size. */
export function CardCaption({ book }: { book: Book | undefined }): ReactElement {
  const label = book && `${book.title} by ${formatAuthors(book.authors)}`;

  // Screen reader focus stays on the answer buttons while the card changes.
  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  if (!book) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading books"
        style={[styles.caption, styles.skeleton]}
      >
        <Skeleton width={180} height={20} />
        <Skeleton width={120} height={14} />
      </View>
    );
  }
  return (
    <View role="group" aria-label="Current book" style={styles.caption}>
      <Text
        role="heading"
        variant={book.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {book.title}
      </Text>
      <Text
        color="textSecondary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {formatAuthors(book.authors)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    justifyContent: 'center',
    minHeight: CAPTION_HEIGHT,
    paddingHorizontal: spacing.screen,
  },
  skeleton: { alignItems: 'center', gap: spacing.sm },
});
