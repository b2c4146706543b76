import type { AcademicYear } from '../../hooks/calendar';
import { createPresets } from './dateRanges';

function buildYear(starts_on: string, ends_on: string): AcademicYear {
  const period = { id: 'year-1', name: '1448', starts_on, ends_on, is_current: true };
  return { ...period, terms: [period] };
}

test.each([
  ['ends today in a running term', '2027-01-11', { from: '2026-08-23', to: '2027-01-11' }],
  ['is the last term during a break', '2027-07-15', { from: '2026-08-23', to: '2027-06-24' }],
  ['is missing before the first term', '2026-08-01', undefined],
])('the term preset %s', (_name, today, expected) => {
  expect(createPresets([buildYear('2026-08-23', '2027-06-24')], today).term).toEqual(expected);
});

test('a preset never exceeds 366 days', () => {
  const { year } = createPresets([buildYear('2025-08-23', '2027-06-24')], '2027-01-11');

  expect(year?.from).toBe('2026-01-11');
});
