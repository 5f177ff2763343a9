import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { AverageRating } from '@/components/StarRating';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { formatRatingCount } from './formatBookFacts';

export function CatalogRating({ book }: { book: BookSummary }): ReactElement {
  const { avg_rating, ratings_count, is_rating_approximate } = book;
  if (avg_rating === null || !ratings_count) {
    return (
      <Text variant="small" color="textSecondary">
        No ratings yet
      </Text>
    );
  }
  return (
    <View style={styles.rating}>
      <AverageRating rating={avg_rating} isProminent />
      <Text variant="small" color="textSecondary">
        {formatRatingCount(ratings_count)}
        {is_rating_approximate && ' (approx.)'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
