import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard, type FieldProps } from '../../components';
import type { Student } from '../../hooks/students';
import { StudentListRow } from './StudentListRow';
import { StudentField } from './StudentPicker';

/** Shows `student` if the form was opened for one, and a picker otherwise. */
export function FormStudent<Values extends FieldValues>({
  student,
  ...fieldProps
}: Pick<FieldProps<Values>, 'control' | 'name'> & { student: Student | undefined }) {
  const { t } = useTranslation();
  if (!student) return <StudentField {...fieldProps} label={t('common.labels.student')} />;

  return (
    <ListCard>
      <StudentListRow student={student} />
    </ListCard>
  );
}
