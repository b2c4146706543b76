import type { StaticScreenProps } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, FormScreen, SelectField, SwitchField, useZodForm } from '../../components';
import { useClearSlot, useSaveSlot, type TimetableWeek } from '../../hooks/timetableEditor';
import { isolateText, useFormat } from '../../utils';
import { SlotFields } from './SlotFields';
import { findClashes, slotSchema, splitConcurrentLessons } from './slotForm';
import { useCloseAfterChange } from './useCloseAfterChange';
import { useWeekLabels } from './useWeekLabels';
import type { WeekTime } from './week';
import { WeekLoader } from './WeekLoader';

/** With `classId` the form edits that class's slot. With `teacherId` it asks for the class. */
export type TimetableSlotParams = {
  fromDate: string;
  time: WeekTime;
  classId?: string;
  teacherId?: string;
};

function SlotForm({ week, params }: { week: TimetableWeek; params: TimetableSlotParams }) {
  const { fromDate, time, classId, teacherId } = params;
  const { t } = useTranslation();
  const { formatClass, formatRelativeDate } = useFormat();
  const labels = useWeekLabels(week);
  const saveSlot = useSaveSlot();
  const clearSlot = useClearSlot();
  const closeAfterChange = useCloseAfterChange();
  const [initialLessons] = useState(splitConcurrentLessons(week, time, classId).slotLessons);
  const [initialLesson] = initialLessons;
  const knownTeacherIds = initialLessons.map(({ teacher_id }) => teacher_id);
  const form = useZodForm(slotSchema, {
    class_id: classId ?? '',
    subject: initialLesson?.subject ?? '',
    teacher_ids: teacherId ? [teacherId] : knownTeacherIds,
    room: initialLesson?.room ?? '',
    is_joint: false,
    replaces_lesson: false,
  });
  const { control } = form;
  const [class_id, teacher_ids] = useWatch({ control, name: ['class_id', 'teacher_ids'] });
  const { classClashes, teacherClashes } = findClashes(
    week,
    time,
    { class_id, teacher_ids },
    knownTeacherIds,
  );
  // The server also detects conflicts with changes scheduled after this week.
  const hasClassClash = classClashes.length > 0 || saveSlot.error?.code === 'class_clash';
  const hasTeacherClash = teacherClashes.length > 0 || saveSlot.error?.code === 'teacher_clash';
  const address = { ...time, class_id, from_date: fromDate };
  const classOptions = week.classes.map((item) => ({ value: item.id, label: formatClass(item) }));

  return (
    <FormScreen
      title={labels.formatWeekTime(time)}
      subtitle={
        classOptions.find(({ value }) => value === classId)?.label ??
        week.teachers.find(({ id }) => id === teacherId)?.full_name
      }
      form={form}
      onSubmit={(values) =>
        saveSlot.mutateAsync({
          ...address,
          ...values,
          replaces_lesson: values.replaces_lesson || (Boolean(initialLesson) && !hasClassClash),
        })
      }
      onSaved={closeAfterChange}
      deletion={
        initialLesson && {
          title: t('timetableEditor.clearTitle'),
          message: t('timetableEditor.clearMessage'),
          label: t('timetableEditor.clear'),
          onDelete: () => clearSlot.mutateAsync(address),
        }
      }
    >
      <Chip
        tone="accent"
        icon={CalendarClock}
        label={t('timetableEditor.appliesFromDate', { date: formatRelativeDate(fromDate) })}
        className="self-start"
      />
      {!classId && (
        <SelectField
          control={control}
          name="class_id"
          label={t('common.labels.class')}
          options={classOptions}
        />
      )}
      <SlotFields form={form} week={week} time={time} keepsTeachers={!classId} />
      {teacherClashes.length > 0 && (
        <Banner
          tone="warning"
          message={t('timetableEditor.teacherClash', {
            name: isolateText(labels.formatTeachers(teacherClashes)),
            classes: labels.formatClasses(teacherClashes),
          })}
        />
      )}
      {hasTeacherClash && (
        <SwitchField control={control} name="is_joint" label={t('timetableEditor.confirmJoint')} />
      )}
      {classClashes.length > 0 && (
        <Banner
          tone="warning"
          message={t('timetableEditor.classClash', {
            name: isolateText(labels.formatTeachers(classClashes)),
            subject: labels.formatSubjects(classClashes),
          })}
        />
      )}
      {hasClassClash && (
        <SwitchField
          control={control}
          name="replaces_lesson"
          label={t('timetableEditor.confirmReplace')}
        />
      )}
    </FormScreen>
  );
}

export function TimetableSlotScreen({ route: { params } }: StaticScreenProps<TimetableSlotParams>) {
  const { t } = useTranslation();

  return (
    <WeekLoader title={t('timetableEditor.title')} fromDate={params.fromDate}>
      {(week) => <SlotForm week={week} params={params} />}
    </WeekLoader>
  );
}
