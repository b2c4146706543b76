import { sampleImage, type Projection } from './geometry';
import type { GrayImage, Point, Size } from './types';

/** A rectified part of the page: one value per grid point, row by row. */
export interface Patch extends Size {
  values: Float32Array;
}

/** Samples a grid of page points, `step` millimetres apart, that starts at `origin`. */
export function samplePatch(
  image: GrayImage,
  project: Projection,
  origin: Point,
  { width, height }: Size,
  step: number,
): Patch {
  const values = new Float32Array(width * height);
  // The projection is linear over a few millimetres, and evaluating it is the main cost.
  const segmentLength = 16;
  for (let row = 0; row < height; row++) {
    const y = origin.y + row * step;
    let start = project(origin.x, y);
    for (let column = 0; column < width; column += segmentLength) {
      const count = Math.min(segmentLength, width - column);
      const end = project(origin.x + (column + count) * step, y);
      const { x: startX, y: startY } = start;
      const stepX = (end.x - startX) / count;
      const stepY = (end.y - startY) / count;
      const firstIndex = row * width + column;
      for (let index = 0; index < count; index++) {
        values[firstIndex + index] = sampleImage(
          image,
          startX + index * stepX,
          startY + index * stepY,
        );
      }
      start = end;
    }
  }
  return { width, height, values };
}

/** Returns the mean of the values at `offsets` from `index`. */
export function getMeanAt(values: Float32Array, index: number, offsets: readonly number[]): number {
  const count = offsets.length;
  let sum = 0;
  for (let position = 0; position < count; position++) sum += values[index + offsets[position]!]!;
  return sum / count;
}

/** Values nearer than this to a patch's edge have no valid paper estimate. */
export const PAPER_ESTIMATE_MARGIN = 12;

/** Returns the morphological closing of `values` by the line that `shifts` span in turn. */
function closeAlongLine(values: Float32Array, shifts: number[]): Float32Array {
  const closed = values.slice();
  const length = closed.length;
  for (const shift of shifts) {
    for (let index = 0, end = length - shift; index < end; index++) {
      const other = closed[index + shift]!;
      if (other > closed[index]!) closed[index] = other;
    }
  }
  for (const shift of shifts) {
    for (let index = length - 1; index >= shift; index--) {
      const other = closed[index - shift]!;
      if (other < closed[index]!) closed[index] = other;
    }
  }
  return closed;
}

/** Steps of about two values in eight directions; six of them are longer than a bubble. */
const LINE_STEPS: Point[] = [
  { x: 2, y: 0 },
  { x: 2, y: 1 },
  { x: 2, y: 2 },
  { x: 1, y: 2 },
  { x: 0, y: 2 },
  { x: -1, y: 2 },
  { x: -2, y: 2 },
  { x: -2, y: 1 },
];

/**
 * Returns the luminance that the patch would have without marks: the brightest of its closings
 * along lines. Unlike a blur, this keeps a shadow's edge sharp, and the line along the edge still
 * removes a mark that touches the shadow.
 */
export function estimatePaper({ width, values }: Patch): Float32Array {
  const paper = new Float32Array(values.length);
  for (const { x, y } of LINE_STEPS) {
    const shift = y * width + x;
    const closed = closeAlongLine(values, [shift, 2 * shift, 3 * shift]);
    for (let index = 0, end = paper.length; index < end; index++) {
      if (closed[index]! > paper[index]!) paper[index] = closed[index]!;
    }
  }
  return paper;
}
