import { createContext, use } from 'react';

import type { PlatformServices } from './services';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (services === null) {
    throw new Error('usePlatformServices requires a PlatformServicesContext provider');
  }
  return services;
}
