import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { HEADER_OVERLAP } from '@/components/Header';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatCount';
import { spacing } from '@/theme/tokens';

import type { BookItem } from './groupByMonth';
import { RecordRow } from './RecordRow';

interface RecordSection {
  title: string;
  items: BookItem[];
}

type Row = RecordSection | BookItem;

// The default keeps the first visible row in view, which would hide a book added above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface RecordListProps extends Pick<
  FlashListProps<Row>,
  'onScroll' | 'refreshControl' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  sections: RecordSection[];
  /** Set when the section titles do not name the year. */
  hasYears?: boolean;
  /** Must keep its identity, or every row renders again. */
  onRemove?: (book: BookSummary) => void;
}

export function RecordList({
  sections,
  hasYears = false,
  onRemove,
  ...listProps
}: RecordListProps): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  const rows = useMemo(
    () => sections.flatMap((section) => [section, ...section.items]),
    [sections],
  );
  const renderRow = useCallback(
    ({ item, index }: { item: Row; index: number }) =>
      'book' in item ? (
        <RecordRow book={item.book} record={item.record} hasYear={hasYears} onRemove={onRemove} />
      ) : (
        <SectionHeading title={item.title} bookCount={item.items.length} isFirst={index === 0} />
      ),
    [hasYears, onRemove],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function getRowKey(row: Row): string {
  return 'book' in row ? `book:${row.book.id}` : `section:${row.title}`;
}

function getRowType(row: Row): string {
  return 'book' in row ? 'book' : 'section';
}

interface SectionHeadingProps {
  title: string;
  bookCount: number;
  isFirst: boolean;
}

const SectionHeading = memo(function SectionHeading({
  title,
  bookCount,
  isFirst,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, isFirst && styles.firstHeading]}>
      <SectionLabel>{title}</SectionLabel>
      <Text variant="metadata" color="textSecondary">
        {formatCount(bookCount, 'book')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: HEADER_OVERLAP, paddingBottom: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.section,
    paddingBottom: spacing.xs,
  },
  firstHeading: { paddingTop: spacing.sm },
});
