import { queryOptions, useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Visit = Schemas['VisitDetail'];
export type VisitSummary = Schemas['VisitSummary'];
export type RubricItem = Schemas['RubricItem'];
export type Rating = Visit['ratings'][string];

const TOPICS = ['visits', 'agenda', 'plan'];

export function useVisits(state: Schemas['VisitState']) {
  return usePagedQuery({
    queryKey: ['visits', 'list', state],
    fetchPage: (offset, signal) => api.get('/visits', { query: { state, offset }, signal }),
  });
}

export function createVisitQuery(visit_id: string) {
  return queryOptions({
    queryKey: ['visits', 'detail', visit_id],
    queryFn: ({ signal }) => api.get('/visits/{visit_id}', { path: { visit_id }, signal }),
  });
}

export function useVisit(visitId: string) {
  return useQuery(createVisitQuery(visitId));
}

export function useVisitCoverage() {
  return useQuery({
    queryKey: ['visits', 'coverage'],
    queryFn: ({ signal }) => api.get('/visits/coverage', { signal }),
  });
}

export function useCreateVisit() {
  return useApiMutation((body: Schemas['VisitCreate']) => api.post('/visits', { body }), TOPICS);
}

export function useRescheduleVisit(visit_id: string) {
  return useApiMutation(
    (body: Schemas['VisitLessonInput']) =>
      api.put('/visits/{visit_id}/lesson', { path: { visit_id }, body }),
    TOPICS,
  );
}

/** Runs `saveDraft` first, so that the completed visit has every edit. */
export function useCompleteVisit(visit_id: string, saveDraft: () => Promise<unknown>) {
  return useApiMutation(async () => {
    await saveDraft();
    await api.post('/visits/{visit_id}/complete', { path: { visit_id } });
  }, TOPICS);
}

export function useDeleteVisit(visit_id: string) {
  return useApiMutation(() => api.delete('/visits/{visit_id}', { path: { visit_id } }), TOPICS);
}

export function useRubric() {
  return useQuery({
    queryKey: ['visits', 'rubric'],
    queryFn: ({ signal }) => api.get('/visits/rubric', { signal }),
    refetchOnMount: 'always',
  });
}

export function useSaveRubric() {
  return useApiMutation((body: Schemas['Rubric']) => api.put('/visits/rubric', { body }), TOPICS);
}
