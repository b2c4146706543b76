// The answer sheet's geometry, in millimetres from the top-left corner of an A4 page.
// Printing and reading both use it, so a change makes sheets already printed unreadable.
import type { Point, SheetCode, Size } from './types';

export const MAX_QUESTION_COUNT = 100;
export const OPTION_COUNT = 4;

export const PAGE: Size = { width: 210, height: 297 };

/** Rings, clockwise from the top-left corner. */
export const MARKER_CENTERS: readonly Point[] = [
  { x: 18, y: 18 },
  { x: 192, y: 18 },
  { x: 192, y: 279 },
  { x: 18, y: 279 },
];
export const MARKER_OUTER_RADIUS = 6.5;
export const MARKER_INNER_RADIUS = 2.75;

/** A bar beside the top-left marker only: no rotation or reflection maps it onto itself. */
export const ORIENTATION_BAR = { center: { x: 15, y: 42 }, width: 6, height: 11 };

export const HEADER = { left: 22, top: 34.5, width: 166, height: 16.5 };

export const BUBBLE_RADIUS = 2.6;
/** The distance between adjacent bubbles, in both directions. */
export const BUBBLE_PITCH = 7.5;

const COLUMN_COUNT = 4;
const BLOCK_ROW_COUNT = 5;
const GRID = { left: 15, top: 54, cellWidth: 45, cellHeight: 42.5 };
const FIRST_BUBBLE_OFFSET: Point = { x: 13.5, y: 6.75 };

/** Small squares around every block of questions, from which the reader measures paper curl. */
export const REGISTRATION_MARKS: readonly Point[] = [
  30.5,
  ...[0, 1, 2, 3, 4, 5].map((row) => GRID.top + row * GRID.cellHeight),
].flatMap((y) => [0, 1, 2, 3, 4].map((column) => ({ x: GRID.left + column * GRID.cellWidth, y })));
export const REGISTRATION_MARK_SIZE = 3.5;

export const CODE_CELL_SIZE = 5;
const CODE_COLUMN_COUNT = 28;
const CODE_LEFT = 35;

export interface CodeCell {
  center: Point;
  /** The nearest point that is never printed on. */
  paper: Point;
}

/** The code is printed twice, so that glare or a stain on one copy does not reject the sheet. */
export const CODE_STRIPS: readonly CodeCell[][] = [18, 279].map((stripY) =>
  [-1, 1].flatMap((side) =>
    Array.from({ length: CODE_COLUMN_COUNT }, (_, column) => {
      const x = CODE_LEFT + (column + 0.5) * CODE_CELL_SIZE;
      return {
        center: { x, y: stripY + side * 0.5 * CODE_CELL_SIZE },
        paper: { x, y: stripY + side * 1.6 * CODE_CELL_SIZE },
      };
    }),
  ),
);

export interface QuestionRow {
  index: number;
  numberCenter: Point;
  /** Bubble centres in option order. */
  bubbles: Point[];
}

/** Returns the questions in blocks of up to five rows, spread evenly over the columns. */
export function getQuestionBlocks({
  questionCount,
  isRightToLeft,
}: Pick<SheetCode, 'questionCount' | 'isRightToLeft'>): QuestionRow[][] {
  const blockCount = Math.ceil(questionCount / BLOCK_ROW_COUNT);
  const blocksPerColumn = Math.ceil(blockCount / COLUMN_COUNT);

  const createRow = (blockIndex: number, rowIndex: number): QuestionRow => {
    const left = GRID.left + Math.floor(blockIndex / blocksPerColumn) * GRID.cellWidth;
    const top = GRID.top + (blockIndex % blocksPerColumn) * GRID.cellHeight;
    const getCenter = (optionIndex: number): Point => {
      const x = left + FIRST_BUBBLE_OFFSET.x + optionIndex * BUBBLE_PITCH;
      const y = top + FIRST_BUBBLE_OFFSET.y + rowIndex * BUBBLE_PITCH;
      return { x: isRightToLeft ? PAGE.width - x : x, y };
    };
    return {
      index: blockIndex * BLOCK_ROW_COUNT + rowIndex,
      numberCenter: getCenter(-1),
      bubbles: Array.from({ length: OPTION_COUNT }, (_, optionIndex) => getCenter(optionIndex)),
    };
  };

  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const rowCount = Math.min(BLOCK_ROW_COUNT, questionCount - blockIndex * BLOCK_ROW_COUNT);
    return Array.from({ length: rowCount }, (_, rowIndex) => createRow(blockIndex, rowIndex));
  });
}
