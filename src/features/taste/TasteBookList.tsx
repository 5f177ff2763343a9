import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RecordList } from '@/features/library/RecordList';
import { LIST_LABELS } from '@/features/records/changeRecords';
import { CATEGORY_LABELS } from '@/lib/categories';
import { formatCount } from '@/lib/formatCount';
import { LIST_NAMES } from '@/offline/libraryWrite';
import { spacing } from '@/theme/tokens';

import { filterTasteItems, listCoverBooks, type TasteKey } from './tasteBooks';
import { TasteHero } from './TasteHero';
import { useTasteItems } from './useTasteItems';

interface TasteBookListProps extends Pick<ScrollViewProps, 'onScroll'> {
  tasteKey: TasteKey;
}

export function TasteBookList({ tasteKey, onScroll }: TasteBookListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const allItems = useTasteItems();
  const items = useMemo(() => filterTasteItems(allItems, tasteKey), [allItems, tasteKey]);
  const sections = useMemo(
    () =>
      LIST_NAMES.map((list) => ({
        title: LIST_LABELS[list],
        items: items.filter((item) => item.list === list),
      })).filter((section) => section.items.length > 0),
    [items],
  );

  if (items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={BookOpen}
          title="No books here now"
          message={`Nothing in your Library counts toward ${tasteKey.name} anymore.`}
        />
      </ScreenScrollView>
    );
  }
  return (
    <RecordList
      sections={sections}
      hasYears
      onScroll={onScroll}
      ListHeaderComponent={
        <View style={styles.header}>
          <TasteHero
            label={`${CATEGORY_LABELS[tasteKey.category]} · ${formatCount(items.length, 'book')}`}
            title={tasteKey.name}
            books={listCoverBooks(items)}
          />
        </View>
      }
      ListFooterComponent={<View style={{ height: bottom }} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
