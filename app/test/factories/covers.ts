import type { Schemas } from '../../src/services/api/types';

const DATE = '2027-01-11';

export function buildTeacherLoad(
  name: string,
  overrides: Partial<Schemas['TeacherLoad']> = {},
): Schemas['TeacherLoad'] {
  return {
    id: name.toLowerCase(),
    full_name: name,
    week_count: 0,
    term_count: 2,
    is_exempt: false,
    exempt_reason: null,
    ...overrides,
  };
}

export function buildProposal(
  teacherName: string | null,
  overrides: Partial<Schemas['CoverProposal']> = {},
): Schemas['CoverProposal'] {
  const teacher = teacherName ? buildTeacherLoad(teacherName) : null;
  return {
    state: teacher ? 'assigned' : 'open',
    teacher,
    is_manual: false,
    exclusions: [],
    ...overrides,
  };
}

/** Saad's open Science lesson with Grade 8 B, later today. */
export function buildCover(
  periodIndex: number,
  overrides: Partial<Schemas['PlannedCover']> = {},
): Schemas['PlannedCover'] {
  const slot = { date: DATE, period_index: periodIndex };
  const school_class = { id: 'class-1', grade: 8, section: 'ب' };
  return {
    ...slot,
    id: `cover-${periodIndex}`,
    starts_at: `${DATE}T10:20:00+03:00`,
    ends_at: `${DATE}T11:05:00+03:00`,
    state: 'open',
    is_co_taught: false,
    teacher: null,
    absent_teacher: { id: 'saad', full_name: 'Saad Harbi' },
    lessons: [
      { ...slot, school_class, subject: 'Science', room: '20', sheet_id: `sheet-${periodIndex}` },
    ],
    proposal: null,
    ...overrides,
  };
}

export function buildCoverPlan(covers: Schemas['PlannedCover'][]): Schemas['CoverPlan'] {
  const absence = {
    id: 'absence-1',
    teacher: { id: 'saad', full_name: 'Saad Harbi' },
    starts_on: DATE,
    ends_on: DATE,
    first_period_index: null,
    last_period_index: null,
  };
  return {
    date: DATE,
    is_school_day: true,
    holiday_name: null,
    period_count: 7,
    absences: [absence],
    covers,
  };
}
