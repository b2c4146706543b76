import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, useIsOnline } from '../../components';
import { useStudentCount } from '../../hooks/directory';
import { useHasPermission } from '../../hooks/profile';
import { StudentListRow } from './StudentListRow';
import { StudentSearch } from './StudentSearch';

export function StudentListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasPermission('manage_students');
  const canReadAll = useHasPermission('read_students');
  const studentCount = useStudentCount().data;
  const addAction = {
    icon: UserPlus,
    label: t('students.add'),
    disabled: !useIsOnline(),
    onPress: () => navigation.navigate('AddStudent'),
  };

  const importAction = {
    ...addAction,
    icon: FileUp,
    label: t('students.import'),
    onPress: () => navigation.navigate('Import', { kind: 'students' }),
  };

  return (
    <Screen
      title={t('students.title')}
      subtitle={studentCount ? t('common.counts.students', { count: studentCount }) : undefined}
      actions={
        canManage && (
          <>
            <IconButton {...importAction} />
            <IconButton {...addAction} variant="primary" />
          </>
        )
      }
    >
      <StudentSearch
        includesWithdrawn={canReadAll}
        emptyAction={canManage ? importAction : undefined}
        renderStudent={(student) => (
          <StudentListRow
            student={student}
            onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}
          />
        )}
      />
    </Screen>
  );
}
