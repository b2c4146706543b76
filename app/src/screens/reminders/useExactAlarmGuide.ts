import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { useAdapters } from '../../services/device/AdaptersContext';
import { usePreferencesStore } from '../../store/preferences';

/** Returns a function that explains exact alarms and then opens their system setting. */
export function useExactAlarmGuide(): () => Promise<void> {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const confirm = useConfirm();
  const toast = useToast();

  return async () => {
    const isConfirmed = await confirm({
      title: t('reminders.exactAlarms.title'),
      message: t('reminders.exactAlarms.steps'),
      confirmLabel: t('common.actions.openSettings'),
    });
    // expo-notifications does not report the consent, so Home offers the guide once.
    usePreferencesStore.setState({ hasSeenExactAlarmGuide: true });
    if (isConfirmed) await notifications.openExactAlarmSettings().catch(toast.showError);
  };
}
