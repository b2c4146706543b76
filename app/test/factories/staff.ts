import type { Schemas } from '../../src/services/api/types';
import { buildProfile } from './profile';

export const PRINCIPAL = buildProfile({
  role: 'principal',
  permissions: ['read_staff', 'manage_staff', 'grant_roles', 'manage_school', 'read_audit_log'],
});

export function buildStaffAccount(
  overrides: Partial<Schemas['StaffAccount']> = {},
): Schemas['StaffAccount'] {
  return {
    id: 'staff-2',
    full_name: 'Saad Harbi',
    email: 'saad@school.test',
    role: 'teacher',
    status: 'active',
    cover_exempt: false,
    exempt_reason: null,
    assignment_kinds: [],
    subjects: [],
    mfa_enrolled: false,
    has_been_counsellor: false,
    code_expires_at: null,
    can_manage: true,
    has_mail_relay: true,
    assignments: [],
    lessons: [],
    upcoming_covers: [],
    ...overrides,
  };
}

export function buildIssuedCode(code: string | null): Schemas['IssuedCode'] {
  return { staff_id: 'staff-2', code, expires_at: '2027-01-12T05:40:00Z', is_mailed: true };
}
