import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Chip,
  DateStepper,
  QueryList,
  Screen,
  SearchField,
  TimeField,
  useHaptics,
  useIsOnline,
  useNoResultsState,
  useToast,
  useZodForm,
} from '../../components';
import { useLateArrivals, useRecordLateArrival } from '../../hooks/attendance';
import { useStudentSearch, type Student } from '../../hooks/students';
import { translateError } from '../../i18n';
import { createId } from '../../services/api/createId';
import { useFormat, useToday } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';
import { LateArrivalList } from './LateArrivalList';

const timeSchema = z.object({ arrivalTime: z.string() });

interface SearchResultsProps {
  search: string;
  onRecord: (student: Student) => void;
}

function SearchResults({ search, onRecord }: SearchResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const noResultsState = useNoResultsState();
  const query = useStudentSearch({ search });
  const lateIds = new Set(useLateArrivals(useToday()).data?.map(({ student }) => student.id));

  return (
    <QueryList
      query={query}
      getKey={(student) => student.id}
      empty={noResultsState}
      renderItem={(student) => (
        <StudentListRow
          student={student}
          action={
            lateIds.has(student.id) ? (
              <Chip tone="warning" label={t('attendance.late.recorded')} />
            ) : (
              <Button
                size="small"
                label={t('attendance.late.record')}
                accessibilityLabel={t('attendance.late.recordStudent', { name: student.full_name })}
                disabled={!isOnline}
                onPress={() => onRecord(student)}
              />
            )
          }
        />
      )}
    />
  );
}

export function LateArrivalsScreen() {
  const { t } = useTranslation();
  const { formatPeriod, formatTime } = useFormat();
  const toast = useToast();
  const haptics = useHaptics();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [search, setSearch] = useState('');
  const { control } = useZodForm(timeSchema, { arrivalTime: '' });
  const arrivalTime = useWatch({ control, name: 'arrivalTime' });
  const recordArrival = useRecordLateArrival();

  // The field clears at once, so that the next name can be typed while this one is saved.
  async function recordStudent({ id, full_name: name }: Student) {
    haptics.select();
    setSearch('');
    setDate(today);
    try {
      const body = { id: createId(), student_id: id, arrival_time: arrivalTime || null };
      const { period_index } = await recordArrival.mutateAsync(body);
      toast.showSuccess(t('attendance.late.success', { name, period: formatPeriod(period_index) }));
    } catch (error) {
      toast.showError(t('attendance.late.failure', { name, reason: translateError(error) }));
    }
  }

  return (
    <Screen
      title={t('attendance.late.title')}
      subtitle={
        arrivalTime
          ? `${t('attendance.late.arrivalTime')}: ${formatTime(arrivalTime)}`
          : t('attendance.late.subtitle')
      }
    >
      <SearchField value={search} onChange={setSearch} placeholder={t('students.search')} />
      {search.trim() ? (
        <SearchResults search={search} onRecord={recordStudent} />
      ) : (
        <>
          <TimeField
            control={control}
            name="arrivalTime"
            label={t('attendance.late.arrivalTime')}
            placeholder={t('attendance.late.now')}
            isOptional
          />
          <DateStepper value={date} onChange={setDate} maximum={today} />
          <LateArrivalList date={date} />
        </>
      )}
    </Screen>
  );
}
