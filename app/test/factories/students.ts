import type { Schemas } from '../../src/services/api/types';
import { buildProfile } from './profile';

export function buildStudent(
  overrides: Partial<Schemas['StudentProfile']> = {},
): Schemas['StudentProfile'] {
  const school_class = { id: 'class-1', grade: 7, section: 'A' };
  return {
    id: 'student-1',
    full_name: 'Ahmed Ali',
    student_no: '1001',
    photo_key: null,
    school_class,
    enrolments: [{ school_class, starts_on: '2026-08-23', ends_on: null }],
    guardian: null,
    ...overrides,
  };
}

export function buildStudentAffairsProfile(): Schemas['Profile'] {
  return buildProfile({
    role: 'deputy',
    permissions: [
      'read_students',
      'manage_students',
      'manage_student_affairs',
      'record_attendance',
    ],
    assignment_kinds: ['student_affairs'],
  });
}
