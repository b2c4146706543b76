import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, MetricTile, Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { isolateLtr } from '../../utils';
import { StaffStatusChip } from './StaffStatusChip';

export function StaffHeader({ account }: { account: Schemas['StaffAccount'] }) {
  const { t } = useTranslation();
  const { full_name, email, role, status, mfa_enrolled, lessons, upcoming_covers } = account;

  return (
    <>
      <Card variant="hero" className="items-center gap-1">
        <Avatar name={full_name} size={72} tone={status === 'disabled' ? 'danger' : 'accent'} />
        <Text variant="title" align="center">
          {full_name}
        </Text>
        {email && (
          <Text tone="muted" align="center" selectable className="self-stretch">
            {isolateLtr(email)}
          </Text>
        )}
        <View className="flex-row flex-wrap justify-center gap-2 pt-2">
          <Chip label={t(`common.roles.${role}`)} tone="accent" />
          <StaffStatusChip status={status} />
          {mfa_enrolled && <Chip icon={ShieldCheck} label={t('staff.detail.mfaOn')} tone="info" />}
        </View>
      </Card>
      {role === 'teacher' && status !== 'disabled' && (
        <View className="flex-row gap-3">
          <MetricTile
            icon={CalendarDays}
            label={t('staff.detail.weeklyLessons')}
            value={lessons.length}
          />
          <MetricTile
            icon={Repeat}
            tone="info"
            label={t('staff.detail.upcomingCovers')}
            value={upcoming_covers.length}
          />
        </View>
      )}
    </>
  );
}
