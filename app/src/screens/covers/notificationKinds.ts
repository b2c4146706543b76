import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat2 from 'lucide-react-native/icons/repeat-2';

import { isolateText } from '../../utils';
import type { NotificationKind } from '../notifications/notificationKind';

interface CoverParams {
  cover_id: string;
  date: string;
  period_index: number;
  absent_teacher_name: string;
}

function createKind(
  event: 'assigned' | 'cancelled',
): Pick<NotificationKind<CoverParams>, 'describe' | 'open'> {
  return {
    describe: ({ date, period_index, absent_teacher_name }, t, format) => ({
      title: t(`covers.notifications.${event}`),
      body: format.formatList([
        format.formatFullDate(date),
        format.formatPeriod(period_index),
        t('timetable.insteadOf', { name: isolateText(absent_teacher_name) }),
      ]),
    }),
    open: ({ cover_id }, navigation) => navigation.navigate('CoverInbox', { coverId: cover_id }),
  };
}

export const coverNotificationKinds = {
  cover_assigned: { ...createKind('assigned'), icon: Repeat2, tone: 'warning' },
  cover_cancelled: { ...createKind('cancelled'), icon: CalendarX, tone: 'info' },
} satisfies Record<string, NotificationKind<CoverParams>>;
