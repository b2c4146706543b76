import type { Schemas } from '../../src/services/api/types';
import { NOW } from '../fakes/clock';

/** An unread timetable change. */
export function buildNotification(
  overrides: Partial<Schemas['NotificationItem']> = {},
): Schemas['NotificationItem'] {
  return {
    id: 'notification-1',
    kind: 'timetable_changed',
    params: { from_date: '2027-01-17' },
    created_at: NOW,
    read_at: null,
    ...overrides,
  };
}
