import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Screen, SegmentedControl } from '../../components';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { addDays, useFormat, useToday } from '../../utils';
import { ClassWeekView, TeacherWeekView } from './SchoolWeekView';
import { getActiveWeekStart, listSchoolDates } from './week';
import { WeekView } from './WeekView';

const VIEWS = { own: WeekView, class: ClassWeekView, teacher: TeacherWeekView };
type ViewName = keyof typeof VIEWS;

export function TimetableScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { weekdays } = useProfile().school;
  const today = useToday();
  const isTeaching = useHasPermission('teach');
  const canReadAll = useHasPermission('read_timetable');
  const viewNames: ViewName[] = isTeaching ? ['own', 'class', 'teacher'] : ['class', 'teacher'];
  const [viewName, setViewName] = useState<ViewName>(canReadAll && !isTeaching ? 'class' : 'own');
  const [weekOffset, setWeekOffset] = useState(0);

  const weekStart = addDays(getActiveWeekStart(today, weekdays), 7 * weekOffset);
  const dates = listSchoolDates(weekStart, weekdays);
  const SelectedView = VIEWS[viewName];

  return (
    <Screen
      title={t(canReadAll ? 'timetable.title' : 'timetable.ownTitle')}
      subtitle={formatDateRange(dates[0] ?? weekStart, dates.at(-1) ?? weekStart)}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            mirrored
            label={t('timetable.previousWeek')}
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
          <IconButton
            icon={ChevronRight}
            mirrored
            label={t('timetable.nextWeek')}
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
        </>
      }
    >
      {canReadAll && (
        <SegmentedControl
          options={viewNames.map((value) => ({ value, label: t(`timetable.views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      )}
      {weekOffset !== 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('timetable.currentWeek')}
          onPress={() => setWeekOffset(0)}
        />
      )}
      <SelectedView weekStart={weekStart} />
    </Screen>
  );
}
