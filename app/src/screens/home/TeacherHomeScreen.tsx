import { ListSkeleton, QueryView, ScrollBody, Skeleton } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useTimetable } from '../../hooks/timetable';
import { radii } from '../../theme';
import { getWeekStart, useNow, useToday } from '../../utils';
import { FailedEditsBanner } from '../sheets/FailedEditsBanner';
import { hasEnded, isMissedBy } from '../timetable/lessons';
import { HomeLayout } from './HomeLayout';
import { NextLessonCard } from './NextLessonCard';
import { QuickActions } from './QuickActions';
import { TodayLessons } from './TodayLessons';

const skeleton = (
  <>
    <Skeleton height={196} radius={radii.hero} />
    <Skeleton height={20} width="30%" />
    <ListSkeleton rowCount={4} />
  </>
);

export function TeacherHomeScreen() {
  const staffId = useProfile().id;
  const now = useNow();
  const query = useTimetable(getWeekStart(useToday()));
  const nextLesson = query.data?.lessons.find(
    (lesson) => !hasEnded(lesson, now) && !isMissedBy(lesson, staffId),
  );

  return (
    <HomeLayout>
      <QueryView query={query} skeleton={skeleton}>
        {(timetable) => (
          <ScrollBody onRefresh={query.refetch}>
            <FailedEditsBanner />
            {nextLesson && <NextLessonCard lesson={nextLesson} now={now} />}
            <QuickActions home="today" />
            <TodayLessons timetable={timetable} now={now} />
          </ScrollBody>
        )}
      </QueryView>
    </HomeLayout>
  );
}
