import { useNavigation } from '@react-navigation/native';

import { Avatar, Chip, ListRow, type ChipProps } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';

interface StudentRowProps {
  student: Pick<Schemas['OutOfClassStudent'], 'student_id' | 'full_name' | 'school_class'>;
  /** Follows the class's name. */
  detail?: string;
  status: ChipProps;
}

export function StudentRow({ student, detail, status }: StudentRowProps) {
  const { formatClass, formatList } = useFormat();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar name={student.full_name} />}
      title={student.full_name}
      subtitle={formatList([formatClass(student.school_class), detail])}
      trailing={<Chip {...status} />}
      onPress={() => navigation.navigate('StudentProfile', { studentId: student.student_id })}
    />
  );
}
