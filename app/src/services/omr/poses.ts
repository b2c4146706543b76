import {
  createHomography,
  getAreaScale,
  getDistance,
  measureFeature,
  type Projection,
} from './geometry';
import { MARKER_CENTERS, MARKER_OUTER_RADIUS, ORIENTATION_BAR, REGISTRATION_MARKS } from './layout';
import type { Marker } from './markers';
import { getMean, selectHighest } from './statistics';
import type { GrayImage } from './types';

/** One way in which a flat page could lie in the photo. */
export interface Pose {
  project: Projection;
  isMirrored: boolean;
  score: number;
}

const MAX_QUADRILATERAL_COUNT = 40;
const MAX_POSE_COUNT = 8;
/** The largest factor between a marker's measured radius and the one that a pose predicts. */
const MAX_SIZE_RATIO = 1.45;

const CORNER_MARKS = REGISTRATION_MARKS.filter((mark) =>
  MARKER_CENTERS.some((corner) => getDistance(corner, mark) < 15),
);

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 1) return items.map((item) => [item]);
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function hasSimilarSizes(markers: Marker[]): boolean {
  const radii = markers.map((marker) => marker.radius);
  return Math.max(...radii) < 3 * Math.min(...radii);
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

/** Scores the features that are close enough to a marker for curl not to move them. */
function scoreFeatures(image: GrayImage, project: Projection): number {
  const markDarknesses = CORNER_MARKS.map((mark) => measureFeature(image, project, mark, 4));
  const { center, width } = ORIENTATION_BAR;
  return 2 * getMean(markDarknesses) + measureFeature(image, project, center, width);
}

/** Returns the poses that fit four of `markers`, likeliest first. */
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
  for (const { corners } of likeliest) {
    for (const isMirrored of [false, true]) {
      const ordered = isMirrored ? [...corners].reverse() : corners;
      for (let first = 0; first < 4; first++) {
        const project = createHomography([...ordered.slice(first), ...ordered.slice(0, first)]);
        poses.push({ project, isMirrored, score: scoreFeatures(image, project) });
      }
    }
  }
  return selectHighest(poses, MAX_POSE_COUNT, ({ score }) => score);
}
