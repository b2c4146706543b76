import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, SelectField, TextField, useZodForm, type FieldProps } from '../../components';
import { useClassOptions } from '../../hooks/directory';
import {
  useCreateStudent,
  useDeleteGuardian,
  useSaveGuardian,
  useUpdateStudent,
} from '../../hooks/students';
import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';
import type { ProfileSectionProps } from './profile/section';
import { studentRules } from './studentRules';

const identitySchema = z.object({
  full_name: fieldRules.name,
  student_no: studentRules.studentNumber,
});
const newStudentSchema = identitySchema.extend({
  class_id: fieldRules.selection,
  guardian_phone: studentRules.optionalPhone,
});
const guardianSchema = z.object({
  phone: studentRules.phone,
  full_name: fieldRules.optionalName.transform((name) => name || null),
});

type UnlabelledFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

function StudentNumberField<Values extends FieldValues>(props: UnlabelledFieldProps<Values>) {
  const { t } = useTranslation();
  // Passport numbers have letters, so the keypad is not numeric.
  return (
    <TextField
      {...props}
      label={t('students.number')}
      hint={t('students.numberHint')}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      isLtr
    />
  );
}

function PhoneField<Values extends FieldValues>(props: UnlabelledFieldProps<Values>) {
  const { t } = useTranslation();
  const label = t('students.guardian.phone');
  return <TextField {...props} label={label} icon={PhoneIcon} inputMode="tel" isLtr />;
}

export function AddStudentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(createId);
  const classes = useClassOptions();
  const createStudent = useCreateStudent();
  const form = useZodForm(newStudentSchema, {
    full_name: '',
    student_no: '',
    class_id: '',
    guardian_phone: '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('students.add')}
      form={form}
      onSubmit={(values) => createStudent.mutateAsync({ id, ...values })}
      onSaved={() => navigation.dispatch(StackActions.replace('StudentProfile', { studentId: id }))}
    >
      <TextField control={control} name="full_name" label={t('students.name')} />
      <StudentNumberField control={control} name="student_no" />
      <SelectField
        control={control}
        name="class_id"
        label={t('common.labels.class')}
        hint={t('students.classHint')}
        options={classes.data ?? []}
        isLoading={classes.isLoading}
      />
      <PhoneField control={control} name="guardian_phone" isOptional />
    </FormScreen>
  );
}

export function EditStudentScreen({ route }: StaticScreenProps<ProfileSectionProps>) {
  const { t } = useTranslation();
  const { id, full_name, student_no } = route.params.student;
  const updateStudent = useUpdateStudent(id);
  const form = useZodForm(identitySchema, { full_name, student_no });

  return (
    <FormScreen title={t('students.edit')} form={form} onSubmit={updateStudent.mutateAsync}>
      <TextField control={form.control} name="full_name" label={t('students.name')} />
      <StudentNumberField control={form.control} name="student_no" />
    </FormScreen>
  );
}

export function GuardianFormScreen({ route }: StaticScreenProps<ProfileSectionProps>) {
  const { t } = useTranslation();
  const { id, full_name, guardian } = route.params.student;
  const saveGuardian = useSaveGuardian(id);
  const deleteGuardian = useDeleteGuardian(id);
  const form = useZodForm(guardianSchema, {
    phone: guardian?.phone ?? '',
    full_name: guardian?.full_name ?? '',
  });
  const deletion = {
    title: t('students.guardian.deleteQuestion'),
    onDelete: () => deleteGuardian.mutateAsync(),
  };

  return (
    <FormScreen
      title={t('students.guardian.title')}
      subtitle={full_name}
      form={form}
      onSubmit={saveGuardian.mutateAsync}
      deletion={guardian ? deletion : undefined}
    >
      <PhoneField control={form.control} name="phone" hint={t('students.guardian.hint')} />
      <TextField
        control={form.control}
        name="full_name"
        label={t('students.guardian.name')}
        isOptional
      />
    </FormScreen>
  );
}
