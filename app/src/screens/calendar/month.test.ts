import { convertToHijri } from '../../utils';
import { getMonth, listWeeks } from './month';

const getGregorianDay = (date: string) => Number(date.slice(8));
const getHijriDay = (date: string) => convertToHijri(date)!.day;

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2027-02-01', '2027-02-01', '2027-02-28'],
  ['2028-02-15', '2028-02-01', '2028-02-29'],
])('the Gregorian month of %s is %s to %s', (date, start, end) => {
  expect(getMonth(date, getGregorianDay)).toEqual({ start, end });
});

test('Shaban 1448 ends on the day before 1 Ramadan', () => {
  expect(getMonth('2027-01-11', getHijriDay)).toEqual({ start: '2027-01-09', end: '2027-02-07' });
});

test('the weeks start on Sunday and cover the last day', () => {
  const weeks = listWeeks({ start: '2027-01-01', end: '2027-01-31' });

  expect([weeks[0]?.[0], weeks.at(-1)?.[0]]).toEqual(['2026-12-27', '2027-01-31']);
});
