import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilterChips, MultiSelectField, TextField } from '../../components';
import type { TimetableWeek } from '../../hooks/timetableEditor';
import { useFormat } from '../../utils';
import { splitConcurrentLessons, type SlotValues } from './slotForm';
import { useWeekLabels } from './useWeekLabels';
import { listDistinct, listTeacherLessons, type WeekTime } from './week';

interface SlotFieldsProps<Output> {
  form: UseFormReturn<SlotValues, unknown, Output>;
  week: TimetableWeek;
  time: WeekTime;
  /** True when the teacher was chosen first, so a subject must not change them. */
  keepsTeachers: boolean;
}

export function SlotFields<Output>({ form, week, time, keepsTeachers }: SlotFieldsProps<Output>) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { describeTeacher, formatClasses } = useWeekLabels(week);
  const { control, setValue } = form;
  const [classId, subject, teacherIds] = useWatch({
    control,
    name: ['class_id', 'subject', 'teacher_ids'],
  });
  const { otherLessons } = splitConcurrentLessons(week, time, classId);
  const classLessons = week.lessons.filter(({ class_id }) => class_id === classId);
  const subjects = listDistinct([
    ...[...classLessons, ...week.lessons].map((lesson) => lesson.subject),
    ...t('timetableEditor.defaultSubjects').split(','),
  ]);

  /** Also fills in the teacher and room that the class already has for `chosenSubject`. */
  function chooseSubject(chosenSubject: string) {
    const options = { shouldDirty: true, shouldValidate: true };
    const usualLesson = classLessons.find((lesson) => lesson.subject === chosenSubject);
    setValue('subject', chosenSubject, options);
    if (!usualLesson || keepsTeachers || chosenSubject === subject) return;
    setValue('teacher_ids', [usualLesson.teacher_id], options);
    setValue('room', usualLesson.room ?? '', options);
  }

  const teacherOptions = week.teachers
    .filter(({ id, active }) => active || teacherIds.includes(id))
    .map((teacher) => {
      const option = describeTeacher(teacher);
      const busyLessons = otherLessons.filter(({ teacher_id }) => teacher_id === teacher.id);
      const isBusy = busyLessons.length > 0;
      const status = isBusy
        ? t('timetableEditor.busyWith', { classes: formatClasses(busyLessons) })
        : t('timetableEditor.free');
      return {
        ...option,
        description: formatList([status, option.description]),
        isBusy,
        teachesSubject: listTeacherLessons(week, teacher.id).some(
          (lesson) => lesson.subject === subject,
        ),
      };
    })
    .sort(
      (first, second) =>
        Number(second.teachesSubject) - Number(first.teachesSubject) ||
        Number(first.isBusy) - Number(second.isBusy),
    );

  return (
    <>
      <TextField
        control={control}
        name="subject"
        label={t('common.labels.subject')}
        placeholder={t('timetableEditor.subjectPlaceholder')}
      />
      <FilterChips
        options={subjects.map((value) => ({ value, label: value }))}
        value={subject}
        onChange={chooseSubject}
      />
      <MultiSelectField
        control={control}
        name="teacher_ids"
        label={t('common.labels.teacher')}
        hint={t('timetableEditor.teachersHint')}
        options={teacherOptions}
      />
      <TextField control={control} name="room" label={t('timetableEditor.room')} isOptional />
    </>
  );
}
