import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  ListCard,
  ListRow,
  ListSkeleton,
  SectionHeader,
  useIsOnline,
} from '../../components';
import { useStudentPermits } from '../../hooks/exits';
import { useHasPermission } from '../../hooks/profile';
import { translateError } from '../../i18n';
import type { ProfileSectionProps } from '../students/profile/section';
import { PermitStatusChip } from './PermitStatusChip';
import { useFormatWindow } from './useFormatWindow';

const PAGE_SIZE = 3;

function StudentPermits({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatWindow = useFormatWindow();
  const isOnline = useIsOnline();
  const query = useStudentPermits(studentId, PAGE_SIZE);

  if (!query.data) {
    if (!isOnline) return <Banner tone="warning" message={t('exits.offlineMessage')} />;
    if (!query.error) return <ListSkeleton rowCount={1} />;
    const action = { label: t('common.actions.retry'), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={translateError(query.error)} action={action} />;
  }
  return (
    <ListCard>
      {query.data.length === 0 && (
        <ListRow leading={<Avatar icon={Ticket} />} title={t('exits.noStudentPermits')} />
      )}
      {query.data.map((permit) => (
        <ListRow
          key={permit.id}
          title={permit.reason}
          subtitle={formatWindow(permit)}
          trailing={<PermitStatusChip permit={permit} />}
          onPress={() => navigation.navigate('ExitPermit', { permitId: permit.id })}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('exits.showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </ListCard>
  );
}

export function PermitsSection({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (!useHasPermission('manage_student_affairs')) return null;

  const issueAction = {
    icon: Plus,
    label: t('exits.issue.title'),
    disabled: !isOnline,
    onPress: () => navigation.navigate('ExitPermitForm', { student }),
  };
  return (
    <>
      <SectionHeader
        title={t('exits.title')}
        action={student.school_class ? issueAction : undefined}
      />
      <StudentPermits studentId={student.id} />
    </>
  );
}
