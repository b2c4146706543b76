import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, FormScreen, MultilineField, TextField, useZodForm } from '../../components';
import { useCloseCase, useOpenCase, useUpdateCase, type CaseSource } from '../../hooks/counselling';
import type { Student } from '../../hooks/students';
import { createId } from '../../services/api/createId';
import type { Schemas } from '../../services/api/types';
import { fieldRules } from '../../utils';
import { FormStudent } from '../students/FormStudent';
import { studentRules } from '../students/studentRules';
import { FollowUpField } from './FollowUpField';

export type OpenCaseParams = { student: Student; topic?: string; source?: CaseSource } | undefined;
export type CaseFormParams = { counsellingCase: Schemas['CaseSummary'] };

const caseSchema = z.object({ topic: fieldRules.name, follow_up_on: fieldRules.optionalSelection });
const openingSchema = caseSchema.extend({
  student_id: studentRules.student,
  summary: fieldRules.optionalNote,
});
const closureSchema = z.object({ outcome: fieldRules.note });

export function OpenCaseScreen({ route }: StaticScreenProps<OpenCaseParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { student, topic = '', source } = route.params ?? {};
  const [id] = useState(createId);
  const openCase = useOpenCase();
  const form = useZodForm(openingSchema, {
    student_id: student ? [student] : [],
    topic,
    summary: '',
    follow_up_on: '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('cases.open')}
      form={form}
      onSubmit={(values) => openCase.mutateAsync({ id, ...source, ...values })}
      onSaved={() => navigation.dispatch(StackActions.replace('CounsellingCase', { caseId: id }))}
    >
      <FormStudent control={control} name="student_id" student={student} />
      <TextField control={control} name="topic" label={t('cases.topic')} />
      <MultilineField control={control} name="summary" label={t('cases.summary')} isOptional />
      <FollowUpField control={control} name="follow_up_on" />
      <Banner icon={Lock} message={t('cases.visibility')} />
    </FormScreen>
  );
}

export function EditCaseScreen({ route }: StaticScreenProps<CaseFormParams>) {
  const { t } = useTranslation();
  const { id, student, topic, follow_up_on } = route.params.counsellingCase;
  const updateCase = useUpdateCase(id);
  const form = useZodForm(caseSchema, { topic, follow_up_on: follow_up_on ?? '' });

  return (
    <FormScreen
      title={t('cases.edit')}
      subtitle={student.full_name}
      form={form}
      onSubmit={updateCase.mutateAsync}
    >
      <TextField control={form.control} name="topic" label={t('cases.topic')} />
      <FollowUpField control={form.control} name="follow_up_on" />
    </FormScreen>
  );
}

export function CloseCaseScreen({ route }: StaticScreenProps<CaseFormParams>) {
  const { t } = useTranslation();
  const { id, student } = route.params.counsellingCase;
  const closeCase = useCloseCase(id);
  const form = useZodForm(closureSchema, { outcome: '' });

  return (
    <FormScreen
      title={t('cases.close')}
      subtitle={student.full_name}
      form={form}
      submitLabel={t('cases.close')}
      onSubmit={closeCase.mutateAsync}
    >
      <MultilineField control={form.control} name="outcome" label={t('cases.outcome')} />
      <Banner message={t('cases.closeExplanation')} />
    </FormScreen>
  );
}
