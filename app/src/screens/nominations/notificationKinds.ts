import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Nomination } from '../../hooks/nominations';
import type { StatusTone } from '../../theme';
import { isolateText } from '../../utils';
import type { NotificationKind } from '../notifications/notificationKind';

interface NominationParams {
  nomination_id: string;
  student_name: string;
  teacher_name: string;
}

function createKind(
  state: Nomination['state'],
  tone: StatusTone,
): NotificationKind<NominationParams> {
  return {
    icon: Sparkles,
    tone,
    describe: ({ student_name, teacher_name }, t) => ({
      title: t(`nominations.notifications.${state}`),
      body:
        state === 'submitted'
          ? t('nominations.notifications.submittedBody', {
              student: isolateText(student_name),
              teacher: isolateText(teacher_name),
            })
          : student_name,
    }),
    open: ({ nomination_id }, navigation) =>
      navigation.navigate('Nomination', { nominationId: nomination_id }),
  };
}

export const nominationNotificationKinds = {
  nomination_submitted: createKind('submitted', 'accent'),
  nomination_accepted: createKind('accepted', 'success'),
  nomination_declined: createKind('declined', 'info'),
};
