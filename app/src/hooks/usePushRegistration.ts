import { useEffect } from 'react';

import { api } from '../services/api/client';
import { useAdapters } from '../services/device/AdaptersContext';
import { selectIsOnline, useConnectivityStore } from '../store/connectivity';
import { useIsAppActive } from './useIsAppActive';

/** Gives the server this phone's push token, at launch and on each return or reconnection. */
export function usePushRegistration(): void {
  const { notifications } = useAdapters();
  const isOnline = useConnectivityStore(selectIsOnline);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isOnline || !isAppActive) return;
    return notifications.subscribeToPushToken((body) => {
      // The next return or reconnection repeats a failed request.
      api.put('/device-token', { body }).catch(() => undefined);
    });
  }, [notifications, isOnline, isAppActive]);
}
