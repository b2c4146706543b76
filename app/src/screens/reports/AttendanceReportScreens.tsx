import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, DateStepper, ProgressBar, Text } from '../../components';
import { useClassOptions } from '../../hooks/directory';
import { useAbsenceReport, useAttendanceReport } from '../../hooks/reports';
import { useFormat, useToday } from '../../utils';
import { buildAbsenceReport } from './builders/absence';
import { buildAttendanceReport } from './builders/attendance';
import { useRangeSelection } from './dateRanges';
import { ParameterSelect } from './ParameterSelect';
import { RangeSelect } from './RangeSelect';
import { ReportScreen } from './ReportScreen';

const ALL_CLASSES = 'all';

export function AbsenceReportScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(today);

  return (
    <ReportScreen
      title={t('reports.absence.title')}
      query={useAbsenceReport(date)}
      buildReport={(context, data) => buildAbsenceReport(context, data, date)}
      empty={{
        isEmpty: ({ classes, students }) => classes.length + students.length === 0,
        message: t('reports.absence.empty'),
      }}
    >
      <View className="flex-1">
        <DateStepper value={date} maximum={today} onChange={setDate} />
      </View>
    </ReportScreen>
  );
}

function JobProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar icon={Hourglass} size={48} />
        <Text variant="heading" className="flex-1">
          {t('reports.job.title')}
        </Text>
        <Text variant="title" tone="accent">
          {formatPercent(Math.round(progress * 100))}
        </Text>
      </View>
      <ProgressBar label={t('reports.job.title')} progress={progress} />
      <Text variant="caption" tone="muted">
        {t('reports.job.message')}
      </Text>
    </Card>
  );
}

export function AttendanceReportScreen() {
  const { t } = useTranslation();
  const selection = useRangeSelection('week');
  const { range } = selection;
  const { data: classOptions = [] } = useClassOptions();
  const [classValue, setClassValue] = useState(ALL_CLASSES);
  const classOption = classOptions.find(({ value }) => value === classValue);
  const { query, progress } = useAttendanceReport(range, classOption?.value ?? null);

  return (
    <ReportScreen
      title={t('reports.attendance.title')}
      query={query}
      buildReport={(context, data) =>
        range && buildAttendanceReport(context, data, range, classOption?.label)
      }
      empty={{
        isEmpty: ({ students }) => students.length === 0,
        message: t('reports.attendance.empty'),
      }}
      placeholder={progress !== null && <JobProgress progress={progress} />}
    >
      <RangeSelect selection={selection} />
      <ParameterSelect
        label={t('common.labels.class')}
        options={[{ value: ALL_CLASSES, label: t('reports.allClasses') }, ...classOptions]}
        value={classOption?.value ?? ALL_CLASSES}
        onChange={setClassValue}
      />
    </ReportScreen>
  );
}
