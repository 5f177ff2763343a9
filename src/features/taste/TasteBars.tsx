import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Cover } from '@/components/cover/Cover';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatCount';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

import { Bar } from './Bar';
import { ChartCard } from './ChartCard';
import { pickCoverBooks, type TasteBar } from './tasteBooks';

const COVER_WIDTH = 36;

interface TasteBarsProps {
  title: string;
  note?: string;
  bars: TasteBar[];
  color: string;
}

export function TasteBars({ title, note, bars, color }: TasteBarsProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const coverBooks = pickCoverBooks(bars);

  return (
    <ChartCard title={title} note={note}>
      {bars.map(({ tasteKey, strength, bookCount }, index) => {
        const coverBook = coverBooks[index];
        const countLabel = formatCount(bookCount, 'book');
        return (
          <Pressable
            key={tasteKey.name}
            role="button"
            aria-label={`${tasteKey.name}, ${countLabel}, strength ${Math.round(strength * 100)}%`}
            onPress={() => navigation.navigate('TasteBooks', tasteKey)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <View style={styles.cover}>
              {coverBook && <Cover book={coverBook} width={COVER_WIDTH} />}
            </View>
            <View style={styles.chart}>
              <View style={styles.labels}>
                <Text variant="bodyMedium" numberOfLines={2} style={styles.name}>
                  {tasteKey.name}
                </Text>
                <Text variant="metadata" color="textSecondary">
                  {countLabel}
                </Text>
              </View>
              <Bar fraction={strength} color={color} />
            </View>
            <ChevronRight size={sizes.iconSmall} color={colors.textSecondary} />
          </Pressable>
        );
      })}
    </ChartCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.lg,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
  cover: { width: COVER_WIDTH },
  chart: { flex: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
}));
