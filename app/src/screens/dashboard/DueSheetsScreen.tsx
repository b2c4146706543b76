import type { StaticScreenProps } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateStepper, QueryList, Screen, SegmentedControl } from '../../components';
import { useDueLessons } from '../../hooks/dashboard';
import type { Lesson } from '../../hooks/timetable';
import { useNow, useToday } from '../../utils';
import { LessonRow } from '../timetable/LessonRow';
import { deduplicateBySheet } from '../timetable/lessons';

const FILTERS = {
  missing: (lesson: Lesson) => lesson.sheet_state !== 'submitted',
  submitted: (lesson: Lesson) => lesson.sheet_state === 'submitted',
  all: () => true,
};
type Filter = keyof typeof FILTERS;

export function DueSheetsScreen({
  route,
}: StaticScreenProps<{ date?: string; classId?: string } | undefined>) {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow();
  const classId = route.params?.classId;
  const [date, setDate] = useState(route.params?.date ?? today);
  const [filter, setFilter] = useState<Filter>(classId ? 'all' : 'missing');
  const { data, error, refetch } = useDueLessons(date);

  const lessons =
    data &&
    deduplicateBySheet(data).filter((lesson) => !classId || lesson.school_class.id === classId);
  const isComplete = filter === 'missing' && Boolean(lessons?.length);

  return (
    <Screen
      title={t('dashboard.sheets')}
      subtitle={
        lessons &&
        t('dashboard.dueSheets.summary', {
          submitted: lessons.filter(FILTERS.submitted).length,
          total: lessons.length,
        })
      }
    >
      <DateStepper value={date} onChange={setDate} maximum={today} />
      <SegmentedControl<Filter>
        options={[
          { value: 'missing', label: t('dashboard.dueSheets.missing') },
          { value: 'submitted', label: t('dashboard.dueSheets.submitted') },
          { value: 'all', label: t('common.labels.all') },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={{ data: lessons?.filter(FILTERS[filter]), error, refetch }}
        getKey={(lesson) => lesson.sheet_id}
        renderItem={(lesson) => <LessonRow lesson={lesson} now={now} />}
        empty={{
          icon: ClipboardCheck,
          title: t(`dashboard.dueSheets.${isComplete ? 'complete' : 'empty'}Title`),
          message: t(`dashboard.dueSheets.${isComplete ? 'complete' : 'empty'}Message`),
        }}
      />
    </Screen>
  );
}
