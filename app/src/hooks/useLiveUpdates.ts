import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { openLiveConnection } from '../services/api/liveConnection';
import { useConnectivityStore } from '../store/connectivity';
import { useIsAppActive } from './useIsAppActive';

const POLL_INTERVAL_MS = 30_000;
const REACHABILITY_INTERVAL_MS = 5_000;
const FRESH_DURATION_MS = 2_000;

/** Refetches the visible queries, except those that have only just loaded. */
function pollQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries(
    {
      predicate: ({ state, meta }) =>
        meta?.poll !== false && Date.now() - state.dataUpdatedAt > FRESH_DURATION_MS,
    },
    { cancelRefetch: false },
  );
}

/**
 * Refetches the queries whose first key element the server announces over the WebSocket, and polls
 * the visible queries while it is disconnected.
 */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const { isDeviceConnected, isServerReachable } = useConnectivityStore();
  const isEnabled = useIsAppActive() && isDeviceConnected;
  const [isSocketOpen, setIsSocketOpen] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    const close = openLiveConnection({
      onConnectionChange(isConnected) {
        setIsSocketOpen(isConnected);
        // Changes made while disconnected were not announced.
        if (isConnected) pollQueries(queryClient);
      },
      onTopics(topics) {
        for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
      },
    });
    return () => {
      close();
      setIsSocketOpen(false);
    };
  }, [isEnabled, queryClient]);

  useEffect(() => {
    if (!isEnabled || (isSocketOpen && isServerReachable)) return;
    const timer = setInterval(
      () => pollQueries(queryClient),
      isServerReachable ? POLL_INTERVAL_MS : REACHABILITY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isEnabled, isServerReachable, isSocketOpen, queryClient]);
}
