import { queryOptions, useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import { fetchAllPages } from '../services/api/fetchAllPages';
import type { Schemas } from '../services/api/types';
import { useFormat } from '../utils';

export const classesQuery = queryOptions({
  queryKey: ['classes', 'all'],
  queryFn: ({ signal }) => fetchAllPages((query) => api.get('/classes', { query, signal })),
});

const colleaguesQuery = queryOptions({
  queryKey: ['staff', 'colleagues'],
  queryFn: ({ signal }) => fetchAllPages((query) => api.get('/colleagues', { query, signal })),
});

/** The classes that the user may read, as options for a select field or sheet. */
export function useClassOptions() {
  const { formatClass } = useFormat();
  return useQuery({
    ...classesQuery,
    select: (classes) =>
      classes.map((schoolClass) => ({ value: schoolClass.id, label: formatClass(schoolClass) })),
  });
}

/** The active staff, or those of one role, as options for a select field or sheet. */
export function useColleagueOptions(role?: Schemas['Role']) {
  return useQuery({
    ...colleaguesQuery,
    select: (colleagues) =>
      colleagues
        .filter((colleague) => !role || colleague.role === role)
        .map(({ id, full_name }) => ({ value: id, label: full_name })),
  });
}

/** The number of students in the classes that the user may read. */
export function useStudentCount() {
  return useQuery({
    ...classesQuery,
    select: (classes) => classes.reduce((total, { student_count }) => total + student_count, 0),
  });
}

/** The active staff, plus the members of `chosenStaff` who have since been disabled. */
export function useStaffOptions(chosenStaff: Schemas['StaffName'][]) {
  const options = useColleagueOptions().data ?? [];
  const missingOptions = chosenStaff
    .filter(({ id }) => !options.some(({ value }) => value === id))
    .map(({ id, full_name }) => ({ value: id, label: full_name }));
  return [...missingOptions, ...options];
}
