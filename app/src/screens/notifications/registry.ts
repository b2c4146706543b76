import Bell from 'lucide-react-native/icons/bell';

import type { Schemas } from '../../services/api/types';
import { coverNotificationKinds } from '../covers/notificationKinds';
import { exitNotificationKinds } from '../exits/notificationKinds';
import { incidentNotificationKinds } from '../incidents/notificationKinds';
import { nominationNotificationKinds } from '../nominations/notificationKinds';
import { recognitionNotificationKinds } from '../recognition/notificationKinds';
import { timetableNotificationKinds } from '../timetable/notificationKinds';
import { visitNotificationKinds } from '../visits/notificationKinds';
import { accountNotificationKinds } from './accountKinds';
import type { NotificationKind } from './notificationKind';

type KindName = Schemas['NotificationKindName'];

/** Each feature's kinds, under the server's names for them. */
const KINDS: Record<KindName, NotificationKind> = {
  ...accountNotificationKinds,
  ...coverNotificationKinds,
  ...exitNotificationKinds,
  ...incidentNotificationKinds,
  ...nominationNotificationKinds,
  ...recognitionNotificationKinds,
  ...timetableNotificationKinds,
  ...visitNotificationKinds,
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

export function getNotificationKind(name: KindName): NotificationKind {
  return KINDS[name] ?? UNKNOWN_KIND;
}
