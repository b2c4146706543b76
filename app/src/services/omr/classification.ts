// Turns bubble measurements into answers. A doubtful row is flagged, never silently decided.
import type { BubbleMeasurement } from './bubbles';
import { clamp, getMean, getMedian, getQuantile, selectHighest } from './statistics';
import type { FlagReason } from './types';

export interface RowDecision {
  answer: number | null;
  reason: FlagReason | null;
  optionIndexes: number[];
}

interface Mark {
  optionIndex: number;
  /** The darkness above an empty bubble's, where 1 is the printed ink. */
  fill: number;
  /** The darkness is concentrated, as in a tick, a cross or a partial fill. */
  isStroke: boolean;
  /** A shadow could account for the darkness. */
  mayBeShadow: boolean;
  isOnShadowEdge: boolean;
}

/** Fill levels, adapted to how dark this student's marks are. */
interface Thresholds {
  /** Below this, a bubble is empty or erased. */
  marked: number;
  /** From this, a mark cannot be the trace of an erased one. */
  clear: number;
}

// The darkest trace that is taken for an erasure, and the lightest fill that never is.
const ERASURE_FILL = 0.23;
const CERTAIN_FILL = 0.33;
const MIN_FILL = 0.06;
const STRICT_CERTAIN_FILL = 0.45;
const MAX_UNCERTAIN_SHARE = 0.15;
const MIN_STROKE_EXCESS = 0.16;
// The second darkest bubble's fill as a share of the darkest one's.
const CONTESTED_RATIO = 0.42;
const DOUBLE_RATIO = 0.55;
const EQUAL_RATIO = 0.72;

/** A paler photo is overexposed, and scaling it up would make faint marks look clear. */
const MIN_INK_DARKNESS = 0.6;
const MIN_EDGE_SHADE = 0.2;
const MAX_SURROUND = 0.15;
/** The share of the typical outline contrast under which glare may be hiding a mark. */
const MIN_OUTLINE_SHARE = 0.4;
const OUTLINE_NOISE = 0.02;

function selectEmptiest(row: BubbleMeasurement[]): BubbleMeasurement[] {
  return selectHighest(row, 2, ({ fill }) => -fill);
}

/** Returns the typical empty bubble: the median of the two lightest of each row. */
export function getEmptyBubble(rows: BubbleMeasurement[][]): BubbleMeasurement {
  const bubbles = rows.flatMap(selectEmptiest);
  const getTypical = (key: keyof BubbleMeasurement) =>
    getMedian(bubbles.map((bubble) => bubble[key]));
  return {
    fill: getTypical('fill'),
    stroke: getTypical('stroke'),
    outline: getTypical('outline'),
    surround: getTypical('surround'),
    crossing: getTypical('crossing'),
    shade: getTypical('shade'),
  };
}

/** Returns the row's marks, darkest first. */
function rankMarks(row: BubbleMeasurement[], empty: BubbleMeasurement, ink: number): Mark[] {
  // Noise varies with the light, so the row's own empty bubbles are the better baseline.
  const rowBaseline = getMean(selectEmptiest(row).map(({ fill }) => fill));
  const baseline = clamp(rowBaseline, empty.fill - 0.05, empty.fill + 0.03);
  const range = Math.max(ink, MIN_INK_DARKNESS) - baseline;
  const marks = row.map((bubble, optionIndex) => {
    const darkness = bubble.fill - baseline;
    const strokeExcess = bubble.stroke - bubble.fill - (empty.stroke - empty.fill);
    // Where a mark touches a shadow's edge, part of it is taken for the shadow.
    const fill = darkness / range / (1 - 0.3 * bubble.shade);
    return {
      optionIndex,
      fill,
      isOnShadowEdge: bubble.shade > MIN_EDGE_SHADE,
      isStroke: fill > MIN_FILL && strokeExcess / range > MIN_STROKE_EXCESS,
      mayBeShadow:
        darkness < 0.55 * bubble.shade ||
        bubble.crossing - empty.crossing > 0.5 * darkness ||
        bubble.surround - empty.surround > 0.4 * darkness,
    };
  });
  return selectHighest(marks, marks.length, ({ fill }) => fill);
}

