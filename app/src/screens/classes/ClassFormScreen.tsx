import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, FormScreen, SelectField, TextField, useZodForm } from '../../components';
import { useArchiveClass, useRenameClass, type SchoolClass } from '../../hooks/classes';
import { fieldRules, useFormat } from '../../utils';
import { useGradeOptions } from './useGradeOptions';

const schema = z.object({ grade: z.number(), section: fieldRules.name.max(20) });

export function ClassFormScreen({ route }: StaticScreenProps<{ schoolClass: SchoolClass }>) {
  const { schoolClass } = route.params;
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const gradeOptions = useGradeOptions();
  const renameClass = useRenameClass(schoolClass.id);
  const archiveClass = useArchiveClass(schoolClass.id);
  const form = useZodForm(schema, schoolClass);
  const { control } = form;

  return (
    <FormScreen
      title={t('classes.edit')}
      subtitle={formatClass(schoolClass)}
      form={form}
      onSubmit={renameClass.mutateAsync}
      deletion={{
        title: t('classes.archiveTitle'),
        message: t('classes.archiveMessage'),
        label: t('classes.archive'),
        successMessage: t('classes.archived'),
        onDelete: archiveClass.mutateAsync,
      }}
    >
      <SelectField
        control={control}
        name="grade"
        label={t('classes.grade')}
        options={gradeOptions}
      />
      <TextField control={control} name="section" label={t('classes.section')} />
      <Banner message={t('classes.renameHint')} />
    </FormScreen>
  );
}
