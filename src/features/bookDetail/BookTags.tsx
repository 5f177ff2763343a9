import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Chip } from '@/components/Chip';
import { spacing } from '@/theme/tokens';

export function BookTags({ book }: { book: BookSummary }): ReactElement | null {
  if (book.accolades.length + book.categories.length === 0) return null;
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
      {book.categories.map((category) => (
        <Chip key={category} label={category} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  tags: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
