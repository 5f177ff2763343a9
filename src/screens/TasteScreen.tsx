import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { TasteContent } from '@/features/taste/TasteContent';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function TasteScreen(): ReactElement {
  const closeRoute = useCloseRoute();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  return (
    <Screen>
      <NavigationBar title="Your taste" isCollapsed={isCollapsed} onBack={closeRoute} />
      <TasteContent onScroll={onScroll} />
    </Screen>
  );
}
