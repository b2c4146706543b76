import type { ReactElement } from 'react';

import { QueryView, Screen } from '../../components';
import { useTimetableWeek, type TimetableWeek } from '../../hooks/timetableEditor';

interface WeekLoaderProps {
  title: string;
  fromDate: string;
  children: (week: TimetableWeek) => ReactElement;
}

/** Shows the loading states, then renders a full-screen form that needs the week. */
export function WeekLoader({ title, fromDate, children }: WeekLoaderProps) {
  const query = useTimetableWeek(fromDate);
  if (query.data) return children(query.data);

  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
