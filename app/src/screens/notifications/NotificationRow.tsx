import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Text } from '../../components';
import type { Notification } from '../../hooks/notifications';
import { useFormat } from '../../utils';
import { getNotificationKind } from './registry';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = getNotificationKind(notification.kind);
  const { title, body } = kind.describe(notification.params, t, format);
  const time = format.formatTime(notification.created_at);
  const isUnread = notification.read_at === null;
  const status = isUnread ? t('notifications.unread') : null;

  return (
    <Card
      tone={isUnread ? 'accent' : undefined}
      padding="compact"
      className="flex-row items-center gap-3"
      accessibilityLabel={format.formatList([status, title, body, time])}
      onPress={isUnread || kind.open ? onPress : undefined}
    >
      <Avatar icon={kind.icon} tone={kind.tone} size={44} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {title}
          </Text>
          <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
            {time}
          </Text>
          {isUnread && <View className="h-2 w-2 rounded-full bg-accent" />}
        </View>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
      </View>
    </Card>
  );
}
