import { useTranslation } from 'react-i18next';

import type { Cover, TeacherLoad } from '../../hooks/covers';
import { isolateText, useFormat } from '../../utils';

export function useCoverLabels() {
  const { t } = useTranslation();
  const { formatClass, formatPeriod, formatList } = useFormat();

  const formatClasses = ({ lessons }: Cover) =>
    formatList(lessons.map((lesson) => formatClass(lesson.school_class)));

  return {
    formatClasses,
    formatTitle: (cover: Cover) =>
      formatList([formatPeriod(cover.period_index), formatClasses(cover)]),
    formatSubjects: ({ lessons }: Cover) =>
      formatList([...new Set(lessons.map(({ subject }) => subject))]),
    formatInsteadOf: ({ absent_teacher }: Cover) =>
      t('timetable.insteadOf', { name: isolateText(absent_teacher.full_name) }),
    formatTeacher: (fullName: string) => t('covers.teacherName', { name: isolateText(fullName) }),
    formatLoad: ({ term_count, week_count }: TeacherLoad) =>
      t('covers.load', { term: term_count, week: week_count }),
  };
}
