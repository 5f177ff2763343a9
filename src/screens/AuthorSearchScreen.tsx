import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { SearchResults } from '@/features/search/SearchResults';
import type { RootScreenProps } from '@/navigation/types';

export function AuthorSearchScreen({
  navigation,
  route,
}: RootScreenProps<'AuthorSearch'>): ReactElement {
  const { author } = route.params;
  const { bottom } = useSafeAreaInsets();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  return (
    <Screen>
      <NavigationBar title={author} isCollapsed={isCollapsed} onBack={() => navigation.goBack()} />
      <SearchResults query={author} by="author" bottomInset={bottom} onScroll={onScroll} />
    </Screen>
  );
}
