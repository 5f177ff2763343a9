import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { httpClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { App } from '@/App';
import { useSessionStore } from '@/auth/sessionStore';
import { hideToast } from '@/components/toast/toastStore';
import { useStartup } from '@/features/startup/useStartup';
import { clearCache, PERSIST_THROTTLE_MS } from '@/offline/cachePersistence';
import { chunkedStorage, offlineDatabase } from '@/offline/chunkedStorage';
import { getQueuedWrites } from '@/offline/writeQueueStore';
import { PlatformServicesContext } from '@/platform/PlatformServicesContext';
import type { PlatformServices } from '@/platform/services';

import { createFakeBilling } from '../../dev/fakeBilling';
import { HISTORY_BOOKS } from './books';
import { FakeApi } from './FakeApi';

const WAIT_OPTIONS = { interval: 10 };

function sleep(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

afterEach(async () => {
  cleanup();
  // The unmount and the requests in flight end in a later task.
  await sleep(10);
  clearCache();
  resetProcessState();
  // Storage operations run in order, so this one ends after those that the test left.
  await chunkedStorage.getItem('');
  await Promise.all([AsyncStorage.clear(), offlineDatabase.clear()]);
});

/** Drops what a process loses when it ends. Stores reload themselves at the next launch. */
function resetProcessState() {
  queryClient.clear();
  onlineManager.setOnline(true);
  hideToast();
}

export interface TestDeviceOptions {
  session?: 'signedIn' | 'guest' | 'signedOut';
  /** How many of HISTORY_BOOKS the account has read. */
  historyCount?: number;
  services?: Partial<PlatformServices>;
}

/** A phone with its own server. Arrange `api` and `account`, then launch. */
export class TestDevice {
  readonly api = new FakeApi();
  readonly account = this.api.createAccount('reader@example.com');
  readonly billing = createFakeBilling();
  readonly services: PlatformServices;
  private root: ReactElement;
  private isConnected = true;
  private notifyConnection?: () => void;

  constructor(private readonly options: TestDeviceOptions = {}) {
    this.services = {
      apiBaseUrl: 'https://api.example.com',
      privacyPolicyUrl: 'https://example.com/privacy',
      appVersion: '1.0.0',
      billing: this.billing,
      shareText: jest.fn(() => Promise.resolve()),
      shareFile: jest.fn(() => Promise.resolve()),
      pickCsvFile: jest.fn(() => Promise.resolve(null)),
      DatePicker: jest.fn(() => null),
      getInstallId: () => Promise.resolve('install-id-1'),
      hideSplashScreen: jest.fn(() => Promise.resolve()),
      ...options.services,
    };
    this.root = <App services={this.services} />;
    for (const { id } of HISTORY_BOOKS.slice(0, options.historyCount)) {
      this.account.putRecord('history', id, { changed_at: '2024-03-01T12:00:00.000Z' });
    }
  }

  /** Renders the real App, opened by the deep link `url` if given. Requests may still be in flight. */
  async launch({ url }: { url?: string } = {}) {
    const { session = 'signedIn' } = this.options;
    useSessionStore.setState({
      session: session === 'signedIn' ? this.api.createSession(this.account) : null,
      isGuest: session === 'guest',
      pendingAction: null,
    });
    await this.startApp(url);
  }

  /** Runs `useHook` on the app's data layer in place of the screens, and waits until it is idle. */
  async launchHook<Result>(useHook: () => Result) {
    const result = { current: undefined as Result, renderCount: 0 };
    const { services } = this;
    function HookHost() {
      Object.assign(result, { current: useHook(), renderCount: result.renderCount + 1 });
      return null;
    }
    function Startup() {
      const isReady = useStartup(services);
      if (isReady) void services.hideSplashScreen();
      return isReady && <HookHost />;
    }
    this.root = (
      <PlatformServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>
            <Startup />
          </NavigationContainer>
        </QueryClientProvider>
      </PlatformServicesContext>
    );
    await this.launch();
    await this.waitUntilIdle();
    return result;
  }

  /** A cold start that keeps the storage, the server and the network state. */
  async restart({ url }: { url?: string } = {}) {
    cleanup();
    // A throttled save can wait for two intervals.
    await sleep(2 * PERSIST_THROTTLE_MS + 50);
    resetProcessState();
    await this.startApp(url);
  }

  /** Switches the phone's network. For a server outage alone, set `api.isReachable`. */
  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.api.isReachable = isOnline;
    act(() => this.notifyConnection?.());
  }

  /** Waits until no query or mutation is in flight and, if online, the write queue is empty. */
  async waitUntilIdle() {
    await waitFor(() => {
      expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
      if (this.api.isReachable) expect(getQueuedWrites()).toEqual([]);
    }, WAIT_OPTIONS);
    // React Query notifies components in a later task.
    await act(() => sleep(0));
  }

  private async startApp(url: string | undefined) {
    httpClient.defaults.adapter = this.api.adapter;
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
    jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
      this.notifyConnection = () => listener({ isConnected: this.isConnected } as NetInfoState);
      this.notifyConnection();
      return () => (this.notifyConnection = undefined);
    });
    const hideSplashScreen = jest.mocked(this.services.hideSplashScreen).mockClear();
    render(this.root);
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), WAIT_OPTIONS);
  }
}
