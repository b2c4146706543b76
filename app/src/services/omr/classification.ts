// Turns bubble measurements into answers. A doubtful row is flagged, never silently decided.
import type { BubbleMeasurement } from './bubbles';
import { isEvenTrace } from './erasures';
import { clamp, getMean, getQuantile, selectHighest } from './statistics';
import type { FlagReason } from './types';
import { getEmptyBubble, isBlockAligned, isRowVisible, selectEmptiest } from './visibility';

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
  /** The darkness is demonstrably even, as in an erasure. */
  isEven: boolean;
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
/** A lighter trace is within the noise of an empty bubble. */
const MIN_TRACE_FILL = 0.035;
const STRICT_CERTAIN_FILL = 0.45;
const MAX_UNCERTAIN_SHARE = 0.15;
/** With more uncertain rows the student may tick, so even a smooth trace is not trusted. */
const MAX_TIDY_UNCERTAIN_SHARE = 0.05;
const MIN_STROKE_EXCESS = 0.16;
// The second darkest bubble's fill as a share of the darkest one's.
const TRACE_RATIO = 0.11;
const CONTESTED_RATIO = 0.42;
const DOUBLE_RATIO = 0.55;
const EQUAL_RATIO = 0.72;

/** A paler photo is overexposed, and scaling it up would make faint marks look clear. */
const MIN_INK_DARKNESS = 0.6;
const MIN_EDGE_SHADE = 0.2;

/** Returns the row's marks, darkest first. */
function rankMarks(row: BubbleMeasurement[], empty: BubbleMeasurement, ink: number): Mark[] {
  // Noise varies with the light, so the row's own empty bubbles are the better baseline.
  const rowBaseline = getMean(selectEmptiest(row).map(({ fill }) => fill));
  const baseline = clamp(rowBaseline, empty.fill - 0.05, empty.fill + 0.03);
  const range = Math.max(ink, MIN_INK_DARKNESS) - baseline;
  // An edge that is deep enough to imitate a mark can also hide one in another bubble.
  const rowShade = Math.max(...row.map(({ shade }) => shade));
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
      isEven: isEvenTrace(bubble, empty, ink),
      mayBeShadow:
        darkness < 0.55 * rowShade ||
        bubble.crossing - empty.crossing > 0.33 * darkness ||
        bubble.surround - empty.surround > 0.22 * darkness,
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

/** Flags an unflagged answer beside a trace that may be a tick made with the same pen. */
function flagTraces(decision: RowDecision, marks: Mark[], isUntidy: boolean): RowDecision {
  const [first, ...others] = marks as [Mark, ...Mark[]];
  const traceFill = Math.max(MIN_TRACE_FILL, TRACE_RATIO * first.fill);
  const traces = others.filter(({ fill, isEven }) => fill >= traceFill && (isUntidy || !isEven));
  if (decision.reason !== null || traces.length === 0) return decision;
  return { ...decision, reason: 'uncertain', optionIndexes: listOptions([first, ...traces]) };
}

function getUncertainShare(decisions: RowDecision[]): number {
  return decisions.filter(({ reason }) => reason === 'uncertain').length / decisions.length;
}

/** A row outside `registeredBlocks` is flagged. `inkDarkness` is the darkness of solid print in this photo. */
export function classifyRows(
  blocks: BubbleMeasurement[][][],
  registeredBlocks: BubbleMeasurement[][][],
  inkDarkness: number,
): RowDecision[] {
  const rows = blocks.flat();
  const empty = getEmptyBubble(rows);
  const alignedRows = new Set(
    registeredBlocks.filter((block) => isBlockAligned(block, empty)).flat(),
  );
  const rankedRows = rows.map((row) => rankMarks(row, empty, inkDarkness));
  const thresholds = getThresholds(rankedRows.map((marks) => marks[0]!.fill));
  const decisions = rankedRows.map((marks, index): RowDecision => {
    const decision = decideRow(marks, thresholds);
    const row = rows[index]!;
    return alignedRows.has(row) && isRowVisible(row, empty)
      ? decision
      : { ...decision, reason: 'uncertain' };
  });

  const flagAllTraces = (isUntidy: boolean) =>
    decisions.map((decision, index) => flagTraces(decision, rankedRows[index]!, isUntidy));
  const tidyDecisions = flagAllTraces(false);
  const checkedDecisions =
    getUncertainShare(tidyDecisions) > MAX_TIDY_UNCERTAIN_SHARE
      ? flagAllTraces(true)
      : tidyDecisions;

  // Many doubtful rows mean faint marks or a poor photo, where a trace may be an answer.
  if (getUncertainShare(decisions) <= MAX_UNCERTAIN_SHARE) return checkedDecisions;
  return checkedDecisions.map((decision, index) => {
    const [first, second] = rankedRows[index] as [Mark, Mark];
    const isBeyondDoubt = first.fill >= STRICT_CERTAIN_FILL && second.fill < MIN_FILL;
    return { ...decision, reason: decision.reason ?? (isBeyondDoubt ? null : 'uncertain') };
  });
}
