import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, QueryView, Screen, ScrollBody, useIsOnline } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useStaffAccount } from '../../hooks/staff';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { AccountActions } from './AccountActions';
import { AssignmentsSection } from './AssignmentsSection';
import { ReassignmentSection } from './ReassignmentSection';
import { StaffHeader } from './StaffHeader';

function AccountNotice({ account }: { account: Schemas['StaffAccount'] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { can_manage, status, code_expires_at } = account;

  if (!can_manage) return <Banner message={t('staff.detail.readOnly')} />;
  if (status === 'no_login') return <Banner message={t('staff.detail.noLoginMessage')} />;
  if (status !== 'pending') return null;
  if (!code_expires_at) return <Banner tone="warning" message={t('staff.detail.codeExpired')} />;
  return (
    <Banner message={t('staff.detail.codeValid', { time: formatDateTime(code_expires_at) })} />
  );
}

export function StaffDetailScreen({ route }: StaticScreenProps<{ staffId: string }>) {
  const { staffId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOwnAccount = useProfile().id === staffId;
  const query = useStaffAccount(staffId);
  // Disabling reopens the covers, after which the server no longer lists them for this account.
  const [reopenedCovers, setReopenedCovers] = useState<Schemas['StaffCover'][]>([]);
  const editLabel = t(
    query.data?.status === 'no_login' ? 'staff.detail.addEmail' : 'common.actions.edit',
  );

  return (
    <Screen
      title={t('staff.detail.title')}
      footer={
        query.data?.can_manage && (
          <Button
            icon={Pencil}
            label={editLabel}
            disabled={!isOnline}
            onPress={() => navigation.navigate('StaffForm', { account: query.data })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(account) => (
          <ScrollBody onRefresh={query.refetch}>
            <StaffHeader account={account} />
            <AccountNotice account={account} />
            {account.status !== 'disabled' && <AssignmentsSection account={account} />}
            {account.can_manage && !isOwnAccount && (
              <AccountActions account={account} onDisabled={setReopenedCovers} />
            )}
            {account.status === 'disabled' && (
              <ReassignmentSection account={account} covers={reopenedCovers} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
