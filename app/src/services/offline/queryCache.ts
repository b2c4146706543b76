import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSession } from '../../store/session';
import type { ApiError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** `false` keeps the data in memory only. */
      persist?: boolean;
      /** `false` exempts an expensive query from polling while live updates are unavailable. */
      poll?: boolean;
    };
  }
}

const STORAGE_KEY = 'query-cache';
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
// Android cannot read an AsyncStorage value over 2 MB, and an Arabic letter takes two bytes.
const MAX_CHARACTER_COUNT = 1_000_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure is shown at once with a retry button; polling and reconnecting also refetch.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // An offline write fails at once instead of being sent later without the user's knowledge.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Serializes the most recently updated queries that fit in `MAX_CHARACTER_COUNT`. */
function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const querySize = JSON.stringify(query).length;
      if (characterCount + querySize > MAX_CHARACTER_COUNT) return false;
      characterCount += querySize;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  sessionId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    async setItem(key: string, value: string) {
      // Writes are throttled, so one can arrive after sign-out has cleared the cache.
      if (getSession()?.id === sessionId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    maxAge: MAX_AGE_MS,
    buster: `${sessionId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: {
      // Data outlives a failed refetch, unless the server withdrew access to it.
      shouldDehydrateQuery: ({ state, meta }) =>
        Date.now() - state.dataUpdatedAt < MAX_AGE_MS &&
        meta?.persist !== false &&
        !state.error?.isPermanent,
    },
  };
}

export function clearPersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
