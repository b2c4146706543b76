import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  loadSheetQueue,
  type SheetQueue,
  type SheetQueueState,
} from '../services/offline/sheetQueue';
import { sendSheetBatch } from '../services/offline/sheetSync';
import { selectIsOnline, useConnectivityStore } from '../store/connectivity';
import { useServerClock } from './useServerClock';

const RETRY_INTERVAL_MS = 10_000;

export const SheetQueueContext = createContext<SheetQueue | null>(null);

export function useSheetQueue(): SheetQueue {
  const queue = useContext(SheetQueueContext);
  if (!queue) throw new Error('useSheetQueue must be called inside SheetQueueContext');
  return queue;
}

/** Re-renders only when the selected value changes. */
export function useSheetQueueState<Value>(selector: (state: SheetQueueState) => Value): Value {
  return useStore(useSheetQueue().store, selector);
}

/** Loads the user's queue for `SheetQueueContext`, and sends its operations whenever online. */
export function useRunningSheetQueue(staffId: string): SheetQueue | null {
  const queryClient = useQueryClient();
  const getNow = useServerClock();
  const isOnline = useConnectivityStore(selectIsOnline);
  const [queue, setQueue] = useState<SheetQueue | null>(null);

  useEffect(() => {
    const loadedQueue = loadSheetQueue({
      staffId,
      storage: AsyncStorage,
      getTimeMs: () => getNow().getTime(),
      sendBatch: (batch) => sendSheetBatch(queryClient, batch),
    });
    void loadedQueue.then(setQueue);
    return () => void loadedQueue.then(({ close }) => close());
  }, [getNow, queryClient, staffId]);

  useEffect(() => {
    if (!queue || !isOnline) return;
    void queue.flush();
    const timer = setInterval(queue.flush, RETRY_INTERVAL_MS);
    const unsubscribe = queue.store.subscribe((state, previousState) => {
      if (state.pending !== previousState.pending) void queue.flush();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isOnline, queue]);

  return queue;
}
