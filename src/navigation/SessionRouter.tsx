import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { clearLastSignIn, useIsSignedOut, useSessionStore } from '@/auth/sessionStore';
import { useLibraryQuery, useMissingHistoryCount } from '@/offline/useLibrary';

import { getRoutesAfterSignIn } from './getRoutesAfterSignIn';
import type { RootStackParamList } from './types';

interface SessionRouterProps {
  navigation: NavigationContainerRef<RootStackParamList>;
}

/** Replaces the root stack after each sign-in and sign-out, so no screen outlives its account. */
export function SessionRouter({ navigation }: SessionRouterProps): null {
  const isSignedOut = useIsSignedOut();
  const lastSignIn = useSessionStore((state) => state.lastSignIn);
  const missingHistoryCount = useMissingHistoryCount();
  const { isError: hasLibraryFailed } = useLibraryQuery();

  useEffect(() => {
    const routes = navigation.getRootState()?.routes ?? [];
    if (!isSignedOut || routes[0]?.name === 'Welcome') return;
    // An old session can expire while a link is being verified, which must not interrupt it.
    const linkRoutes = routes.filter(({ name }) => name === 'VerifyLink');
    const keptRoutes = linkRoutes.map(({ key, name, params }) => ({ key, name, params }));
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Welcome' }, ...keptRoutes] }));
  }, [navigation, isSignedOut]);

  useEffect(() => {
    // The sign-in screen stays until the Library tells whether Book Burst comes first.
    if (!lastSignIn || (missingHistoryCount === undefined && !hasLibraryFailed)) return;
    const needsBurst = Boolean(missingHistoryCount);
    navigation.dispatch((state) =>
      CommonActions.reset({ routes: getRoutesAfterSignIn(lastSignIn, needsBurst, state) }),
    );
    clearLastSignIn();
  }, [navigation, lastSignIn, missingHistoryCount, hasLibraryFailed]);

  return null;
}
