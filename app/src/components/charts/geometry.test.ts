import { calculateTicks, splitIntoRuns } from './geometry';

test('ticks are round values that enclose the data', () => {
  expect(calculateTicks([91.2, 96.4])).toEqual([90, 95, 100]);
});

test('constant data still gets a range', () => {
  expect(calculateTicks([100, 100])).toEqual([0, 50, 100]);
});

test('a missing value breaks the line', () => {
  const [first, second] = [
    { x: 0, y: 1 },
    { x: 2, y: 3 },
  ];

  expect(splitIntoRuns([first, null, second])).toEqual([[first], [second]]);
});
