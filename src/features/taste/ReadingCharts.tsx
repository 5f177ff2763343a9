import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatCount';
import { useLibraryList } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

import { CategoryChart } from './CategoryChart';
import { ChartCard } from './ChartCard';
import { RatingChart } from './RatingChart';
import {
  computeCategoryShare,
  computeRatingDistribution,
  computeTotals,
  computeYearTotals,
  countBooksWithoutPages,
  countUndatedBooks,
} from './readingStatistics';
import { YearChart } from './YearChart';

export function ReadingCharts(): ReactElement {
  const items = useLibraryList('history');
  const { bookCount, pageCount } = computeTotals(items);
  const years = computeYearTotals(items, new Date().getFullYear());
  const ratings = computeRatingDistribution(items);
  const share = computeCategoryShare(items);
  const undatedCount = years.length > 0 ? countUndatedBooks(items) : 0;
  const hasUnknownPages = countBooksWithoutPages(items) > 0;

  return (
    <>
      <Text role="heading" variant="title" style={styles.title}>
        Your reading
      </Text>
      <View style={styles.totals}>
        <TotalCard value={bookCount} label={bookCount === 1 ? 'book read' : 'books read'} />
        <TotalCard value={pageCount} label={hasUnknownPages ? 'pages we know of' : 'pages'} />
      </View>
      <ChartCard title="Year by year" note={formatOmission(undatedCount, 'a finish date')}>
        {years.length > 0 ? (
          <YearChart years={years} />
        ) : (
          <ChartHint
            icon={CalendarDays}
            message="Add a finish date when you mark a book read, and your years take shape here."
          />
        )}
      </ChartCard>
      <ChartCard title="Your ratings">
        {ratings ? (
          <RatingChart {...ratings} />
        ) : (
          <ChartHint icon={Star} message="Rate a book you've read to see how you hand out stars." />
        )}
      </ChartCard>
      {share && (
        <ChartCard title="Fiction share" note={formatOmission(share.unknownCount, 'a category')}>
          <CategoryChart {...share} />
        </ChartCard>
      )}
    </>
  );
}

function formatOmission(bookCount: number, missingField: string): string | undefined {
  if (bookCount === 0) return undefined;
  return `Leaves out ${formatCount(bookCount, 'book')} without ${missingField}.`;
}

function TotalCard({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <Card accessible style={styles.total}>
      <Text variant="largeTitle">{formatNumber(value)}</Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function ChartHint({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <IconTile icon={icon} size="medium" />
      <Text variant="small" color="textSecondary" style={styles.hintText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1, minWidth: '40%', padding: spacing.lg },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hintText: { flex: 1 },
});
