import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, SectionHeader } from '../../components';
import type { OutOfClassStudent } from '../../hooks/dashboard';
import { OutOfClassRow } from './OutOfClassRow';

const PREVIEW_ROW_COUNT = 4;

export function OutOfClassSection({ students }: { students: OutOfClassStudent[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewAllAction = {
    label: t('dashboard.outOfClass.viewAll', { total: students.length }),
    onPress: () => navigation.navigate('OutOfClass'),
  };

  return (
    <>
      <SectionHeader
        title={t('dashboard.outOfClass.title')}
        action={students.length > 0 ? viewAllAction : undefined}
      />
      <ListCard>
        {students.slice(0, PREVIEW_ROW_COUNT).map((student) => (
          <OutOfClassRow key={student.student_id} student={student} />
        ))}
        {students.length === 0 && (
          <ListRow
            leading={<Avatar icon={UserCheck} tone="success" />}
            title={t('dashboard.outOfClass.emptyTitle')}
            subtitle={t('dashboard.outOfClass.emptyMessage')}
          />
        )}
      </ListCard>
    </>
  );
}
