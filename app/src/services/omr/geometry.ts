import { MARKER_CENTERS } from './layout';
import type { GrayImage, Point } from './types';

/** Maps page millimetres to image pixels. */
export type Projection = (x: number, y: number) => Point;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns `count` points evenly spaced on a circle around the origin. */
export function listCirclePoints(count: number, radius: number, startAngle = 0): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = startAngle + (2 * Math.PI * index) / count;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}

/** Returns the homography that maps `MARKER_CENTERS` to the four `imagePoints`. */
export function createHomography(imagePoints: readonly Point[]): Projection {
  const [p0, p1, p2, p3] = imagePoints as [Point, Point, Point, Point];
  // Heckbert's closed form for mapping the unit square to a quadrilateral.
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - (p3.x - p2.x) * skewY) / determinant;
  const h = ((p1.x - p2.x) * skewY - skewX * (p1.y - p2.y)) / determinant;
  const { x: c, y: f } = p0;
  const a = p1.x * (1 + g) - c;
  const b = p3.x * (1 + h) - c;
  const d = p1.y * (1 + g) - f;
  const e = p3.y * (1 + h) - f;

  const { x: left, y: top } = MARKER_CENTERS[0]!;
  const width = MARKER_CENTERS[2]!.x - left;
  const height = MARKER_CENTERS[2]!.y - top;
  return (x, y) => {
    const u = (x - left) / width;
    const v = (y - top) / height;
    const w = g * u + h * v + 1;
    return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
  };
}

/** Returns pixels per square millimetre at a page point; negative in a mirror image. */
export function getAreaScale(project: Projection, { x, y }: Point): number {
  const origin = project(x, y);
  const right = project(x + 1, y);
  const below = project(x, y + 1);
  return (right.x - origin.x) * (below.y - origin.y) - (right.y - origin.y) * (below.x - origin.x);
}

/** Interpolates bilinearly. A point outside the image is black. */
export function sampleImage({ width, height, pixels }: GrayImage, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return 0;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const topLeft = pixels[index]!;
  const bottomLeft = pixels[index + width]!;
  const top = topLeft + (pixels[index + 1]! - topLeft) * (x - column);
  const bottom = bottomLeft + (pixels[index + width + 1]! - bottomLeft) * (x - column);
  return top + (bottom - top) * (y - row);
}

const NEIGHBORHOOD = listCirclePoints(4, 1, Math.PI / 4);

/** Returns the mean luminance within about a millimetre of a page point. */
export function samplePage(image: GrayImage, project: Projection, { x, y }: Point): number {
  let sum = 0;
  for (const offset of NEIGHBORHOOD) {
    const point = project(x + offset.x, y + offset.y);
    sum += sampleImage(image, point.x, point.y);
  }
  return sum / NEIGHBORHOOD.length;
}

/** Returns the share of light absorbed, which does not depend on the illumination. */
export function getDarkness(luminance: number, paperLuminance: number): number {
  return 1 - (luminance + 1) / (paperLuminance + 1);
}

/** Returns how much darker `center` is than the points `distance` to its left and right. */
export function measureFeature(
  image: GrayImage,
  project: Projection,
  center: Point,
  distance: number,
) {
  const sampleAt = (offset: number) =>
    samplePage(image, project, { x: center.x + offset, y: center.y });
  return Math.max(0, getDarkness(sampleAt(0), Math.min(sampleAt(-distance), sampleAt(distance))));
}
