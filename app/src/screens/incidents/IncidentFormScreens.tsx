import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, MultilineField, SwitchField, useZodForm } from '../../components';
import {
  useCreateIncident,
  useDeleteIncident,
  useHandleIncident,
  useUpdateIncident,
  type Incident,
} from '../../hooks/incidents';
import { useProfile } from '../../hooks/profile';
import type { Student } from '../../hooks/students';
import { createId } from '../../services/api/createId';
import { fieldRules, useSchoolClock } from '../../utils';
import { FormStudent } from '../students/FormStudent';
import { IncidentCard } from './IncidentCard';
import { IncidentFields } from './IncidentFields';
import { buildEmptyValues, buildIncidentValues, incidentSchema } from './incidentForm';

/** `at` is the initial timestamp; the default is now. */
export type AddIncidentParams = { student?: Student; at?: string } | undefined;

const outcomeSchema = z.object({ outcome: fieldRules.note });

export function AddIncidentScreen({ route }: StaticScreenProps<AddIncidentParams>) {
  const { t } = useTranslation();
  const { student, at } = route.params ?? {};
  const { getNow, timeZone } = useSchoolClock();
  const isCounsellor = useProfile().role === 'counsellor';
  const [id] = useState(createId);
  const createIncident = useCreateIncident();
  const form = useZodForm(incidentSchema, {
    ...buildEmptyValues(at ? new Date(at) : getNow(), timeZone),
    student_id: student ? [student] : [],
  });

  return (
    <FormScreen
      title={t('incidents.add')}
      form={form}
      onSubmit={({ details, ...values }) =>
        createIncident.mutateAsync({ id, ...values, ...details })
      }
    >
      <FormStudent control={form.control} name="student_id" student={student} />
      <IncidentFields form={form}>
        {!isCounsellor && (
          <SwitchField
            control={form.control}
            name="is_referred"
            label={t('incidents.refer')}
            hint={t('incidents.referHint')}
          />
        )}
      </IncidentFields>
    </FormScreen>
  );
}

export function EditIncidentScreen({ route }: StaticScreenProps<{ incident: Incident }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { incident } = route.params;
  const updateIncident = useUpdateIncident(incident.id);
  const deleteIncident = useDeleteIncident(incident.id);
  const form = useZodForm(incidentSchema, buildIncidentValues(incident, useSchoolClock().timeZone));

  return (
    <FormScreen
      title={t('incidents.edit')}
      subtitle={incident.student.full_name}
      form={form}
      onSubmit={({ details }) => updateIncident.mutateAsync(details)}
      deletion={{
        title: t('incidents.deleteQuestion'),
        onDelete: () => deleteIncident.mutateAsync(),
        // The previous screen showed the deleted incident.
        onDeleted: () => navigation.dispatch(StackActions.pop(2)),
      }}
    >
      <IncidentFields form={form} />
    </FormScreen>
  );
}

export function HandleIncidentScreen({ route }: StaticScreenProps<{ incident: Incident }>) {
  const { t } = useTranslation();
  const { incident } = route.params;
  const handleIncident = useHandleIncident(incident.id);
  const form = useZodForm(outcomeSchema, { outcome: '' });

  return (
    <FormScreen
      title={t('incidents.handle.action')}
      form={form}
      onSubmit={handleIncident.mutateAsync}
    >
      <IncidentCard incident={incident} />
      <MultilineField
        control={form.control}
        name="outcome"
        label={t('incidents.handle.outcome')}
        hint={t('incidents.handle.hint')}
      />
    </FormScreen>
  );
}
