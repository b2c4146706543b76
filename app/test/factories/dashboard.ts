import type { Schemas } from '../../src/services/api/types';

export function buildDaySummary(
  overrides: Partial<Schemas['DaySummary']> = {},
): Schemas['DaySummary'] {
  return {
    date: '2027-01-11',
    present_count: 952,
    late_count: 12,
    absent_count: 36,
    excused_count: 0,
    attendance_percent: 96.4,
    due_count: 105,
    submitted_count: 94,
    ...overrides,
  };
}

export function buildOutOfClassStudent(
  name: string,
  kind: Schemas['OutOfClassKind'],
): Schemas['OutOfClassStudent'] {
  return {
    student_id: name.toLowerCase(),
    full_name: name,
    school_class: { id: 'class-1', grade: 8, section: 'ب' },
    kind,
    since: '2027-01-11T08:31:00+03:00',
    was_present_earlier: false,
  };
}

export function buildCoverTotals(
  overrides: Partial<Schemas['CoverTotals']> = {},
): Schemas['CoverTotals'] {
  return {
    open_count: 0,
    missed_count: 0,
    filled_count: 0,
    unacknowledged_count: 0,
    next_open_lesson: null,
    ...overrides,
  };
}

export function buildDashboard(
  overrides: Partial<Schemas['Dashboard']> = {},
): Schemas['Dashboard'] {
  return {
    date: '2027-01-11',
    is_school_day: true,
    holiday_name: null,
    current_period_index: 3,
    days: [buildDaySummary()],
    absent_student_count: 36,
    late_student_count: 12,
    out_of_class: [],
    covers: buildCoverTotals(),
    ...overrides,
  };
}
