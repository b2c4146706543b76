import type { StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, DateField, FormScreen, TextField, useZodForm } from '../../components';
import { useDeleteHoliday, useSaveHoliday, type Holiday } from '../../hooks/calendar';
import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';
import { endsBeforeStartIssue, hasOrderedDates } from './years';

const schema = z
  .object({ name: fieldRules.name, starts_on: fieldRules.selection, ends_on: z.string() })
  .refine(hasOrderedDates, endsBeforeStartIssue)
  .transform((holiday) => ({ ...holiday, ends_on: holiday.ends_on || holiday.starts_on }));

export function HolidayFormScreen({ route }: StaticScreenProps<{ holiday?: Holiday } | undefined>) {
  const holiday = route.params?.holiday;
  const { t } = useTranslation();
  const [holidayId] = useState(() => holiday?.id ?? createId());
  const saveHoliday = useSaveHoliday(holidayId);
  const deleteHoliday = useDeleteHoliday(holidayId);
  const form = useZodForm(schema, holiday ?? { name: '', starts_on: '', ends_on: '' });
  const { control } = form;
  const startsOn = useWatch({ control, name: 'starts_on' });

  return (
    <FormScreen
      title={t(holiday ? 'academicCalendar.editHoliday' : 'academicCalendar.addHoliday')}
      form={form}
      onSubmit={saveHoliday.mutateAsync}
      deletion={
        holiday && {
          title: t('academicCalendar.deleteHoliday'),
          message: t('academicCalendar.deleteHolidayMessage'),
          onDelete: deleteHoliday.mutateAsync,
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('academicCalendar.holidayName')}
        placeholder={t('academicCalendar.holidayPlaceholder')}
      />
      <DateField control={control} name="starts_on" label={t('academicCalendar.startsOn')} />
      <DateField
        control={control}
        name="ends_on"
        label={t('academicCalendar.endsOn')}
        hint={t('academicCalendar.singleDayHint')}
        minimum={startsOn || undefined}
        isOptional
      />
      <Banner icon={CalendarOff} message={t('academicCalendar.holidayEffect')} />
    </FormScreen>
  );
}
