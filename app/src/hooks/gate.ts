import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export type GatePermit = Schemas['GatePermit'];

export interface ExitAttempt {
  permit: GatePermit;
  /** Absent when the permit was picked by name. */
  token?: string;
  /** The same for every retry of one attempt. */
  idempotencyKey: string;
}

export function useGatePermits() {
  return useQuery({
    queryKey: ['gate', 'permits'],
    queryFn: ({ signal }) => api.get('/gate/permits', { signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useLookUpToken() {
  return useApiMutation((token: string) => api.get('/exit/{token}', { path: { token } }), []);
}

export function useRecordExit() {
  return useApiMutation(
    ({ permit, token, idempotencyKey }: ExitAttempt) => {
      const body = { idempotency_key: idempotencyKey };
      return token
        ? api.post('/exit/{token}/use', { path: { token }, body })
        : api.post('/gate/permits/{permit_id}/use', { path: { permit_id: permit.id }, body });
    },
    // Live updates refresh the other screens; waiting for them here would hold up the queue.
    ['gate'],
  );
}
