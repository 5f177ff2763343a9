import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/toast/ToastHost';
import { useStartup } from '@/features/startup/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { PlatformServicesContext } from '@/platform/PlatformServicesContext';
import type { PlatformServices } from '@/platform/services';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactElement {
  const isReady = useStartup(services);

  useEffect(() => {
    if (isReady) void services.hideSplashScreen();
  }, [isReady, services]);

  return (
    <PlatformServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider setNativeAppearance={services.setNativeAppearance}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
              <ToastHost />
            </QueryClientProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformServicesContext>
  );
}
