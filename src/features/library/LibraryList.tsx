import { format } from 'date-fns/format';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useBookActions } from '@/features/records/useBookActions';
import { useIsOnline } from '@/offline/connectivity';
import type { ListName } from '@/offline/libraryWrite';
import { useIsLibraryLoaded, useLibraryList, useLibraryQuery } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

import { groupByMonth } from './groupByMonth';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryErrorState } from './LibraryErrorState';
import { RecordList } from './RecordList';
import { RecordListSkeleton } from './RecordListSkeleton';

interface LibraryListProps {
  list: ListName;
  onScroll: ScrollViewProps['onScroll'];
}

export function LibraryList({ list, onScroll }: LibraryListProps): ReactElement {
  const { error, refetch } = useLibraryQuery();
  const isLoaded = useIsLibraryLoaded();
  const isOnline = useIsOnline();
  const items = useLibraryList(list);
  const refreshControl = useRefreshControl(refetch);
  const { remove } = useBookActions();
  const removeBook = useCallback((book: BookSummary) => remove(book, list), [remove, list]);
  const sections = useMemo(
    () =>
      groupByMonth(items).map((group) => ({
        title: format(group.date, 'MMMM yyyy'),
        items: group.items,
      })),
    [items],
  );

  if (!isLoaded) {
    return error ? <LibraryErrorState error={error} onRetry={refetch} /> : <RecordListSkeleton />;
  }
  if (items.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl} onScroll={onScroll}>
        {!isOnline && <OfflineBanner />}
        <LibraryEmptyState list={list} />
      </ScreenScrollView>
    );
  }
  return (
    <RecordList
      sections={sections}
      onRemove={removeBook}
      onScroll={onScroll}
      refreshControl={refreshControl}
      ListHeaderComponent={isOnline ? null : OfflineHeader}
    />
  );
}

function OfflineHeader(): ReactElement {
  return (
    <View style={styles.banner}>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
