import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import type { Lesson } from '../../hooks/timetable';
import { applyAlpha, colors, useTheme } from '../../theme';
import { getFirstName, getWeekday, useFormat } from '../../utils';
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

const CELL_CLASS_NAME = 'min-h-[68px] flex-1 justify-center rounded-control border-[1.5px]';
const LINE_PROPS = { align: 'center', numberOfLines: 1 } as const;

export function EmptyCell() {
  return <View className={`${CELL_CLASS_NAME} border-transparent bg-foreground/[0.03]`} />;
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
  const cellColor = isCover ? colors.warning : color;
  const restingBorderColor = isCover ? colors.warning : colors.transparent;
  const classLabel = formatShortClass(lesson.school_class) + (otherClassCount > 0 ? ' +' : '');
  const teacherName = getFirstName((lesson.cover?.teacher ?? lesson.teacher).full_name);

  return (
    <Touchable
      aria-label={formatList([
        formatWeekday(getWeekday(lesson.date)),
        formatPeriod(lesson.period_index),
        formatTitle(lesson),
        formatTeacher(lesson),
        formatRoom(lesson),
      ])}
      onPress={onPress}
      className={CELL_CLASS_NAME}
      style={{
        backgroundColor: applyAlpha(cellColor, 0.14),
        borderColor: isCurrent ? accent : restingBorderColor,
        borderStyle: isCover ? 'dashed' : 'solid',
      }}
    >
      <Text
        {...LINE_PROPS}
        variant={isClassView ? 'micro' : 'label'}
        weight="bold"
        numberOfLines={isClassView ? 2 : 1}
        style={{ color: cellColor }}
      >
        {isClassView ? lesson.subject : classLabel}
      </Text>
      <Text {...LINE_PROPS} variant="micro">
        {isClassView ? teacherName : formatSubject(lesson)}
      </Text>
      <Text {...LINE_PROPS} variant="micro" tone="muted">
        {isMissedBy(lesson, staffId)
          ? t('common.attendance.absent')
          : formatRoom(lesson, { short: true })}
      </Text>
    </Touchable>
  );
}
