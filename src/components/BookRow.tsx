import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

import { Cover, COVER_HEIGHT_RATIO } from './cover/Cover';
import type { CoverBook } from './cover/coverDesign';
import { Skeleton } from './Skeleton';
import { formatRatingLabel, StarRating } from './StarRating';
import { SwipeToRemove } from './SwipeToRemove';
import { Text } from './Text';

const COVER_WIDTH = 56;
const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove' }];

interface BookRowProps {
  book: CoverBook & { id: string };
  onPress: () => void;
  /** Shown in capitals below the author, such as "Loved · 8 Jan". */
  metadata?: string;
  /** The reader's own rating, shown as stars before `metadata`. */
  rating?: number | null;
  /** A control at the end of the row, outside its press target. */
  trailing?: ReactNode;
  /** Enables swipe to remove and the matching accessibility action. */
  onRemove?: () => void;
}

export function BookRow({
  book,
  onPress,
  metadata,
  rating,
  trailing,
  onRemove,
}: BookRowProps): ReactElement {
  const styles = useStyles();
  const authors = book.authors.join(', ');
  // Only gesture-handler's Pressable cancels its press when the swipe gesture activates.
  // It does not translate `aria-*` props, hence the `accessibility*` spellings below.
  const RowPressable = onRemove ? GesturePressable : Pressable;
  const removeActionProps: AccessibilityProps | undefined = onRemove && {
    accessibilityActions: REMOVE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'remove') onRemove();
    },
  };
  const accessibilityLabel = [
    authors ? `${book.title} by ${authors}` : book.title,
    rating && formatRatingLabel(rating),
    metadata,
  ]
    .filter(Boolean)
    .join(', ');

  const row = (
    <View style={styles.row}>
      <RowPressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        {...removeActionProps}
      >
        <Cover book={book} width={COVER_WIDTH} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {book.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {authors}
          </Text>
          <View style={styles.metadataRow}>
            {typeof rating === 'number' && <StarRating rating={rating} />}
            {metadata && (
              <Text variant="metadata" color="textSecondary" style={styles.metadata}>
                {metadata}
              </Text>
            )}
          </View>
        </View>
      </RowPressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );

  if (!onRemove) return row;
  return (
    <SwipeToRemove itemId={book.id} accessibilityLabel={`Remove ${book.title}`} onRemove={onRemove}>
      {row}
    </SwipeToRemove>
  );
}

export function BookRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <Skeleton
          width={COVER_WIDTH}
          height={COVER_WIDTH * COVER_HEIGHT_RATIO}
          radius={radii.cover}
        />
        <View style={[styles.text, styles.skeletonText]}>
          <Skeleton width="68%" height={16} />
          <Skeleton width="44%" height={12} />
          <Skeleton width="28%" height={12} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1, gap: spacing.xxs },
  skeletonText: { gap: spacing.sm },
  metadataRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  metadata: { flexShrink: 1, textTransform: 'uppercase' },
  trailing: { marginLeft: -spacing.sm, paddingRight: spacing.screen },
}));
