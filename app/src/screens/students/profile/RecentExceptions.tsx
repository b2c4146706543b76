import { useTranslation } from 'react-i18next';

import { Chip, ListCard, ListRow, SectionHeader } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { attendanceTones } from '../../../theme';
import { useFormat } from '../../../utils';

export function RecentExceptions({ exceptions }: { exceptions: Schemas['StudentException'][] }) {
  const { t } = useTranslation();
  const { formatFullDate, formatList, formatPeriod } = useFormat();
  if (exceptions.length === 0) return null;

  function formatPeriods([first = 1, ...rest]: number[]): string {
    return rest.length === 0
      ? formatPeriod(first)
      : t('students.trends.periods', { periods: formatList([first, ...rest].map(String)) });
  }

  return (
    <>
      <SectionHeader title={t('students.trends.recent')} />
      <ListCard>
        {exceptions.map(({ date, attendance, origin, period_indexes }) => (
          <ListRow
            key={`${date}:${attendance}:${origin}`}
            title={formatFullDate(date)}
            subtitle={formatList([
              formatPeriods(period_indexes),
              origin !== 'sheet' && t(`students.trends.origins.${origin}`),
            ])}
            trailing={
              <Chip
                tone={attendanceTones[attendance]}
                label={t(`common.attendance.${attendance}`)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
