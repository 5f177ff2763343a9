import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import type { LibraryTabParamList } from '@/navigation/types';

import { LibraryHeader, type LibraryTab } from './LibraryHeader';
import { LibraryList } from './LibraryList';

const Tab = createBottomTabNavigator<LibraryTabParamList>();

export function LibraryTabs(): ReactElement {
  // Each list keeps its own scroll offset.
  const collapseByTab = {
    Saved: useHeaderCollapse(),
    Read: useHeaderCollapse(),
    Dismissed: useHeaderCollapse(),
  };

  function renderHeader({ state, navigation }: BottomTabBarProps): ReactElement {
    const tab = state.routeNames[state.index] as LibraryTab;
    return (
      <LibraryHeader
        tab={tab}
        isCollapsed={collapseByTab[tab].isCollapsed}
        onTabChange={(nextTab) => navigation.navigate(nextTab)}
      />
    );
  }

  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={renderHeader}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tab.Screen name="Saved">
        {() => <LibraryList list="saved" onScroll={collapseByTab.Saved.onScroll} />}
      </Tab.Screen>
      <Tab.Screen name="Read">
        {() => <LibraryList list="history" onScroll={collapseByTab.Read.onScroll} />}
      </Tab.Screen>
      <Tab.Screen name="Dismissed">
        {() => <LibraryList list="dismissed" onScroll={collapseByTab.Dismissed.onScroll} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
