import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useNotificationPermission } from '../../hooks/notificationPermission';
import { useHasLessons } from '../../hooks/reminders';

/** Shown while the phone blocks the app's notifications. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { isDenied, requestAccess } = useNotificationPermission();
  const subject = useHasLessons() ? 'reminders' : 'notifications';

  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t(`${subject}.deniedTitle`)}
      message={t(`${subject}.deniedMessage`)}
      action={{ label: t('notifications.allow'), onPress: requestAccess }}
    />
  );
}
