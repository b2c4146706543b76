// Corrects a flat pose for paper curl and lens distortion, from the registration marks.
import { getDarkness, getDistance, listCirclePoints, type Projection } from './geometry';
import { MARKER_CENTERS, REGISTRATION_MARKS } from './layout';
import { getMeanAt, samplePatch } from './patch';
import { clamp, getMean, selectHighest } from './statistics';
import type { GrayImage, Point } from './types';

/** A page point, and how far from it the flat pose shows it, in millimetres. */
interface Anchor {
  center: Point;
  shift: Point;
}

const MIN_FOUND_SHARE = 0.7;
const MIN_MARK_DARKNESS = 0.15;
const SEARCH_RADIUS = 5;
const SURROUND_RADIUS = 4;
const PATCH_RADIUS = SEARCH_RADIUS + SURROUND_RADIUS;
const PATCH_WIDTH = 2 * PATCH_RADIUS + 1;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((y) => [-1, 0, 1].map((x) => y * PATCH_WIDTH + x));
const SURROUND_OFFSETS = listCirclePoints(8, SURROUND_RADIUS).map(
  ({ x, y }) => Math.round(y) * PATCH_WIDTH + Math.round(x),
);

/** The corners are exact, so the search starts beside them and each find guides the next. */
const SEARCH_ORDER = selectHighest(
  REGISTRATION_MARKS,
  REGISTRATION_MARKS.length,
  (mark) => -Math.min(...MARKER_CENTERS.map((corner) => getDistance(corner, mark))),
);

/** Returns the shift at `point` by moving least squares: a plane fitted to the nearest anchors. */
function estimateShift(anchors: Anchor[], point: Point): Point {
  const weights = anchors.map(({ center }) => (getDistance(center, point) + 1) ** -4);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  let [meanX, meanY, meanShiftX, meanShiftY] = [0, 0, 0, 0];
  anchors.forEach(({ center, shift }, index) => {
    const weight = weights[index]! / totalWeight;
    meanX += weight * center.x;
    meanY += weight * center.y;
    meanShiftX += weight * shift.x;
    meanShiftY += weight * shift.y;
  });

  // Starting above zero damps the slope in a direction that the near anchors do not span.
  let [varianceX, varianceY, covariance] = [20, 20, 0];
  anchors.forEach(({ center }, index) => {
    const weight = weights[index]! / totalWeight;
    varianceX += weight * (center.x - meanX) ** 2;
    varianceY += weight * (center.y - meanY) ** 2;
    covariance += weight * (center.x - meanX) * (center.y - meanY);
  });
  const determinant = varianceX * varianceY - covariance ** 2;
  const slopeX = (varianceY * (point.x - meanX) - covariance * (point.y - meanY)) / determinant;
  const slopeY = (varianceX * (point.y - meanY) - covariance * (point.x - meanX)) / determinant;

  const estimate = { x: meanShiftX, y: meanShiftY };
  anchors.forEach(({ center, shift }, index) => {
    const leverage = slopeX * (center.x - meanX) + slopeY * (center.y - meanY);
    estimate.x += (weights[index]! / totalWeight) * leverage * shift.x;
    estimate.y += (weights[index]! / totalWeight) * leverage * shift.y;
  });
  return estimate;
}

/** Returns the offset of a parabola's vertex from the middle one of three equidistant values. */
function getVertexOffset(before: number, middle: number, after: number): number {
  const curvature = before - 2 * middle + after;
  return curvature > 0 ? clamp((before - after) / (2 * curvature), -1, 1) : 0;
}

