import { buildAssessment, buildGradebook, buildHomework } from '../../../test/factories/grades';
import { buildGrid, calculateClassPercent, calculateTotal, summarizeColumn } from './grid';

function listTotals(...columns: Parameters<typeof buildGradebook>) {
  const { rows, assessments } = buildGrid(buildGradebook(...columns));
  return rows.map((row) => calculateTotal(row, assessments));
}

test('a zero and an absence count towards the total, and a blank does not', () => {
  expect(listTotals(buildAssessment({ scores: { ahmed: 0, badr: 'absent' } }))).toEqual([
    { earned: 0, possible: 10 },
    { earned: 0, possible: 10 },
    { earned: 0, possible: 0 },
  ]);
});

test('homework counts towards the total only if it has a maximum', () => {
  const scores = { ahmed: true, badr: false };

  const totals = listTotals(
    buildHomework({ scores }),
    buildHomework({ id: 'scored', max_score: 2, scores }),
  );

  expect(totals.slice(0, 2)).toEqual([
    { earned: 2, possible: 2 },
    { earned: 0, possible: 2 },
  ]);
});

test("a column's average includes a zero and leaves out an absence", () => {
  const quiz = buildAssessment({ scores: { ahmed: 9, badr: 0, turki: 'absent' } });

  expect(summarizeColumn(buildGrid(buildGradebook(quiz)).rows, quiz).average).toBe(4.5);
});

test('the class average leaves out a student who has left', () => {
  const { rows, assessments } = buildGrid(
    buildGradebook(buildAssessment({ scores: { ahmed: 8, badr: 2 } })),
  );
  const currentRows = rows.map((row) =>
    row.id === 'badr' ? { ...row, left_on: '2027-01-10' } : row,
  );

  expect(calculateClassPercent(currentRows, assessments)).toBe(80);
});
