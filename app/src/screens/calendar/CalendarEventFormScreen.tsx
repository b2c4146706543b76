import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  DateField,
  FormScreen,
  MultilineField,
  SegmentedField,
  TextField,
  TimeField,
  useZodForm,
} from '../../components';
import {
  useDeleteCalendarEvent,
  useSaveCalendarEvent,
  type CalendarEvent,
} from '../../hooks/schoolLife';
import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';
import { endsBeforeStartIssue, hasOrderedDates } from '../academicCalendar/years';

const KINDS = ['meeting', 'exam', 'occasion', 'deadline'] as const;

const schema = z
  .object({
    title: fieldRules.name,
    kind: z.enum(KINDS),
    starts_on: fieldRules.selection,
    ends_on: fieldRules.optionalSelection,
    start_time: fieldRules.optionalSelection,
    details: fieldRules.optionalNote,
  })
  .refine(hasOrderedDates, endsBeforeStartIssue)
  .transform((event) => ({ ...event, ends_on: event.ends_on ?? event.starts_on }));

export type CalendarEventFormParams =
  { event: CalendarEvent; date?: undefined } | { event?: undefined; date: string };

export function CalendarEventFormScreen({ route }: StaticScreenProps<CalendarEventFormParams>) {
  const { t } = useTranslation();
  const { event, date } = route.params;
  const [id] = useState(() => event?.id ?? createId());
  const saveEvent = useSaveCalendarEvent(id);
  const deleteEvent = useDeleteCalendarEvent(id);
  const form = useZodForm(schema, {
    title: event?.title ?? '',
    kind: event?.kind ?? 'meeting',
    starts_on: event?.starts_on ?? date,
    ends_on: event && event.ends_on !== event.starts_on ? event.ends_on : '',
    start_time: event?.start_time?.slice(0, 5) ?? '',
    details: event?.details ?? '',
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'starts_on' });

  return (
    <FormScreen
      title={t(event ? 'calendar.edit' : 'calendar.add')}
      form={form}
      onSubmit={saveEvent.mutateAsync}
      deletion={event && { title: t('calendar.deleteTitle'), onDelete: deleteEvent.mutateAsync }}
    >
      <TextField control={control} name="title" label={t('common.labels.title')} />
      <SegmentedField
        control={control}
        name="kind"
        label={t('calendar.kind')}
        options={KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
      />
      <DateField control={control} name="starts_on" label={t('common.labels.date')} />
      <DateField
        control={control}
        name="ends_on"
        label={t('calendar.lastDay')}
        minimum={startDate}
        isOptional
      />
      <TimeField control={control} name="start_time" label={t('calendar.time')} isOptional />
      <MultilineField
        control={control}
        name="details"
        label={t('common.labels.details')}
        isOptional
      />
    </FormScreen>
  );
}
