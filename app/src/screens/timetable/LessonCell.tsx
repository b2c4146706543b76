import { useTranslation } from 'react-i18next';

import type { Lesson } from '../../hooks/timetable';
import { useTheme } from '../../theme';
import { getFirstName, getWeekday, useFormat } from '../../utils';
import { GridCell } from './GridCell';
import { hasEnded, hasStarted, isCoveredBy, isMissedBy } from './lessons';
import { useLessonLabels } from './useLessonLabels';

interface LessonCellProps {
  lesson: Lesson;
  /** How many more classes share this period, in a joint lesson. */
  otherClassCount: number;
  /** The teacher whose timetable this is; undefined for a class's timetable. */
  staffId?: string;
  color: string;
  now: Date;
  onPress: () => void;
}

export function LessonCell({
  lesson,
  otherClassCount,
  staffId,
  color,
  now,
  onPress,
}: LessonCellProps) {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { formatShortClass, formatWeekday, formatPeriod, formatList } = useFormat();
  const { formatSubject, formatTitle, formatRoom, formatTeacher } = useLessonLabels(staffId);

  const isClassView = staffId === undefined;
  const isCover = isClassView ? lesson.cover !== null : isCoveredBy(lesson, staffId);
  const isCurrent = hasStarted(lesson, now) && !hasEnded(lesson, now);
  const classLabel = formatShortClass(lesson.school_class) + (otherClassCount > 0 ? ' +' : '');
  const teacherName = getFirstName((lesson.cover?.teacher ?? lesson.teacher).full_name);

  return (
    <GridCell
      label={formatList([
        formatWeekday(getWeekday(lesson.date)),
        formatPeriod(lesson.period_index),
        formatTitle(lesson),
        formatTeacher(lesson),
        formatRoom(lesson),
      ])}
      onPress={onPress}
      title={isClassView ? lesson.subject : classLabel}
      isTitleLong={isClassView}
      subtitle={isClassView ? teacherName : formatSubject(lesson)}
      note={
        isMissedBy(lesson, staffId)
          ? t('common.attendance.absent')
          : formatRoom(lesson, { short: true })
      }
      color={color}
      isFlagged={isCover}
      borderColor={isCurrent ? accent : undefined}
    />
  );
}
