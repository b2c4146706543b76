import { addDays } from './dates';
import { convertToHijri } from './hijri';

const icuFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

function convertWithIcu(isoDate: string) {
  const [month, day, year] = icuFormat.format(new Date(isoDate)).split(/\D+/).map(Number);
  return { year, month, day };
}

test('2027-02-08 is 1 Ramadan 1448', () => {
  expect(convertToHijri('2027-02-08')).toEqual({ year: 1448, month: 9, day: 1 });
});

test('every month from 1999 to 2077 agrees with ICU', () => {
  const dates = Array.from({ length: 1024 }, (_, index) => addDays('1999-04-17', index * 28));

  expect(dates.map(convertToHijri)).toEqual(dates.map(convertWithIcu));
});

test.each(['1999-04-16', '2090-01-01'])('%s is outside the table', (isoDate) => {
  expect(convertToHijri(isoDate)).toBeNull();
});
