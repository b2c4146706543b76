import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectSheet } from '../../components';
import type { Lesson, Timetable } from '../../hooks/timetable';
import { getCategoryColor } from '../../theme';
import { useFormat, useNow, useToday } from '../../utils';
import { DayHeader } from './DayHeader';
import { EmptyCell } from './GridCell';
import { LessonCell } from './LessonCell';
import { deduplicateBySheet } from './lessons';
import { PeriodGrid } from './PeriodGrid';
import { useLessonLabels } from './useLessonLabels';
import { listPeriodRows, listSlotLessons } from './week';

interface WeekGridProps {
  week: Timetable;
  /** The teacher whose timetable this is; undefined for a class's timetable. */
  staffId?: string;
}

export function WeekGrid({ week: { days, lessons }, staffId }: WeekGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortClass } = useFormat();
  const { formatTitle } = useLessonLabels(staffId);
  const now = useNow();
  const today = useToday();
  const [jointLessons, setJointLessons] = useState<Lesson[]>([]);

  const getCategory = (lesson: Lesson) =>
    staffId ? formatShortClass(lesson.school_class) : lesson.subject;
  const categories = [...new Set(lessons.map(getCategory))].sort();
  const openSheet = (sheetId: string) => navigation.navigate('LessonSheet', { sheetId });

  function renderCell(date: string, periodIndex: number) {
    const slotLessons = deduplicateBySheet(listSlotLessons(lessons, date, periodIndex));
    const [lesson, ...otherLessons] = slotLessons;
    if (!lesson) return <EmptyCell />;

    return (
      <LessonCell
        lesson={lesson}
        otherClassCount={otherLessons.length}
        staffId={staffId}
        color={getCategoryColor(categories.indexOf(getCategory(lesson)))}
        now={now}
        onPress={() =>
          otherLessons.length > 0 ? setJointLessons(slotLessons) : openSheet(lesson.sheet_id)
        }
      />
    );
  }

  return (
    <>
      <PeriodGrid
        days={days.map(({ date }) => date)}
        rows={listPeriodRows(days, today)}
        renderHeader={(date) => <DayHeader date={date} isToday={date === today} />}
        renderCell={renderCell}
      />
      <SelectSheet
        isOpen={jointLessons.length > 0}
        onClose={() => setJointLessons([])}
        title={t('common.labels.class')}
        options={jointLessons.map((lesson) => ({
          value: lesson.sheet_id,
          label: formatTitle(lesson),
        }))}
        value={null}
        onChange={openSheet}
      />
    </>
  );
}
