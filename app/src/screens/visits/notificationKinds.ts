import Presentation from 'lucide-react-native/icons/presentation';

import type { NotificationKind } from '../notifications/notificationKind';

const visitCompleted: NotificationKind<{ visit_id: string; date: string; period_index: number }> = {
  icon: Presentation,
  tone: 'success',
  describe: ({ date, period_index }, t, { formatFullDate, formatList, formatPeriod }) => ({
    title: t('visits.notificationTitle'),
    body: formatList([formatFullDate(date), formatPeriod(period_index)]),
  }),
  open: ({ visit_id }, navigation) => navigation.navigate('VisitDetail', { visitId: visit_id }),
};

export const visitNotificationKinds = { visit_completed: visitCompleted };
