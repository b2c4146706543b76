import type { BubbleMeasurement } from './bubbles';
import { getSharpness } from './erasures';
import {
  getAreaScale,
  getDarkness,
  listCirclePoints,
  samplePage,
  type Projection,
} from './geometry';
import { MARKER_CENTERS, MARKER_INNER_RADIUS, MARKER_OUTER_RADIUS, PAGE } from './layout';
import type { Marker } from './markers';
import { getMedian, getQuantile } from './statistics';
import type { GrayImage, RejectionCode } from './types';

/** Under this, darkness is the likeliest cause of a failed read. */
const DIM_LUMINANCE = 40;
/** Under this, JPEG's quantisation can erase a light mark. */
const MIN_READABLE_LUMINANCE = 12;
const SHARP_MARKER_SCORE = 0.55;
/** In pixels. A smaller marker belongs to a page that is too far from the camera. */
const MIN_NEAR_MARKER_RADIUS = 8;
const BLURRED_MARKER_SCORE = 0.3;
const MIN_SHARPNESS = 0.025;
/** Negative, because fills stay readable after low resolution has merged an outline with its inside. */
const MIN_DISTANT_SHARPNESS = -0.02;
/** On a nearer page, lost outlines mean camera shake or defocus, not low resolution. */
const MAX_DISTANT_PIXELS_PER_MM = 2.2;
/** An empty bubble's noise as a share of the ink, above which the outlines must be visible. */
const MAX_DISTANT_NOISE = 0.06;
const LUMINANCE_SAMPLE_COUNT = 500;

export function isTooDark({ pixels }: GrayImage): boolean {
  const samples = Array.from(
    { length: LUMINANCE_SAMPLE_COUNT },
    // Steps of the golden ratio spread the samples over rows and columns at any image size.
    (_, index) => pixels[Math.floor(((index * 0.618034) % 1) * pixels.length)] ?? 0,
  );
  return getQuantile(samples, 0.9) < DIM_LUMINANCE;
}

/** Returns the likeliest reason why `markers` did not lead to a page. */
export function explainMissingSheet(image: GrayImage, markers: Marker[]): RejectionCode {
  if (isTooDark(image)) return 'too_dark';
  const isDistinct = ({ score, radius }: Marker) =>
    score >= SHARP_MARKER_SCORE && radius >= MIN_NEAR_MARKER_RADIUS;
  if (markers.some(isDistinct)) return 'cropped';
  return markers.filter(({ score }) => score >= BLURRED_MARKER_SCORE).length >= 3
    ? 'too_blurred'
    : 'no_sheet';
}

/** Measures the corner markers and the paper around them. Haze and a pale print lower the ink. */
export function measureExposure(image: GrayImage, project: Projection) {
  const ringRadius = (MARKER_INNER_RADIUS + MARKER_OUTER_RADIUS) / 2;
  const samples = MARKER_CENTERS.flatMap((center) =>
    listCirclePoints(4, ringRadius, Math.PI / 4).map(({ x, y }) => ({
      ink: samplePage(image, project, { x: center.x + x, y: center.y + y }),
      paper: samplePage(image, project, { x: center.x + 2 * x, y: center.y + 2 * y }),
    })),
  );
  return {
    inkDarkness: getMedian(samples.map(({ ink, paper }) => getDarkness(ink, paper))),
    isUnderexposed:
      getQuantile(
        samples.map(({ paper }) => paper),
        0.3,
      ) < MIN_READABLE_LUMINANCE,
  };
}

/** Returns false when blur or noise could hide a light mark. */
export function isResolved(
  emptyBubble: BubbleMeasurement,
  inkDarkness: number,
  project: Projection,
): boolean {
  const areaScale = getAreaScale(project, { x: PAGE.width / 2, y: PAGE.height / 2 });
  const isDistant = Math.sqrt(areaScale) < MAX_DISTANT_PIXELS_PER_MM;
  const isNoisy = emptyBubble.unevenness > MAX_DISTANT_NOISE * inkDarkness;
  const minimumSharpness = isDistant && !isNoisy ? MIN_DISTANT_SHARPNESS : MIN_SHARPNESS;
  return (
    inkDarkness > 2 * emptyBubble.fill && getSharpness(emptyBubble, inkDarkness) >= minimumSharpness
  );
}
