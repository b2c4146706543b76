import type { Projection } from './geometry';
import { getQuestionBlocks, PAGE, REGISTRATION_MARKS } from './layout';
import { isBlockRegistered, listVerifiedMarks } from './registrationCheck';
import type { Point } from './types';

const BLOCKS = getQuestionBlocks({ questionCount: 100, isRightToLeft: false });
const FIRST_BLOCK_CORNER = { x: 60, y: 96.5 };
const FALSE_MARK = { x: 53, y: 90.5 };

const projectFlat: Projection = (x, y) => ({ x, y });
const projectToFalseMark: Projection = (x, y) =>
  Math.hypot(x - FIRST_BLOCK_CORNER.x, y - FIRST_BLOCK_CORNER.y) < 10
    ? { x: x - 7, y: y - 6 }
    : { x, y };

/** Draws `marks` at one pixel per millimetre, and checks each block under `project`. */
function checkBlocks(marks: readonly Point[], project: Projection) {
  const pixels = new Uint8Array(PAGE.width * PAGE.height).fill(240);
  for (const { x, y } of marks) {
    for (let row = Math.round(y) - 2; row <= y + 2; row++) {
      pixels.fill(20, row * PAGE.width + x - 2, row * PAGE.width + x + 3);
    }
  }
  const verifiedMarks = listVerifiedMarks({ ...PAGE, pixels }, project, projectFlat);
  return BLOCKS.map((rows) => isBlockRegistered(rows, verifiedMarks));
}

test('accepts every block of a correct registration', () => {
  expect(checkBlocks(REGISTRATION_MARKS, projectFlat)).not.toContain(false);
});

test('refuses a block whose corner is projected onto blank paper', () => {
  const marks = REGISTRATION_MARKS.filter(
    ({ x, y }) => x !== FIRST_BLOCK_CORNER.x || y !== FIRST_BLOCK_CORNER.y,
  );

  expect(checkBlocks(marks, projectFlat)[0]).toBe(false);
});

test('refuses a block whose corner is projected onto a filled bubble', () => {
  expect(checkBlocks([...REGISTRATION_MARKS, FALSE_MARK], projectToFalseMark)[0]).toBe(false);
});