function getThresholds(darkestFills: number[]): Thresholds {
  const fills = darkestFills.filter((fill) => fill > MIN_FILL);
  const typicalFill = getQuantile(fills, 0.6);
  // A few faint marks could all be erasures, so they must not lower the clear level.
  const hasEvidence = fills.length >= Math.max(4, darkestFills.length / 2);
  return {
    marked: clamp(0.5 * typicalFill, MIN_FILL, ERASURE_FILL),
    clear: hasEvidence ? clamp(0.65 * typicalFill, ERASURE_FILL, CERTAIN_FILL) : CERTAIN_FILL,
  };
}

function listOptions(marks: Mark[]): number[] {
  return marks.map((mark) => mark.optionIndex).sort();
}

function decideRow(marks: Mark[], { marked, clear }: Thresholds): RowDecision {
  const [first, ...others] = marks as [Mark, ...Mark[]];
  const markedFill = first.isOnShadowEdge ? 0.6 * marked : marked;
  if (first.fill < markedFill && !first.isStroke) {
    return { answer: null, reason: 'blank', optionIndexes: [] };
  }

  const doubleFill = Math.min(
    clamp(DOUBLE_RATIO * first.fill, ERASURE_FILL, CERTAIN_FILL),
    EQUAL_RATIO * first.fill,
  );
  const doubles = others.filter(({ fill }) => fill >= doubleFill);
  if (doubles.length > 0) {
    return { answer: null, reason: 'double', optionIndexes: listOptions([first, ...doubles]) };
  }

  const contestedFill = Math.min(ERASURE_FILL, CONTESTED_RATIO * first.fill);
  const contenders = others.filter(
    ({ fill, isStroke, isOnShadowEdge }) =>
      fill >= contestedFill || isStroke || (isOnShadowEdge && fill > MIN_FILL),
  );
  const isCertain = first.fill >= clear && !first.mayBeShadow && contenders.length === 0;
  return {
    answer: first.optionIndex,
    reason: isCertain ? null : 'uncertain',
    optionIndexes: listOptions([first, ...contenders]),
  };
}

/** Returns false when glare, an object, a scribble or misalignment affects the row. */
function isRowVisible(row: BubbleMeasurement[], empty: BubbleMeasurement): boolean {
  const minimumContrast = MIN_OUTLINE_SHARE * (empty.outline - empty.surround) - OUTLINE_NOISE;
  return row.every(
    ({ fill, outline, surround }) =>
      outline - surround >= minimumContrast &&
      surround - empty.surround <= Math.max(MAX_SURROUND, 0.3 * fill),
  );
}

/** `inkDarkness` is the darkness of solid print in this photo. */
export function classifyRows(rows: BubbleMeasurement[][], inkDarkness: number): RowDecision[] {
  const empty = getEmptyBubble(rows);
  const rankedRows = rows.map((row) => rankMarks(row, empty, inkDarkness));
  const thresholds = getThresholds(rankedRows.map((marks) => marks[0]!.fill));
  const decisions = rankedRows.map((marks, index): RowDecision => {
    const decision = decideRow(marks, thresholds);
    return isRowVisible(rows[index]!, empty) ? decision : { ...decision, reason: 'uncertain' };
  });

  // Many doubtful rows mean faint marks or a poor photo, where a trace may be an answer.
  const uncertainCount = decisions.filter(({ reason }) => reason === 'uncertain').length;
  if (uncertainCount <= MAX_UNCERTAIN_SHARE * rows.length) return decisions;
  return decisions.map((decision, index) => {
    const [first, second] = rankedRows[index] as [Mark, Mark];
    const isBeyondDoubt = first.fill >= STRICT_CERTAIN_FILL && second.fill < MIN_FILL;
    return { ...decision, reason: decision.reason ?? (isBeyondDoubt ? null : 'uncertain') };
  });
}
