import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export type TimetableWeek = Schemas['TimetableWeek'];
export type WeekLesson = Schemas['WeekLesson'];

const TOPICS = ['timetable', 'sheets', 'me', 'dashboard', 'setup', 'staff'];

/** The whole school's weekly lessons as they stand from `fromDate`. */
export function useTimetableWeek(fromDate: string) {
  return useQuery({
    // Not under "timetable", which is announced at every edit of any lesson sheet.
    queryKey: ['setup', 'week', fromDate],
    queryFn: ({ signal }) => api.get('/timetable/week', { query: { from: fromDate }, signal }),
    placeholderData: keepPreviousData,
    // Accounts are added and disabled without an announcement of this topic.
    staleTime: 0,
    // A large school's week would crowd more useful data out of the offline cache.
    meta: { persist: false },
  });
}

export function useSaveSlot() {
  return useApiMutation(
    (body: Schemas['SlotUpdate']) => api.put('/timetable/slot', { body }),
    TOPICS,
  );
}

export function useClearSlot() {
  return useApiMutation(
    (body: Schemas['SlotAddress']) => api.post('/timetable/slot/clear', { body }),
    TOPICS,
  );
}

export function useReassignLessons() {
  return useApiMutation(
    (body: Schemas['LessonReassignment']) => api.post('/timetable/reassign', { body }),
    TOPICS,
  );
}
