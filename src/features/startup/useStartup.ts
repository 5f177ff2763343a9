import { noop, QueryObserver } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { httpClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { profileQuery } from '@/api/hooks/useAccount';
import { queryClient } from '@/api/queryClient';
import { isSignedIn, subscribeToSessionChange, useSessionStore } from '@/auth/sessionStore';
import { hideToast, showToast } from '@/components/toast/toastStore';
import { clearDrafts } from '@/features/addBook/addBookDraft';
import { startAnalytics, trackEvent, useAnalyticsStore } from '@/features/analytics/analytics';
import { clearSkippedBooks, useSkippedBooksStore } from '@/features/burst/skippedBooksStore';
import { startPurchaseVerification } from '@/features/premium/verifyPurchases';
import { completePendingAction } from '@/features/records/completePendingAction';
import { clearRecentSearches, useRecentSearchStore } from '@/features/search/recentSearchStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';
import { restoreCache, startCachePersistence } from '@/offline/cachePersistence';
import { startConnectivity } from '@/offline/connectivity';
import { startLibraryStore } from '@/offline/libraryStore';
import type { LibraryWrite } from '@/offline/libraryWrite';
import { libraryQuery } from '@/offline/serverLibrary';
import { useWriteQueueStore } from '@/offline/writeQueueStore';
import { startWriteSync } from '@/offline/writeSync';
import type { PlatformServices } from '@/platform/services';

/** Restores the stored state, then starts the background work. Returns true once screens can draw. */
export function useStartup(services: PlatformServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let stop: Cleanup = noop;
    void restoreState().then(() => {
      if (!isMounted) return;
      stop = startBackgroundWork(services);
      setIsReady(true);
    });
    return () => {
      isMounted = false;
      stop();
    };
  }, [services]);

  return isReady;
}

async function restoreState(): Promise<void> {
  await Promise.all([
    useSessionStore.persist.rehydrate(),
    useWriteQueueStore.persist.rehydrate(),
    useAnalyticsStore.persist.rehydrate(),
    useSkippedBooksStore.persist.rehydrate(),
    useRecentSearchStore.persist.rehydrate(),
  ]);
  await restoreCache();
}

function startBackgroundWork(services: PlatformServices): Cleanup {
  httpClient.defaults.baseURL = services.apiBaseUrl;
  const stop = combineCleanups(
    // First, so that a session change clears the cache before anything else reads it.
    startCachePersistence(),
    startConnectivity(),
    startLibraryStore(),
    // The profile and the Library stay current whichever screen is open.
    new QueryObserver(queryClient, profileQuery).subscribe(noop),
    new QueryObserver(queryClient, libraryQuery).subscribe(noop),
    startWriteSync(reportRejectedWrite),
    startPurchaseVerification(services.billing),
    startAnalytics(services.getInstallId),
    subscribeToSessionChange(handleSessionChange),
  );
  trackEvent('app_opened');
  void completePendingAction();
  return stop;
}

function handleSessionChange(): void {
  // A toast can name a book of the previous account.
  hideToast();
  clearSkippedBooks();
  clearRecentSearches();
  clearDrafts();
  if (isSignedIn()) trackEvent('signed_in');
  void completePendingAction();
}

function reportRejectedWrite({ book }: LibraryWrite, error: unknown): void {
  const message = `Couldn't update “${book.title}”. ${getErrorMessage(error)}`;
  showToast({ message, tone: 'error' });
}
