import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Page } from '../services/api/fetchAllPages';
import type { Schemas } from '../services/api/types';
import { selectIsOnline, useConnectivityStore } from '../store/connectivity';
import { useDebouncedValue } from '../utils';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** A search result. It has a number and a photo unless the search was of names only. */
export type Student = Schemas['StudentName'] & Partial<Schemas['StudentSummary']>;

interface StudentFilter {
  search: string;
  classId?: string;
  isWithdrawn?: boolean;
  /** Searches the whole school's names, as holders of `manage_activities` may. */
  isNamesOnly?: boolean;
}

const SEARCH_DELAY_MS = 120;
const MAX_SEARCH_LENGTH = 200;
const ROSTER_TOPICS = ['students', 'classes', 'sheets', 'attendance'];

export function useStudentSearch({ classId, isWithdrawn, isNamesOnly, ...filter }: StudentFilter) {
  const isOnline = useConnectivityStore(selectIsOnline);
  const search = useDebouncedValue(filter.search.trim(), SEARCH_DELAY_MS).slice(
    0,
    MAX_SEARCH_LENGTH,
  );
  const query = { search, class_id: classId, is_withdrawn: isWithdrawn, limit: search ? 30 : 100 };
  const path = isNamesOnly ? '/student-names' : '/students';

  return usePagedQuery({
    queryKey: ['students', path, query],
    fetchPage: (offset, signal): Promise<Page<Student>> =>
      api.get(path, { query: { ...query, offset }, signal }),
    // Offline, the previous results would stay for good under the new text.
    keepsPreviousData: isOnline,
    meta: { persist: !search },
  });
}

export function useStudent(student_id: string) {
  return useQuery({
    queryKey: ['students', student_id],
    queryFn: ({ signal }) => api.get('/students/{student_id}', { path: { student_id }, signal }),
  });
}

export function useStudentTrends(student_id: string) {
  return useQuery({
    queryKey: ['students', student_id, 'trends'],
    queryFn: ({ signal }) =>
      api.get('/students/{student_id}/trends', { path: { student_id }, signal }),
    // Sheet edits announce no change of this topic.
    staleTime: 0,
  });
}

export function useCreateStudent() {
  return useApiMutation(
    (body: Schemas['StudentCreate']) => api.post('/students', { body }),
    ROSTER_TOPICS,
  );
}

export function useUpdateStudent(student_id: string) {
  return useApiMutation(
    (body: Schemas['StudentUpdate']) =>
      api.put('/students/{student_id}', { path: { student_id }, body }),
    ROSTER_TOPICS,
  );
}

export function useChangeEnrolment(student_id: string) {
  return useApiMutation(
    (body: Schemas['EnrolmentChange']) =>
      api.put('/students/{student_id}/enrolment', { path: { student_id }, body }),
    ROSTER_TOPICS,
  );
}

export function useRemoveStudentPhoto(student_id: string) {
  return useApiMutation(
    () =>
      api.put('/students/{student_id}/photo', { path: { student_id }, body: { photo_key: null } }),
    ['students', 'attendance'],
  );
}

export function useSaveGuardian(student_id: string) {
  return useApiMutation(
    (body: Schemas['GuardianUpdate']) =>
      api.put('/students/{student_id}/guardian', { path: { student_id }, body }),
    ['students'],
  );
}

export function useDeleteGuardian(student_id: string) {
  return useApiMutation(
    () => api.delete('/students/{student_id}/guardian', { path: { student_id } }),
    ['students'],
  );
}
