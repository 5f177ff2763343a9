import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useSimilarBooks } from '@/api/hooks/useBook';
import { Cover, COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { formatAuthors } from '@/lib/formatAuthors';
import type { RootScreenProps } from '@/navigation/types';
import { opacities, radii, spacing } from '@/theme/tokens';

const COVER_WIDTHS = { regular: 96, largeText: 148 };
const SKELETON_KEYS = [1, 2, 3, 4];

/** Renders nothing if the list is empty or fails to load. */
export function SimilarBooks({ bookId }: { bookId: string }): ReactElement | null {
  const navigation = useNavigation<RootScreenProps<'BookDetail'>['navigation']>();
  const { data: books, isPending } = useSimilarBooks(bookId);
  const coverWidth = COVER_WIDTHS[useHasLargeText() ? 'largeText' : 'regular'];
  if (!isPending && !books?.length) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>More like this</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.books}
      >
        {isPending &&
          SKELETON_KEYS.map((key) => (
            <Skeleton
              key={key}
              width={coverWidth}
              height={coverWidth * COVER_HEIGHT_RATIO}
              radius={radii.cover}
            />
          ))}
        {books?.map((book) => (
          <Pressable
            key={book.id}
            role="button"
            aria-label={`${book.title} by ${formatAuthors(book.authors)}`}
            onPress={() =>
              navigation.isFocused() && navigation.push('BookDetail', { bookId: book.id })
            }
            style={({ pressed }) => [styles.book, { width: coverWidth }, pressed && styles.pressed]}
          >
            <Cover book={book} width={coverWidth} />
            <Text variant="smallMedium" numberOfLines={2}>
              {book.title}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  scrollView: { marginHorizontal: -spacing.screen },
  books: { gap: spacing.md, paddingHorizontal: spacing.screen },
  book: { gap: spacing.sm },
  pressed: { opacity: opacities.pressed },
});
