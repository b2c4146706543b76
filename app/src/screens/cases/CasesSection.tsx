import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  SectionHeader,
} from '../../components';
import { useCases } from '../../hooks/counselling';
import { useHasPermission } from '../../hooks/profile';
import type { ProfileSectionProps } from '../students/profile/section';
import { CaseCard } from './CaseCard';

function StudentCases({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCases({ student_id: student.id });

  return (
    <>
      <SectionHeader title={t('cases.title')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} hideOfflineBanner>
        {(cases) => (
          <>
            {cases.map((item) => (
              <CaseCard key={item.id} counsellingCase={item} hideStudent />
            ))}
            {cases.every(({ closed_at }) => closed_at) && (
              <ListCard>
                <ListRow
                  leading={<Avatar icon={FolderPlus} />}
                  title={t('cases.open')}
                  subtitle={t('cases.emptyTitles.open')}
                  onPress={() => navigation.navigate('OpenCase', { student })}
                />
              </ListCard>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

export function CasesSection({ student }: ProfileSectionProps) {
  return useHasPermission('manage_student_affairs') ? <StudentCases student={student} /> : null;
}
