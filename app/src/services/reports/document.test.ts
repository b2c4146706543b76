import { splitColumns } from './document';

test('a table that fits the page is one part', () => {
  expect(splitColumns(4)).toEqual([[0, 1, 2, 3]]);
});

test('a wide table splits evenly, and each part repeats the first column', () => {
  expect(splitColumns(15)).toEqual([
    [0, 1, 2, 3, 4, 5, 6, 7],
    [0, 8, 9, 10, 11, 12, 13, 14],
  ]);
});
