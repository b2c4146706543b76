import type { TimetableWeek, WeekLesson } from '../../hooks/timetableEditor';

export type WeekTime = Pick<WeekLesson, 'weekday' | 'period_index'>;

export function isSameTime(first: WeekTime, second: WeekTime): boolean {
  return first.weekday === second.weekday && first.period_index === second.period_index;
}

export function listDistinct<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

/** A joint lesson or a co-taught one counts once. */
export function countPeriods(lessons: WeekTime[]): number {
  return new Set(lessons.map(({ weekday, period_index }) => `${weekday}-${period_index}`)).size;
}

export function listTeacherLessons(week: TimetableWeek, teacherId: string): WeekLesson[] {
  return week.lessons.filter((lesson) => lesson.teacher_id === teacherId);
}

/** The grid also spans `lessons` whose day or period has no bell, so that they can be cleared. */
export function getGridAxes(week: TimetableWeek, lessons: WeekLesson[]) {
  const times: WeekTime[] = [...week.periods, ...lessons];
  const sortNumbers = (values: number[]) => listDistinct(values).sort((a, b) => a - b);
  return {
    weekdays: sortNumbers(times.map(({ weekday }) => weekday)),
    rows: sortNumbers(times.map(({ period_index }) => period_index)).map((index) => ({
      index,
      startsAt: week.periods.find(({ period_index }) => period_index === index)?.start_time,
    })),
  };
}

/** The lessons of `oldTeacherId` at whose time `newTeacherId` is in another class. */
export function listReassignmentClashes(
  week: TimetableWeek,
  oldTeacherId: string,
  newTeacherId: string,
): WeekLesson[] {
  const newTeacherLessons = listTeacherLessons(week, newTeacherId);
  return listTeacherLessons(week, oldTeacherId).filter((lesson) => {
    const concurrentLessons = newTeacherLessons.filter((other) => isSameTime(other, lesson));
    return (
      concurrentLessons.length > 0 &&
      concurrentLessons.every(({ class_id }) => class_id !== lesson.class_id)
    );
  });
}
