import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';

export function PrivacyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar icon={ShieldCheck} />}
      title={t('settings.privacy.title')}
      subtitle={t('settings.privacy.hint')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
