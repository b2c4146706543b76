import type { PeriodTimes } from '../../hooks/calendar';
import { addDays, convertToHijri, getMinuteOfDay } from '../../utils';

export const MAX_PERIOD_COUNT = 12;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;
const RAMADAN_MONTH = 9;

/** A break whose `After` field is 0 is left out. */
export interface BellPattern {
  firstBell: string;
  periodCount: number;
  periodMinutes: number;
  gapMinutes: number;
  recessAfter: number;
  recessMinutes: number;
  prayerAfter: number;
  prayerMinutes: number;
}

export const REGULAR_PATTERN: BellPattern = {
  firstBell: '07:00',
  periodCount: 7,
  periodMinutes: 45,
  gapMinutes: 0,
  recessAfter: 3,
  recessMinutes: 20,
  prayerAfter: 0,
  prayerMinutes: 20,
};

export const RAMADAN_PATTERN: BellPattern = {
  ...REGULAR_PATTERN,
  firstBell: '09:00',
  periodMinutes: 35,
  recessAfter: 0,
};

function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function countMinutes(startTime: string, endTime: string): number {
  return getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
}

/** Returns null if the last period would end after midnight. A break replaces the changeover. */
export function generatePeriods(pattern: BellPattern): PeriodTimes[] | null {
  const periods: PeriodTimes[] = [];
  let startMinute = getMinuteOfDay(pattern.firstBell);
  for (let index = 1; index <= pattern.periodCount; index += 1) {
    const endMinute = startMinute + pattern.periodMinutes;
    if (endMinute > LAST_MINUTE_OF_DAY) return null;
    periods.push({
      start_time: formatMinuteOfDay(startMinute),
      end_time: formatMinuteOfDay(endMinute),
    });
    const breakMinutes =
      (index === pattern.recessAfter ? pattern.recessMinutes : 0) +
      (index === pattern.prayerAfter ? pattern.prayerMinutes : 0);
    startMinute = endMinute + (breakMinutes || pattern.gapMinutes);
  }
  return periods;
}

/** Reads a pattern back from `periods`, so that recalculating starts from the saved times. */
export function inferPattern(periods: PeriodTimes[]): BellPattern {
  const [first] = periods;
  if (!first) return REGULAR_PATTERN;
  const gaps = periods.slice(1).map((period, index) => ({
    after: index + 1,
    minutes: countMinutes(periods[index]?.end_time ?? period.start_time, period.start_time),
  }));
  const gapMinutes = gaps.length > 0 ? Math.min(...gaps.map(({ minutes }) => minutes)) : 0;
  const [recess, prayer] = gaps.filter(({ minutes }) => minutes > gapMinutes);
  return {
    firstBell: first.start_time,
    periodCount: periods.length,
    periodMinutes: countMinutes(first.start_time, first.end_time),
    gapMinutes,
    recessAfter: recess?.after ?? 0,
    recessMinutes: recess?.minutes ?? REGULAR_PATTERN.recessMinutes,
    prayerAfter: prayer?.after ?? 0,
    prayerMinutes: prayer?.minutes ?? REGULAR_PATTERN.prayerMinutes,
  };
}

/** Returns a period as long as `last` that starts when it ends, cut short at midnight. */
export function createNextPeriod(last: PeriodTimes): PeriodTimes {
  const endMinute = getMinuteOfDay(last.end_time) + countMinutes(last.start_time, last.end_time);
  const clampedMinute = Math.min(Math.max(endMinute, 0), LAST_MINUTE_OF_DAY);
  return { start_time: last.end_time, end_time: formatMinuteOfDay(clampedMinute) };
}

/** Returns the rest of the Ramadan under way, or the next one. */
export function findRamadan(today: string) {
  const dates = Array.from({ length: 360 }, (_, offset) => addDays(today, offset));
  const isRamadan = (date: string) => convertToHijri(date)?.month === RAMADAN_MONTH;
  const starts_on = dates.find(isRamadan);
  if (!starts_on) return undefined;
  let ends_on = starts_on;
  while (isRamadan(addDays(ends_on, 1))) ends_on = addDays(ends_on, 1);
  return { starts_on, ends_on };
}
