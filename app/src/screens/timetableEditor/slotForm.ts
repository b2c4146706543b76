import { z } from 'zod';

import type { TimetableWeek, WeekLesson } from '../../hooks/timetableEditor';
import { fieldRules } from '../../utils';
import { isSameTime, type WeekTime } from './week';

export const slotSchema = z.object({
  class_id: fieldRules.selection,
  subject: fieldRules.name,
  teacher_ids: z.array(z.string()).min(1).max(5),
  room: fieldRules.optionalName.transform((room) => room || null),
  is_joint: z.boolean(),
  replaces_lesson: z.boolean(),
});

export type SlotValues = z.input<typeof slotSchema>;

/** Returns the lessons at `time`, split into those of `classId` and all others. */
export function splitConcurrentLessons(week: TimetableWeek, time: WeekTime, classId?: string) {
  const lessons = week.lessons.filter((lesson) => isSameTime(lesson, time));
  return {
    slotLessons: lessons.filter(({ class_id }) => class_id === classId),
    otherLessons: lessons.filter(({ class_id }) => class_id !== classId),
  };
}

/**
 * `knownTeacherIds` are the slot's teachers when the form opened. The user has seen those, so
 * replacing them is no clash, and neither is a joint lesson that they already teach.
 */
export function findClashes(
  week: TimetableWeek,
  time: WeekTime,
  { class_id, teacher_ids }: Pick<SlotValues, 'class_id' | 'teacher_ids'>,
  knownTeacherIds: string[],
): { classClashes: WeekLesson[]; teacherClashes: WeekLesson[] } {
  const { slotLessons, otherLessons } = splitConcurrentLessons(week, time, class_id);
  const excludeKnown = (lessons: WeekLesson[]) =>
    lessons.filter(({ teacher_id }) => !knownTeacherIds.includes(teacher_id));
  const isChosen = ({ teacher_id }: WeekLesson) => teacher_ids.includes(teacher_id);
  return {
    classClashes: excludeKnown(slotLessons).filter((lesson) => !isChosen(lesson)),
    teacherClashes: excludeKnown(otherLessons).filter(isChosen),
  };
}
