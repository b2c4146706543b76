import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, QueryView, ScrollBody, Skeleton, Text } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useTimetable, type Timetable, type TimetableOwner } from '../../hooks/timetable';
import { radii } from '../../theme';
import { getWeekday, useFormat } from '../../utils';
import { deduplicateBySheet, isCoveredBy } from './lessons';
import { listSchoolDates, selectDates } from './week';
import { WeekGrid } from './WeekGrid';

export function WeekSkeleton() {
  return Array.from({ length: 7 }, (_, row) => (
    <View key={row} className="-mb-2 flex-row justify-between">
      {Array.from({ length: 5 }, (_, column) => (
        <Skeleton key={column} width="19%" height={68} radius={radii.control} />
      ))}
    </View>
  ));
}

function HolidayBanner({ days }: Pick<Timetable, 'days'>) {
  const { formatList, formatWeekday } = useFormat();
  const holidays = days.filter((day) => day.holiday_name);
  if (holidays.length === 0) return null;

  return (
    <Banner
      icon={CalendarOff}
      title={formatList([...new Set(holidays.map((day) => day.holiday_name))])}
      message={formatList(holidays.map(({ date }) => formatWeekday(getWeekday(date))))}
    />
  );
}

function WeekTotals({ lessons, staffId }: Pick<Timetable, 'lessons'> & { staffId?: string }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const sheetLessons = deduplicateBySheet(lessons);
  const coverCount = sheetLessons.filter((lesson) => isCoveredBy(lesson, staffId)).length;

  return (
    <Text variant="caption" tone="muted" align="center">
      {formatList([
        t('common.counts.lessons', { count: sheetLessons.length - coverCount }),
        coverCount > 0 && t('timetable.coverCount', { count: coverCount }),
      ])}
    </Text>
  );
}

export function WeekView({ weekStart, owner = {} }: { weekStart: string; owner?: TimetableOwner }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useTimetable(weekStart, owner);
  const week =
    query.data && selectDates(query.data, listSchoolDates(weekStart, profile.school.weekdays));
  const staffId = owner.class_id ? undefined : (owner.teacher_id ?? profile.id);

  return (
    <QueryView
      query={{ data: week, error: query.error, refetch: query.refetch }}
      skeleton={<WeekSkeleton />}
      isEmpty={({ lessons }) => lessons.length === 0}
      empty={{
        icon: CalendarOff,
        title: t('timetable.emptyTitle'),
        message:
          week?.days.find((day) => day.holiday_name)?.holiday_name ?? t('timetable.emptyMessage'),
      }}
    >
      {(loadedWeek) => (
        <ScrollBody onRefresh={query.refetch}>
          <HolidayBanner days={loadedWeek.days} />
          <WeekGrid week={loadedWeek} staffId={staffId} />
          <WeekTotals lessons={loadedWeek.lessons} staffId={staffId} />
        </ScrollBody>
      )}
    </QueryView>
  );
}
