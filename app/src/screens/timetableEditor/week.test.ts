import { buildWeek } from '../../../test/factories/setup';
import { getGridAxes, listReassignmentClashes } from './week';

test('the grid keeps a row for lessons whose period was removed', () => {
  const week = buildWeek();

  const { rows } = getGridAxes({ ...week, periods: week.periods.slice(0, 1) }, week.lessons);

  expect(rows).toEqual([{ index: 1, startsAt: '07:00:00' }, { index: 2 }]);
});

test('a reassignment clashes only where the new teacher has another class', () => {
  const clashes = listReassignmentClashes(buildWeek(), 'saad', 'khalid');

  expect(clashes.map(({ period_index }) => period_index)).toEqual([1]);
});
