import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Avatar,
  Banner,
  Chip,
  DateStepper,
  FieldFrame,
  Icon,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
} from '../../components';
import { useTimetable, type Lesson } from '../../hooks/timetable';
import { i18n } from '../../i18n';
import { fieldRules, getWeekStart, useFormat } from '../../utils';

export const NO_PERIOD = 0;

export const visitSchema = z.object({
  teacher_id: fieldRules.selection,
  date: fieldRules.selection,
  period_index: z.number().gt(NO_PERIOD, { error: () => i18n.t('visits.form.lessonRequired') }),
});

interface LessonFieldsProps {
  control: Control<z.input<typeof visitSchema>, unknown, unknown>;
  teacherId: string;
}

/** Returns the teacher's own lessons on `date`, with one row for a joint lesson. */
function listVisitableLessons(lessons: Lesson[], teacherId: string, date: string): Lesson[] {
  return lessons
    .filter((lesson) => lesson.date === date && lesson.teacher.id === teacherId)
    .filter((lesson, index, own) => lesson.period_index !== own[index - 1]?.period_index);
}

/** A date, and the choice among the teacher's timetabled lessons on it. */
export function LessonFields({ control, teacherId }: LessonFieldsProps) {
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatTime } = useFormat();
  const date = useController({ control, name: 'date' }).field;
  const { field: period, fieldState } = useController({ control, name: 'period_index' });
  const query = useTimetable(getWeekStart(date.value), { teacher_id: teacherId });

  function changeDate(value: string) {
    date.onChange(value);
    period.onChange(NO_PERIOD);
  }

  function renderLesson(lesson: Lesson) {
    const isSelected = lesson.period_index === period.value;
    return (
      <ListRow
        key={lesson.period_index}
        role="radio"
        aria-checked={isSelected}
        disabled={lesson.cover !== null}
        leading={<Avatar text={String(lesson.period_index)} />}
        title={formatList([lesson.subject, formatClass(lesson.school_class)])}
        subtitle={formatList([formatPeriod(lesson.period_index), formatTime(lesson.starts_at)])}
        trailing={
          lesson.cover ? (
            <Chip tone="danger" label={t('common.attendance.absent')} />
          ) : (
            <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? 'accent' : 'muted'} />
          )
        }
        onPress={() => period.onChange(lesson.period_index)}
      />
    );
  }

  return (
    <>
      <FieldFrame label={t('common.labels.date')}>
        <DateStepper value={date.value} onChange={changeDate} />
      </FieldFrame>
      <FieldFrame label={t('visits.form.lesson')} errorMessage={fieldState.error?.message}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} hideOfflineBanner>
          {(timetable) => {
            const lessons = listVisitableLessons(timetable.lessons, teacherId, date.value);
            if (lessons.length === 0) return <Banner message={t('visits.form.noLessons')} />;
            return (
              <View role="radiogroup" aria-label={t('visits.form.lesson')}>
                <ListCard>{lessons.map(renderLesson)}</ListCard>
              </View>
            );
          }}
        </QueryView>
      </FieldFrame>
    </>
  );
}
