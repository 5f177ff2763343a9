import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { CATEGORY_LABELS } from '@/lib/categories';
import { formatCount } from '@/lib/formatCount';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import type { CategoryShare } from './readingStatistics';

const RING_SIZE = 96;
const RING_WIDTH = 16;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: RING_WIDTH };
const ARC_GAP = 3;

export function CategoryChart({
  fictionCount,
  nonfictionCount,
  fictionPercentage,
}: CategoryShare): ReactElement {
  const { colors } = useTheme();
  const fictionLength = (CIRCUMFERENCE * fictionCount) / (fictionCount + nonfictionCount);
  const gap = fictionCount > 0 && nonfictionCount > 0 ? ARC_GAP : 0;
  const slices = [
    {
      label: CATEGORY_LABELS.fiction,
      bookCount: fictionCount,
      percentage: fictionPercentage,
      color: colors.chartPrimary,
      start: 0,
      length: fictionLength,
    },
    {
      label: CATEGORY_LABELS.nonfiction,
      bookCount: nonfictionCount,
      percentage: 100 - fictionPercentage,
      color: colors.chartSecondary,
      start: fictionLength,
      length: CIRCUMFERENCE - fictionLength,
    },
  ];

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          {slices.map(({ label, color, start, length }) => (
            <Circle
              key={label}
              {...RING_PROPS}
              stroke={color}
              strokeDasharray={[Math.max(0, length - gap), CIRCUMFERENCE]}
              strokeDashoffset={-start}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {slices.map(({ label, bookCount, percentage, color }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${percentage}%, ${formatCount(bookCount, 'book')}`}
            style={styles.legendItem}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <View style={styles.legendText}>
              <Text variant="heading">{label}</Text>
              <Text variant="metadata" color="textSecondary">
                {percentage}% · {formatCount(bookCount, 'book')}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xl },
  // An SVG circle starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  legend: { gap: spacing.lg, maxWidth: '100%' },
  legendItem: { flexDirection: 'row', gap: spacing.md },
  swatch: { width: spacing.xs, borderRadius: radii.pill },
  legendText: { flexShrink: 1, gap: spacing.xxs },
});
