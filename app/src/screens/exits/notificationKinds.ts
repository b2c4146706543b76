import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';

import { isolateText } from '../../utils';
import type { NotificationKind } from '../notifications/notificationKind';

interface ExitParams {
  permit_id: string;
  student_id: string;
  student_name: string;
  /** The exit once it is recorded; until then, when the student may leave. */
  instant: string;
}

type ExitKind = NotificationKind<ExitParams>;
type ExitEvent = 'requested' | 'approved' | 'declined' | 'permitted' | 'revoked' | 'recorded';

const openPermit: ExitKind['open'] = ({ permit_id }, navigation) =>
  navigation.navigate('ExitPermit', { permitId: permit_id });
// The lesson's teacher may not read a permit that they did not request.
const openStudent: ExitKind['open'] = ({ student_id }, navigation) =>
  navigation.navigate('StudentProfile', { studentId: student_id });

function createKind(event: ExitEvent, options: Omit<ExitKind, 'describe'>): ExitKind {
  return {
    ...options,
    describe: ({ student_name, instant }, t, format) => ({
      title: t(`exits.notifications.${event}`),
      body: format.formatList([isolateText(student_name), format.formatDateTime(instant)]),
    }),
  };
}

export const exitNotificationKinds = {
  exit_requested: createKind('requested', { icon: Ticket, tone: 'warning', open: openPermit }),
  exit_approved: createKind('approved', { icon: TicketCheck, tone: 'success', open: openPermit }),
  exit_declined: createKind('declined', { icon: Ban, tone: 'danger', open: openPermit }),
  exit_permitted: createKind('permitted', { icon: TicketCheck, tone: 'info', open: openStudent }),
  exit_revoked: createKind('revoked', { icon: Ban, tone: 'danger', open: openStudent }),
  exit_recorded: createKind('recorded', { icon: DoorOpen, tone: 'info', open: openStudent }),
};
