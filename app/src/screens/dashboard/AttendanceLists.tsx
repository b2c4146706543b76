import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryList, Text } from '../../components';
import { useDayAttendance } from '../../hooks/dashboard';
import type { Schemas } from '../../services/api/types';
import { attendanceTones } from '../../theme';
import { useFormat } from '../../utils';
import { StudentRow } from './StudentRow';

/** Each class's attendance on `date`; a row opens that class's sheets. */
export function ClassAttendanceList({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatClass, formatPercent } = useFormat();
  const { data, error, refetch } = useDayAttendance(date);

  return (
    <QueryList
      query={{ data: data?.classes, error, refetch }}
      getKey={(row) => row.school_class.id}
      empty={{
        icon: ClipboardList,
        title: t('dashboard.attendance.emptyTitle'),
        message: t('dashboard.attendance.emptyMessage'),
      }}
      renderItem={({
        school_class,
        attendance_percent,
        absent_count,
        late_count,
        excused_count,
      }) => (
        <ListRow
          title={formatClass(school_class)}
          subtitle={t('dashboard.attendance.classTotals', {
            absent: absent_count,
            late: late_count,
            excused: excused_count,
          })}
          trailing={
            attendance_percent !== null && (
              <Text variant="heading" weight="bold" tone="accent">
                {formatPercent(attendance_percent)}
              </Text>
            )
          }
          onPress={() => navigation.navigate('DueSheets', { date, classId: school_class.id })}
        />
      )}
    />
  );
}

/** The students who had `mark` in at least one lesson on `date`. */
export function MarkedStudentList({ date, mark }: { date: string; mark: Schemas['Attendance'] }) {
  const { t } = useTranslation();
  const { formatList, formatPeriod } = useFormat();
  const { data, error, refetch } = useDayAttendance(date);

  function formatPeriods(indexes: number[]): string {
    if (indexes.length === 1) return formatList(indexes.map(formatPeriod));
    return t('dashboard.attendance.periods', { periods: formatList(indexes.map(String)) });
  }

  return (
    <QueryList
      query={{
        data: data?.students.filter(({ attendance }) => attendance === mark),
        error,
        refetch,
      }}
      getKey={(student) => student.student_id}
      empty={{
        icon: UserCheck,
        title: t('dashboard.attendance.noStudentsTitle'),
        message: t('dashboard.attendance.noStudentsMessage'),
      }}
      renderItem={(student) => (
        <StudentRow
          student={student}
          detail={formatPeriods(student.period_indexes)}
          status={{ tone: attendanceTones[mark], label: t(`common.attendance.${mark}`) }}
        />
      )}
    />
  );
}
