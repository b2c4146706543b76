import {
  createHomography,
  getAreaScale,
  getDarkness,
  samplePage,
  type Projection,
} from './geometry';
import { MARKER_CENTERS, MARKER_OUTER_RADIUS, ORIENTATION_BAR } from './layout';
import type { Marker } from './markers';
import { getMean, selectHighest } from './statistics';
import type { GrayImage } from './types';

/** One way in which a flat page could lie in the photo. */
export interface Pose {
  project: Projection;
  isMirrored: boolean;
  score: number;
}

const MAX_QUADRILATERAL_COUNT = 12;
const MAX_POSE_COUNT = 8;
/** The largest factor between a marker's measured radius and the one that a pose predicts. */
const MAX_SIZE_RATIO = 1.45;

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 1) return items.map((item) => [item]);
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function hasSimilarSizes(markers: Marker[]): boolean {
  const radii = markers.map((marker) => marker.radius);
  return Math.max(...radii) < 2.5 * Math.min(...radii);
}

function sortClockwise(markers: Marker[]): Marker[] {
  const centerX = getMean(markers.map(({ x }) => x));
  const centerY = getMean(markers.map(({ y }) => y));
  return selectHighest(markers, 4, ({ x, y }) => -Math.atan2(y - centerY, x - centerX));
}

/** Returns the worst factor between measured and predicted radii; NaN for a concave shape. */
function getSizeRatio(corners: Marker[]): number {
  const project = createHomography(corners);
  const ratios = corners.map(({ radius }, index) => {
    const scale = Math.sqrt(getAreaScale(project, MARKER_CENTERS[index]!));
    const ratio = radius / (MARKER_OUTER_RADIUS * scale);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.max(...ratios);
}

function measureOrientationBar(image: GrayImage, project: Projection): number {
  const { center, width } = ORIENTATION_BAR;
  const sampleAt = (offset: number) =>
    samplePage(image, project, { x: center.x + offset, y: center.y });
  return getDarkness(sampleAt(0), Math.min(sampleAt(-width), sampleAt(width)));
}

/** Returns the poses that fit four of `markers`, with the best match of the orientation bar first. */
export function listPoses(image: GrayImage, markers: Marker[]): Pose[] {
  const quadrilaterals = listCombinations(markers, 4)
    .filter(hasSimilarSizes)
    .map(sortClockwise)
    .map((corners) => ({ corners, sizeRatio: getSizeRatio(corners) }))
    .filter(({ sizeRatio }) => sizeRatio <= MAX_SIZE_RATIO)
    .map(({ corners, sizeRatio }) => ({
      corners,
      score: Math.min(...corners.map((marker) => marker.score)) / sizeRatio,
    }));

  const poses: Pose[] = [];
  const likeliest = selectHighest(quadrilaterals, MAX_QUADRILATERAL_COUNT, ({ score }) => score);
  for (const { corners, score } of likeliest) {
    for (const isMirrored of [false, true]) {
      const ordered = isMirrored ? [...corners].reverse() : corners;
      for (let first = 0; first < 4; first++) {
        const project = createHomography([...ordered.slice(first), ...ordered.slice(0, first)]);
        const barDarkness = Math.max(0, measureOrientationBar(image, project));
        poses.push({ project, isMirrored, score: score + barDarkness });
      }
    }
  }
  return selectHighest(poses, MAX_POSE_COUNT, ({ score }) => score);
}
