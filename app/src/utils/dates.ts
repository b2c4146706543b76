// Dates are ISO strings ("2027-01-11") and times of day are "HH:mm" or "HH:mm:ss", as in the API.
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function addDays(isoDate: string, dayCount: number): string {
  return formatISO(addDaysToDate(parseISO(isoDate), dayCount), { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(isoDate: string): number {
  return parseISO(isoDate).getDay();
}

/** Returns the Sunday on or before `isoDate`. */
export function getWeekStart(isoDate: string): string {
  return addDays(isoDate, -getWeekday(isoDate));
}

// `formatInTimeZone` does the same, but imports the whole of date-fns into the bundle.
export function getDateInZone(instant: Date | string, timeZone: string): string {
  return lightFormat(toZonedTime(instant, timeZone), 'yyyy-MM-dd');
}

export function getTimeInZone(instant: Date | string, timeZone: string): string {
  return lightFormat(toZonedTime(instant, timeZone), 'HH:mm');
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
