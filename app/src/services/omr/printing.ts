import { getDirection, type Language } from '../../i18n';
import { printColors } from '../../theme/printColors';
import { html, type Html, type PrintContext } from '../print';
import {
  BUBBLE_RADIUS,
  CODE_CELL_SIZE,
  CODE_STRIPS,
  getQuestionBlocks,
  HEADER,
  MARKER_CENTERS,
  MARKER_INNER_RADIUS,
  MARKER_OUTER_RADIUS,
  ORIENTATION_BAR,
  PAGE,
  REGISTRATION_MARK_SIZE,
  REGISTRATION_MARKS,
  type QuestionRow,
} from './layout';
import { encodeSheetCode } from './sheetCode';
import type { ExamIdentity, Point, SheetCode } from './types';

export interface AnswerSheet extends ExamIdentity {
  examTitle: string;
  className?: string;
  seatNumber: number;
  /** Omitted on a spare sheet, which gets a line to write the name on. */
  studentName?: string;
}

export const OPTION_LETTERS: Record<Language, readonly string[]> = {
  ar: ['أ', 'ب', 'ج', 'د'],
  en: ['A', 'B', 'C', 'D'],
};

/** The `marginMm` of a document that holds answer sheets. */
export const ANSWER_SHEET_MARGIN_MM = 10;

const WIDTH = PAGE.width - 2 * ANSWER_SHEET_MARGIN_MM;
// One millimetre short of the printable height, so that rounding never adds an empty page.
const HEIGHT = PAGE.height - 2 * ANSWER_SHEET_MARGIN_MM - 1;
// Joined cells would resemble square Kufic script.
const CODE_CELL_GAP = 0.6;
const LETTER_BASELINE_OFFSET = -5;
const NUMBER_BASELINE_OFFSET = 1.1;

/** The `styles` of a document that holds answer sheets. */
export const ANSWER_SHEET_STYLES = `
  .answer-sheet { position: relative; width: ${WIDTH}mm; height: ${HEIGHT}mm; overflow: hidden; }
  .answer-sheet svg { display: block; width: 100%; height: 100%; }
  .answer-sheet text { font-size: 3.2px; text-anchor: middle; fill: ${printColors.ink}; }
  .answer-sheet header {
    position: absolute; overflow: hidden; font-size: 10.5pt; line-height: 6mm;
    left: ${HEADER.left - ANSWER_SHEET_MARGIN_MM}mm; top: ${HEADER.top - ANSWER_SHEET_MARGIN_MM}mm;
    width: ${HEADER.width}mm; height: ${HEADER.height}mm;
  }
  .answer-sheet header div { display: flex; justify-content: space-between; gap: 2mm; }
  .answer-sheet bdi { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .answer-sheet .student { flex: 1; justify-content: flex-start; min-width: 60%; }
  .answer-sheet .student span { flex: none; }
  .answer-sheet .name-line { width: 100mm; border-bottom: 0.2mm dotted ${printColors.ink}; }
  .answer-sheet .primary { font-weight: 700; }
  .answer-sheet p { margin: 0; font-size: 8pt; line-height: 4.5mm; white-space: nowrap; }
`;

function renderRectangle({ x, y }: Point, width: number, height = width): Html {
  const [left, top] = [x - width / 2, y - height / 2];
  return html`<rect x="${left}" y="${top}" width="${width}" height="${height}" />`;
}

function renderCircles(centers: readonly Point[], radius: number, strokeWidth: number): Html {
  const circles = centers.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${radius}" />`);
  return html`<g fill="none" stroke="black" stroke-width="${strokeWidth}">${circles}</g>`;
}

function renderReaderFeatures(code: SheetCode): Html {
  const bits = encodeSheetCode(code);
  const blackCells = CODE_STRIPS.flatMap((cells) => cells.filter((_, index) => bits[index]));
  const ringWidth = MARKER_OUTER_RADIUS - MARKER_INNER_RADIUS;
  return html`${[
    renderCircles(MARKER_CENTERS, MARKER_INNER_RADIUS + ringWidth / 2, ringWidth),
    renderRectangle(ORIENTATION_BAR.center, ORIENTATION_BAR.width, ORIENTATION_BAR.height),
    REGISTRATION_MARKS.map((center) => renderRectangle(center, REGISTRATION_MARK_SIZE)),
    blackCells.map(({ center }) => renderRectangle(center, CODE_CELL_SIZE - CODE_CELL_GAP)),
  ]}`;
}

function renderBlock(rows: QuestionRow[], letters: readonly string[]): Html {
  const letterLabels = rows[0]?.bubbles.map(
    ({ x, y }, index) =>
      html`<text x="${x}" y="${y + LETTER_BASELINE_OFFSET}">${letters[index]}</text>`,
  );
  const numberLabels = rows.map(
    ({ index, numberCenter: { x, y } }) =>
      html`<text x="${x}" y="${y + NUMBER_BASELINE_OFFSET}">${index + 1}</text>`,
  );
  const centers = rows.flatMap((row) => row.bubbles);
  return html`${letterLabels}${numberLabels}${renderCircles(centers, BUBBLE_RADIUS, 0.4)}`;
}

function renderHeader({ t, schoolName }: PrintContext, sheet: AnswerSheet): Html {
  const name = sheet.studentName
    ? html`<bdi class="primary">${sheet.studentName}</bdi>`
    : html`<span class="name-line"></span>`;
  return html`
    <header>
      <div><bdi class="primary">${sheet.examTitle}</bdi><bdi>${schoolName}</bdi></div>
      <div>
        <div class="student"><span>${t('answerSheet.name')}:</span>${name}</div>
        <bdi>${sheet.className}</bdi>
      </div>
      <p class="muted">${t('answerSheet.instructions')}</p>
    </header>
  `;
}

/** Renders one page in the context's language. Throws RangeError for a number out of range. */
export function renderAnswerSheet(context: PrintContext, sheet: AnswerSheet): Html {
  const code = { ...sheet, isRightToLeft: getDirection(context.language) === 'rtl' };
  const features = renderReaderFeatures(code);
  const letters = OPTION_LETTERS[context.language];
  const blocks = getQuestionBlocks(code).map((rows) => renderBlock(rows, letters));
  const viewBox = [ANSWER_SHEET_MARGIN_MM, ANSWER_SHEET_MARGIN_MM, WIDTH, HEIGHT].join(' ');
  return html`
    <section class="answer-sheet new-page unbroken">
      <svg viewBox="${viewBox}">${features}${blocks}</svg>
      ${renderHeader(context, sheet)}
    </section>
  `;
}
