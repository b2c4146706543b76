import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useFormat } from '../../utils';

export function NotificationBell() {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const count = useProfile().unread_notification_count;
  const unreadText = count > 0 ? t('notifications.unreadCount', { count }) : null;

  return (
    <IconButton
      icon={Bell}
      label={formatList([t('notifications.title'), unreadText])}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
