import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export type AcademicYear = Schemas['AcademicYearDetail'];
export type Holiday = Schemas['DateRangeDetail'];
export type BellSchedule = Schemas['BellScheduleDetail'];
export type PeriodTimes = Schemas['PeriodTimes'];

const TOPICS = ['calendar', 'agenda', 'timetable', 'sheets', 'dashboard', 'setup'];

/** The latest year first, each with its terms. Between years, none has `is_current`. */
export function useAcademicYears() {
  return useQuery({
    queryKey: ['calendar', 'years'],
    queryFn: ({ signal }) => api.get('/academic-years', { signal }),
  });
}

export function useSaveAcademicYear(year_id: string) {
  return useApiMutation(
    (body: Schemas['AcademicYearInput']) =>
      api.put('/academic-years/{year_id}', { path: { year_id }, body }),
    TOPICS,
  );
}

export function useDeleteAcademicYear(year_id: string) {
  return useApiMutation(
    () => api.delete('/academic-years/{year_id}', { path: { year_id } }),
    TOPICS,
  );
}

export function useHolidays() {
  return useQuery({
    queryKey: ['calendar', 'holidays'],
    queryFn: ({ signal }) => api.get('/holidays', { signal }),
  });
}

export function useSaveHoliday(holiday_id: string) {
  return useApiMutation(
    (body: Schemas['DateRangeInput']) =>
      api.put('/holidays/{holiday_id}', { path: { holiday_id }, body }),
    TOPICS,
  );
}

export function useDeleteHoliday(holiday_id: string) {
  return useApiMutation(
    () => api.delete('/holidays/{holiday_id}', { path: { holiday_id } }),
    TOPICS,
  );
}

export function useBellSchedules() {
  return useQuery({
    queryKey: ['calendar', 'bellSchedules'],
    queryFn: ({ signal }) => api.get('/bell-schedules', { signal }),
  });
}

export function useSaveBellSchedule(schedule_id: string) {
  return useApiMutation(
    (body: Schemas['BellScheduleInput']) =>
      api.put('/bell-schedules/{schedule_id}', { path: { schedule_id }, body }),
    TOPICS,
  );
}

export function useDeleteBellSchedule(schedule_id: string) {
  return useApiMutation(
    () => api.delete('/bell-schedules/{schedule_id}', { path: { schedule_id } }),
    TOPICS,
  );
}

export function useSaveSchoolSettings() {
  return useApiMutation(
    (body: Schemas['SchoolSettings']) => api.put('/school/settings', { body }),
    ['me', ...TOPICS],
  );
}
