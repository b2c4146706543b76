import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNotificationSetup } from '../../hooks/notificationPermission';
import { useMarkNotificationRead } from '../../hooks/notifications';
import { useHasLessons } from '../../hooks/reminders';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useAdapters } from '../../services/device/AdaptersContext';
import { useAppLockStore } from '../../store/appLock';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { getNotificationKind } from './registry';

/** Opens what a tapped reminder or push is about. While the app is locked, the tap waits. */
function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const { mutateAsync: markRead } = useMarkNotificationRead();
  const isLocked = useAppLockStore((state) => state.isLocked);

  useEffect(() => {
    if (isLocked) return;
    async function openPush(notificationId: string) {
      // A push holds no details, so the server supplies them. Offline, the list explains.
      const notification = await markRead(notificationId).catch(() => undefined);
      const kind = notification && getNotificationKind(notification.kind);
      if (kind?.open) kind.open(notification?.params, navigation);
      else navigation.navigate('Notifications');
    }
    return notifications.subscribeToTaps(({ sheetId, notificationId }) => {
      if (sheetId) navigation.navigate('LessonSheet', { sheetId });
      else if (notificationId) void openPush(notificationId);
    });
  }, [notifications, navigation, markRead, isLocked]);
}

export function NotificationTask() {
  const { notifications } = useAdapters();
  const hasLessons = useHasLessons();
  useNotificationSetup();
  usePushRegistration();
  useNotificationTaps();

  useEffect(() => {
    if (!hasLessons) void notifications.replaceReminders([]);
  }, [hasLessons, notifications]);

  return hasLessons ? <ReminderScheduler /> : null;
}
