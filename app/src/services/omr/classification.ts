// Turns bubble measurements into answers. A doubtful row is flagged, never silently decided.
import type { BubbleMeasurement } from './bubbles';
import { clamp, getMean, getMedian, getQuantile, selectHighest } from './statistics';
import type { FlagReason } from './types';

export interface RowDecision {
  answer: number | null;
  reason: FlagReason | null;
}

/** A bubble's darkness above an empty one's, where 1 is the printed ink. */
interface Mark {
  optionIndex: number;
  fill: number;
  stroke: number;
}

/** Fill levels, adapted to how dark this student's marks are. */
interface Thresholds {
  /** Below this, a bubble is empty or erased. */
  marked: number;
  /** From this, a mark cannot be the trace of an erased one. */
  clear: number;
}

const MIN_FILL = 0.07;
/** A second bubble this dark is too dark for an erasure, whatever the first one's fill. */
const SUSPECT_FILL = 0.3;
const SUSPECT_RATIO = 0.5;
const DOUBLE_FILL = 0.45;
const DOUBLE_RATIO = 0.7;
/** The excess of `stroke` over `fill` that indicates a tick, a cross or a partial fill. */
const SUSPECT_STROKE = 0.22;
const MAX_SURROUND = 0.15;
/** The share of the typical outline contrast under which glare may be hiding a mark. */
const MIN_OUTLINE_SHARE = 0.4;

/** Returns how much darker a bubble's outline is than the paper around it. */
function getOutlineContrast({ outline, surround }: BubbleMeasurement): number {
  return outline - surround;
}

/** Returns the typical empty bubble: the median of the two lightest of each row. */
export function getEmptyBubble(rows: BubbleMeasurement[][]): BubbleMeasurement {
  const bubbles = rows.flatMap((row) => selectHighest(row, 2, ({ fill }) => -fill));
  return {
    fill: getMedian(bubbles.map(({ fill }) => fill)),
    stroke: getMedian(bubbles.map(({ stroke }) => stroke)),
    outline: getMedian(bubbles.map(({ outline }) => outline)),
    surround: getMedian(bubbles.map(({ surround }) => surround)),
  };
}

/** Returns the row's marks, darkest first. */
function rankMarks(row: BubbleMeasurement[], empty: BubbleMeasurement, ink: number): Mark[] {
  // Shadow changes blur and noise, so the row's own lightest bubbles are the better baseline.
  const lightestFill = getMean(selectHighest(row, 2, ({ fill }) => -fill).map(({ fill }) => fill));
  const baseline = clamp(lightestFill, empty.fill - 0.05, empty.fill + 0.05);
  const marks = row.map(({ fill, stroke }, optionIndex) => ({
    optionIndex,
    fill: (fill - baseline) / (ink - baseline),
    stroke: (stroke - baseline - (empty.stroke - empty.fill)) / (ink - baseline),
  }));
  return selectHighest(marks, marks.length, ({ fill }) => fill);
}

function getThresholds(darkestFills: number[]): Thresholds {
  const fills = darkestFills.filter((fill) => fill > MIN_FILL);
  // A few faint marks alone could all be erasures, so they must not lower the clear level.
  const hasEvidence = fills.length >= Math.max(4, darkestFills.length / 2);
  const typicalFill = getQuantile(fills, 0.6);
  return {
    marked: clamp(0.45 * typicalFill, MIN_FILL, 0.22),
    clear: hasEvidence ? clamp(0.65 * typicalFill, 0.2, 0.36) : 0.36,
  };
}

function decideRow([first, ...others]: Mark[], { marked, clear }: Thresholds): RowDecision {
  const isStroke = ({ fill, stroke }: Mark) => stroke - fill > SUSPECT_STROKE;
  const { fill, optionIndex } = first!;
  const secondFill = others[0]!.fill;
  if (fill < marked && !isStroke(first!)) return { answer: null, reason: 'blank' };
  if (secondFill >= clamp(DOUBLE_RATIO * fill, marked, DOUBLE_FILL)) {
    return { answer: null, reason: 'double' };
  }
  const isContested =
    secondFill >= Math.min(SUSPECT_FILL, SUSPECT_RATIO * fill) || others.some(isStroke);
  return { answer: optionIndex, reason: fill < clear || isContested ? 'uncertain' : null };
}

/** Returns false when glare, a narrow shadow, an object or misalignment affects the row. */
function isRowVisible(row: BubbleMeasurement[], empty: BubbleMeasurement): boolean {
  return row.every(
    (bubble) =>
      getOutlineContrast(bubble) >= MIN_OUTLINE_SHARE * getOutlineContrast(empty) &&
      bubble.surround - empty.surround <= Math.max(MAX_SURROUND, 0.3 * bubble.fill),
  );
}

/** `inkDarkness` is the darkness of solid print in this photo. */
export function classifyRows(rows: BubbleMeasurement[][], inkDarkness: number): RowDecision[] {
  const empty = getEmptyBubble(rows);
  const rankedRows = rows.map((row) => rankMarks(row, empty, inkDarkness));
  const thresholds = getThresholds(rankedRows.map((marks) => marks[0]!.fill));
  return rankedRows.map((marks, index) => {
    const decision = decideRow(marks, thresholds);
    return isRowVisible(rows[index]!, empty) ? decision : { ...decision, reason: 'uncertain' };
  });
}
