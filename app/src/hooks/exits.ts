import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Permit = Schemas['Permit'];

const PERMIT_TOPICS = ['exit-permits', 'gate'];
// A token opens the gate, and a reason may be medical.
const MEMORY_ONLY = { persist: false };

export function usePermits(is_past: boolean) {
  return usePagedQuery({
    queryKey: ['exit-permits', 'list', is_past],
    fetchPage: (offset, signal) => api.get('/exit-permits', { query: { is_past, offset }, signal }),
    meta: MEMORY_ONLY,
  });
}

export function useStudentPermits(student_id: string, limit: number) {
  return usePagedQuery({
    queryKey: ['exit-permits', 'student', student_id, limit],
    fetchPage: (offset, signal) =>
      api.get('/students/{student_id}/exit-permits', {
        path: { student_id },
        query: { offset, limit },
        signal,
      }),
    meta: MEMORY_ONLY,
  });
}

export function usePermit(permit_id: string) {
  return useQuery({
    queryKey: ['exit-permits', 'detail', permit_id],
    queryFn: ({ signal }) => api.get('/exit-permits/{permit_id}', { path: { permit_id }, signal }),
    meta: MEMORY_ONLY,
  });
}

export function useCreatePermit() {
  return useApiMutation(
    (body: Schemas['PermitCreate']) => api.post('/exit-permits', { body }),
    PERMIT_TOPICS,
  );
}

export function useChangePermit(permit_id: string, action: 'approve' | 'decline' | 'revoke') {
  return useApiMutation(
    () => api.post(`/exit-permits/{permit_id}/${action}`, { path: { permit_id } }),
    PERMIT_TOPICS,
  );
}
