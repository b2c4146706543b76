import { useTranslation } from 'react-i18next';

import type { TimetableWeek, WeekLesson } from '../../hooks/timetableEditor';
import { useFormat } from '../../utils';
import { countPeriods, listDistinct, listTeacherLessons, type WeekTime } from './week';

/** Names the classes, teachers and times of a week's lessons. */
export function useWeekLabels(week: TimetableWeek) {
  const { classes, teachers } = week;
  const { t } = useTranslation();
  const { formatClass, formatList, formatWeekday, formatPeriod } = useFormat();

  function listClasses(lessons: WeekLesson[]) {
    return classes.filter(({ id }) => lessons.some(({ class_id }) => class_id === id));
  }

  function listTeacherNames(lessons: WeekLesson[]): string[] {
    return teachers
      .filter(({ id }) => lessons.some(({ teacher_id }) => teacher_id === id))
      .map(({ full_name }) => full_name);
  }

  function formatSubjects(lessons: WeekLesson[]): string {
    return formatList(listDistinct(lessons.map(({ subject }) => subject)));
  }

  /** Returns a select option with the teacher's subjects and weekly load. */
  function describeTeacher({ id, full_name, active }: TimetableWeek['teachers'][number]) {
    const lessons = listTeacherLessons(week, id);
    const description = formatList([
      !active && t('timetableEditor.disabledTeacher'),
      formatSubjects(lessons),
      t('common.counts.lessons', { count: countPeriods(lessons) }),
    ]);
    return { value: id, label: full_name, description };
  }

  return {
    describeTeacher,
    formatSubjects,
    listClasses,
    listTeacherNames,
    formatClasses: (lessons: WeekLesson[]) => formatList(listClasses(lessons).map(formatClass)),
    formatTeachers: (lessons: WeekLesson[]) => formatList(listTeacherNames(lessons)),
    formatWeekTime: ({ weekday, period_index }: WeekTime) =>
      formatList([formatWeekday(weekday), formatPeriod(period_index)]),
  };
}
