import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useNotificationPermission } from '../../hooks/notificationPermission';
import { useHasLessons } from '../../hooks/reminders';
import { useAdapters } from '../../services/device/AdaptersContext';
import { usePreferencesStore } from '../../store/preferences';
import { useExactAlarmGuide } from './useExactAlarmGuide';

export function ExactAlarmBanner() {
  const { t } = useTranslation();
  const { needsExactAlarmConsent } = useAdapters().notifications;
  const { isGranted } = useNotificationPermission();
  const hasLessons = useHasLessons();
  const openGuide = useExactAlarmGuide();
  const isPending = usePreferencesStore(
    (state) => state.areRemindersEnabled && !state.hasSeenExactAlarmGuide,
  );

  if (!(needsExactAlarmConsent && isGranted && hasLessons && isPending)) return null;
  return (
    <Banner
      icon={AlarmClock}
      title={t('reminders.exactAlarms.title')}
      message={t('reminders.exactAlarms.message')}
      action={{ label: t('reminders.exactAlarms.setUp'), onPress: openGuide }}
    />
  );
}
