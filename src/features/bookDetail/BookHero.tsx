import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { BookSummary, SetItem } from '@/api/generated/schema';
import { Cover } from '@/components/cover/Cover';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/Text';
import type { RootScreenProps } from '@/navigation/types';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, sizes, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { CatalogRating } from './CatalogRating';
import { formatPublication, formatSeriesPosition } from './formatBookFacts';
import { useHeroLayout } from './useHeroLayout';

const LONG_TITLE_LENGTH = 44;
const AUTHOR_TARGET_INSET = (sizes.touchTarget - typography.bodyMedium.lineHeight) / 2;

interface BookHeroProps {
  book: BookSummary;
  /** The book's item in an active set. */
  setItem: SetItem | undefined;
}

export function BookHero({ book, setItem }: BookHeroProps): ReactElement {
  const { coverWidth, isStacked } = useHeroLayout();
  const seriesPosition = formatSeriesPosition(book);
  const publication = formatPublication(book);

  return (
    <View style={[styles.hero, !isStacked && styles.row]}>
      <Cover book={book} width={coverWidth} hasShadow />
      <View style={[styles.facts, !isStacked && styles.factsBesideCover]}>
        {setItem && (
          <View style={styles.badge}>
            <SlotBadge slot={setItem.slot} label={setItem.label} />
          </View>
        )}
        <Text role="heading" variant={book.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
          {book.title}
        </Text>
        <View style={styles.authors}>
          {book.authors.map((author) => (
            <AuthorLink key={author} author={author} />
          ))}
        </View>
        {seriesPosition !== null && (
          <Text variant="small" color="textSecondary">
            {seriesPosition}
          </Text>
        )}
        {publication !== '' && (
          <Text variant="metadata" color="textSecondary" style={styles.publication}>
            {publication}
          </Text>
        )}
        {book.owner_id === null ? (
          <CatalogRating book={book} />
        ) : (
          <Text variant="small" color="textSecondary">
            Added by you. Only you can see it.
          </Text>
        )}
      </View>
    </View>
  );
}

function AuthorLink({ author }: { author: string }): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation<RootScreenProps<'BookDetail'>['navigation']>();
  return (
    <Pressable
      role="link"
      aria-label={`Books by ${author}`}
      onPress={() => navigation.isFocused() && navigation.push('AuthorSearch', { author })}
      style={({ pressed }) => [styles.author, pressed && styles.pressed]}
    >
      <Text variant="bodyMedium" color="accentText" style={styles.authorName}>
        {author}
      </Text>
      <ChevronRight size={sizes.iconSmall} color={colors.accentText} style={styles.chevron} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  facts: { gap: 6 },
  factsBesideCover: { flex: 1, justifyContent: 'flex-end' },
  badge: { marginBottom: spacing.xxs },
  // The links' touch targets extend over the static text above and below.
  authors: { zIndex: 1, marginVertical: -AUTHOR_TARGET_INSET },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingVertical: AUTHOR_TARGET_INSET,
  },
  chevron: { flexShrink: 0 },
  authorName: { flexShrink: 1 },
  pressed: { opacity: opacities.pressed },
  publication: { textTransform: 'uppercase' },
});
