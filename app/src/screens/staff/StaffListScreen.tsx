import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, QueryView, Screen, useIsOnline } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useStaff } from '../../hooks/staff';
import { StaffList } from './StaffList';

export function StaffListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_staff');
  const query = useStaff();

  return (
    <Screen
      title={t('staff.title')}
      subtitle={t('staff.subtitle')}
      actions={
        canManage && (
          <IconButton
            icon={FileUp}
            label={t('staff.import')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('Import', { kind: 'staff' })}
          />
        )
      }
      footer={
        canManage && (
          <Button
            icon={UserPlus}
            label={t('staff.add')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('StaffForm')}
          />
        )
      }
    >
      <QueryView
        query={query}
        empty={{ icon: Users, title: t('staff.emptyTitle'), message: t('staff.emptyMessage') }}
      >
        {(members) => <StaffList members={members} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
