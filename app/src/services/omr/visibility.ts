// Checks that the printed bubbles are visible where the layout expects them.
import type { BubbleMeasurement } from './bubbles';
import { getMean, getMedian, selectHighest } from './statistics';

const MAX_SURROUND = 0.15;
/** The share of the typical outline contrast under which glare may be hiding a mark. */
const MIN_OUTLINE_SHARE = 0.4;
/** The same for an outline against its inside, under which the row may be misplaced. */
const MIN_RING_SHARE = 0.25;
const MIN_LINE_SHARE = 0.55;
const OUTLINE_NOISE = 0.02;
const RING_NOISE = 0.04;

export function selectEmptiest(row: BubbleMeasurement[]): BubbleMeasurement[] {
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
    unevenness: getTypical('unevenness'),
    outline: getTypical('outline'),
    surround: getTypical('surround'),
    crossing: getTypical('crossing'),
    shade: getTypical('shade'),
  };
}

/** Returns false when glare, an object, a scribble or misalignment affects the row. */
export function isRowVisible(row: BubbleMeasurement[], empty: BubbleMeasurement): boolean {
  const ringContrast = getMean(selectEmptiest(row).map(({ fill, outline }) => outline - fill));
  const typicalContrast = empty.outline - empty.fill;
  const tolerance = Math.max((1 - MIN_RING_SHARE) * typicalContrast, RING_NOISE);
  if (ringContrast < typicalContrast - tolerance) return false;

  const minimumContrast = MIN_OUTLINE_SHARE * (empty.outline - empty.surround) - OUTLINE_NOISE;
  return row.every(
    ({ fill, outline, surround }) =>
      outline - surround >= minimumContrast &&
      surround - empty.surround <= Math.max(MAX_SURROUND, 0.3 * fill),
  );
}

/** Returns false when a row or column has no outlines, as in a block misplaced by one pitch. */
export function isBlockAligned(block: BubbleMeasurement[][], empty: BubbleMeasurement): boolean {
  const columns = block[0]!.map((_, optionIndex) => block.map((row) => row[optionIndex]!));
  return [...block, ...columns].every(
    (line) => getMean(line.map(({ outline }) => outline)) >= MIN_LINE_SHARE * empty.outline,
  );
}
