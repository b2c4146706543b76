import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import type { NotificationKind } from '../notifications/notificationKind';

const timetableChanged: NotificationKind<{ from_date: string }> = {
  icon: CalendarClock,
  tone: 'info',
  describe: ({ from_date }, t, { formatFullDate }) => ({
    title: t('notifications.timetableChanged.title'),
    body: t('notifications.timetableChanged.body', { date: formatFullDate(from_date) }),
  }),
  open: (_params, navigation) => navigation.navigate('Timetable'),
};

export const timetableNotificationKinds = { timetable_changed: timetableChanged };
