import type { StaticScreenProps } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, QueryView, SelectField, Skeleton, useZodForm } from '../../components';
import {
  useCreateVisit,
  useRescheduleVisit,
  useVisitCoverage,
  type VisitSummary,
} from '../../hooks/visits';
import { createId } from '../../services/api/createId';
import { useFormat, useToday } from '../../utils';
import { LessonFields, NO_PERIOD, visitSchema } from './LessonFields';

export function ScheduleVisitScreen({
  route,
}: StaticScreenProps<{ teacherId: string } | undefined>) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const [id] = useState(createId);
  const createVisit = useCreateVisit();
  const coverageQuery = useVisitCoverage();
  const form = useZodForm(visitSchema, {
    teacher_id: route.params?.teacherId ?? '',
    date: useToday(),
    period_index: NO_PERIOD,
  });
  const { control, setValue } = form;
  const teacherId = useWatch({ control, name: 'teacher_id' });

  useEffect(() => setValue('period_index', NO_PERIOD), [teacherId, setValue]);

  return (
    <FormScreen
      title={t('visits.form.title')}
      form={form}
      submitLabel={t('visits.form.submit')}
      onSubmit={(values) => createVisit.mutateAsync({ id, ...values })}
    >
      <QueryView query={coverageQuery} skeleton={<Skeleton height={76} />} hideOfflineBanner>
        {({ teachers }) => (
          <SelectField
            control={control}
            name="teacher_id"
            icon={UserRound}
            label={t('common.labels.teacher')}
            options={teachers.map((teacher) => ({
              value: teacher.id,
              label: teacher.full_name,
              description: formatList([
                ...teacher.subjects,
                teacher.done_count === 0 && t('visits.coverage.unvisited'),
              ]),
            }))}
          />
        )}
      </QueryView>
      {teacherId ? <LessonFields control={control} teacherId={teacherId} /> : null}
      <Banner message={t('visits.form.hint')} />
    </FormScreen>
  );
}

export function RescheduleVisitScreen({ route }: StaticScreenProps<{ visit: VisitSummary }>) {
  const { t } = useTranslation();
  const { id, teacher, date, period_index } = route.params.visit;
  const rescheduleVisit = useRescheduleVisit(id);
  const form = useZodForm(visitSchema, { teacher_id: teacher.id, date, period_index });

  return (
    <FormScreen
      title={t('visits.form.reschedule')}
      subtitle={teacher.full_name}
      form={form}
      onSubmit={(values) =>
        rescheduleVisit.mutateAsync({ date: values.date, period_index: values.period_index })
      }
    >
      <LessonFields control={form.control} teacherId={teacher.id} />
    </FormScreen>
  );
}
