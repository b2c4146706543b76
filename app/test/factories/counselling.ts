import type { Schemas } from '../../src/services/api/types';
import { buildProfile } from './profile';
import { buildStudent } from './students';

export function buildCounsellorProfile(): Schemas['Profile'] {
  return buildProfile({
    id: 'counsellor-1',
    role: 'counsellor',
    permissions: ['read_students', 'manage_student_affairs'],
    assignment_kinds: [],
  });
}

export function buildIncident(
  overrides: Partial<Schemas['IncidentDetail']> = {},
): Schemas['IncidentDetail'] {
  return {
    id: 'incident-1',
    student: buildStudent(),
    category: 'bullying',
    severity: 4,
    note: '',
    action_taken: '',
    at: '2027-01-11T05:30:00Z',
    recorded_by_name: 'Khalid Alotaibi',
    status: 'referred',
    handled_at: null,
    handled_by_name: null,
    outcome: '',
    repeat_count: 1,
    open_case_id: null,
    ...overrides,
  };
}

export function buildCase(overrides: Partial<Schemas['CaseDetail']> = {}): Schemas['CaseDetail'] {
  return {
    id: 'case-1',
    student: buildStudent(),
    topic: 'Exam anxiety',
    follow_up_on: null,
    opened_at: '2027-01-04T06:00:00Z',
    closed_at: null,
    note_count: 0,
    notes: [],
    ...overrides,
  };
}
