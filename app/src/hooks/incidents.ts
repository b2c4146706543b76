import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Incident = Schemas['IncidentDetail'];

const INCIDENT_TOPICS = ['incidents', 'counselling'];

export function useIncidents(filter: { student_id?: string; status?: Incident['status'] }) {
  return usePagedQuery({
    queryKey: ['incidents', 'list', filter],
    fetchPage: (offset, signal) => api.get('/incidents', { query: { ...filter, offset }, signal }),
  });
}

export function useIncident(incident_id: string) {
  return useQuery({
    queryKey: ['incidents', 'detail', incident_id],
    queryFn: ({ signal }) => api.get('/incidents/{incident_id}', { path: { incident_id }, signal }),
  });
}

export function useCreateIncident() {
  return useApiMutation(
    (body: Schemas['IncidentCreate']) => api.post('/incidents', { body }),
    INCIDENT_TOPICS,
  );
}

export function useUpdateIncident(incident_id: string) {
  return useApiMutation(
    (body: Schemas['IncidentUpdate']) =>
      api.put('/incidents/{incident_id}', { path: { incident_id }, body }),
    INCIDENT_TOPICS,
  );
}

export function useDeleteIncident(incident_id: string) {
  return useApiMutation(
    () => api.delete('/incidents/{incident_id}', { path: { incident_id } }),
    INCIDENT_TOPICS,
  );
}

export function useReferIncident(incident_id: string) {
  return useApiMutation(
    () => api.post('/incidents/{incident_id}/refer', { path: { incident_id } }),
    INCIDENT_TOPICS,
  );
}

export function useHandleIncident(incident_id: string) {
  return useApiMutation(
    (body: Schemas['IncidentOutcome']) =>
      api.post('/incidents/{incident_id}/handle', { path: { incident_id }, body }),
    INCIDENT_TOPICS,
  );
}
