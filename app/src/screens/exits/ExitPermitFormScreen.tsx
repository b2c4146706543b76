import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  DateField,
  FilterChips,
  FormScreen,
  TextField,
  TimeField,
  useZodForm,
} from '../../components';
import { useCreatePermit } from '../../hooks/exits';
import { useHasPermission } from '../../hooks/profile';
import type { Student } from '../../hooks/students';
import { i18n } from '../../i18n';
import { createId } from '../../services/api/createId';
import { fieldRules, getTimeInZone, useSchoolClock, useToday, type SchoolClock } from '../../utils';
import { StudentField } from '../students/StudentPicker';
import { studentRules } from '../students/studentRules';

const DEFAULT_DURATION_MS = 2 * 60 * 60_000;
const REASONS = ['unwell', 'appointment', 'family'] as const;
const COLLECTORS = ['father', 'mother', 'brother'] as const;

const schema = z
  .object({
    student_id: studentRules.student,
    reason: fieldRules.name,
    // Required, so that a skipped field never tells the gate that the student may leave alone.
    collector: fieldRules.name.transform((text) =>
      text === i18n.t('exits.leavesAlone') ? null : text,
    ),
    date: fieldRules.selection,
    from_time: fieldRules.selection,
    until_time: fieldRules.selection,
  })
  .refine(({ from_time, until_time }) => from_time < until_time, {
    path: ['until_time'],
    error: () => i18n.t('exits.endsBeforeStart'),
  });

/** From now for two hours, or until the end of the day if that is sooner. */
function getDefaultWindow({ getNow, timeZone }: SchoolClock) {
  const from_time = getTimeInZone(getNow(), timeZone);
  const until_time = getTimeInZone(new Date(getNow().getTime() + DEFAULT_DURATION_MS), timeZone);
  return { from_time, until_time: until_time > from_time ? until_time : '23:59' };
}

export function ExitPermitFormScreen({
  route,
}: StaticScreenProps<{ student: Student } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const mode = useHasPermission('manage_student_affairs') ? 'issue' : 'request';
  const [id] = useState(createId);
  const createPermit = useCreatePermit();
  const form = useZodForm(schema, {
    student_id: route.params ? [route.params.student] : [],
    reason: '',
    collector: '',
    date: today,
    ...getDefaultWindow(useSchoolClock()),
  });
  const { control } = form;
  const [reason, collector] = useWatch({ control, name: ['reason', 'collector'] });

  const renderSuggestions = (name: 'reason' | 'collector', labels: string[]) => (
    <FilterChips
      options={labels.map((label) => ({ value: label, label }))}
      value={{ reason, collector }[name]}
      onChange={(text) => form.setValue(name, text, { shouldDirty: true, shouldValidate: true })}
    />
  );
  const openPermit = () =>
    navigation.dispatch(StackActions.replace('ExitPermit', { permitId: id }));

  return (
    <FormScreen
      title={t(`exits.${mode}.title`)}
      form={form}
      submitLabel={t(`exits.${mode}.submit`)}
      successMessage={t(`exits.${mode}.success`)}
      onSubmit={(values) => createPermit.mutateAsync({ id, ...values })}
      onSaved={mode === 'issue' ? openPermit : undefined}
    >
      <StudentField control={control} name="student_id" label={t('common.labels.student')} />
      <TextField control={control} name="reason" label={t('common.labels.reason')} />
      {renderSuggestions(
        'reason',
        REASONS.map((key) => t(`exits.reasons.${key}`)),
      )}
      <TextField control={control} name="collector" label={t('exits.collector')} />
      {renderSuggestions('collector', [
        ...COLLECTORS.map((key) => t(`exits.collectors.${key}`)),
        t('exits.leavesAlone'),
      ])}
      {mode === 'issue' && (
        <DateField control={control} name="date" label={t('common.labels.date')} minimum={today} />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField control={control} name="from_time" label={t('exits.validFrom')} />
        </View>
        <View className="flex-1">
          <TimeField control={control} name="until_time" label={t('exits.validUntil')} />
        </View>
      </View>
      {mode === 'request' && <Banner message={t('exits.request.explanation')} />}
    </FormScreen>
  );
}
