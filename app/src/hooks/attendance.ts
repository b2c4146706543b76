import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import { fetchAllPages } from '../services/api/fetchAllPages';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const MARK_TOPICS = ['attendance', 'students', 'sheets', 'dashboard', 'counselling'];

export function useLateArrivals(date: string) {
  return useQuery({
    queryKey: ['attendance', 'late-arrivals', date],
    queryFn: ({ signal }) =>
      fetchAllPages((page) => api.get('/late-arrivals', { query: { ...page, date }, signal })),
  });
}

export function useRecordLateArrival() {
  return useApiMutation(
    (body: Schemas['LateArrivalCreate']) => api.post('/late-arrivals', { body }),
    MARK_TOPICS,
  );
}

export function useCancelLateArrival() {
  return useApiMutation(
    (arrival_id: string) => api.delete('/late-arrivals/{arrival_id}', { path: { arrival_id } }),
    MARK_TOPICS,
  );
}

export function useExcuses(is_finished: boolean) {
  return usePagedQuery({
    queryKey: ['attendance', 'excuses', is_finished],
    fetchPage: (offset, signal) => api.get('/excuses', { query: { is_finished, offset }, signal }),
  });
}

export function useCreateExcuses() {
  return useApiMutation(
    (body: Schemas['ExcuseCreate']) => api.post('/excuses', { body }),
    MARK_TOPICS,
  );
}

export function useUpdateExcuse(excuse_id: string) {
  return useApiMutation(
    (body: Schemas['ExcuseUpdate']) =>
      api.patch('/excuses/{excuse_id}', { path: { excuse_id }, body }),
    MARK_TOPICS,
  );
}

export function useCancelExcuse(excuse_id: string) {
  return useApiMutation(
    () => api.delete('/excuses/{excuse_id}', { path: { excuse_id } }),
    MARK_TOPICS,
  );
}
