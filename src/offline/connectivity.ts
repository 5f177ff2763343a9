import NetInfo from '@react-native-community/netinfo';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { request } from '@/api/client';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';
import { createBackoffTimer } from '@/lib/createBackoffTimer';

function subscribeToOnline(listener: () => void): Cleanup {
  return onlineManager.subscribe(listener);
}

/** False without a network, and from a request that got no answer until one that does. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

/** Calls `listener` when the app reconnects or returns to the foreground. */
export function subscribeToResume(listener: () => void): Cleanup {
  return combineCleanups(
    onlineManager.subscribe((isOnline) => isOnline && listener()),
    focusManager.subscribe((isFocused) => isFocused && listener()),
  );
}

export function startConnectivity(): Cleanup {
  const probeTimer = createBackoffTimer();

  // `request` reports each outcome to onlineManager.
  function probeServer(): void {
    if (onlineManager.isOnline()) return;
    request('get /health', { isAnonymous: true }).catch(noop);
    probeTimer.schedule(probeServer);
  }

  // NetInfo's own reachability test would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') probeServer();
  });
  return combineCleanups(
    onlineManager.subscribe((isOnline) =>
      isOnline ? probeTimer.reset() : probeTimer.schedule(probeServer),
    ),
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? onlineManager.setOnline(false) : probeServer(),
    ),
    () => appStateSubscription.remove(),
    probeTimer.reset,
  );
}
