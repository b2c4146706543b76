import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, SectionHeader } from '../../components';
import { useAccountSecurity } from '../../hooks/accounts';
import { AppLockRow } from '../lock/AppLockRow';

const LOW_RECOVERY_CODE_COUNT = 2;

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const security = useAccountSecurity().data;

  return (
    <>
      <SectionHeader title={t('settings.security')} />
      <ListCard>
        <AppLockRow />
        <ListRow
          leading={<Avatar icon={KeyRound} />}
          title={t('accounts.change.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {security?.mfa_enrolled && (
          <ListRow
            leading={
              <Avatar
                icon={LifeBuoy}
                tone={
                  security.recovery_code_count <= LOW_RECOVERY_CODE_COUNT ? 'warning' : 'accent'
                }
              />
            }
            title={t('auth.recoveryCodes.title')}
            subtitle={t('accounts.recovery.remaining', { total: security.recovery_code_count })}
            onPress={() => navigation.navigate('NewRecoveryCodes')}
          />
        )}
      </ListCard>
    </>
  );
}
