import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text } from '../../components';
import { addDays, getWeekday, useFormat, useToday } from '../../utils';
import { DayCell, EntryDot } from './DayCell';
import { ENTRY_TONES, ENTRY_TYPES, listDayEntries, type AgendaEntry } from './entries';
import { listWeeks, type Month } from './month';

interface MonthCardProps {
  month: Month;
  entries: AgendaEntry[];
  selectedDate: string;
  onSelect: (date: string) => void;
  /** Receives a date of the previous or next month. */
  onChangeMonth: (date: string) => void;
}

function MonthHeader({ month, onChangeMonth }: Pick<MonthCardProps, 'month' | 'onChangeMonth'>) {
  const { t, i18n } = useTranslation();
  const { formatGregorianDate, formatHijriDate } = useFormat();
  const [formatLeading, formatOther] =
    i18n.language === 'ar'
      ? [formatHijriDate, formatGregorianDate]
      : [formatGregorianDate, formatHijriDate];

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        mirrored
        variant="plain"
        label={t('calendar.previousMonth')}
        onPress={() => onChangeMonth(addDays(month.start, -1))}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" weight="bold" align="center">
          {formatLeading(month.start, { withYear: true }).replace(/^\d+ /, '')}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {`${formatOther(month.start)} – ${formatOther(month.end, { withYear: true })}`}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        mirrored
        variant="plain"
        label={t('calendar.nextMonth')}
        onPress={() => onChangeMonth(addDays(month.end, 1))}
      />
    </View>
  );
}

export function MonthCard({ month, entries, selectedDate, onSelect, ...props }: MonthCardProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const today = useToday();
  const weeks = listWeeks(month);

  return (
    <Card variant="hero" padding="none" className="gap-2 px-1.5 pb-3 pt-2">
      <MonthHeader month={month} {...props} />
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="micro"
            tone="muted"
            align="center"
            numberOfLines={1}
            className="flex-1"
          >
            {formatWeekday(getWeekday(date), { short: true })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('common.labels.date')} className="gap-0.5">
        {weeks.map((dates) => (
          <View key={dates[0]} className="flex-row gap-0.5">
            {dates.map((date) => (
              <View key={date} className="flex-1">
                {month.start <= date && date <= month.end && (
                  <DayCell
                    date={date}
                    entries={listDayEntries(entries, date)}
                    isSelected={date === selectedDate}
                    isToday={date === today}
                    onSelect={onSelect}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {ENTRY_TYPES.map((type) => (
          <View key={type} className="flex-row items-center gap-1.5">
            <EntryDot tone={ENTRY_TONES[type]} />
            <Text variant="micro" tone="muted">
              {t(`calendar.types.${type}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
