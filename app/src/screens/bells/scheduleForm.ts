import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { BellSchedule } from '../../hooks/calendar';
import { i18n } from '../../i18n';
import { fieldRules } from '../../utils';
import { endsBeforeStartIssue, hasOrderedDates } from '../academicCalendar/years';

/** The `period_count` of a day that has every period. */
export const FULL_DAY = 0;

const periodsSchema = z
  .array(z.object({ start_time: fieldRules.selection, end_time: fieldRules.selection }))
  .superRefine((periods, context) => {
    periods.forEach(({ start_time, end_time }, index) => {
      if (start_time < (periods[index - 1]?.end_time ?? '')) {
        const message = i18n.t('bells.overlapsPrevious');
        context.addIssue({ code: 'custom', path: [index, 'start_time'], message });
      }
      if (end_time <= start_time) {
        const message = i18n.t('bells.endsBeforeStart');
        context.addIssue({ code: 'custom', path: [index, 'end_time'], message });
      }
    });
  });

export function isShortDay(day: { period_count: number }, periodCount: number): boolean {
  return day.period_count !== FULL_DAY && day.period_count < periodCount;
}

export function createScheduleSchema(isDated: boolean) {
  const date = isDated ? fieldRules.selection : fieldRules.optionalSelection;
  return z
    .object({
      name: fieldRules.name,
      starts_on: date,
      ends_on: date,
      periods: periodsSchema,
      days: z.array(z.object({ weekday: z.number(), period_count: z.number() })),
    })
    .refine(hasOrderedDates, endsBeforeStartIssue)
    .refine(({ days, periods }) => !days.every((day) => isShortDay(day, periods.length)), {
      path: ['days', 0, 'period_count'],
      error: () => i18n.t('bells.needsFullDay'),
    })
    .transform(({ days, ...schedule }) => ({
      ...schedule,
      short_days: days.filter((day) => isShortDay(day, schedule.periods.length)),
    }));
}

type ScheduleValues = z.input<ReturnType<typeof createScheduleSchema>>;
export type ScheduleControl = Control<ScheduleValues, unknown, unknown>;
export type ScheduleDraft = Omit<BellSchedule, 'id' | 'is_current'>;

export function convertToFormValues(schedule: ScheduleDraft, weekdays: number[]): ScheduleValues {
  return {
    name: schedule.name,
    starts_on: schedule.starts_on ?? '',
    ends_on: schedule.ends_on ?? '',
    periods: schedule.periods.map(({ start_time, end_time }) => ({
      start_time: start_time.slice(0, 5),
      end_time: end_time.slice(0, 5),
    })),
    days: weekdays.map(
      (weekday) =>
        schedule.short_days.find((day) => day.weekday === weekday) ?? {
          weekday,
          period_count: FULL_DAY,
        },
    ),
  };
}
