import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  DateField,
  DetailRow,
  FilterChips,
  FormScreen,
  ListCard,
  TextField,
  useZodForm,
} from '../../components';
import { useCancelExcuse, useCreateExcuses, useUpdateExcuse } from '../../hooks/attendance';
import type { Student } from '../../hooks/students';
import { i18n } from '../../i18n';
import { createId } from '../../services/api/createId';
import type { Schemas } from '../../services/api/types';
import { countDaysBetween, fieldRules, useToday } from '../../utils';
import { StudentField } from '../students/StudentPicker';
import { studentRules } from '../students/studentRules';
import { ExcuseCard } from './ExcuseCard';

const MAX_DAY_COUNT = 120;
const COMMON_REASONS = ['sick', 'appointment', 'family', 'activity'] as const;

const datesSchema = z
  .object({ starts_on: fieldRules.selection, ends_on: fieldRules.selection })
  .refine(({ starts_on, ends_on }) => starts_on <= ends_on, {
    path: ['ends_on'],
    error: () => i18n.t('attendance.excuses.endsBeforeStart'),
  })
  .refine(({ starts_on, ends_on }) => countDaysBetween(starts_on, ends_on) < MAX_DAY_COUNT, {
    path: ['ends_on'],
    error: () => i18n.t('attendance.excuses.tooLong', { limit: MAX_DAY_COUNT }),
  });
const excuseSchema = datesSchema.safeExtend({
  student_ids: studentRules.students,
  reason: fieldRules.name,
});

export function AddExcuseScreen({ route }: StaticScreenProps<{ student: Student } | undefined>) {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(createId);
  const createExcuses = useCreateExcuses();
  const form = useZodForm(excuseSchema, {
    student_ids: route.params ? [route.params.student] : [],
    starts_on: today,
    ends_on: today,
    reason: '',
  });
  const { control } = form;
  const [reason, startsOn] = useWatch({ control, name: ['reason', 'starts_on'] });
  const reasons = COMMON_REASONS.map((key) => t(`attendance.excuses.reasons.${key}`));

  return (
    <FormScreen
      title={t('attendance.excuses.add')}
      form={form}
      onSubmit={(values) => createExcuses.mutateAsync({ id, ...values })}
    >
      <StudentField control={control} name="student_ids" label={t('students.title')} isMultiple />
      <DateField control={control} name="starts_on" label={t('attendance.excuses.firstDay')} />
      <DateField
        control={control}
        name="ends_on"
        label={t('attendance.excuses.lastDay')}
        minimum={startsOn}
      />
      <TextField control={control} name="reason" label={t('common.labels.reason')} />
      <FilterChips
        options={reasons.map((label) => ({ value: label, label }))}
        value={reason}
        onChange={(value) =>
          form.setValue('reason', value, { shouldDirty: true, shouldValidate: true })
        }
      />
      <Banner message={t('attendance.excuses.explanation')} />
    </FormScreen>
  );
}

export function EditExcuseScreen({ route }: StaticScreenProps<{ excuse: Schemas['Excuse'] }>) {
  const { t } = useTranslation();
  const { excuse } = route.params;
  const updateExcuse = useUpdateExcuse(excuse.id);
  const cancelExcuse = useCancelExcuse(excuse.id);
  const form = useZodForm(datesSchema, { starts_on: excuse.starts_on, ends_on: excuse.ends_on });

  return (
    <FormScreen
      title={t('attendance.excuses.edit')}
      form={form}
      onSubmit={({ ends_on }) => updateExcuse.mutateAsync({ ends_on })}
      deletion={{
        label: t('attendance.excuses.cancel'),
        title: t('attendance.excuses.cancelQuestion'),
        message: t('attendance.excuses.cancelMessage'),
        onDelete: () => cancelExcuse.mutateAsync(),
      }}
    >
      <ExcuseCard excuse={excuse} />
      <ListCard>
        <DetailRow label={t('attendance.excuses.recordedBy')} value={excuse.recorded_by_name} />
      </ListCard>
      <DateField
        control={form.control}
        name="ends_on"
        label={t('attendance.excuses.lastDay')}
        hint={t('attendance.excuses.lastDayHint')}
        minimum={excuse.starts_on}
      />
    </FormScreen>
  );
}
