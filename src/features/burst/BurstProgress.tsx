import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Category } from '@/api/generated/schema';
import { ProgressBar } from '@/components/ProgressBar';
import { Text, type TextColor } from '@/components/Text';
import { CATEGORY_LABELS, getOtherCategory } from '@/lib/categories';
import { formatCount } from '@/lib/formatCount';
import { useMissingHistoryCount } from '@/offline/useLibrary';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { listAddedBooks, SESSION_CARD_COUNT, type BurstResult } from './burstSession';

interface BurstProgressProps {
  results: BurstResult[];
  category: Category;
  onCategoryChange: (category: Category) => void;
}

export function BurstProgress({
  results,
  category,
  onCategoryChange,
}: BurstProgressProps): ReactElement {
  const { colors } = useTheme();
  const missingCount = useMissingHistoryCount() ?? 0;
  const addedCount = listAddedBooks(results).length;
  const cardNumber = Math.min(results.length + 1, SESSION_CARD_COUNT);
  const otherCategory = getOtherCategory(category);

  return (
    <View style={styles.progress}>
      <ProgressBar
        accessibilityLabel="Cards done"
        value={results.length}
        max={SESSION_CARD_COUNT}
        isSegmented
      />
      <View style={styles.row}>
        <StatusText color="textSecondary" text={`${cardNumber} of ${SESSION_CARD_COUNT}`} />
        <Pressable
          role="button"
          aria-label={`${CATEGORY_LABELS[category]}, switch to ${CATEGORY_LABELS[otherCategory]}`}
          onPress={() => onCategoryChange(otherCategory)}
          style={({ pressed }) => [styles.category, pressed && styles.pressed]}
        >
          <ArrowLeftRight size={13} color={colors.accentText} />
          <StatusText color="accentText" text={CATEGORY_LABELS[category]} />
        </Pressable>
        {missingCount > 0 ? (
          <StatusText color="textSecondary" text={`${formatCount(missingCount, 'book')} to go`} />
        ) : (
          addedCount > 0 && (
            <StatusText color="successText" text={`${formatCount(addedCount, 'book')} added`} />
          )
        )}
      </View>
    </View>
  );
}

function StatusText({ text, color }: { text: string; color: TextColor }): ReactElement {
  return (
    <Text
      variant="metadata"
      color={color}
      maxFontSizeMultiplier={fontScaleLimits.compact}
      style={styles.status}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginRight: 'auto',
    paddingLeft: spacing.md,
  },
  pressed: { opacity: opacities.pressed },
  status: { textTransform: 'uppercase' },
});
