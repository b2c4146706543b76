import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import { fetchAllPages } from '../services/api/fetchAllPages';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

const TOPICS = ['staff', 'audit', 'me'];

export function useStaff() {
  return useQuery({
    queryKey: ['staff', 'list'],
    queryFn: ({ signal }) => fetchAllPages((query) => api.get('/staff', { query, signal })),
  });
}

export function useStaffAccount(staff_id: string) {
  return useQuery({
    queryKey: ['staff', 'account', staff_id],
    queryFn: ({ signal }) => api.get('/staff/{staff_id}', { path: { staff_id }, signal }),
  });
}

export function useSaveStaffAccount(staff_id: string, { isNew }: { isNew: boolean }) {
  return useApiMutation(
    (body: Schemas['StaffUpdate']) =>
      isNew
        ? api.post('/staff', { body: { ...body, id: staff_id } })
        : api.put('/staff/{staff_id}', { path: { staff_id }, body }),
    TOPICS,
  );
}

export type AccountAction = 'invite' | 'resetPassword' | 'resetMfa' | 'disable' | 'enable';

const ACTION_PATHS = {
  resetMfa: '/staff/{staff_id}/reset-mfa',
  disable: '/staff/{staff_id}/disable',
  enable: '/staff/{staff_id}/enable',
} as const;

/** Resolves to the issued code, for the actions that issue one. */
export function useAccountAction(staff_id: string) {
  return useApiMutation(async (action: AccountAction) => {
    const options = { path: { staff_id } };
    if (action === 'invite' || action === 'resetPassword') {
      return api.post('/staff/{staff_id}/reset-password', options);
    }
    await api.post(ACTION_PATHS[action], options);
    return null;
  }, TOPICS);
}
