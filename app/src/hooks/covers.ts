import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export type Absence = Schemas['Absence'];
export type Cover = Schemas['Cover'];
export type CoverChoice = Schemas['CoverChoice'];
export type CoverPlan = Schemas['CoverPlan'];
export type PlannedCover = Schemas['PlannedCover'];
export type TeacherLoad = Schemas['TeacherLoad'];

const TOPICS = ['covers', 'timetable', 'dashboard'];

/** A day's absences and covers, with the server's proposal around the leader's `choices`. */
export function useCoverPlan(date: string, choices: CoverChoice[]) {
  const hasChoices = choices.length > 0;
  return useQuery<CoverPlan>({
    queryKey: ['covers', 'plan', date, choices],
    queryFn: ({ signal }) =>
      hasChoices
        ? api.post('/covers/propose', { body: { date, choices }, signal })
        : api.get('/covers', { query: { date }, signal }),
    placeholderData: (previousPlan) => (previousPlan?.date === date ? previousPlan : undefined),
    meta: { persist: !hasChoices },
  });
}

export function useCoverCandidates({ id, date }: Cover, choices: CoverChoice[]) {
  return useQuery({
    queryKey: ['covers', 'candidates', id, choices],
    queryFn: ({ signal }) =>
      api.post('/covers/{cover_id}/candidates', {
        path: { cover_id: id },
        body: { date, choices },
        signal,
      }),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** `onStored` runs before the refetch, so that the plan reloads without the stored choices. */
export function useConfirmCovers(date: string, onStored: () => void) {
  return useApiMutation(
    (choices: CoverChoice[]) =>
      api.post('/covers/confirm', { body: { date, choices } }).then(onStored),
    TOPICS,
  );
}

export function useCreateAbsences() {
  return useApiMutation(
    (body: Schemas['AbsenceCreate']) => api.post('/teacher-absences', { body }),
    TOPICS,
  );
}

export function useCancelAbsence(fromDate: string) {
  return useApiMutation(
    (absenceId: string) =>
      api.delete('/teacher-absences/{absence_id}', {
        path: { absence_id: absenceId },
        query: { from: fromDate },
      }),
    TOPICS,
  );
}

export function useCoverInbox() {
  return useQuery({
    queryKey: ['covers', 'inbox'],
    queryFn: ({ signal }) => api.get('/covers/inbox', { signal }),
  });
}

export function useAcknowledgeCover(coverId: string) {
  return useApiMutation(
    () => api.post('/covers/{cover_id}/acknowledge', { path: { cover_id: coverId } }),
    TOPICS,
  );
}

export function useCoverFairness(date: string) {
  return useQuery({
    queryKey: ['covers', 'fairness', date],
    queryFn: ({ signal }) => api.get('/covers/fairness', { query: { date }, signal }),
  });
}

export function useSetWeeklyLimit() {
  return useApiMutation(
    (weeklyLimit: number) =>
      api.put('/covers/weekly-limit', { body: { weekly_limit: weeklyLimit } }),
    ['covers'],
  );
}
