import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import FileUp from 'lucide-react-native/icons/file-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  DateStepper,
  FieldFrame,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components';
import { useTimetableWeek, type TimetableWeek } from '../../hooks/timetableEditor';
import { isolateText, useFormat, useToday } from '../../utils';
import { WeekSkeleton } from '../timetable/WeekView';
import { ClassView, TeacherView } from './OwnerViews';

const VIEW_NAMES = ['class', 'teacher'] as const;

function DisabledTeacherBanner({ week }: { week: TimetableWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teacher = week.teachers.find(({ active }) => !active);
  if (!teacher) return null;

  return (
    <Banner
      tone="warning"
      message={t('timetableEditor.disabledTeacherLessons', {
        name: isolateText(teacher.full_name),
      })}
      action={{
        label: t('timetableEditor.reassign.action'),
        onPress: () => navigation.navigate('ReassignLessons', { teacherId: teacher.id }),
      }}
    />
  );
}

/** The empty state for whichever prerequisite `week` lacks. */
function useMissingStepState(week?: TimetableWeek) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (week?.periods.length === 0) {
    return {
      icon: Bell,
      title: t('bells.emptyTitle'),
      message: t('timetableEditor.noPeriodsMessage'),
      action: { label: t('bells.addDefault'), onPress: () => navigation.navigate('BellSchedules') },
    };
  }
  return {
    icon: LayoutGrid,
    title: t('classes.emptyTitle'),
    message: t('timetableEditor.noClassesMessage'),
    action: { label: t('classes.add'), onPress: () => navigation.navigate('AddClasses') },
  };
}

export function TimetableEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(today);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('class');
  // The screen may stay open past midnight.
  const fromDate = chosenDate < today ? today : chosenDate;
  const query = useTimetableWeek(fromDate);
  const emptyState = useMissingStepState(query.data);
  const SelectedView = viewName === 'class' ? ClassView : TeacherView;
  const changeDate = query.data?.next_change_on;

  return (
    <Screen
      title={t('timetableEditor.title')}
      actions={
        <IconButton
          icon={FileUp}
          label={t('setup.importStep', { step: t('setup.steps.timetable.title') })}
          onPress={() => navigation.navigate('Import', { kind: 'timetable' })}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<WeekSkeleton />}
        isEmpty={({ periods, classes }) => periods.length === 0 || classes.length === 0}
        empty={emptyState}
      >
        {(week) => (
          <ScrollBody onRefresh={query.refetch}>
            <FieldFrame label={t('timetableEditor.appliesFrom')}>
              <DateStepper value={fromDate} onChange={setChosenDate} minimum={today} />
            </FieldFrame>
            {changeDate && (
              <Banner
                message={t('timetableEditor.scheduledChange', { date: formatDate(changeDate) })}
                action={{
                  label: t('timetableEditor.show'),
                  onPress: () => setChosenDate(changeDate),
                }}
              />
            )}
            <DisabledTeacherBanner week={week} />
            <SegmentedControl
              options={VIEW_NAMES.map((value) => ({ value, label: t(`timetable.views.${value}`) }))}
              value={viewName}
              onChange={setViewName}
            />
            {/* While another date loads, `week` is still that of the previous one. */}
            <SelectedView week={{ ...week, from_date: fromDate }} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
