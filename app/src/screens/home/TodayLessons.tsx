import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListCard, SectionHeader } from '../../components';
import { useProfile } from '../../hooks/profile';
import type { Timetable } from '../../hooks/timetable';
import { useToday } from '../../utils';
import { AcknowledgeButton } from '../covers/AcknowledgeButton';
import { LessonRow } from '../timetable/LessonRow';
import { findUnacknowledgedCoverId } from '../timetable/lessons';
import { selectDates } from '../timetable/week';

export function TodayLessons({ timetable, now }: { timetable: Timetable; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffId = useProfile().id;
  const { days, lessons } = selectDates(timetable, [useToday()]);
  const openTimetable = () => navigation.navigate('Timetable');

  if (lessons.length === 0) {
    return (
      <Card padding="none">
        <EmptyState
          icon={CalendarOff}
          title={days[0]?.holiday_name ?? t('home.noLessonsTitle')}
          message={t(
            timetable.lessons.length > 0 ? 'home.freeDayMessage' : 'home.noLessonsMessage',
          )}
          action={{ label: t('home.openTimetable'), onPress: openTimetable }}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('home.todayLessons')}
        action={{ label: t('home.week'), onPress: openTimetable }}
      />
      <ListCard>
        {lessons.map((lesson) => {
          const coverId = findUnacknowledgedCoverId(lesson, staffId, now);
          return (
            <LessonRow
              key={lesson.lesson_id}
              lesson={lesson}
              now={now}
              staffId={staffId}
              action={coverId && <AcknowledgeButton coverId={coverId} isCompact />}
            />
          );
        })}
      </ListCard>
    </>
  );
}
