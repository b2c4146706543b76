import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Icon, ProgressBar, Text } from '../../components';
import type { AcademicYear } from '../../hooks/calendar';
import { countDaysBetween, getWeekStart, isolateLtr, useFormat, useToday } from '../../utils';

function TermSummary({ term }: { term: AcademicYear['terms'][number] }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const today = useToday();
  const getWeekNumber = (date: string) =>
    Math.floor(countDaysBetween(getWeekStart(term.starts_on), date) / 7) + 1;
  const weeks = { value: getWeekNumber(today), total: getWeekNumber(term.ends_on) };

  return (
    <View className="gap-1 border-t border-line pt-3">
      <Text variant="label">{term.name}</Text>
      <Text variant="caption" tone="muted">
        {formatDateRange(term.starts_on, term.ends_on)}
      </Text>
      {term.is_current && (
        <>
          <Text variant="caption" weight="semibold" tone="accent">
            {t('academicCalendar.weekOfTotal', weeks)}
          </Text>
          <ProgressBar label={term.name} progress={weeks.value / weeks.total} />
        </>
      )}
    </View>
  );
}

export function YearCard({ year }: { year: AcademicYear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNumeric = /^[\d\s/–-]+$/.test(year.name);

  return (
    <Card
      variant={year.is_current ? 'hero' : 'regular'}
      className="gap-3"
      onPress={() => navigation.navigate('AcademicYearForm', { year })}
    >
      <View className="flex-row items-center gap-3">
        <Text variant="title" className="flex-1">
          {isNumeric ? isolateLtr(year.name) : year.name}
        </Text>
        {year.is_current && <Chip tone="accent" label={t('academicCalendar.current')} />}
        <Icon icon={Pencil} tone="muted" size={18} />
      </View>
      {year.terms.map((term) => (
        <TermSummary key={term.id} term={term} />
      ))}
    </Card>
  );
}
