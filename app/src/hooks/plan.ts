import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export type Plan = Schemas['PlanProgress'];
export type Goal = Schemas['GoalProgress'];
export type Indicator = Schemas['IndicatorProgress'];
export type IndicatorPoint = Schemas['IndicatorPoint'];

const TOPICS = ['plan'];

/** Without `year_id`, the last year that has started. */
export function usePlan(year_id?: string) {
  return useQuery({
    queryKey: ['plan', 'year', year_id],
    queryFn: ({ signal }) => api.get('/plan', { query: { year_id }, signal }),
  });
}

export function useIndicator(indicator_id: string) {
  return useQuery({
    queryKey: ['plan', 'indicator', indicator_id],
    queryFn: ({ signal }) =>
      api.get('/indicators/{indicator_id}', { path: { indicator_id }, signal }),
  });
}

export function useCopyGoals(academic_year_id: string) {
  return useApiMutation(() => api.post('/plan/copy', { body: { academic_year_id } }), TOPICS);
}

export function useSaveGoal(goal_id: string) {
  return useApiMutation(
    (body: Schemas['GoalInput']) => api.put('/plan/goals/{goal_id}', { path: { goal_id }, body }),
    TOPICS,
  );
}

export function useDeleteGoal(goal_id: string) {
  return useApiMutation(() => api.delete('/plan/goals/{goal_id}', { path: { goal_id } }), TOPICS);
}

export function useSaveIndicator(indicator_id: string) {
  return useApiMutation(
    (body: Schemas['IndicatorInput']) =>
      api.put('/indicators/{indicator_id}', { path: { indicator_id }, body }),
    TOPICS,
  );
}

export function useDeleteIndicator(indicator_id: string) {
  return useApiMutation(
    () => api.delete('/indicators/{indicator_id}', { path: { indicator_id } }),
    TOPICS,
  );
}

export function useSaveIndicatorValue(indicator_id: string, value_id: string) {
  const path = { indicator_id, value_id };
  return useApiMutation(
    (body: Schemas['IndicatorValueInput']) =>
      api.put('/indicators/{indicator_id}/values/{value_id}', { path, body }),
    TOPICS,
  );
}

export function useDeleteIndicatorValue(value_id: string) {
  return useApiMutation(
    () => api.delete('/indicator-values/{value_id}', { path: { value_id } }),
    TOPICS,
  );
}
