import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useTheme, type StatusTone } from '../../theme';
import { getWeekday, useFormat } from '../../utils';
import { ENTRY_TONES, ENTRY_TYPES, type AgendaEntry } from './entries';

interface DayCellProps {
  date: string;
  entries: AgendaEntry[];
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

export function EntryDot({ tone }: { tone: StatusTone | 'inverse' }) {
  const backgroundColor = useTheme().getToneColor(tone);
  return <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor }} />;
}

/** The day's number in the leading calendar, above its number in the other one. */
export function DayCell({ date, entries, isSelected, isToday, onSelect }: DayCellProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const isWeekend = !useProfile().school.weekdays.includes(getWeekday(date));
  const types = ENTRY_TYPES.filter((type) => entries.some((entry) => entry.type === type));
  const formatOtherDate =
    i18n.language === 'ar' ? format.formatGregorianDate : format.formatHijriDate;
  const restingClassName = types.includes('holiday') ? 'bg-danger/15' : 'bg-transparent';
  const restingTone = isWeekend ? 'muted' : 'foreground';

  return (
    <Touchable
      aria-label={format.formatList([
        format.formatFullDate(date),
        ...types.map((type) => t(`calendar.types.${type}`)),
      ])}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      className={`min-h-11 items-center rounded-small border pb-1 ${isToday ? 'border-accent' : 'border-transparent'} ${isSelected ? 'bg-accent' : restingClassName}`}
    >
      <Text
        variant="label"
        weight={isWeekend ? 'regular' : 'bold'}
        tone={isSelected ? 'inverse' : restingTone}
      >
        {format.formatDayNumber(date)}
      </Text>
      <Text
        variant="micro"
        weight="regular"
        tone={isSelected ? 'inverse' : 'muted'}
        className="-mt-1"
      >
        {formatOtherDate(date).split(' ')[0]}
      </Text>
      <View className="h-1.5 flex-row gap-0.5">
        {types.map((type) => (
          <EntryDot key={type} tone={isSelected ? 'inverse' : ENTRY_TONES[type]} />
        ))}
      </View>
    </Touchable>
  );
}
