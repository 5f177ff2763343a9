import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBook, useSimilarBooks } from '@/api/hooks/useBook';
import { IconButton } from '@/components/IconButton';
import { NAVIGATION_BAR_HEIGHT, NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { useRefreshControl } from '@/components/useRefreshControl';
import { trackEvent } from '@/features/analytics/analytics';
import { BookBackdrop } from '@/features/bookDetail/BookBackdrop';
import { BookDetailContent } from '@/features/bookDetail/BookDetailContent';
import { BookDetailSkeleton } from '@/features/bookDetail/BookDetailSkeleton';
import { BookLoadError } from '@/features/bookDetail/BookLoadError';
import { formatBookShareText } from '@/features/sharing/shareText';
import { useShare } from '@/features/sharing/useShare';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';
import { spacing } from '@/theme/tokens';

export function BookDetailScreen({ route }: RootScreenProps<'BookDetail'>): ReactElement {
  const closeRoute = useCloseRoute();
  const { bookId } = route.params;
  const { book, query } = useBook(bookId);
  const similarBooks = useSimilarBooks(bookId);
  const shareText = useShare('book_shared');
  const { isCollapsed, onScroll } = useHeaderCollapse(NAVIGATION_BAR_HEIGHT);
  const barHeight = useSafeAreaInsets().top + NAVIGATION_BAR_HEIGHT;
  const refreshControl = useRefreshControl(
    () => Promise.all([query.refetch(), similarBooks.refetch()]),
    barHeight,
  );

  useEffect(() => trackEvent('book_opened'), [bookId]);

  return (
    <Screen>
      {book && <BookBackdrop book={book} isVisible={!isCollapsed} />}
      <NavigationBar
        isOverlay
        isCollapsed={isCollapsed}
        title={book?.title}
        onBack={closeRoute}
        trailing={
          book && (
            <IconButton
              icon={Share}
              accessibilityLabel="Share"
              onPress={() => shareText(formatBookShareText(book))}
            />
          )
        }
      />
      <ScreenScrollView
        refreshControl={refreshControl}
        onScroll={onScroll}
        contentContainerStyle={{ paddingTop: barHeight + spacing.sm }}
      >
        {book && <BookDetailContent book={book} hasLoadFailed={query.isError} />}
        {!book && (query.isError ? <BookLoadError query={query} /> : <BookDetailSkeleton />)}
      </ScreenScrollView>
    </Screen>
  );
}
