import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { TasteContent } from '@/features/taste/TasteContent';
import type { RootScreenProps } from '@/navigation/types';

export function TasteScreen({ navigation }: RootScreenProps<'Taste'>): ReactElement {
  const { isCollapsed, onScroll } = useHeaderCollapse();
  return (
    <Screen>
      <NavigationBar
        title="Your taste"
        isCollapsed={isCollapsed}
        onBack={() => navigation.goBack()}
      />
      <TasteContent onScroll={onScroll} />
    </Screen>
  );
}
