import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { createFormatter } from '../../utils';
import { describeEvent } from './describeEvent';

const NO_DETAILS = {
  old_value: null,
  new_value: null,
  role: null,
  kind: null,
  school_class: null,
  subject: null,
  reason: null,
  date: null,
  period_index: null,
  assessment_title: null,
};
const format = createFormatter('en', { timeZone: 'Asia/Riyadh', getNow: () => new Date(0) });

beforeAll(() => i18n.changeLanguage('en'));

test.each<[Schemas['AuditAction'], Partial<Schemas['AuditDetails']>, string]>([
  ['role_changed', { old_value: 'teacher', new_value: 'deputy' }, 'From Teacher to Deputy'],
  [
    'score_changed',
    { assessment_title: 'Quiz', old_value: 0, new_value: null },
    'Quiz, From 0 to blank',
  ],
  [
    'attendance_corrected',
    { old_value: 'absent', new_value: 'late', period_index: 3, date: '2027-01-10' },
    'From Absent to Late, Period 3, 10 Jan',
  ],
  ['password_reset', {}, ''],
])('describes %s', (action, details, expected) => {
  const event = { id: 1, action, created_at: '', actor_name: null, target_name: '' };

  expect(describeEvent({ ...event, details: { ...NO_DETAILS, ...details } }, format)).toBe(
    expected,
  );
});
