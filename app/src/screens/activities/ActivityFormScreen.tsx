import type { StaticScreenProps } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  DateField,
  FormScreen,
  MultilineField,
  SelectField,
  TextField,
  TimeField,
  useZodForm,
} from '../../components';
import { useStaffOptions } from '../../hooks/directory';
import { useDeleteActivity, useSaveActivity, type Activity } from '../../hooks/schoolLife';
import { createId } from '../../services/api/createId';
import { fieldRules, useToday } from '../../utils';
import { ACTIVITY_KINDS } from './activityKinds';

const schema = z.object({
  title: fieldRules.name,
  kind: z.enum(ACTIVITY_KINDS),
  date: fieldRules.selection,
  start_time: fieldRules.optionalSelection,
  location: fieldRules.optionalName,
  supervisor_id: fieldRules.optionalSelection,
  details: fieldRules.optionalNote,
});

export function ActivityFormScreen({
  route,
}: StaticScreenProps<{ activity: Activity } | undefined>) {
  const { t } = useTranslation();
  const today = useToday();
  const activity = route.params?.activity;
  const [id] = useState(() => activity?.id ?? createId());
  const saveActivity = useSaveActivity(id);
  const deleteActivity = useDeleteActivity(id);
  const supervisorOptions = useStaffOptions(activity?.supervisor ? [activity.supervisor] : []);
  const form = useZodForm(schema, {
    title: activity?.title ?? '',
    kind: activity?.kind ?? 'cultural',
    date: activity?.date ?? today,
    start_time: activity?.start_time?.slice(0, 5) ?? '',
    location: activity?.location ?? '',
    supervisor_id: activity?.supervisor?.id ?? '',
    details: activity?.details ?? '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(activity ? 'activities.edit' : 'activities.add')}
      form={form}
      onSubmit={saveActivity.mutateAsync}
      deletion={
        activity && { title: t('activities.deleteTitle'), onDelete: deleteActivity.mutateAsync }
      }
    >
      <TextField control={control} name="title" label={t('common.labels.title')} />
      <SelectField
        control={control}
        name="kind"
        label={t('activities.kind')}
        options={ACTIVITY_KINDS.map((value) => ({ value, label: t(`activities.kinds.${value}`) }))}
      />
      <DateField control={control} name="date" label={t('common.labels.date')} />
      <TimeField control={control} name="start_time" label={t('calendar.time')} isOptional />
      <TextField
        control={control}
        name="location"
        icon={MapPin}
        label={t('activities.location')}
        isOptional
      />
      <SelectField
        control={control}
        name="supervisor_id"
        icon={UserRound}
        label={t('activities.supervisor')}
        options={supervisorOptions}
        isOptional
      />
      <MultilineField
        control={control}
        name="details"
        label={t('common.labels.details')}
        isOptional
      />
    </FormScreen>
  );
}
