import { View } from 'react-native';

import { Text } from '../../components';
import { getWeekday, useFormat } from '../../utils';

export function DayHeader({ date, isToday }: { date: string; isToday: boolean }) {
  const { formatWeekday, formatDayNumber } = useFormat();

  return (
    <View className={`flex-1 rounded-control py-px ${isToday ? 'bg-accent' : 'bg-transparent'}`}>
      <Text
        variant="micro"
        tone={isToday ? 'inverse' : 'muted'}
        align="center"
        numberOfLines={1}
        className="pt-0.5"
      >
        {formatWeekday(getWeekday(date), { short: true })}
      </Text>
      <Text variant="label" weight="bold" tone={isToday ? 'inverse' : 'foreground'} align="center">
        {formatDayNumber(date)}
      </Text>
    </View>
  );
}
