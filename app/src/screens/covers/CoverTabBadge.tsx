import { View } from 'react-native';

import { CountBadge } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useTimetable } from '../../hooks/timetable';
import { getWeekStart, useNow, useToday } from '../../utils';
import { findUnacknowledgedCoverId } from '../timetable/lessons';

/** Counts from the timetable that Home loads, so it costs no request. */
export function CoverTabBadge() {
  const staffId = useProfile().id;
  const now = useNow();
  const lessons = useTimetable(getWeekStart(useToday())).data?.lessons ?? [];
  const coverIds = lessons.flatMap(
    (lesson) => findUnacknowledgedCoverId(lesson, staffId, now) ?? [],
  );

  // The offset keeps the badge from covering the tab's icon.
  return (
    <View className="absolute -end-2 top-0.5 h-5 w-8">
      <CountBadge count={new Set(coverIds).size} />
    </View>
  );
}
