import { useState } from 'react';

import type { Cover, CoverChoice, PlannedCover } from '../../hooks/covers';
import { hasEnded } from '../timetable/lessons';

export function createChoice(
  cover: Cover,
  state: CoverChoice['state'],
  teacherId: string | null = null,
): CoverChoice {
  return {
    cover_id: cover.id,
    state,
    teacher_id: teacherId,
    previous_teacher_id: cover.teacher?.id ?? null,
  };
}

/** Returns the choice that confirms the cover's proposal, unless that would change nothing. */
export function findChange(cover: PlannedCover): CoverChoice | undefined {
  const { proposal } = cover;
  if (!proposal) return undefined;
  if (proposal.teacher) {
    const teacherId = proposal.teacher.id;
    return teacherId === cover.teacher?.id ? undefined : createChoice(cover, 'assigned', teacherId);
  }
  const state = proposal.state === 'not_needed' ? 'not_needed' : 'open';
  return state === cover.state ? undefined : createChoice(cover, state);
}

export function listChanges(covers: PlannedCover[]): CoverChoice[] {
  return covers.flatMap((cover) => findChange(cover) ?? []);
}

/** Counts those who gain or lose a cover. Nobody is notified of a lesson that has ended. */
export function countNotifiedTeachers(covers: PlannedCover[], now: Date): number {
  const changes = listChanges(covers.filter((cover) => !hasEnded(cover, now)));
  const teacherIds = changes.flatMap((change) => [change.teacher_id, change.previous_teacher_id]);
  return new Set(teacherIds.filter(Boolean)).size;
}

/** The leader's unconfirmed choices for `date`. Those of other dates wait until they return. */
export function useCoverChoices(date: string) {
  const [choicesByDate, setChoicesByDate] = useState<Record<string, CoverChoice[]>>({});
  const choices = choicesByDate[date] ?? [];
  const setChoices = (value: CoverChoice[]) =>
    setChoicesByDate((all) => ({ ...all, [date]: value }));

  return {
    choices,
    hasAnyChoice: Object.values(choicesByDate).some((items) => items.length > 0),
    /** Without `choice`, the cover returns to the server's proposal. */
    setChoice(coverId: string, choice?: CoverChoice) {
      const others = choices.filter(({ cover_id }) => cover_id !== coverId);
      setChoices(choice ? [...others, choice] : others);
    },
    clearChoices: () => setChoices([]),
  };
}
