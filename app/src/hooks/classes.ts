import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { classesQuery } from './directory';
import { useApiMutation } from './useApiMutation';

export type SchoolClass = Schemas['ClassSummary'];

const TOPICS = ['classes', 'timetable', 'students', 'setup'];

export function useClasses() {
  return useQuery(classesQuery);
}

export function useCreateClasses() {
  return useApiMutation((body: Schemas['ClassBatch']) => api.post('/classes', { body }), TOPICS);
}

export function useRenameClass(class_id: string) {
  return useApiMutation(
    (body: Schemas['ClassUpdate']) => api.put('/classes/{class_id}', { path: { class_id }, body }),
    TOPICS,
  );
}

export function useArchiveClass(class_id: string) {
  return useApiMutation(
    () => api.post('/classes/{class_id}/archive', { path: { class_id } }),
    TOPICS,
  );
}
