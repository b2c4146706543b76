import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '../../components';
import { useDashboard, type OutOfClassStudent } from '../../hooks/dashboard';
import { OutOfClassRow } from './OutOfClassRow';

function getGroup({ kind }: OutOfClassStudent) {
  return kind === 'absent' || kind === 'late' ? 'missing' : kind;
}

export function OutOfClassScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = useDashboard();
  const students = data?.out_of_class;

  return (
    <Screen
      title={t('dashboard.outOfClass.title')}
      subtitle={students && t('common.counts.students', { count: students.length })}
    >
      <QueryList
        query={{ data: students, error, refetch }}
        getKey={(student) => student.student_id}
        getSectionTitle={(student) => t(`dashboard.outOfClass.groups.${getGroup(student)}`)}
        renderItem={(student) => <OutOfClassRow student={student} />}
        empty={{
          icon: UserCheck,
          tone: 'success',
          title: t('dashboard.outOfClass.emptyTitle'),
          message: t('dashboard.outOfClass.emptyMessage'),
        }}
      />
    </Screen>
  );
}
