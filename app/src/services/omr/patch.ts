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

/** Applying these shifts in turn covers a run of 14 values. */
const WINDOW_SHIFTS = [1, 2, 4, 6];
/** Values nearer than this to a patch's edge have no valid paper estimate. */
export const PAPER_ESTIMATE_MARGIN = 13;

/**
 * Returns the luminance that the patch would have without marks: its morphological closing by a
 * square of 14 values. Unlike a blur, a closing keeps the edge of a shadow sharp.
 */
export function estimatePaper({ width, values }: Patch): Float32Array {
  const paper = values.slice();
  const length = paper.length;
  const shifts = [...WINDOW_SHIFTS, ...WINDOW_SHIFTS.map((shift) => shift * width)];
  for (const shift of shifts) {
    for (let index = 0, end = length - shift; index < end; index++) {
      const other = paper[index + shift]!;
      if (other > paper[index]!) paper[index] = other;
    }
  }
  for (const shift of shifts) {
    for (let index = length - 1; index >= shift; index--) {
      const other = paper[index - shift]!;
      if (other < paper[index]!) paper[index] = other;
    }
  }
  return paper;
}
