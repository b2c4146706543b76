import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** The referral or absence alert that a new case or note answers. */
export type CaseSource = Pick<Schemas['CaseCreate'], 'incident_id' | 'absence_threshold'>;

const CASE_TOPICS = ['counselling', 'incidents'];
/** No text of a case is stored on the phone. */
const CASE_META = { persist: false };

export function useCounsellingOverview() {
  return useQuery({
    queryKey: ['counselling', 'overview'],
    queryFn: ({ signal }) => api.get('/counselling-overview', { signal }),
  });
}

export function useAbsenceAlerts() {
  return usePagedQuery({
    queryKey: ['counselling', 'absence-alerts'],
    fetchPage: (offset, signal) => api.get('/absence-alerts', { query: { offset }, signal }),
  });
}

export function useRecordAbsenceFollowUp() {
  return useApiMutation(
    (body: Schemas['AbsenceFollowUpCreate']) => api.post('/absence-follow-ups', { body }),
    ['counselling'],
  );
}

export function useCases(filter: { student_id?: string; status?: Schemas['CaseFilter'] }) {
  return usePagedQuery({
    queryKey: ['counselling', 'cases', filter],
    fetchPage: (offset, signal) =>
      api.get('/counselling-cases', { query: { ...filter, offset }, signal }),
    meta: CASE_META,
  });
}

export function useCase(case_id: string) {
  return useQuery({
    queryKey: ['counselling', 'case', case_id],
    queryFn: ({ signal }) => api.get('/counselling-cases/{case_id}', { path: { case_id }, signal }),
    meta: CASE_META,
  });
}

export function useOpenCase() {
  return useApiMutation(
    (body: Schemas['CaseCreate']) => api.post('/counselling-cases', { body }),
    CASE_TOPICS,
  );
}

export function useUpdateCase(case_id: string) {
  return useApiMutation(
    (body: Schemas['CaseUpdate']) =>
      api.put('/counselling-cases/{case_id}', { path: { case_id }, body }),
    CASE_TOPICS,
  );
}

export function useCloseCase(case_id: string) {
  return useApiMutation(
    (body: Schemas['CaseClosure']) =>
      api.post('/counselling-cases/{case_id}/close', { path: { case_id }, body }),
    CASE_TOPICS,
  );
}

export function useReopenCase(case_id: string) {
  return useApiMutation(
    () => api.post('/counselling-cases/{case_id}/reopen', { path: { case_id } }),
    CASE_TOPICS,
  );
}

export function useCreateNote(case_id: string) {
  return useApiMutation(
    (body: Schemas['CaseNoteCreate']) =>
      api.post('/counselling-cases/{case_id}/notes', { path: { case_id }, body }),
    CASE_TOPICS,
  );
}

export function useUpdateNote(note_id: string) {
  return useApiMutation(
    (body: Schemas['CaseNoteUpdate']) =>
      api.put('/case-notes/{note_id}', { path: { note_id }, body }),
    ['counselling'],
  );
}

export function useRemoveNotePhoto(note_id: string) {
  return useApiMutation(
    () => api.put('/case-notes/{note_id}/photo', { path: { note_id }, body: { photo_key: null } }),
    ['counselling'],
  );
}

export function useDeleteNote(note_id: string) {
  return useApiMutation(
    () => api.delete('/case-notes/{note_id}', { path: { note_id } }),
    ['counselling'],
  );
}
