import { useState } from 'react';

import { useAcademicYears, type AcademicYear } from '../../hooks/calendar';
import type { DateRange } from '../../hooks/reports';
import { addDays, useToday } from '../../utils';

const MAX_DAY_COUNT = 366;

type PresetName = 'week' | 'month' | 'term' | 'year';
type Period = Pick<AcademicYear, 'starts_on' | 'ends_on'>;

export const getEarliestStart = (to: string) => addDays(to, 1 - MAX_DAY_COUNT);

/** The last of `periods` that has started, up to today and within the server's limit. */
function findLatestRange(periods: Period[], today: string): DateRange | undefined {
  const [period] = periods
    .filter(({ starts_on }) => starts_on <= today)
    .sort((first, second) => second.starts_on.localeCompare(first.starts_on));
  if (!period) return undefined;
  const to = period.ends_on < today ? period.ends_on : today;
  const earliestStart = getEarliestStart(to);
  return { from: period.starts_on > earliestStart ? period.starts_on : earliestStart, to };
}

export function createPresets(years: AcademicYear[], today: string) {
  const terms = years.flatMap((year) => year.terms);
  return {
    week: { from: addDays(today, -6), to: today },
    month: { from: addDays(today, -29), to: today },
    term: findLatestRange(terms, today),
    year: findLatestRange(years, today),
  };
}

/** `range` is undefined while the calendar that defines the selected preset is loading. */
export function useRangeSelection(initialPreset: PresetName) {
  const { data: years = [], isLoading } = useAcademicYears();
  const presets = createPresets(years, useToday());
  const [choice, onChange] = useState<PresetName | DateRange>(initialPreset);
  if (typeof choice !== 'string') return { presets, onChange, range: choice };
  if (presets[choice] || isLoading) {
    return { presets, onChange, range: presets[choice], presetName: choice };
  }
  return { presets, onChange, range: presets.month, presetName: 'month' as const };
}

export type RangeSelection = ReturnType<typeof useRangeSelection>;
