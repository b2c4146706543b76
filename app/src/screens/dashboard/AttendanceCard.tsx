import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, LineChart, Text, Touchable } from '../../components';
import type { Dashboard } from '../../hooks/dashboard';
import { attendanceTones } from '../../theme';
import { useFormat } from '../../utils';
import { findTodaySummary, useChartPoints } from './summary';

function CountChip({ mark, count }: { mark: 'absent' | 'late'; count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (count === 0) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('DayAttendance', { filter: mark })}
      className="min-h-11 justify-center"
    >
      <Chip tone={attendanceTones[mark]} label={t(`dashboard.${mark}Count`, { count })} />
    </Touchable>
  );
}

export function AttendanceCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormat();
  const percent = findTodaySummary(dashboard)?.attendance_percent ?? null;
  const points = useChartPoints(dashboard, (day) => day.attendance_percent);
  const openAttendance = () => navigation.navigate('DayAttendance');

  return (
    <Card variant="hero" padding="none" className="px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Touchable onPress={openAttendance}>
          <Text variant="caption" tone="muted">
            {t('dashboard.attendanceToday')}
          </Text>
          <Text variant={percent === null ? 'title' : 'metric'}>
            {percent === null ? t('dashboard.notRecorded') : formatPercent(percent)}
          </Text>
        </Touchable>
        <View className="flex-row gap-1">
          <CountChip mark="absent" count={dashboard.absent_student_count} />
          <CountChip mark="late" count={dashboard.late_student_count} />
        </View>
      </View>
      {points.some(({ value }) => value !== null) && (
        <Touchable onPress={openAttendance}>
          <LineChart label={t('dashboard.attendanceChart')} points={points} />
        </Touchable>
      )}
    </Card>
  );
}
