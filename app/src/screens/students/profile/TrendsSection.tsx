import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, MetricTile, Skeleton, useIsOnline } from '../../../components';
import { useStudentTrends } from '../../../hooks/students';
import { translateError } from '../../../i18n';
import { RecentExceptions } from './RecentExceptions';
import type { ProfileSectionProps } from './section';
import { AttendanceCard, RatingCard } from './TrendCards';

export function TrendsSection({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: trends, error, refetch } = useStudentTrends(student.id);

  if (!trends && !error && isOnline) return <Skeleton height={200} />;
  if (!trends) {
    return (
      <Banner
        tone="warning"
        title={t('students.trends.unavailable')}
        message={translateError(error ?? { code: 'network' })}
        action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
      />
    );
  }

  return (
    <>
      {trends.totals.attendance_percent === null ? (
        <Banner
          icon={ChartLine}
          title={t('students.trends.emptyTitle')}
          message={t('students.trends.emptyMessage')}
        />
      ) : (
        <>
          <AttendanceCard trends={trends} />
          {trends.unexcused_day_count !== null && (
            <View className="flex-row gap-3">
              <MetricTile
                icon={CalendarX}
                tone="danger"
                label={t('students.trends.unexcusedDays')}
                value={trends.unexcused_day_count}
                detail={t('students.trends.thisYear')}
              />
              <MetricTile
                icon={Clock}
                tone="warning"
                label={t('students.trends.lateCount')}
                value={trends.totals.late_count}
                detail={t('students.trends.inPeriod')}
              />
            </View>
          )}
          <RatingCard field="participation" trends={trends} />
          <RatingCard field="behaviour" trends={trends} />
        </>
      )}
      <RecentExceptions exceptions={trends.recent_exceptions} />
    </>
  );
}
