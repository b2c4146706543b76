import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api } from '../services/api/client';
import { findFirstWeekEnd, findWindowEnd } from '../services/reminders/schedule';
import { addDays, getWeekStart, useToday } from '../utils';
import { useProfile } from './profile';
import { LOADED_DAY_COUNT, useTimetable, type Lesson, type Timetable } from './timetable';

// The longest range that the server returns, which spans a summer holiday.
const LOOKAHEAD_DAY_COUNT = 120;

/** True for users who may have lessons or covers. */
export function useHasLessons(): boolean {
  const { role, permissions } = useProfile();
  return role === 'teacher' || permissions.includes('teach');
}

/** Loads from `from` to the end of the next school week, which keeps the stored cache small. */
async function fetchNextSchoolWeek(from: string, signal: AbortSignal): Promise<Timetable> {
  const query = { from, to: addDays(from, LOOKAHEAD_DAY_COUNT - 1) };
  const { days, lessons } = await api.get('/timetable', { query, signal });
  const lastDate = findFirstWeekEnd(days, addDays(from, -1)) ?? from;
  return {
    days: days.filter(({ date }) => date <= lastDate),
    lessons: lessons.filter(({ date }) => date <= lastDate),
  };
}

/**
 * The user's lessons in the reminder window; undefined while they are unknown. It shares Home's
 * query, and sends a request of its own only around a holiday.
 */
export function useReminderLessons(): Lesson[] | undefined {
  const { weekdays } = useProfile().school;
  const today = useToday();
  const weekStart = getWeekStart(today);
  const current = useTimetable(weekStart).data;
  const laterStart = addDays(weekStart, LOADED_DAY_COUNT);
  const needsLaterDays =
    current !== undefined &&
    (findWindowEnd(current.days, today, weekdays) ?? laterStart) >= laterStart;
  const later = useQuery({
    queryKey: ['timetable', 'next-school-week', laterStart],
    queryFn: ({ signal }) => fetchNextSchoolWeek(laterStart, signal),
    enabled: needsLaterDays,
    meta: { poll: false },
  }).data;

  return useMemo(() => {
    if (!current) return undefined;
    const days = [...current.days, ...(later?.days ?? [])];
    const windowEnd = findWindowEnd(days, today, weekdays) ?? laterStart;
    const lessons = [...current.lessons, ...(later?.lessons ?? [])].filter(
      ({ date }) => date >= today && date <= windowEnd,
    );
    // Offline in a holiday, the reminders scheduled for its end are better than none.
    return needsLaterDays && !later && lessons.length === 0 ? undefined : lessons;
  }, [current, later, needsLaterDays, today, weekdays, laterStart]);
}
