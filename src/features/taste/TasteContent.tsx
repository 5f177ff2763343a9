import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { useTaste } from '@/api/hooks/useTaste';
import { useProfile } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useRefreshControl } from '@/components/useRefreshControl';
import { LibraryErrorState } from '@/features/library/LibraryErrorState';
import { CATEGORY_SEGMENTS } from '@/lib/categories';
import { useIsOnline } from '@/offline/connectivity';
import {
  useIsLibraryLoaded,
  useLibraryBookCount,
  useLibraryCount,
  useLibraryQuery,
} from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

import { CategoryTaste } from './CategoryTaste';
import { ReadingCharts } from './ReadingCharts';
import { TasteSkeleton } from './TasteSkeleton';

export function TasteContent({ onScroll }: Pick<ScrollViewProps, 'onScroll'>): ReactElement {
  const navigation = useNavigation();
  const { error, refetch: refetchLibrary } = useLibraryQuery();
  const { refetch: refetchTaste } = useTaste();
  const isLoaded = useIsLibraryLoaded();
  const isOnline = useIsOnline();
  const bookCount = useLibraryBookCount();
  const historyCount = useLibraryCount('history');
  const [category, setCategory] = useState(useProfile()?.default_category ?? 'fiction');
  const refresh = (): Promise<unknown> => Promise.all([refetchLibrary(), refetchTaste()]);
  const refreshControl = useRefreshControl(refresh);

  if (!isLoaded && error) return <LibraryErrorState error={error} onRetry={refresh} />;
  if (isLoaded && bookCount === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl} onScroll={onScroll}>
        <EmptyState
          title="Your taste starts here"
          message="Add a few books you've read to see the subjects and authors you lean toward."
          action={{
            label: 'Start Book Burst',
            icon: Zap,
            onPress: () => navigation.navigate('Burst'),
          }}
        >
          <Button
            label="Import your books"
            variant="ghost"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView
      refreshControl={refreshControl}
      onScroll={onScroll}
      contentContainerStyle={styles.content}
    >
      {!isOnline && <OfflineBanner message="You're offline. This may be out of date." />}
      <SegmentedControl
        accessibilityLabel="Category"
        segments={CATEGORY_SEGMENTS}
        value={category}
        onChange={setCategory}
      />
      {isLoaded ? <CategoryTaste category={category} /> : <TasteSkeleton />}
      {historyCount > 0 && <ReadingCharts />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
