import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Chip } from '@/components/Chip';
import { CATEGORY_LABELS } from '@/lib/categories';
import { spacing } from '@/theme/tokens';

/** A book without subjects, such as a reader's own, falls back on Fiction or Non-fiction. */
function getCategoryNames({ categories, is_fiction }: BookSummary): string[] {
  if (categories.length > 0 || is_fiction === null) return categories;
  return [CATEGORY_LABELS[is_fiction ? 'fiction' : 'nonfiction']];
}

export function BookTags({ book }: { book: BookSummary }): ReactElement | null {
  const categories = getCategoryNames(book);
  if (book.accolades.length + categories.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tags}
    >
      {book.accolades.map((accolade) => (
        <Chip key={accolade} label={accolade} icon={Award} iconColor="warningText" />
      ))}
      {categories.map((category) => (
        <Chip key={category} label={category} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  tags: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
