import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, FormScreen, MultilineField, useZodForm } from '../../components';
import { useCreateNomination, useUpdateNomination, type Nomination } from '../../hooks/nominations';
import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';
import { StudentField } from '../students/StudentPicker';
import { studentRules } from '../students/studentRules';

const schema = z.object({
  student_id: studentRules.student,
  reason: fieldRules.note,
  evidence: fieldRules.note,
});

export function NominationFormScreen({
  route,
}: StaticScreenProps<{ nomination: Nomination } | undefined>) {
  const nomination = route.params?.nomination;
  const { t } = useTranslation();
  const [id] = useState(() => nomination?.id ?? createId());
  const createNomination = useCreateNomination();
  const updateNomination = useUpdateNomination(id);
  const form = useZodForm(schema, {
    student_id: nomination ? [nomination.student] : [],
    reason: nomination?.reason ?? '',
    evidence: nomination?.evidence ?? '',
  });
  const { control } = form;

  async function saveNomination({ student_id, ...texts }: z.output<typeof schema>) {
    if (nomination) await updateNomination.mutateAsync(texts);
    else await createNomination.mutateAsync({ id, student_id, ...texts });
  }

  return (
    <FormScreen
      title={t(nomination ? 'nominations.edit' : 'nominations.add')}
      form={form}
      submitLabel={nomination ? undefined : t('nominations.submit')}
      successMessage={nomination ? undefined : t('nominations.submitted')}
      onSubmit={saveNomination}
    >
      <StudentField
        control={control}
        name="student_id"
        label={t('common.labels.student')}
        disabled={Boolean(nomination)}
      />
      {(['reason', 'evidence'] as const).map((field) => (
        <MultilineField
          key={field}
          control={control}
          name={field}
          label={t(`nominations.${field}`)}
          placeholder={t(`nominations.placeholders.${field}`)}
        />
      ))}
      <Banner message={t('nominations.explanation')} />
    </FormScreen>
  );
}
