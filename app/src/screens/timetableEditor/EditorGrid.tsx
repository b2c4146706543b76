import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectSheet, Text } from '../../components';
import type { TimetableWeek, WeekLesson } from '../../hooks/timetableEditor';
import { getCategoryColor } from '../../theme';
import { getFirstName, useFormat } from '../../utils';
import { AddCell, EmptyCell, GridCell } from '../timetable/GridCell';
import { PeriodGrid } from '../timetable/PeriodGrid';
import { useLessonLabels } from '../timetable/useLessonLabels';
import { useWeekLabels } from './useWeekLabels';
import { getGridAxes, isSameTime, listDistinct, type WeekTime } from './week';

interface EditorGridProps {
  week: TimetableWeek;
  /** The lessons of `owner`. */
  lessons: WeekLesson[];
  owner: { classId: string } | { teacherId: string };
}

export function EditorGrid({ week, lessons, owner }: EditorGridProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatShortClass, formatList } = useFormat();
  const { formatRoom } = useLessonLabels();
  const labels = useWeekLabels(week);
  const navigation = useNavigation();
  const [jointLessons, setJointLessons] = useState<WeekLesson[]>([]);
  const isClassView = 'classId' in owner;
  const { weekdays, rows } = getGridAxes(week, lessons);
  const getCategory = (lesson: WeekLesson) => (isClassView ? lesson.subject : lesson.class_id);
  const categories = listDistinct(lessons.map(getCategory)).sort();

  function openSlot({ weekday, period_index }: WeekTime, slotOwner = owner) {
    const time = { weekday, period_index };
    navigation.navigate('TimetableSlot', { fromDate: week.from_date, time, ...slotOwner });
  }

  function findWarning(lesson: WeekLesson, slotLessons: WeekLesson[]): string | undefined {
    if (!week.periods.some((period) => isSameTime(period, lesson))) {
      return t('timetableEditor.suspended');
    }
    const hasDisabledTeacher = week.teachers.some(
      ({ id, active }) => !active && slotLessons.some(({ teacher_id }) => teacher_id === id),
    );
    return hasDisabledTeacher ? t('timetableEditor.disabledTeacher') : undefined;
  }

  function renderLessonCell(lesson: WeekLesson, slotLessons: WeekLesson[]) {
    const warning = findWarning(lesson, slotLessons);
    const isJoint = week.lessons.some(
      (other) =>
        isSameTime(other, lesson) &&
        other.teacher_id === lesson.teacher_id &&
        other.class_id !== lesson.class_id,
    );
    const note =
      warning ?? (isJoint ? t('timetableEditor.joint') : formatRoom(lesson, { short: true }));
    const [name = '', ...otherNames] = isClassView
      ? labels.listTeacherNames(slotLessons).map(getFirstName)
      : labels.listClasses(slotLessons).map(formatShortClass);
    const names = otherNames.length > 0 ? `${name} +` : name;

    return (
      <GridCell
        label={formatList([
          labels.formatWeekTime(lesson),
          lesson.subject,
          isClassView ? labels.formatTeachers(slotLessons) : labels.formatClasses(slotLessons),
          note,
        ])}
        title={isClassView ? lesson.subject : names}
        isTitleLong={isClassView}
        subtitle={isClassView ? names : lesson.subject}
        note={note}
        color={getCategoryColor(categories.indexOf(getCategory(lesson)))}
        isFlagged={warning !== undefined}
        onPress={() =>
          !isClassView && otherNames.length > 0
            ? setJointLessons(slotLessons)
            : openSlot(lesson, { classId: lesson.class_id })
        }
      />
    );
  }

  function renderCell(time: WeekTime) {
    const slotLessons = lessons.filter((lesson) => isSameTime(lesson, time));
    if (slotLessons[0]) return renderLessonCell(slotLessons[0], slotLessons);
    if (!week.periods.some((period) => isSameTime(period, time))) return <EmptyCell />;

    return (
      <AddCell
        label={formatList([labels.formatWeekTime(time), t('timetableEditor.emptySlot')])}
        onPress={() => openSlot(time)}
      />
    );
  }

  return (
    <>
      <PeriodGrid
        days={weekdays}
        rows={rows}
        renderHeader={(weekday) => (
          <View className="flex-1">
            <Text variant="micro" weight="semibold" tone="muted" align="center" numberOfLines={1}>
              {formatWeekday(weekday, { short: true })}
            </Text>
          </View>
        )}
        renderCell={(weekday, period_index) => renderCell({ weekday, period_index })}
      />
      <SelectSheet
        isOpen={jointLessons.length > 0}
        onClose={() => setJointLessons([])}
        title={t('common.labels.class')}
        options={jointLessons.map((lesson) => ({
          value: lesson.class_id,
          label: labels.formatClasses([lesson]),
        }))}
        value={null}
        onChange={(classId) => jointLessons[0] && openSlot(jointLessons[0], { classId })}
      />
    </>
  );
}
