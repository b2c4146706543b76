import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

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

// Widths at a font scale of 1. The grid scrolls sideways rather than cut its labels.
const PERIOD_COLUMN_WIDTH = 40;
const MIN_DAY_COLUMN_WIDTH = 59;
const GRID_MARGIN = 12;

export function WeekGrid({ week: { days, lessons }, staffId }: WeekGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatShortClass } = useFormat();
  const { formatTitle } = useLessonLabels(staffId);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const now = useNow();
  const today = useToday();
  const [jointLessons, setJointLessons] = useState<Lesson[]>([]);

  const periodColumnStyle = { width: PERIOD_COLUMN_WIDTH * fontScale };
  const minGridWidth = (PERIOD_COLUMN_WIDTH + MIN_DAY_COLUMN_WIDTH * days.length) * fontScale;
  const gridWidth = Math.max(minGridWidth, windowWidth - 2 * GRID_MARGIN);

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
    <ScrollView horizontal className="-mx-4 -mb-2 grow-0">
      <View className="gap-1" style={{ width: gridWidth, marginHorizontal: GRID_MARGIN }}>
        <View className="flex-row gap-1">
          <View style={periodColumnStyle} />
          {days.map(({ date }) => (
            <DayHeader key={date} date={date} isToday={date === today} />
          ))}
        </View>
        {listPeriodRows(days, today).map(({ index, startsAt, recessStartsAt }) => (
          <Fragment key={index}>
            <View className="flex-row gap-1">
              <View className="justify-center" style={periodColumnStyle}>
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
    </ScrollView>
  );
}
