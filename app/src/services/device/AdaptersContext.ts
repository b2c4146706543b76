import { createContext, useContext } from 'react';

import type { DeviceAdapters } from './adapters';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters must be called inside AdaptersContext');
  return adapters;
}
