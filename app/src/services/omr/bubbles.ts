import { getDarkness, type Projection } from './geometry';
import { BUBBLE_PITCH, BUBBLE_RADIUS, OPTION_COUNT, type QuestionRow } from './layout';
import { estimatePaper, getMeanAt, PAPER_ESTIMATE_MARGIN, samplePatch } from './patch';
import { getMean, getMedian, selectHighest } from './statistics';
import type { GrayImage } from './types';

/** Darkness values: 0 is the paper under the same light, and 1 is black. */
export interface BubbleMeasurement {
  /** The mean inside the outline. */
  fill: number;
  /** The mean of the darkest fifth of the inside, which a thin stroke raises. */
  stroke: number;
  /** The standard deviation of the inside's difference from the block's mean empty bubble. */
  unevenness: number;
  outline: number;
  /** The paper at the four diagonal corners; dark under a scribble. */
  surround: number;
  /** The darkest pair of opposite points outside the outline, which a narrow shadow crosses. */
  crossing: number;
  /** How much of the light a shadow's edge takes from one side of the bubble. */
  shade: number;
}

const SAMPLES_PER_PITCH = 12;
const STEP = BUBBLE_PITCH / SAMPLES_PER_PITCH;
const MAX_ALIGNMENT = 2;
const MARGIN = PAPER_ESTIMATE_MARGIN + 3;
const WIDTH = (OPTION_COUNT - 1) * SAMPLES_PER_PITCH + 2 * MARGIN + 1;

/** Returns the index offsets of the patch values at a distance in the range, in millimetres. */
function listOffsets(minimumRadius: number, maximumRadius: number): number[] {
  const offsets: number[] = [];
  const reach = Math.floor(maximumRadius / STEP);
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      const radius = Math.hypot(x, y) * STEP;
      if (radius >= minimumRadius && radius <= maximumRadius) offsets.push(y * WIDTH + x);
    }
  }
  return offsets;
}

const INSIDE = listOffsets(0, BUBBLE_RADIUS - 0.8);
const OUTLINE = listOffsets(BUBBLE_RADIUS - 0.2, BUBBLE_RADIUS + 0.25);
const CORNERS = [-WIDTH - 1, -WIDTH + 1, WIDTH - 1, WIDTH + 1].map((diagonal) =>
  [5, 6].map((distance) => diagonal * distance),
);
/** One offset of each opposite pair, midway between adjacent bubbles. */
const BOUNDARY = listOffsets(BUBBLE_PITCH / 2, BUBBLE_PITCH / 2 + 0.25).filter(
  (offset) => offset > 0,
);
const ALIGNMENTS = listOffsets(0, (MAX_ALIGNMENT + 0.3) * STEP);

function selectEmptierHalf(darkness: Float32Array, centers: number[]): number[] {
  const fills = new Map(centers.map((center) => [center, getMeanAt(darkness, center, INSIDE)]));
  return selectHighest(centers, centers.length / 2, (center) => -fills.get(center)!);
}

/** Returns the index offset at which the outlines at `emptyCenters` match best. */
function alignBubbles(darkness: Float32Array, emptyCenters: number[]): number {
  const matches = ALIGNMENTS.map((offset) =>
    getMean(emptyCenters.map((center) => getMeanAt(darkness, center + offset, OUTLINE))),
  );
  return ALIGNMENTS[matches.indexOf(Math.max(...matches))]!;
}

function measureUnevenness(darkness: Float32Array, center: number, emptyInside: number[]): number {
  const count = INSIDE.length;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < count; index++) {
    const difference = darkness[center + INSIDE[index]!]! - emptyInside[index]!;
    sum += difference;
    squareSum += difference * difference;
  }
  return Math.sqrt(Math.max(0, squareSum / count - (sum / count) ** 2));
}

function measureBubble(
  darkness: Float32Array,
  paper: Float32Array,
  center: number,
  emptyInside: number[],
): BubbleMeasurement {
  const cornerLuminances = CORNERS.map((offsets) => getMeanAt(paper, center, offsets));
  const inside = Float32Array.from(INSIDE, (offset) => darkness[center + offset]!).sort();
  return {
    fill: getMeanAt(darkness, center, INSIDE),
    stroke: getMean(Array.from(inside.subarray(Math.floor(inside.length * 0.8)))),
    unevenness: measureUnevenness(darkness, center, emptyInside),
    outline: getMeanAt(darkness, center, OUTLINE),
    surround: getMedian(CORNERS.map((offsets) => getMeanAt(darkness, center, offsets))),
    crossing: Math.max(
      ...BOUNDARY.map((offset) => Math.min(darkness[center + offset]!, darkness[center - offset]!)),
    ),
    shade: getDarkness(Math.min(...cornerLuminances), Math.max(...cornerLuminances)),
  };
}

/** Returns the measurements of one block's bubbles, by row and option. */
export function measureBlock(
  image: GrayImage,
  project: Projection,
  rows: QuestionRow[],
): BubbleMeasurement[][] {
  const firstBubbles = rows[0]!.bubbles;
  const origin = {
    x: Math.min(...firstBubbles.map(({ x }) => x)) - MARGIN * STEP,
    y: firstBubbles[0]!.y - MARGIN * STEP,
  };
  const height = (rows.length - 1) * SAMPLES_PER_PITCH + 2 * MARGIN + 1;
  const patch = samplePatch(image, project, origin, { width: WIDTH, height }, STEP);
  const paper = estimatePaper(patch);
  const darkness = patch.values;
  for (let index = 0, end = darkness.length; index < end; index++) {
    darkness[index] = 1 - (darkness[index]! + 1) / (paper[index]! + 1);
  }

  const centers = rows.map(({ bubbles }) =>
    bubbles.map(
      ({ x, y }) => Math.round((y - origin.y) / STEP) * WIDTH + Math.round((x - origin.x) / STEP),
    ),
  );
  const emptyCenters = selectEmptierHalf(darkness, centers.flat());
  const alignment = alignBubbles(darkness, emptyCenters);
  const emptyInside = INSIDE.map((offset) => getMeanAt(darkness, alignment + offset, emptyCenters));
  return centers.map((row) =>
    row.map((center) => measureBubble(darkness, paper, center + alignment, emptyInside)),
  );
}
