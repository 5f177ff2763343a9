import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatCount';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

import type { Totals, YearTotals } from './readingStatistics';

const MAX_COLUMN_HEIGHT = 120;

export function YearChart({ years }: { years: YearTotals[] }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [metric, setMetric] = useState<keyof Totals>('bookCount');
  const maxValue = Math.max(1, ...years.map((totals) => totals[metric]));

  return (
    <View style={styles.chart}>
      <View role="radiogroup" aria-label="Count by" style={styles.metrics}>
        <Chip
          label="Books"
          isSelected={metric === 'bookCount'}
          onPress={() => setMetric('bookCount')}
        />
        <Chip
          label="Pages"
          isSelected={metric === 'pageCount'}
          onPress={() => setMetric('pageCount')}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={styles.scrollView}
        contentContainerStyle={styles.columns}
      >
        {years.map((totals) => {
          const value = totals[metric];
          return (
            <View
              key={totals.year}
              accessible
              role="img"
              aria-label={formatYearLabel(totals)}
              style={styles.year}
            >
              <Text variant="smallStrong" color={value > 0 ? 'text' : 'textSecondary'}>
                {formatNumber(value)}
              </Text>
              <View
                style={[
                  styles.column,
                  value > 0 && styles[metric],
                  { height: (value / maxValue) * MAX_COLUMN_HEIGHT },
                ]}
              />
              <Text variant="metadata" color="textSecondary">
                {totals.year}
              </Text>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

function formatYearLabel({ year, bookCount, pageCount }: YearTotals): string {
  return `${year}: ${formatCount(bookCount, 'book')}, ${formatCount(pageCount, 'page')}`;
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.md },
  metrics: { flexDirection: 'row', gap: spacing.sm },
  // Reaches the card's edges, so that a clipped column shows that the chart scrolls.
  scrollView: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.lg },
  year: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, minWidth: 42 },
  column: {
    alignSelf: 'stretch',
    minHeight: spacing.xs,
    borderRadius: radii.cover,
    backgroundColor: colors.track,
  },
  bookCount: { backgroundColor: colors.chartPrimary },
  pageCount: { backgroundColor: colors.chartSecondary },
}));
