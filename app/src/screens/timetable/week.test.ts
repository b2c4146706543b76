import { buildTimetable } from '../../../test/factories/timetable';
import { getActiveWeekStart, listPeriodRows } from './week';

test.each([
  ['Thursday', '2027-01-14', '2027-01-10'],
  ['Friday', '2027-01-15', '2027-01-17'],
])('on %s (%s) the timetable opens on the week of %s', (_, today, expected) => {
  expect(getActiveWeekStart(today, [0, 1, 2, 3, 4])).toBe(expected);
});

test('only a long gap between periods is a recess', () => {
  const rows = listPeriodRows(buildTimetable([]).days, '2027-01-11');

  expect(rows.map((row) => row.recessStartsAt)).toEqual([
    undefined,
    undefined,
    '2027-01-11T09:15:00+03:00',
    undefined,
  ]);
});
