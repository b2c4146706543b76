import type { CalendarDay, Lesson, Timetable } from '../../hooks/timetable';
import { addDays, getWeekday, getWeekStart } from '../../utils';

export interface PeriodRow {
  index: number;
  /** Undefined for a period that has lessons but no bell. */
  startsAt?: string;
  /** Set when a recess follows this period. */
  recessStartsAt?: string;
}

// A shorter gap between two periods is the time to change rooms.
const MIN_RECESS_DURATION_MS = 15 * 60_000;

/** Returns the start of this week or, once its last school day has passed, of the next. */
export function getActiveWeekStart(today: string, schoolWeekdays: number[]): string {
  const isWeekOver = getWeekday(today) > Math.max(...schoolWeekdays);
  return addDays(getWeekStart(today), isWeekOver ? 7 : 0);
}

export function listSchoolDates(weekStart: string, schoolWeekdays: number[]): string[] {
  return schoolWeekdays.map((weekday) => addDays(weekStart, weekday)).sort();
}

export function selectDates({ days, lessons }: Timetable, dates: string[]): Timetable {
  return {
    days: days.filter(({ date }) => dates.includes(date)),
    lessons: lessons.filter(({ date }) => dates.includes(date)),
  };
}

/** Returns a row per period of the week. Where days differ, a row shows today's time. */
export function listPeriodRows(days: CalendarDay[], today: string): PeriodRow[] {
  const rowsByIndex = new Map<number, PeriodRow>();
  for (const { periods } of [...days.filter(({ date }) => date === today), ...days]) {
    periods.forEach(({ period_index: index, starts_at, ends_at }, offset) => {
      if (rowsByIndex.has(index)) return;
      const gapMs = Date.parse(periods[offset + 1]?.starts_at ?? ends_at) - Date.parse(ends_at);
      const recessStartsAt = gapMs >= MIN_RECESS_DURATION_MS ? ends_at : undefined;
      rowsByIndex.set(index, { index, startsAt: starts_at, recessStartsAt });
    });
  }
  return [...rowsByIndex.values()].sort((first, second) => first.index - second.index);
}

export function listSlotLessons(lessons: Lesson[], date: string, periodIndex: number): Lesson[] {
  return lessons.filter((lesson) => lesson.date === date && lesson.period_index === periodIndex);
}
