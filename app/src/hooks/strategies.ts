import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type StrategyLog = Schemas['StrategyLogEntry'];

const TOPICS = ['strategies'];

/** One teacher's entries, or without `teacher_id` all that the user may read. */
export function useStrategyLogs(teacher_id?: string) {
  return usePagedQuery({
    queryKey: ['strategies', 'logs', { teacher_id }],
    fetchPage: (offset, signal) =>
      api.get('/strategy-logs', { query: { teacher_id, offset }, signal }),
  });
}

export function useStrategyUsage(teacher_id?: string) {
  return useQuery({
    queryKey: ['strategies', 'usage', { teacher_id }],
    queryFn: ({ signal }) => api.get('/strategy-logs/usage', { query: { teacher_id }, signal }),
  });
}

export function useCreateStrategyLog() {
  return useApiMutation(
    (body: Schemas['StrategyLogCreate']) => api.post('/strategy-logs', { body }),
    TOPICS,
  );
}

export function useUpdateStrategyLog(log_id: string) {
  return useApiMutation(
    (body: Schemas['StrategyLogUpdate']) =>
      api.put('/strategy-logs/{log_id}', { path: { log_id }, body }),
    TOPICS,
  );
}

export function useDeleteStrategyLog(log_id: string) {
  return useApiMutation(() => api.delete('/strategy-logs/{log_id}', { path: { log_id } }), TOPICS);
}
