import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart, Card, Chip, LineChart, Text } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { attendanceTones } from '../../../theme';
import { useFormat } from '../../../utils';

interface TrendCardProps {
  trends: Schemas['StudentTrends'];
}

type Week = Schemas['StudentWeek'];

/** Leaves out the weeks before the student's first recorded lesson. */
function useWeeklyPoints(weeks: Week[], getValue: (week: Week) => number | null) {
  const { formatShortDate } = useFormat();
  const isRecorded = (week: Week) => week.attendance_percent !== null;
  return weeks.slice(weeks.findIndex(isRecorded)).map((week) => ({
    label: formatShortDate(week.starts_on),
    value: isRecorded(week) ? getValue(week) : null,
  }));
}

export function AttendanceCard({ trends }: TrendCardProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { totals, weeks, unexcused_day_count } = trends;
  const points = useWeeklyPoints(weeks, (week) => week.attendance_percent);
  const label = t(
    unexcused_day_count === null ? 'students.trends.ownAttendance' : 'students.trends.attendance',
  );

  return (
    <Card className="gap-2">
      <View>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="metric">{formatPercent(totals.attendance_percent ?? 0)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {(['absent', 'late', 'excused'] as const).map((attendance) => {
          const count = totals[`${attendance}_count`];
          const lessons = t('common.counts.lessons', { count });
          return (
            count > 0 && (
              <Chip
                key={attendance}
                tone={attendanceTones[attendance]}
                label={`${t(`common.attendance.${attendance}`)}: ${lessons}`}
              />
            )
          );
        })}
      </View>
      <LineChart label={label} points={points} />
    </Card>
  );
}

/** Each bar is a week's positive marks minus its negative ones. */
export function RatingCard({
  field,
  trends: { weeks },
}: TrendCardProps & { field: 'participation' | 'behaviour' }) {
  const { t } = useTranslation();
  const points = useWeeklyPoints(
    weeks,
    (week) => week[`positive_${field}_count`] - week[`negative_${field}_count`],
  );
  const countMarks = (sign: 'positive' | 'negative') =>
    weeks.reduce((total, week) => total + week[`${sign}_${field}_count`], 0);
  const positive = countMarks('positive');
  const negative = countMarks('negative');
  const hasMarks = positive + negative > 0;
  const label = t(`students.trends.${field}`);

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label" className="grow">
          {label}
        </Text>
        <Chip tone="success" icon={ThumbsUp} label={t('students.trends.positive', { positive })} />
        <Chip tone="danger" icon={ThumbsDown} label={t('students.trends.negative', { negative })} />
      </View>
      <Text variant="caption" tone="muted">
        {t(hasMarks ? 'students.trends.weeklyBalance' : 'students.trends.noMarks')}
      </Text>
      {hasMarks && <BarChart label={label} points={points} height={72} />}
    </Card>
  );
}
