import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient, QueryMeta } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { useSessionStore } from '../../store/session';
import { ApiError } from '../api/ApiError';
import { createPersistOptions, createQueryClient } from './queryCache';

let client: QueryClient;

function loadQuery(name: string, queryFn: () => Promise<string>, meta?: QueryMeta) {
  return client.prefetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0 });
}

/** Saves the cache and returns the names of the queries that a new launch restores. */
async function restartApp(sessionId = 'session-1') {
  await persistQueryClientSave({ queryClient: client, ...createPersistOptions('session-1') });
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(sessionId) });
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  useSessionStore.setState({
    session: { id: 'session-1', tokens: { access_token: '', refresh_token: '' } },
  });
  client = createQueryClient();
  await loadQuery('timetable', async () => 'lessons');
});

test('does not store a query that opts out', async () => {
  await loadQuery('case-notes', async () => 'confidential', { persist: false });

  expect(await restartApp()).toEqual(['timetable']);
});

test('restores nothing for another session', async () => {
  expect(await restartApp('session-2')).toEqual([]);
});

test('stores nothing after sign-out', async () => {
  useSessionStore.setState({ session: null });

  expect(await restartApp()).toEqual([]);
});

test('keeps data whose refetch got no response', async () => {
  await loadQuery('timetable', () => Promise.reject(new ApiError('network')));

  expect(await restartApp()).toEqual(['timetable']);
});

test('drops data that the server now refuses', async () => {
  await loadQuery('timetable', () => Promise.reject(new ApiError('forbidden', 403)));

  expect(await restartApp()).toEqual([]);
});

test('leaves out a result that exceeds the size limit', async () => {
  await loadQuery('report', async () => 'x'.repeat(1_000_000));

  expect(await restartApp()).toEqual(['timetable']);
});
