import { addDays, countDaysBetween, getWeekday, getWeekStart } from '../../utils';

export interface Month {
  start: string;
  end: string;
}

const DAYS_IN_WEEK = 7;
const MAX_MONTH_LENGTH = 31;

/** Returns the month that holds `date`, in the calendar whose day numbers `getDay` gives. */
export function getMonth(date: string, getDay: (date: string) => number): Month {
  const start = addDays(date, 1 - getDay(date));
  const dateInNextMonth = addDays(start, MAX_MONTH_LENGTH);
  return { start, end: addDays(dateInNextMonth, -getDay(dateInNextMonth)) };
}

/** Returns rows of seven dates from Sunday. The first and last may reach outside the month. */
export function listWeeks({ start, end }: Month): string[][] {
  const cellCount = getWeekday(start) + countDaysBetween(start, end) + 1;
  const firstDate = getWeekStart(start);
  return Array.from({ length: Math.ceil(cellCount / DAYS_IN_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_IN_WEEK }, (_day, weekday) =>
      addDays(firstDate, weekIndex * DAYS_IN_WEEK + weekday),
    ),
  );
}
