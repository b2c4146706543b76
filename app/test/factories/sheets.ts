import type { Schemas } from '../../src/services/api/types';

/** A present student whose id is the lower-case `name`. */
export function buildEntry(
  name: string,
  overrides: Partial<Schemas['Entry']> = {},
): Schemas['Entry'] {
  return {
    student_id: name.toLowerCase(),
    full_name: name,
    attendance: 'present',
    participation: 0,
    behaviour: 0,
    admin: null,
    ...overrides,
  };
}

/** The user's own draft sheet, for the lesson in progress. */
export function buildSheet(overrides: Partial<Schemas['Sheet']> = {}): Schemas['Sheet'] {
  return {
    id: 'sheet-1',
    school_class: { id: 'class-1', grade: 8, section: 'ب' },
    date: '2027-01-11',
    period_index: 3,
    subject: 'Maths',
    room: '12',
    teacher_names: ['Khalid Otaibi'],
    starts_at: '2027-01-11T05:30:00Z',
    ends_at: '2027-01-11T06:15:00Z',
    editable_until: '2027-01-12T21:00:00Z',
    is_own: true,
    is_recorded: false,
    state: 'draft',
    submitted_at: null,
    entries: [buildEntry('Ahmed'), buildEntry('Badr'), buildEntry('Turki')],
    ...overrides,
  };
}
