import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Chip,
  DateField,
  FormScreen,
  ListCard,
  ListRow,
  SectionHeader,
  SelectField,
  SwitchField,
  useZodForm,
} from '../../components';
import {
  useReassignLessons,
  useTimetableWeek,
  type TimetableWeek,
} from '../../hooks/timetableEditor';
import { fieldRules, useFormat, useToday } from '../../utils';
import { useCloseAfterChange } from './useCloseAfterChange';
import { useWeekLabels } from './useWeekLabels';
import { listReassignmentClashes, listTeacherLessons } from './week';
import { WeekLoader } from './WeekLoader';

export type ReassignLessonsParams = { teacherId: string; fromDate?: string };

const schema = z.object({
  new_teacher_id: fieldRules.selection,
  from_date: fieldRules.selection,
  skips_clashes: z.boolean(),
});

function TeacherLessons({ week, teacherId }: { week: TimetableWeek; teacherId: string }) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const { listClasses, formatSubjects } = useWeekLabels(week);
  const lessons = listTeacherLessons(week, teacherId);
  if (lessons.length === 0) return <Banner message={t('timetableEditor.reassign.noLessons')} />;

  return (
    <>
      <SectionHeader title={t('timetableEditor.reassign.lessons')} />
      <ListCard>
        {listClasses(lessons).map((schoolClass) => {
          const classLessons = lessons.filter(({ class_id }) => class_id === schoolClass.id);
          return (
            <ListRow
              key={schoolClass.id}
              title={formatClass(schoolClass)}
              subtitle={formatSubjects(classLessons)}
              trailing={<Chip label={t('common.counts.lessons', { count: classLessons.length })} />}
            />
          );
        })}
      </ListCard>
    </>
  );
}

function ReassignForm({
  initialWeek,
  teacherId,
}: {
  initialWeek: TimetableWeek;
  teacherId: string;
}) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const today = useToday();
  const reassignLessons = useReassignLessons();
  const closeAfterChange = useCloseAfterChange();
  const form = useZodForm(schema, {
    new_teacher_id: '',
    from_date: initialWeek.from_date,
    skips_clashes: false,
  });
  const { control } = form;
  const [newTeacherId, fromDate] = useWatch({ control, name: ['new_teacher_id', 'from_date'] });
  const week = useTimetableWeek(fromDate).data ?? initialWeek;
  const { describeTeacher, formatWeekTime } = useWeekLabels(week);
  const clashes = listReassignmentClashes(week, teacherId, newTeacherId);

  const teacherOptions = week.teachers
    .filter(({ id, active }) => active && id !== teacherId)
    .map((teacher) => {
      const option = describeTeacher(teacher);
      const total = listReassignmentClashes(week, teacherId, teacher.id).length;
      const status =
        total > 0
          ? t('timetableEditor.reassign.clashCount', { total })
          : t('timetableEditor.reassign.noClashes');
      return { ...option, description: formatList([status, option.description]), total };
    })
    .sort((first, second) => first.total - second.total);

  return (
    <FormScreen
      title={t('timetableEditor.reassign.title')}
      subtitle={initialWeek.teachers.find(({ id }) => id === teacherId)?.full_name}
      form={form}
      onSubmit={(values) => reassignLessons.mutateAsync({ ...values, old_teacher_id: teacherId })}
      onSaved={closeAfterChange}
      submitLabel={t('timetableEditor.reassign.action')}
      successMessage={t('timetableEditor.reassign.done')}
    >
      <SelectField
        control={control}
        name="new_teacher_id"
        label={t('timetableEditor.reassign.newTeacher')}
        options={teacherOptions}
      />
      <DateField
        control={control}
        name="from_date"
        label={t('timetableEditor.appliesFrom')}
        minimum={today}
      />
      {clashes.length > 0 && (
        <Banner
          tone="warning"
          title={t('timetableEditor.reassign.clashTitle')}
          message={clashes.map(formatWeekTime).join('\n')}
        />
      )}
      {(clashes.length > 0 || reassignLessons.error?.code === 'reassignment_clash') && (
        <SwitchField
          control={control}
          name="skips_clashes"
          label={t('timetableEditor.reassign.skipClashes')}
        />
      )}
      <TeacherLessons week={week} teacherId={teacherId} />
    </FormScreen>
  );
}

export function ReassignLessonsScreen({ route }: StaticScreenProps<ReassignLessonsParams>) {
  const { t } = useTranslation();
  const today = useToday();
  const { teacherId, fromDate = today } = route.params;

  return (
    <WeekLoader title={t('timetableEditor.reassign.title')} fromDate={fromDate}>
      {(week) => <ReassignForm initialWeek={week} teacherId={teacherId} />}
    </WeekLoader>
  );
}
