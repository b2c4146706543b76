import type { Schemas } from '../../src/services/api/types';
import { NOW } from '../fakes/clock';

/** A teacher, unless `overrides` says otherwise. */
export function buildProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    id: 'staff-1',
    full_name: 'Khalid Otaibi',
    email: 'khalid@school.test',
    role: 'teacher',
    language: 'en',
    permissions: ['teach'],
    assignment_kinds: ['teach'],
    school: {
      id: 'school-1',
      name: 'Horizon School',
      timezone: 'Asia/Riyadh',
      weekdays: [0, 1, 2, 3, 4],
    },
    unread_notification_count: 0,
    server_time: NOW,
    ...overrides,
  };
}
