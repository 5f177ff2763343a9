import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Library from 'lucide-react-native/icons/library-big';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSignedIn } from '@/auth/sessionStore';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TonightScreen } from '@/screens/TonightScreen';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Tonight: MoonStar,
  Search,
  Library,
  Settings,
};

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const Icon = TAB_ICONS[name];
    return {
      headerShown: false,
      tabBarAccessibilityLabel: name,
      tabBarActiveTintColor: colors.accentText,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarAllowFontScaling: false,
      tabBarIcon: ({ color }) => <Icon size={sizes.iconLarge} color={color} strokeWidth={1.75} />,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
    };
  }

  return (
    <Tab.Navigator
      initialRouteName={isSignedIn ? 'Tonight' : 'Search'}
      backBehavior="initialRoute"
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      <Tab.Screen name="Tonight" component={TonightScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.xxs,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    elevation: 0,
  },
  label: typography.caption,
}));