/** Returns the darkest isolated spot near the page point `predicted`. */
function findMark(image: GrayImage, project: Projection, predicted: Point) {
  const origin = { x: predicted.x - PATCH_RADIUS, y: predicted.y - PATCH_RADIUS };
  const size = { width: PATCH_WIDTH, height: PATCH_WIDTH };
  const { values } = samplePatch(image, project, origin, size, 1);
  const getLuminance = (index: number) => getMeanAt(values, index, NEIGHBOR_OFFSETS);

  let best = { index: PATCH_RADIUS * (PATCH_WIDTH + 1), darkness: 0 };
  for (let row = SURROUND_RADIUS; row < PATCH_WIDTH - SURROUND_RADIUS; row++) {
    for (let column = SURROUND_RADIUS; column < PATCH_WIDTH - SURROUND_RADIUS; column++) {
      const index = row * PATCH_WIDTH + column;
      if (values[index]! >= values[index + SURROUND_RADIUS]!) continue;
      const paper = Math.min(...SURROUND_OFFSETS.map((offset) => values[index + offset]!));
      const darkness = getDarkness(getLuminance(index), paper);
      if (darkness > best.darkness) best = { index, darkness };
    }
  }

  const { index, darkness } = best;
  const refine = (step: number) =>
    getVertexOffset(getLuminance(index - step), getLuminance(index), getLuminance(index + step));
  return {
    x: origin.x + (index % PATCH_WIDTH) + refine(1),
    y: origin.y + Math.floor(index / PATCH_WIDTH) + refine(PATCH_WIDTH),
    darkness,
  };
}

const MESH_XS = [...new Set(REGISTRATION_MARKS.map(({ x }) => x))];
const MESH_YS = [
  MARKER_CENTERS[0]!.y,
  ...new Set(REGISTRATION_MARKS.map(({ y }) => y)),
  MARKER_CENTERS[2]!.y,
];

/** Returns the index of the interval of `stops` that holds `value`, or of the nearest one. */
function findInterval(stops: number[], value: number): number {
  let index = 0;
  while (index < stops.length - 2 && value > stops[index + 1]!) index++;
  return index;
}

/** Returns `project` corrected by the anchors' shifts, interpolated bilinearly on a mesh. */
function correctProjection(project: Projection, anchors: Anchor[]): Projection {
  const mesh = MESH_YS.map((y) => MESH_XS.map((x) => estimateShift(anchors, { x, y })));
  return (x, y) => {
    const column = findInterval(MESH_XS, x);
    const row = findInterval(MESH_YS, y);
    const u = (x - MESH_XS[column]!) / (MESH_XS[column + 1]! - MESH_XS[column]!);
    const v = (y - MESH_YS[row]!) / (MESH_YS[row + 1]! - MESH_YS[row]!);
    const a = mesh[row]![column]!;
    const b = mesh[row]![column + 1]!;
    const c = mesh[row + 1]![column]!;
    const d = mesh[row + 1]![column + 1]!;
    return project(
      x + (a.x + (b.x - a.x) * u) * (1 - v) + (c.x + (d.x - c.x) * u) * v,
      y + (a.y + (b.y - a.y) * u) * (1 - v) + (c.y + (d.y - c.y) * u) * v,
    );
  };
}

/** Returns null when too few marks are where `project` expects them. */
export function registerPage(image: GrayImage, project: Projection): Projection | null {
  const anchors: Anchor[] = MARKER_CENTERS.map((center) => ({ center, shift: { x: 0, y: 0 } }));
  const darknesses: number[] = [];
  let missingCount = 0;

  for (const center of SEARCH_ORDER) {
    const shift = estimateShift(anchors, center);
    const mark = findMark(image, project, { x: center.x + shift.x, y: center.y + shift.y });
    const typicalDarkness = darknesses.length > 0 ? getMean(darknesses) : 0;
    if (mark.darkness >= Math.max(MIN_MARK_DARKNESS, 0.4 * typicalDarkness)) {
      anchors.push({ center, shift: { x: mark.x - center.x, y: mark.y - center.y } });
      darknesses.push(mark.darkness);
    } else if (++missingCount > (1 - MIN_FOUND_SHARE) * SEARCH_ORDER.length) {
      return null;
    }
  }
  return correctProjection(project, anchors);
}
