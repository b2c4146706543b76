import type { Schemas } from '../../src/services/api/types';
import { buildProfile } from './profile';

export const principal = buildProfile({
  role: 'principal',
  permissions: [
    'read_dashboard',
    'manage_school',
    'manage_classes',
    'manage_students',
    'manage_staff',
  ],
});

/** A school that is fully set up, unless `overrides` says otherwise. */
export function buildProgress(
  overrides: Partial<Schemas['SetupProgress']> = {},
): Schemas['SetupProgress'] {
  return {
    term_count: 2,
    is_today_in_term: true,
    period_count: 7,
    class_count: 2,
    student_count: 50,
    staff_count: 2,
    timetabled_class_count: 2,
    ...overrides,
  };
}

/** On Sunday, Khalid teaches 7-A maths in period 1, and Saad teaches 8-B science in both periods. */
export function buildWeek(): Schemas['TimetableWeek'] {
  const science = { class_id: '8b', teacher_id: 'saad', subject: 'Science', room: null };
  const maths = { class_id: '7a', teacher_id: 'khalid', subject: 'Maths', room: '12' };
  return {
    from_date: '2027-01-11',
    next_change_on: null,
    periods: [
      { weekday: 0, period_index: 1, start_time: '07:00:00' },
      { weekday: 0, period_index: 2, start_time: '07:45:00' },
    ],
    classes: [
      { id: '7a', grade: 7, section: 'أ' },
      { id: '8b', grade: 8, section: 'ب' },
    ],
    teachers: [
      { id: 'khalid', full_name: 'Khalid Otaibi', role: 'teacher', active: true },
      { id: 'saad', full_name: 'Saad Harbi', role: 'teacher', active: true },
    ],
    lessons: [
      { ...maths, weekday: 0, period_index: 1 },
      { ...science, weekday: 0, period_index: 1 },
      { ...science, weekday: 0, period_index: 2 },
    ],
  };
}
