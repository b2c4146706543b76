import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, Text } from '../../components';
import type { Lesson } from '../../hooks/timetable';
import { useFormat } from '../../utils';
import { LessonStatusChip } from './LessonStatusChip';
import { useLessonLabels } from './useLessonLabels';

interface LessonRowProps {
  lesson: Lesson;
  now: Date;
  /** The teacher whose list this is. Omit it to name each lesson's teacher. */
  staffId?: string;
  /** A control that replaces the status chip. */
  action?: ReactNode;
}

export function PeriodLabel({ index, startsAt }: { index: number; startsAt?: string }) {
  const { formatTime } = useFormat();

  return (
    <View className="min-w-9">
      <Text variant="label" weight="bold" align="center">
        {index}
      </Text>
      <Text variant="micro" tone="muted" align="center">
        {startsAt && formatTime(startsAt)}
      </Text>
    </View>
  );
}

/** A lesson with its sheet's status; opens the sheet. */
export function LessonRow({ lesson, now, staffId, action }: LessonRowProps) {
  const navigation = useNavigation();
  const { formatList } = useFormat();
  const { formatTitle, formatTeacher, formatRoom } = useLessonLabels(staffId);

  return (
    <ListRow
      leading={<PeriodLabel index={lesson.period_index} startsAt={lesson.starts_at} />}
      title={formatTitle(lesson)}
      subtitle={formatList([formatTeacher(lesson), formatRoom(lesson)])}
      trailing={
        action ? undefined : <LessonStatusChip lesson={lesson} now={now} staffId={staffId} />
      }
      action={action}
      onPress={() => navigation.navigate('LessonSheet', { sheetId: lesson.sheet_id })}
    />
  );
}
