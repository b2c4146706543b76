import type { Schemas } from '../../src/services/api/types';
import { addDays } from '../../src/utils';

const MONDAY = '2027-01-11';
const BELL_TIMES = {
  1: ['07:00', '07:45'],
  2: ['07:45', '08:30'],
  3: ['08:30', '09:15'],
  4: ['09:35', '10:20'],
} as const;

type PeriodIndex = keyof typeof BELL_TIMES;

function buildPeriod(date: string, periodIndex: PeriodIndex): Schemas['DatedPeriod'] {
  const [start, end] = BELL_TIMES[periodIndex];
  return {
    period_index: periodIndex,
    starts_at: `${date}T${start}:00+03:00`,
    ends_at: `${date}T${end}:00+03:00`,
  };
}

/** The test teacher's lesson with Grade 8 B. Period 3 on the default date is in progress. */
export function buildLesson(
  periodIndex: PeriodIndex,
  overrides: Partial<Schemas['DatedLesson']> = {},
): Schemas['DatedLesson'] {
  const date = overrides.date ?? MONDAY;
  return {
    ...buildPeriod(date, periodIndex),
    lesson_id: `lesson-${periodIndex}`,
    sheet_id: `sheet-${periodIndex}`,
    date,
    school_class: { id: 'class-1', grade: 8, section: 'ب' },
    teacher: { id: 'staff-1', full_name: 'Khalid Otaibi' },
    subject: 'Maths',
    room: '12',
    cover: null,
    sheet_state: null,
    ...overrides,
  };
}

/** Two weeks from Sunday 10 January 2027, each school day with four periods. */
export function buildTimetable(lessons: Schemas['DatedLesson'][]): Schemas['Timetable'] {
  const days = Array.from({ length: 14 }, (_, offset) => {
    const date = addDays('2027-01-10', offset);
    const isSchoolDay = offset % 7 < 5;
    const periods = isSchoolDay
      ? ([1, 2, 3, 4] as const).map((index) => buildPeriod(date, index))
      : [];
    return { date, is_school_day: isSchoolDay, holiday_name: null, periods };
  });
  return { days, lessons };
}
