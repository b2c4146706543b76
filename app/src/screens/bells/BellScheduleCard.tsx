import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, Text } from '../../components';
import type { BellSchedule, PeriodTimes } from '../../hooks/calendar';
import { useFormat } from '../../utils';
import { countMinutes } from './periods';

/** The school day to scale, with a gap for each break. */
function DayTimeline({ periods }: { periods: PeriodTimes[] }) {
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {periods.map(({ start_time, end_time }, index) => (
        <Fragment key={start_time}>
          <View
            className="min-h-9 basis-0 justify-center rounded-small bg-accent/15"
            style={{ flexGrow: countMinutes(start_time, end_time) }}
          >
            <Text variant="caption" weight="bold" tone="accent" align="center">
              {index + 1}
            </Text>
          </View>
          <View
            style={{ flexGrow: countMinutes(end_time, periods[index + 1]?.start_time ?? end_time) }}
          />
        </Fragment>
      ))}
    </View>
  );
}

export function BellScheduleCard({ schedule }: { schedule: BellSchedule }) {
  const { t } = useTranslation();
  const { formatDateRange, formatTime, formatWeekday } = useFormat();
  const navigation = useNavigation();
  const { name, starts_on, ends_on, is_current, periods, short_days } = schedule;
  const [first, last] = [periods[0], periods.at(-1)];

  return (
    <Card
      variant={is_current ? 'hero' : 'regular'}
      className="gap-3"
      onPress={() => navigation.navigate('BellScheduleForm', { schedule })}
    >
      <View className="flex-row items-center gap-3">
        <Avatar icon={starts_on ? CalendarClock : Bell} />
        <View className="flex-1">
          <Text variant="heading" weight="bold">
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {starts_on && ends_on ? formatDateRange(starts_on, ends_on) : t('bells.allYear')}
          </Text>
        </View>
        {is_current && <Chip tone="success" label={t('bells.current')} />}
      </View>
      <DayTimeline periods={periods} />
      <View className="flex-row flex-wrap gap-2">
        {first && last && (
          <Chip
            label={t('bells.timeRange', {
              start: formatTime(first.start_time),
              end: formatTime(last.end_time),
            })}
          />
        )}
        <Chip label={t('common.counts.lessons', { count: periods.length })} />
        {short_days.map(({ weekday, period_count }) => (
          <Chip
            key={weekday}
            tone="info"
            label={t('bells.shortDay', {
              weekday: formatWeekday(weekday),
              periods: t('common.counts.lessons', { count: period_count }),
            })}
          />
        ))}
      </View>
    </Card>
  );
}
