import { findRamadan, generatePeriods, inferPattern, REGULAR_PATTERN } from './periods';

test('a break replaces the changeover after its period', () => {
  const pattern = { ...REGULAR_PATTERN, periodCount: 3, gapMinutes: 5, recessAfter: 2 };

  expect(generatePeriods(pattern)).toEqual([
    { start_time: '07:00', end_time: '07:45' },
    { start_time: '07:50', end_time: '08:35' },
    { start_time: '08:55', end_time: '09:40' },
  ]);
});

test('a day that would pass midnight generates nothing', () => {
  expect(generatePeriods({ ...REGULAR_PATTERN, firstBell: '19:00' })).toBeNull();
});

test('the pattern is inferred from the periods it generated', () => {
  const pattern = { ...REGULAR_PATTERN, gapMinutes: 5, prayerAfter: 6, prayerMinutes: 30 };

  expect(inferPattern(generatePeriods(pattern) ?? [])).toEqual(pattern);
});

test('the next Ramadan is found in the Umm al-Qura calendar', () => {
  expect(findRamadan('2027-01-11')).toEqual({ starts_on: '2027-02-08', ends_on: '2027-03-08' });
});
