import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, TextField, useZodForm } from '../../components';
import {
  useDeleteBellSchedule,
  useSaveBellSchedule,
  type BellSchedule,
} from '../../hooks/calendar';
import { useProfile } from '../../hooks/profile';
import { createId } from '../../services/api/createId';
import { DayLengthFields, PeriodFields } from './PeriodFields';
import { convertToFormValues, createScheduleSchema, type ScheduleDraft } from './scheduleForm';

/** A draft has no id. Null dates mark the default schedule. */
export type BellScheduleFormParams = { schedule: BellSchedule | ScheduleDraft };

export function BellScheduleFormScreen({ route }: StaticScreenProps<BellScheduleFormParams>) {
  const { schedule } = route.params;
  const { t } = useTranslation();
  const isNew = !('id' in schedule);
  const isDated = schedule.starts_on !== null;
  const [scheduleId] = useState(() => (isNew ? createId() : schedule.id));
  const saveSchedule = useSaveBellSchedule(scheduleId);
  const deleteSchedule = useDeleteBellSchedule(scheduleId);
  const { weekdays } = useProfile().school;
  const form = useZodForm(createScheduleSchema(isDated), convertToFormValues(schedule, weekdays));
  const { control } = form;
  const additionTitle = t(isDated ? 'bells.addDated' : 'bells.addDefault');
  const deletion = {
    title: t('bells.delete'),
    message: t('bells.deleteMessage'),
    onDelete: deleteSchedule.mutateAsync,
  };

  return (
    <FormScreen
      title={isNew ? additionTitle : t('bells.edit')}
      form={form}
      onSubmit={saveSchedule.mutateAsync}
      deletion={isDated && !isNew ? deletion : undefined}
    >
      <TextField control={control} name="name" label={t('bells.name')} />
      {isDated && (
        <>
          <DateField control={control} name="starts_on" label={t('academicCalendar.startsOn')} />
          <DateField control={control} name="ends_on" label={t('academicCalendar.endsOn')} />
        </>
      )}
      <PeriodFields control={control} isNew={isNew} />
      <DayLengthFields control={control} />
    </FormScreen>
  );
}
