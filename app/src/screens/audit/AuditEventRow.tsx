import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Send from 'lucide-react-native/icons/send';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text, type IconComponent } from '../../components';
import type { Schemas } from '../../services/api/types';
import type { StatusTone } from '../../theme';
import { isolateText, useFormat } from '../../utils';
import { describeEvent } from './describeEvent';

const APPEARANCES: Record<Schemas['AuditAction'], [IconComponent, StatusTone]> = {
  staff_created: [UserPlus, 'success'],
  role_changed: [UserCog, 'accent'],
  assignment_granted: [ShieldPlus, 'success'],
  assignment_revoked: [ShieldMinus, 'danger'],
  exemption_granted: [Repeat, 'info'],
  exemption_revoked: [Repeat, 'info'],
  email_changed: [AtSign, 'warning'],
  invitation_issued: [Send, 'info'],
  password_reset: [KeyRound, 'warning'],
  mfa_reset: [KeyRound, 'warning'],
  account_disabled: [UserX, 'danger'],
  account_enabled: [UserCheck, 'success'],
  attendance_corrected: [CalendarCheck, 'info'],
  score_changed: [PenLine, 'warning'],
};

export function AuditEventRow({ event }: { event: Schemas['AuditEntry'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [icon, tone] = APPEARANCES[event.action];
  const description = describeEvent(event, format);

  return (
    <View accessible className="flex-row gap-3 py-3">
      <Avatar icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row gap-3">
          <Text variant="caption" weight="semibold" tone={tone} className="flex-1">
            {t(`audit.actions.${event.action}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {format.formatTime(event.created_at)}
          </Text>
        </View>
        <Text variant="label">{event.target_name}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
        <Text variant="caption" tone="muted">
          {t('audit.by', { name: isolateText(event.actor_name ?? t('audit.operator')) })}
        </Text>
      </View>
    </View>
  );
}
