import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, DateField, FormScreen, ListCard, SelectField, useZodForm } from '../../components';
import { useClassOptions } from '../../hooks/directory';
import { useChangeEnrolment } from '../../hooks/students';
import { fieldRules, useToday } from '../../utils';
import type { ProfileSectionProps } from './profile/section';
import { StudentListRow } from './StudentListRow';

const withdrawalSchema = z.object({ from_date: fieldRules.selection });
const moveSchema = withdrawalSchema.extend({ class_id: fieldRules.selection });

export function MoveStudentScreen({ route }: StaticScreenProps<ProfileSectionProps>) {
  const { t } = useTranslation();
  const { student } = route.params;
  const today = useToday();
  const classes = useClassOptions();
  const changeEnrolment = useChangeEnrolment(student.id);
  const form = useZodForm(moveSchema, { class_id: '', from_date: today });

  return (
    <FormScreen
      title={t(student.school_class ? 'students.move.title' : 'students.move.readmit')}
      form={form}
      onSubmit={changeEnrolment.mutateAsync}
    >
      <ListCard>
        <StudentListRow student={student} />
      </ListCard>
      <SelectField
        control={form.control}
        name="class_id"
        label={t('students.move.newClass')}
        options={classes.data ?? []}
        isLoading={classes.isLoading}
      />
      <DateField
        control={form.control}
        name="from_date"
        label={t('students.fromDate')}
        minimum={today}
      />
      <Banner message={t('students.move.explanation')} />
    </FormScreen>
  );
}

export function WithdrawStudentScreen({ route }: StaticScreenProps<ProfileSectionProps>) {
  const { t } = useTranslation();
  const { student } = route.params;
  const today = useToday();
  const changeEnrolment = useChangeEnrolment(student.id);
  const form = useZodForm(withdrawalSchema, { from_date: today });

  return (
    <FormScreen
      title={t('students.withdraw.title')}
      submitLabel={t('students.withdraw.confirm')}
      form={form}
      onSubmit={({ from_date }) => changeEnrolment.mutateAsync({ class_id: null, from_date })}
    >
      <ListCard>
        <StudentListRow student={student} />
      </ListCard>
      <DateField
        control={form.control}
        name="from_date"
        label={t('students.fromDate')}
        minimum={today}
      />
      <Banner tone="warning" message={t('students.withdraw.explanation')} />
    </FormScreen>
  );
}
