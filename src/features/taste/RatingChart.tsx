import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRatingLabel, StarRating } from '@/components/StarRating';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatCount';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { Bar } from './Bar';
import type { RatingDistribution } from './readingStatistics';

export function RatingChart({ counts, ratedCount, average }: RatingDistribution): ReactElement {
  const { colors } = useTheme();
  const maxCount = Math.max(...counts.map(({ bookCount }) => bookCount));
  return (
    <View style={styles.chart}>
      <View accessible style={styles.average}>
        <Text variant="largeTitle">{average.toFixed(1)}</Text>
        <Text variant="small" color="textSecondary">
          average of {formatCount(ratedCount, 'rating')}
        </Text>
      </View>
      {counts.map(({ rating, bookCount }) => (
        <View
          key={rating}
          accessible
          role="img"
          aria-label={`${formatRatingLabel(rating)}: ${formatCount(bookCount, 'book')}`}
          style={styles.row}
        >
          <View aria-hidden style={styles.stars}>
            <StarRating rating={rating} />
          </View>
          <View style={styles.bar}>
            <Bar fraction={bookCount / maxCount} color={colors.star} />
          </View>
          <Text
            variant="metadata"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.count}
          >
            {formatNumber(bookCount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  average: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stars: { alignItems: 'flex-end', width: 64 },
  bar: { flex: 1 },
  count: { minWidth: 38 },
});
