import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, IconLabel, Text } from '../../components';
import type { Activity } from '../../hooks/schoolLife';
import { countDaysBetween, isolateText, useFormat, useToday } from '../../utils';
import { ACTIVITY_STYLES } from './activityKinds';

interface ActivityCardProps {
  activity: Activity;
  isNext: boolean;
  onPress?: () => void;
}

export function ActivityCard({ activity, isNext, onPress }: ActivityCardProps) {
  const { t } = useTranslation();
  const { formatFullDate, formatList, formatRelativeDate, formatTime } = useFormat();
  const { kind, date, start_time, location, supervisor, details } = activity;
  const count = countDaysBetween(useToday(), date);
  const countdown = count > 1 ? t('activities.inDays', { count }) : formatRelativeDate(date);

  return (
    <Card variant={isNext ? 'hero' : 'regular'} className="gap-2" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar {...ACTIVITY_STYLES[kind]} size={48} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="caption" weight="semibold" tone={ACTIVITY_STYLES[kind].tone}>
              {t(`activities.kinds.${kind}`)}
            </Text>
            {count >= 0 && <Chip tone={isNext ? 'accent' : undefined} label={countdown} />}
          </View>
          <Text variant="heading">{activity.title}</Text>
        </View>
      </View>
      {details ? <Text>{details}</Text> : null}
      <View className="gap-1 border-t border-line pt-2.5">
        <IconLabel
          icon={CalendarDays}
          label={formatList([formatFullDate(date), start_time && formatTime(start_time)])}
        />
        {location ? <IconLabel icon={MapPin} label={location} /> : null}
        {supervisor && (
          <IconLabel
            icon={UserRound}
            label={t('activities.supervisedBy', { name: isolateText(supervisor.full_name) })}
          />
        )}
      </View>
    </Card>
  );
}
