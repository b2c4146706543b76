import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddButton,
  Button,
  Card,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
} from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useAgenda } from '../../hooks/schoolLife';
import { useFormat, useToday } from '../../utils';
import { AgendaCard } from './AgendaCard';
import { listDayEntries, listEntries, type AgendaEntry } from './entries';
import { getMonth } from './month';
import { MonthCard } from './MonthCard';

/** The entries of `date`, then those that start later in its month. */
function Agenda({ entries, date }: { entries: AgendaEntry[]; date: string }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();
  const dayEntries = listDayEntries(entries, date);
  const laterEntries = entries.filter(({ starts_on }) => starts_on > date);

  return (
    <>
      <SectionHeader title={formatFullDate(date)} />
      {dayEntries.map((entry) => (
        <AgendaCard key={entry.id} entry={entry} />
      ))}
      {dayEntries.length === 0 && (
        <Card>
          <Text tone="muted" align="center">
            {t('calendar.emptyDay')}
          </Text>
        </Card>
      )}
      {laterEntries.length > 0 && <SectionHeader title={t('calendar.later')} />}
      {laterEntries.map((entry) => (
        <AgendaCard key={entry.id} entry={entry} showsDate />
      ))}
    </>
  );
}

/** Pages by Hijri month in Arabic and by Gregorian month in English. */
export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayNumber } = useFormat();
  const canEdit = useHasPermission('manage_activities');
  const today = useToday();
  const [date, setDate] = useState(today);
  const getDay = (isoDate: string) => Number(formatDayNumber(isoDate));
  const month = getMonth(date, getDay);
  const query = useAgenda(month.start, month.end);
  const entries = query.data ? listEntries(query.data) : [];
  const openForm = () => navigation.navigate('CalendarEventForm', { date });

  function changeMonth(dateInMonth: string) {
    const { start, end } = getMonth(dateInMonth, getDay);
    setDate(start <= today && today <= end ? today : start);
  }

  return (
    <Screen
      title={t('calendar.title')}
      actions={
        date !== today && (
          <Button
            variant="secondary"
            size="small"
            label={t('common.relativeTime.today')}
            onPress={() => setDate(today)}
          />
        )
      }
      footer={canEdit && <AddButton label={t('calendar.add')} onPress={openForm} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <MonthCard
          month={month}
          entries={entries}
          selectedDate={date}
          onSelect={setDate}
          onChangeMonth={changeMonth}
        />
        <QueryView query={query}>{() => <Agenda entries={entries} date={date} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
