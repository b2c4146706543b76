import type { Activity, CalendarEvent } from '../../hooks/schoolLife';
import type { VisitSummary } from '../../hooks/visits';
import type { Schemas } from '../../services/api/types';

export type AgendaEntry = { id: string; starts_on: string; ends_on: string } & (
  | { type: 'holiday'; holiday: Schemas['AgendaHoliday'] }
  | { type: 'event'; event: CalendarEvent }
  | { type: 'activity'; activity: Activity }
  | { type: 'visit'; visit: VisitSummary }
);

export const ENTRY_TYPES = ['event', 'activity', 'holiday', 'visit'] as const;

// The accent is left out: for some roles it resembles one of these colours.
export const ENTRY_TONES = {
  event: 'info',
  activity: 'success',
  holiday: 'danger',
  visit: 'warning',
} as const;

const pickRange = ({ id, starts_on, ends_on }: Omit<Schemas['AgendaHoliday'], 'name'>) => ({
  id,
  starts_on,
  ends_on,
});
const createRange = ({ id, date }: { id: string; date: string }) => ({
  id,
  starts_on: date,
  ends_on: date,
});

/** Returns everything on the agenda, by first date. */
export function listEntries(agenda: Schemas['Agenda']): AgendaEntry[] {
  const entries: AgendaEntry[] = [
    ...agenda.holidays.map((holiday) => ({
      ...pickRange(holiday),
      type: 'holiday' as const,
      holiday,
    })),
    ...agenda.events.map((event) => ({ ...pickRange(event), type: 'event' as const, event })),
    ...agenda.activities.map((activity) => ({
      ...createRange(activity),
      type: 'activity' as const,
      activity,
    })),
    ...agenda.visits.map((visit) => ({ ...createRange(visit), type: 'visit' as const, visit })),
  ];
  return entries.sort((first, second) => first.starts_on.localeCompare(second.starts_on));
}

export function listDayEntries(entries: AgendaEntry[], date: string): AgendaEntry[] {
  return entries.filter(({ starts_on, ends_on }) => starts_on <= date && date <= ends_on);
}
