import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { SearchResults } from '@/features/search/SearchResults';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function AuthorSearchScreen({ route }: RootScreenProps<'AuthorSearch'>): ReactElement {
  const closeRoute = useCloseRoute();
  const { author } = route.params;
  const { bottom } = useSafeAreaInsets();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  return (
    <Screen>
      <NavigationBar title={author} isCollapsed={isCollapsed} onBack={closeRoute} />
      <SearchResults query={author} by="author" bottomInset={bottom} onScroll={onScroll} />
    </Screen>
  );
}
