import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { TasteBookList } from '@/features/taste/TasteBookList';
import { TASTE_HERO_HEIGHT } from '@/features/taste/TasteHero';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function TasteBooksScreen({ route }: RootScreenProps<'TasteBooks'>): ReactElement {
  const closeRoute = useCloseRoute();
  const { isCollapsed, onScroll } = useHeaderCollapse(TASTE_HERO_HEIGHT);
  return (
    <Screen>
      <NavigationBar
        title={isCollapsed ? route.params.name : undefined}
        isCollapsed={isCollapsed}
        onBack={closeRoute}
      />
      <TasteBookList tasteKey={route.params} onScroll={onScroll} />
    </Screen>
  );
}
