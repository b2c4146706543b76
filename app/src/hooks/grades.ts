import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { buildGrid } from '../services/grades/grid';
import { GRADEBOOK_KEY } from '../services/grades/scoreSync';
import { useApiMutation } from './useApiMutation';

export type Course = Schemas['Course'];

const TOPICS = ['grades'];

/** The classes and subjects whose gradebooks the user may open, their own first. */
export function useCourses() {
  return useQuery({
    queryKey: ['grades', 'courses'],
    queryFn: ({ signal }) => api.get('/courses', { signal }),
  });
}

/** One term's gradebook as a grid. Without `term_id`, the current term's. */
export function useGradebook({ school_class, subject }: Course, term_id?: string) {
  const query = { class_id: school_class.id, subject, term_id };
  return useQuery({
    queryKey: [...GRADEBOOK_KEY, query],
    queryFn: ({ signal }) => api.get('/assessments', { query, signal }),
    select: buildGrid,
  });
}

export function useCreateAssessment() {
  return useApiMutation(
    (body: Schemas['AssessmentCreate']) => api.post('/assessments', { body }),
    TOPICS,
  );
}

export function useUpdateAssessment(assessment_id: string) {
  return useApiMutation(
    (body: Schemas['AssessmentUpdate']) =>
      api.put('/assessments/{assessment_id}', { path: { assessment_id }, body }),
    TOPICS,
  );
}

export function useDeleteAssessment(assessment_id: string) {
  return useApiMutation(
    () => api.delete('/assessments/{assessment_id}', { path: { assessment_id } }),
    TOPICS,
  );
}

export function useCopyAssessment(assessment_id: string) {
  return useApiMutation(
    (body: Schemas['AssessmentCopy']) =>
      api.post('/assessments/{assessment_id}/copies', { path: { assessment_id }, body }),
    TOPICS,
  );
}
