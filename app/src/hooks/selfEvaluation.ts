import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export type SelfEvaluation = Schemas['SelfEvaluation'];
export type Domain = Schemas['EvaluatedDomain'];
export type Standard = Schemas['EvaluatedStandard'];
export type Criterion = Schemas['EvaluatedCriterion'];
export type FrameworkNode = Pick<Criterion, 'id' | 'code' | 'title' | 'english_title'>;

const TOPICS = ['selfEvaluation'];

/** Without `year_id`, the last year that has started. */
export function useSelfEvaluation(year_id?: string) {
  return useQuery({
    queryKey: ['selfEvaluation', year_id],
    queryFn: ({ signal }) => api.get('/self-evaluations', { query: { year_id }, signal }),
  });
}

export function useRateCriterion(year_id: string, criterion_id: string) {
  const path = { year_id, criterion_id };
  return useApiMutation(
    (body: Schemas['CriterionRatingUpdate']) =>
      api.patch('/self-evaluations/{year_id}/criteria/{criterion_id}', { path, body }),
    TOPICS,
  );
}

export function useDeleteEvidencePhoto(key: string) {
  return useApiMutation(
    () => api.delete('/self-evaluations/photos/{key}', { path: { key } }),
    TOPICS,
  );
}

export function useSaveFrameworkItem(item_id: string) {
  return useApiMutation(
    (body: Schemas['FrameworkItemInput']) =>
      api.put('/self-evaluations/framework/{item_id}', { path: { item_id }, body }),
    TOPICS,
  );
}

export function useRemoveFrameworkItem(item_id: string) {
  return useApiMutation(
    () => api.delete('/self-evaluations/framework/{item_id}', { path: { item_id } }),
    TOPICS,
  );
}
