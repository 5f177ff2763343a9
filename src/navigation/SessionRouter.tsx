import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  clearLastSignIn,
  isSignedIn,
  subscribeToSessionChange,
  useSessionStore,
} from '@/auth/sessionStore';
import { useLibraryQuery, useMissingHistoryCount } from '@/offline/useLibrary';

import { getRoutesAfterSignIn } from './getRoutesAfterSignIn';

/** Replaces the root stack after each sign-in and sign-out, so no screen outlives its account. */
export function SessionRouter(): null {
  const navigation = useNavigation();
  const lastSignIn = useSessionStore((state) => state.lastSignIn);
  const missingHistoryCount = useMissingHistoryCount();
  const { isError: hasLibraryFailed } = useLibraryQuery();

  useEffect(
    () =>
      subscribeToSessionChange(() => {
        if (!isSignedIn()) navigation.reset({ routes: [{ name: 'Welcome' }] });
      }),
    [navigation],
  );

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
