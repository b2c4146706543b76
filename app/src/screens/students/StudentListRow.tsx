import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import type { Student } from '../../hooks/students';
import { useFormat } from '../../utils';
import { StudentAvatar } from './StudentAvatar';

interface StudentListRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  student: Student;
  /** Follows the class's name. The default is the student's number. */
  detail?: string;
}

export function StudentListRow({
  student,
  detail = student.student_no,
  ...rowProps
}: StudentListRowProps) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const { school_class } = student;

  return (
    <ListRow
      leading={<StudentAvatar student={student} />}
      title={student.full_name}
      subtitle={formatList([
        school_class ? formatClass(school_class) : t('students.withdrawn'),
        detail,
      ])}
      {...rowProps}
    />
  );
}
