import { suggestTermDates, yearSchema } from './years';

const firstTerm = { id: '1', name: 'First', starts_on: '2026-08-23', ends_on: '2027-01-07' };
const secondTerm = { id: '2', name: 'Second', starts_on: '2027-01-17', ends_on: '2027-06-24' };

test('a year spans its terms', () => {
  const year = yearSchema.parse({ name: '1448', terms: [firstTerm, secondTerm] });

  expect([year.starts_on, year.ends_on]).toEqual(['2026-08-23', '2027-06-24']);
});

test('a term may not start before the previous one ends', () => {
  const terms = [firstTerm, { ...secondTerm, starts_on: '2027-01-07' }];

  const { error } = yearSchema.safeParse({ name: '1448', terms });

  expect(error?.issues.map(({ path }) => path)).toEqual([['terms', 1, 'starts_on']]);
});

test.each([
  ['2027-01-11', '2026-08-23'],
  ['2027-07-20', '2027-08-29'],
])('on %s the suggested year starts on %s', (today, expected) => {
  expect(suggestTermDates(today)[0].starts_on).toBe(expected);
});
