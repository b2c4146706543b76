import { createPrintContext } from '../print';
import { getQuestionBlocks } from './layout';
import { renderAnswerSheet } from './printing';

const clock = { timeZone: 'Asia/Riyadh', getNow: () => new Date('2027-01-11T08:00:00Z') };
const context = createPrintContext('ar', 'الأفق', clock);
const sheet = { examNumber: 7, seatNumber: 0, questionCount: 10, examTitle: 'الكسور' };

it('gives every question its own four bubbles, for each question count', () => {
  for (let questionCount = 1; questionCount <= 100; questionCount++) {
    const rows = getQuestionBlocks({ questionCount, isRightToLeft: true }).flat();
    const positions = rows.flatMap(({ bubbles }) => bubbles.map(({ x, y }) => `${x},${y}`));

    expect(new Set(positions).size).toBe(4 * questionCount);
  }
});

it.each([
  [true, [181.5, 174, 166.5, 159]],
  [false, [28.5, 36, 43.5, 51]],
])('orders the options in the reading direction (isRightToLeft: %s)', (isRightToLeft, expected) => {
  const [row] = getQuestionBlocks({ questionCount: 1, isRightToLeft }).flat();

  expect(row?.bubbles.map(({ x }) => x)).toEqual(expected);
});

it("keeps a student's name from becoming markup", () => {
  const { markup } = renderAnswerSheet(context, { ...sheet, studentName: '<img src=x>' });

  expect(markup).toContain('&#60;img src=x&#62;');
});

it('prints a line for the name on a spare sheet', () => {
  expect(renderAnswerSheet(context, sheet).markup).toContain('name-line');
});
