import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { createSheetQuery } from '../services/offline/sheetSync';
import { addDays } from '../utils';

export type Lesson = Schemas['DatedLesson'];
export type CalendarDay = Schemas['CalendarDay'];
export type Timetable = Schemas['Timetable'];

/** Whose lessons to load. With neither field, the user's own. */
export interface TimetableOwner {
  class_id?: string;
  teacher_id?: string;
}

export const LOADED_DAY_COUNT = 14;

function createTimetableQuery(weekStart: string, owner: TimetableOwner) {
  const query = { ...owner, from: weekStart, to: addDays(weekStart, LOADED_DAY_COUNT - 1) };
  return queryOptions({
    queryKey: ['timetable', query],
    queryFn: ({ signal }) => api.get('/timetable', { query, signal }),
  });
}

/**
 * The week that starts on `weekStart` and the one after it. The overlap lets a new week open from
 * the previous week's cache, also offline, so callers filter the result by date.
 */
export function useTimetable(weekStart: string, owner: TimetableOwner = {}) {
  const queryClient = useQueryClient();

  function readPreviousWeekCache() {
    const timetable = queryClient.getQueryData(
      createTimetableQuery(addDays(weekStart, -7), owner).queryKey,
    );
    return timetable?.days.some(({ date }) => date === weekStart) ? timetable : undefined;
  }

  return useQuery({
    ...createTimetableQuery(weekStart, owner),
    initialData: readPreviousWeekCache,
    initialDataUpdatedAt: 0,
  });
}

/** The roster size of a prefetched sheet; sends no request of its own. */
export function useCachedStudentCount(sheetId: string): number | undefined {
  return useQuery({ ...createSheetQuery(sheetId), enabled: false }).data?.entries.length;
}
