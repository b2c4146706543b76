import { useCallback } from 'react';

import { useAdapters } from '../services/device/AdaptersContext';
import { usePreferencesStore } from '../store/preferences';

/** Returns a function that reads the phone's clock, corrected to the server's. */
export function useServerClock(): () => Date {
  const { clock } = useAdapters();
  return useCallback(
    () => new Date(clock.getTimeMs() + usePreferencesStore.getState().clockOffsetMs),
    [clock],
  );
}
