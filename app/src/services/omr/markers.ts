// Finds the corner rings by comparing nearby pixels only, so shadows need no threshold.
import { getDarkness, getDistance, listCirclePoints, sampleImage } from './geometry';
import { MARKER_INNER_RADIUS, MARKER_OUTER_RADIUS } from './layout';
import { getMean, getMedian, selectHighest } from './statistics';
import type { GrayImage, Point } from './types';

/** A position in pixels, with a score that is higher for a darker, more regular ring. */
export interface Marker extends Point {
  radius: number;
  score: number;
}

/** Radii of the ring's centre line, from a page of a quarter of the frame to one that fills it. */
export const PROBE_RADII = [4, 5, 6.5, 8.5, 11, 15, 20, 27];
/** For the far corners of a small, tilted page. These radii visit every pixel, which is slow. */
export const DISTANT_PROBE_RADII = [3, 3.7, 5, 6.5];
const MAX_RING_BRIGHTNESS_RATIO = 0.87;
const MAX_SEED_COUNT = 800;
const MAX_RING_COUNT = 80;
const MAX_MARKER_COUNT = 16;
const MIN_MARKER_SCORE = 0.12;

const RAYS = listCirclePoints(16, 1);
const RAY_STEPS_PER_RADIUS = 8;
const RAY_STEP_COUNT = 20;

/** Returns the points that are brighter than all of a circle of `radius` around them. */
function findSeeds({ width, height, pixels }: GrayImage, radius: number): Marker[] {
  const offsets = listCirclePoints(8, radius).map(
    ({ x, y }) => Math.round(y) * width + Math.round(x),
  );
  const firstOffset = offsets[0]!;
  const stride = Math.round(radius * 0.4);
  const margin = Math.ceil(radius);
  const seeds: Marker[] = [];

  for (let y = margin; y < height - margin; y += stride) {
    const rowEnd = (y + 1) * width - margin;
    for (let index = y * width + margin; index < rowEnd; index += stride) {
      const center = pixels[index]!;
      const limit = center * MAX_RING_BRIGHTNESS_RATIO - 2;
      if (pixels[index + firstOffset]! > limit) continue;

      let brightest = 0;
      let outsideCount = 0;
      for (let direction = 0; direction < 8 && brightest <= limit; direction++) {
        const offset = offsets[direction]!;
        const ring = pixels[index + offset]!;
        if (ring > brightest) brightest = ring;
        if ((pixels[index + 2 * offset] ?? 0) * MAX_RING_BRIGHTNESS_RATIO > ring) outsideCount++;
      }
      if (brightest > limit || outsideCount < 5) continue;
      // The constant keeps sensor noise in a black area from scoring as high contrast.
      seeds.push({ x: index - y * width, y, radius, score: (center - brightest) / (center + 15) });
    }
  }
  return seeds;
}

/** Returns the fractional index at which `profile` first rises to `level`, going from `start`. */
function findCrossing(profile: number[], start: number, step: 1 | -1, level: number): number {
  let index = start;
  while (profile[index + step]! < level) index += step;
  const rise = (profile[index + step] ?? level) - profile[index]!;
  return index + (rise > 0 ? (step * (level - profile[index]!)) / rise : 0);
}

function measureRay(image: GrayImage, origin: Point, direction: Point, probeRadius: number) {
  const step = probeRadius / RAY_STEPS_PER_RADIUS;
  const profile: number[] = [];
  for (let index = 0; index < RAY_STEP_COUNT; index++) {
    const distance = index * step;
    profile.push(
      sampleImage(image, origin.x + direction.x * distance, origin.y + direction.y * distance),
    );
  }
  const ink = Math.min(...profile.slice(0, RAY_STEPS_PER_RADIUS * 1.5));
  const inkIndex = profile.indexOf(ink);
  const paper = Math.min(profile[0]!, Math.max(...profile.slice(inkIndex)));
  const edgeLevel = (ink + paper) / 2;
  return {
    innerRadius: findCrossing(profile, inkIndex, -1, edgeLevel) * step,
    outerRadius: findCrossing(profile, inkIndex, 1, edgeLevel) * step,
    darkness: getDarkness(ink, paper),
  };
}

/** Measures the ring around `origin` and returns its centre, outer radius and score. */
function fitRing(image: GrayImage, origin: Point, probeRadius: number): Marker {
  const rays = RAYS.map((direction) => measureRay(image, origin, direction, probeRadius));
  const midRadii = rays.map((ray) => (ray.innerRadius + ray.outerRadius) / 2);
  const radius = getMedian(rays.map((ray) => ray.outerRadius));
  const holeRatio = getMedian(rays.map((ray) => ray.innerRadius)) / (radius + 0.01);
  // An ellipse, unlike most clutter, is symmetric about its centre.
  const asymmetry = getMean(
    rays.map((ray, index) => {
      const opposite = rays[(index + RAYS.length / 2) % RAYS.length]!;
      return Math.abs(ray.outerRadius - opposite.outerRadius) / (radius + 0.01);
    }),
  );
  const holeError = Math.abs(holeRatio - MARKER_INNER_RADIUS / MARKER_OUTER_RADIUS);
  return {
    x: origin.x + 2 * getMean(RAYS.map(({ x }, index) => x * midRadii[index]!)),
    y: origin.y + 2 * getMean(RAYS.map(({ y }, index) => y * midRadii[index]!)),
    radius,
    score: getMedian(rays.map((ray) => ray.darkness)) * (1 - 2 * asymmetry - 2 * holeError),
  };
}

/** Keeps the first of each group of markers that overlap and have a similar size. */
function removeOverlaps(markers: Marker[], maxCount: number): Marker[] {
  const kept: Marker[] = [];
  for (const marker of markers) {
    if (kept.length === maxCount) break;
    const isDuplicate = (other: Marker) =>
      Math.abs(other.x - marker.x) < other.radius &&
      getDistance(other, marker) < Math.min(other.radius, marker.radius);
    if (!kept.some(isDuplicate)) kept.push(marker);
  }
  return kept;
}

/** Returns the likeliest corner markers, best first. Some may be clutter. */
export function findMarkers(image: GrayImage, probeRadii: number[]): Marker[] {
  const getScore = (marker: Marker) => marker.score;
  const seeds = probeRadii.flatMap((radius) => findSeeds(image, radius));
  const rings = removeOverlaps(selectHighest(seeds, MAX_SEED_COUNT, getScore), MAX_RING_COUNT)
    .map((seed) => fitRing(image, fitRing(image, seed, seed.radius), seed.radius))
    .filter((ring) => ring.score >= MIN_MARKER_SCORE);
  return removeOverlaps(selectHighest(rings, rings.length, getScore), MAX_MARKER_COUNT);
}
