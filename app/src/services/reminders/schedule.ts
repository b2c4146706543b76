import { addDays, getWeekday } from '../../utils';
import type { Schemas } from '../api/types';

type CalendarDay = Schemas['CalendarDay'];
type Lesson = Schemas['DatedLesson'];

/** One period of the user's: a joint lesson has one lesson per class. */
export interface ReminderSlot {
  id: string;
  timeMs: number;
  lessons: [Lesson, ...Lesson[]];
}

const WINDOW_DAY_COUNT = 7;
// iOS keeps 64 pending notifications.
const MAX_REMINDER_COUNT = 60;
export const MS_PER_MINUTE = 60_000;

/** The last date of the first school week after `date`; undefined if `days` has no school day. */
export function findFirstWeekEnd(days: CalendarDay[], date: string): string | undefined {
  const firstSchoolDay = days.find((day) => day.date > date && day.is_school_day);
  return firstSchoolDay && addDays(firstSchoolDay.date, WINDOW_DAY_COUNT - 1);
}

/**
 * The last date to remind of: 7 days from `today` or, if a holiday is still running then, the end
 * of the first school week after it. Undefined if `days` ends before that holiday does.
 */
export function findWindowEnd(
  days: CalendarDay[],
  today: string,
  schoolWeekdays: number[],
): string | undefined {
  const regularEnd = addDays(today, WINDOW_DAY_COUNT);
  const lastWorkday = days
    .filter(({ date }) => date <= regularEnd && schoolWeekdays.includes(getWeekday(date)))
    .pop();
  return lastWorkday?.is_school_day ? regularEnd : findFirstWeekEnd(days, regularEnd);
}

/** The earliest slots whose reminder time is after `nowMs`. */
export function listReminderSlots(
  lessons: Lesson[],
  leadMinutes: number,
  nowMs: number,
): ReminderSlot[] {
  const slotsById = new Map<string, ReminderSlot>();
  for (const lesson of lessons) {
    const id = `lesson:${lesson.date}:${lesson.period_index}`;
    const timeMs = Date.parse(lesson.starts_at) - leadMinutes * MS_PER_MINUTE;
    const slot = slotsById.get(id);
    if (slot) slot.lessons.push(lesson);
    else slotsById.set(id, { id, timeMs, lessons: [lesson] });
  }
  return [...slotsById.values()]
    .filter(({ timeMs }) => timeMs > nowMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT);
}
