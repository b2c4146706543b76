import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  Chip,
  ListRow,
  QueryList,
  Screen,
  SegmentedControl,
  useIsOnline,
} from '../../components';
import { useAcademicYears, useHolidays, type Holiday } from '../../hooks/calendar';
import { countDaysBetween, useFormat, useToday } from '../../utils';
import { YearCard } from './YearCard';

function YearList() {
  const { t } = useTranslation();
  const query = useAcademicYears();
  const isInTerm = query.data?.some(({ terms }) => terms.some((term) => term.is_current));

  return (
    <QueryList
      query={query}
      variant="cards"
      getKey={(year) => year.id}
      renderItem={(year) => <YearCard year={year} />}
      header={
        isInTerm ? undefined : <Banner tone="warning" message={t('setup.outsideTermTitle')} />
      }
      empty={{
        icon: CalendarRange,
        title: t('academicCalendar.noYearsTitle'),
        message: t('academicCalendar.noYearsMessage'),
      }}
    />
  );
}

function HolidayList() {
  const { t } = useTranslation();
  const { formatDateRange, formatFullDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { data, error, refetch } = useHolidays();
  const isPast = (holiday: Holiday) => holiday.ends_on < today;
  const holidays = data && [
    ...data.filter((holiday) => !isPast(holiday)),
    ...data.filter(isPast).reverse(),
  ];

  function renderHoliday(holiday: Holiday) {
    const { name, starts_on, ends_on } = holiday;
    const count = countDaysBetween(starts_on, ends_on) + 1;
    return (
      <ListRow
        leading={<Avatar icon={CalendarOff} tone={isPast(holiday) ? 'info' : 'accent'} />}
        title={name}
        subtitle={count === 1 ? formatFullDate(starts_on) : formatDateRange(starts_on, ends_on)}
        trailing={<Chip label={t('common.counts.days', { count })} />}
        onPress={() => navigation.navigate('HolidayForm', { holiday })}
      />
    );
  }

  return (
    <QueryList
      query={{ data: holidays, error, refetch }}
      getKey={(holiday) => holiday.id}
      getSectionTitle={(holiday) =>
        t(isPast(holiday) ? 'academicCalendar.past' : 'academicCalendar.upcoming')
      }
      renderItem={renderHoliday}
      empty={{
        icon: CalendarOff,
        title: t('academicCalendar.noHolidaysTitle'),
        message: t('academicCalendar.noHolidaysMessage'),
      }}
    />
  );
}

const VIEW_NAMES = ['years', 'holidays'] as const;

export function AcademicCalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('years');
  const isYearView = viewName === 'years';

  return (
    <Screen
      title={t('academicCalendar.title')}
      footer={
        <Button
          icon={Plus}
          label={t(isYearView ? 'academicCalendar.addYear' : 'academicCalendar.addHoliday')}
          disabled={!useIsOnline()}
          onPress={() => navigation.navigate(isYearView ? 'AcademicYearForm' : 'HolidayForm')}
        />
      }
    >
      <SegmentedControl
        options={VIEW_NAMES.map((value) => ({ value, label: t(`academicCalendar.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      {isYearView ? <YearList /> : <HolidayList />}
    </Screen>
  );
}
