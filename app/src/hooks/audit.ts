import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { usePagedQuery } from './usePagedQuery';

export function useAuditEvents(category?: Schemas['AuditCategory']) {
  return usePagedQuery({
    queryKey: ['audit', category],
    fetchPage: (offset, signal) =>
      api.get('/audit-events', { query: { offset, category }, signal }),
  });
}
