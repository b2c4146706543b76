import type { BellSchedule } from '../../hooks/calendar';
import { i18n } from '../../i18n';
import { findRamadan, generatePeriods, RAMADAN_PATTERN, REGULAR_PATTERN } from './periods';
import type { ScheduleDraft } from './scheduleForm';

/** Suggests the default schedule, then one for the next Ramadan, then a copy of the default. */
export function createScheduleDraft(schedules: BellSchedule[], today: string): ScheduleDraft {
  const defaultSchedule = schedules.find(({ starts_on }) => starts_on === null);
  if (!defaultSchedule) {
    const periods = generatePeriods(REGULAR_PATTERN) ?? [];
    const name = i18n.t('bells.defaultName');
    return { name, starts_on: null, ends_on: null, periods, short_days: [] };
  }

  const { periods, short_days } = defaultSchedule;
  const ramadan = findRamadan(today);
  const isRamadanFree =
    ramadan &&
    !schedules.some(
      ({ starts_on, ends_on }) =>
        starts_on && ends_on && starts_on <= ramadan.ends_on && ends_on >= ramadan.starts_on,
    );
  if (!isRamadanFree) return { name: '', starts_on: '', ends_on: '', periods, short_days };

  return {
    ...ramadan,
    name: i18n.t('bells.ramadanName'),
    periods: generatePeriods({ ...RAMADAN_PATTERN, periodCount: periods.length }) ?? periods,
    short_days,
  };
}
