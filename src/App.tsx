import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformServicesContext } from '@/platform/PlatformServicesContext';
import type { PlatformServices } from '@/platform/services';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactElement {
  useEffect(() => {
    void services.hideSplashScreen();
  }, [services]);

  return (
    <PlatformServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider />
      </GestureHandlerRootView>
    </PlatformServicesContext>
  );
}
