import Bell from 'lucide-react-native/icons/bell';

import { coverNotificationKinds } from '../covers/notificationKinds';
import { timetableNotificationKinds } from '../timetable/notificationKinds';
import { accountNotificationKinds } from './accountKinds';
import type { NotificationKind } from './notificationKind';

/** Each feature's kinds, under the server's names for them. */
const KINDS: Record<string, NotificationKind> = {
  ...coverNotificationKinds,
  ...accountNotificationKinds,
  ...timetableNotificationKinds,
};

/** For a kind that a newer server added. */
const UNKNOWN_KIND: NotificationKind = {
  icon: Bell,
  tone: 'accent',
  describe: (_params, t) => ({
    title: t('notifications.unknownTitle'),
    body: t('notifications.unknownBody'),
  }),
};

export function getNotificationKind(name: string): NotificationKind {
  return KINDS[name] ?? UNKNOWN_KIND;
}
