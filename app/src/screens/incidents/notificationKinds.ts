import Forward from 'lucide-react-native/icons/forward';

import type { NotificationKind } from '../notifications/notificationKind';

const incidentReferred: NotificationKind<{ incident_id: string }> = {
  icon: Forward,
  tone: 'warning',
  describe: (_params, t) => ({
    title: t('incidents.notification.title'),
    body: t('incidents.notification.body'),
  }),
  open: ({ incident_id }, navigation) =>
    navigation.navigate('Incident', { incidentId: incident_id }),
};

export const incidentNotificationKinds = { incident_referred: incidentReferred };
