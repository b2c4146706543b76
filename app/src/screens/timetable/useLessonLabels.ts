import { useTranslation } from 'react-i18next';

import type { Lesson } from '../../hooks/timetable';
import { isolateText, useFormat } from '../../utils';
import { isCoveredBy } from './lessons';

/** Describes lessons from the point of view of the teacher `staffId`, or of an observer. */
export function useLessonLabels(staffId?: string) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();

  function formatSubject(lesson: Lesson): string {
    return isCoveredBy(lesson, staffId) ? t('timetable.cover') : lesson.subject;
  }

  function formatTitle(lesson: Lesson): string {
    return formatList([formatSubject(lesson), formatClass(lesson.school_class)]);
  }

  /** Prefixes a room number with "Room"; a named room, such as a laboratory, stays as it is. */
  function formatRoom({ room }: Pick<Lesson, 'room'>, { short = false } = {}): string | null {
    if (!room || !/^\d+$/.test(room)) return room;
    return t(short ? 'timetable.shortRoom' : 'common.room', { room });
  }

  /** Names the other teacher that the viewer needs to know of, if there is one. */
  function formatTeacher(lesson: Lesson): string | null {
    const { teacher, cover } = lesson;
    if (isCoveredBy(lesson, staffId))
      return t('timetable.insteadOf', { name: isolateText(teacher.full_name) });
    if (cover?.teacher)
      return t('timetable.coveredBy', { name: isolateText(cover.teacher.full_name) });
    return teacher.id === staffId ? null : teacher.full_name;
  }

  return { formatSubject, formatTitle, formatRoom, formatTeacher };
}
