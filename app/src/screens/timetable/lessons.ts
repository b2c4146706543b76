import type { Lesson } from '../../hooks/timetable';

export type LessonStatus = 'submitted' | 'current' | 'upcoming' | 'draft' | 'missing';

/** True when `staffId` takes this lesson for an absent colleague. */
export function isCoveredBy(lesson: Lesson, staffId: string | undefined): boolean {
  return staffId !== undefined && lesson.cover?.teacher?.id === staffId;
}

/** True when `staffId` is the timetabled teacher and is absent for this lesson. */
export function isMissedBy(lesson: Lesson, staffId: string | undefined): boolean {
  return lesson.cover !== null && lesson.teacher.id === staffId;
}

export function hasStarted(lesson: Lesson, now: Date): boolean {
  return Date.parse(lesson.starts_at) <= now.getTime();
}

export function hasEnded(lesson: Pick<Lesson, 'ends_at'>, now: Date): boolean {
  return Date.parse(lesson.ends_at) <= now.getTime();
}

/** Returns the id of the lesson's cover if `staffId` has yet to acknowledge it. */
export function findUnacknowledgedCoverId(
  lesson: Lesson,
  staffId: string,
  now: Date,
): string | undefined {
  const isPending =
    isCoveredBy(lesson, staffId) && lesson.cover?.state === 'assigned' && !hasEnded(lesson, now);
  return isPending ? lesson.cover?.id : undefined;
}

export function getLessonStatus(lesson: Lesson, now: Date): LessonStatus {
  if (lesson.sheet_state === 'submitted') return 'submitted';
  if (!hasStarted(lesson, now)) return 'upcoming';
  if (!hasEnded(lesson, now)) return 'current';
  return lesson.sheet_state === 'draft' ? 'draft' : 'missing';
}

/** Keeps one lesson per sheet: co-teachers' lessons share theirs. */
export function deduplicateBySheet(lessons: Lesson[]): Lesson[] {
  return [...new Map(lessons.map((lesson) => [lesson.sheet_id, lesson])).values()];
}
