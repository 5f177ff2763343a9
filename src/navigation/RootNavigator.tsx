import {
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useIsSignedOut } from '@/auth/sessionStore';
import { usePlatformServices } from '@/platform/PlatformServicesContext';
import { AddBookScreen } from '@/screens/AddBookScreen';
import { AddToLibraryScreen } from '@/screens/AddToLibraryScreen';
import { AuthorSearchScreen } from '@/screens/AuthorSearchScreen';
import { BookDetailScreen } from '@/screens/BookDetailScreen';
import { BurstScreen } from '@/screens/BurstScreen';
import { ConfirmClearTasteScreen } from '@/screens/ConfirmClearTasteScreen';
import { ConfirmDeleteAccountScreen } from '@/screens/ConfirmDeleteAccountScreen';
import { ConfirmSignOutScreen } from '@/screens/ConfirmSignOutScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { MarkReadScreen } from '@/screens/MarkReadScreen';
import { PasswordScreen } from '@/screens/PasswordScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { TasteBooksScreen } from '@/screens/TasteBooksScreen';
import { TasteScreen } from '@/screens/TasteScreen';
import { VerifyLinkScreen } from '@/screens/VerifyLinkScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { SessionRouter } from './SessionRouter';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: radii.card,
  sheetGrabberVisible: true,
};

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const styles = useStyles();
  const { stackScreenOptions, sheetScreenOptions } = usePlatformServices();
  const initialRouteName = useIsSignedOut() ? 'Welcome' : 'Tabs';
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const linking = useMemo(
    (): LinkingOptions<RootStackParamList> => ({
      prefixes: ['tercet://'],
      config: { initialRouteName, screens: { VerifyLink: 'sign-in', BookDetail: 'books/:bookId' } },
    }),
    [initialRouteName],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={{ contentStyle: styles.screen, ...stackScreenOptions }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen
            name="VerifyLink"
            component={VerifyLinkScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          {/* The back swipe would compete with swiping a card to the right. */}
          <Stack.Screen name="Burst" component={BurstScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          <Stack.Screen name="AuthorSearch" component={AuthorSearchScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Taste" component={TasteScreen} />
          <Stack.Screen name="TasteBooks" component={TasteBooksScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
        <Stack.Group
          screenOptions={{ ...SHEET_OPTIONS, contentStyle: styles.sheet, ...sheetScreenOptions }}
        >
          <Stack.Screen name="MarkRead" component={MarkReadScreen} />
          <Stack.Screen name="AddBook" component={AddBookScreen} />
          <Stack.Screen name="AddToLibrary" component={AddToLibraryScreen} />
          <Stack.Screen name="ConfirmSignOut" component={ConfirmSignOutScreen} />
          <Stack.Screen name="ConfirmClearTaste" component={ConfirmClearTasteScreen} />
          <Stack.Screen name="ConfirmDeleteAccount" component={ConfirmDeleteAccountScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <SessionRouter navigation={navigationRef} />
    </NavigationContainer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  sheet: { backgroundColor: colors.card },
}));
