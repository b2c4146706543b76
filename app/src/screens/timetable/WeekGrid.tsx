import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectSheet, Text } from '../../components';
import type { Lesson, Timetable } from '../../hooks/timetable';
import { getCategoryColor } from '../../theme';
import { useFormat, useNow, useToday } from '../../utils';
import { DayHeader } from './DayHeader';
import { EmptyCell, LessonCell } from './LessonCell';
import { PeriodLabel } from './LessonRow';
import { deduplicateBySheet } from './lessons';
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
  const { formatTime, formatShortClass } = useFormat();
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
    if (!lesson) return <EmptyCell key={date} />;

    return (
      <LessonCell
        key={date}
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
    <View className="-mx-1 gap-1">
      <View className="flex-row gap-1">
        <View className="w-9" />
        {days.map(({ date }) => (
          <DayHeader key={date} date={date} isToday={date === today} />
        ))}
      </View>
      {listPeriodRows(days, today).map(({ index, startsAt, recessStartsAt }) => (
        <Fragment key={index}>
          <View className="flex-row gap-1">
            <View className="w-9 justify-center">
              <PeriodLabel index={index} startsAt={startsAt} />
            </View>
            {days.map(({ date }) => renderCell(date, index))}
          </View>
          {recessStartsAt && (
            <Text variant="micro" tone="muted" align="center">
              {t('timetable.recess', { time: formatTime(recessStartsAt) })}
            </Text>
          )}
        </Fragment>
      ))}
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
    </View>
  );
}
