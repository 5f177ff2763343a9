import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { Book } from '@/api/generated/schema';
import { useBookSearch, type SearchField } from '@/api/hooks/useBookSearch';
import { HEADER_OVERLAP } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useRefreshControl } from '@/components/useRefreshControl';
import { trackEvent } from '@/features/analytics/analytics';
import { useIsOnline } from '@/offline/connectivity';
import { opacities, spacing } from '@/theme/tokens';

import type { BookSearch } from './recentSearchStore';
import { OFFLINE_MESSAGE, SearchEmptyState } from './SearchEmptyState';
import { SearchResultRow } from './SearchResultRow';
import { SearchResultsFooter } from './SearchResultsFooter';

const MAINTAIN_POSITION_OPTIONS = { disabled: true };

interface SearchResultsProps extends BookSearch {
  bottomInset?: number;
  /** Called when the reader opens a result or marks it read. Must be stable. */
  onSelectResult?: (search: BookSearch) => void;
  /** Offers the other field when nothing matches. */
  onChangeField?: (by: SearchField) => void;
  onScroll: ScrollViewProps['onScroll'];
}

export function SearchResults({
  query,
  by,
  bottomInset = 0,
  onSelectResult,
  onChangeField,
  onScroll,
}: SearchResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const results = useBookSearch(query, by);
  const refreshControl = useRefreshControl(() => results.refetch());
  const listRef = useRef<FlashListRef<Book>>(null);
  const { data: books = [], isPlaceholderData } = results;
  const hasLoaded = results.data !== undefined && !isPlaceholderData;
  const search = { query, by };

  useEffect(() => {
    if (!hasLoaded) return;
    trackEvent('search_performed');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hasLoaded, query, by]);

  const selectResult = useCallback(
    () => onSelectResult?.({ query, by }),
    [onSelectResult, query, by],
  );
  const renderRow = useCallback<ListRenderItem<Book>>(
    ({ item }) => <SearchResultRow book={item} onSelect={selectResult} />,
    [selectResult],
  );

  function loadNextPage(): void {
    if (hasLoaded && results.hasNextPage && !results.isError) {
      void results.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (books.length === 0 || (isPlaceholderData && !isOnline)) {
    return (
      <ScreenScrollView onScroll={onScroll} contentContainerStyle={styles.emptyContent}>
        <SearchEmptyState search={search} results={results} onChangeField={onChangeField} />
      </ScreenScrollView>
    );
  }
  return (
    <View aria-busy={isPlaceholderData} style={[styles.list, isPlaceholderData && styles.stale]}>
      <FlashList
        ref={listRef}
        data={books}
        renderItem={renderRow}
        keyExtractor={getBookId}
        maintainVisibleContentPosition={MAINTAIN_POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        onEndReached={loadNextPage}
        contentContainerStyle={{
          paddingTop: HEADER_OVERLAP,
          paddingBottom: spacing.lg + bottomInset,
        }}
        ListHeaderComponent={
          isOnline ? null : (
            <View style={styles.banner}>
              <OfflineBanner message={OFFLINE_MESSAGE} />
            </View>
          )
        }
        ListFooterComponent={<SearchResultsFooter search={search} results={results} />}
      />
    </View>
  );
}

function getBookId(book: Book): string {
  return book.id;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  stale: { opacity: opacities.pressed },
  emptyContent: { paddingHorizontal: 0 },
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
