import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateStepper, Screen, SegmentedControl } from '../../components';
import { useToday } from '../../utils';
import { ClassAttendanceList, MarkedStudentList } from './AttendanceLists';

const MARKS = ['absent', 'late', 'excused'] as const;
type Filter = 'classes' | (typeof MARKS)[number];

export function DayAttendanceScreen({ route }: StaticScreenProps<{ filter?: Filter } | undefined>) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [filter, setFilter] = useState<Filter>(route.params?.filter ?? 'classes');

  return (
    <Screen title={t('dashboard.attendance.title')}>
      <DateStepper value={date} onChange={setDate} maximum={today} />
      <SegmentedControl<Filter>
        options={[
          { value: 'classes', label: t('dashboard.attendance.classes') },
          ...MARKS.map((value) => ({ value, label: t(`common.attendance.${value}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
      {filter === 'classes' ? (
        <ClassAttendanceList date={date} />
      ) : (
        <MarkedStudentList date={date} mark={filter} />
      )}
    </Screen>
  );
}
