import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen, useIsOnline, useToast } from '../../components';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  type Notification,
} from '../../hooks/notifications';
import { useProfile } from '../../hooks/profile';
import { getDateInZone, useFormat } from '../../utils';
import { NotificationRow } from './NotificationRow';
import { PermissionBanner } from './PermissionBanner';
import { getNotificationKind } from './registry';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { school, unread_notification_count: unreadCount } = useProfile();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const query = useNotifications();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification({ id, kind, params, read_at }: Notification) {
    if (!read_at && isOnline) markRead.mutate(id, { onError: toast.showError });
    getNotificationKind(kind).open?.(params, navigation);
  }

  const hasUnread = unreadCount > 0 && Boolean(query.data?.length);
  const markAllButton = (
    <Button
      label={t('notifications.markAllRead')}
      icon={CheckCheck}
      variant="secondary"
      disabled={!isOnline}
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate(undefined, { onError: toast.showError })}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={hasUnread ? t('notifications.unreadCount', { count: unreadCount }) : undefined}
      footer={hasUnread ? markAllButton : undefined}
    >
      <PermissionBanner />
      <QueryList
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        getSectionTitle={({ created_at }) =>
          formatRelativeDate(getDateInZone(created_at, school.timezone))
        }
        empty={{
          icon: Bell,
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}
