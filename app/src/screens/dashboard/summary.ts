import { useTranslation } from 'react-i18next';

import type { ChartPoint } from '../../components';
import type { Dashboard } from '../../hooks/dashboard';
import { useFormat, useToday } from '../../utils';

type DaySummary = Dashboard['days'][number];

/** Returns undefined on a weekend or holiday. */
export function findTodaySummary({ days, date }: Dashboard): DaySummary | undefined {
  return days.find((day) => day.date === date);
}

export function useChartPoints(
  { days }: Dashboard,
  getValue: (day: DaySummary) => number | null,
): ChartPoint[] {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const today = useToday();

  return days.map((day) => ({
    label: day.date === today ? t('common.relativeTime.today') : formatShortDate(day.date),
    value: getValue(day),
  }));
}
