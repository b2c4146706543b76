import type { BubbleMeasurement } from './bubbles';
import { getDarkness, listCirclePoints, samplePage, type Projection } from './geometry';
import { MARKER_CENTERS, MARKER_INNER_RADIUS, MARKER_OUTER_RADIUS } from './layout';
import type { Marker } from './markers';
import { getMedian, getQuantile } from './statistics';
import type { GrayImage, RejectionCode } from './types';

const MIN_PAPER_LUMINANCE = 40;
const SHARP_MARKER_SCORE = 0.55;
const BLURRED_MARKER_SCORE = 0.3;
const MIN_OUTLINE_CONTRAST = 0.025;
const LUMINANCE_SAMPLE_COUNT = 500;

export function isTooDark({ pixels }: GrayImage): boolean {
  const samples = Array.from(
    { length: LUMINANCE_SAMPLE_COUNT },
    // Steps of the golden ratio spread the samples over rows and columns at any image size.
    (_, index) => pixels[Math.floor(((index * 0.618034) % 1) * pixels.length)] ?? 0,
  );
  return getQuantile(samples, 0.9) < MIN_PAPER_LUMINANCE;
}

/** Returns the likeliest reason why `markers` did not lead to a page. */
export function explainMissingSheet(image: GrayImage, markers: Marker[]): RejectionCode {
  if (isTooDark(image)) return 'too_dark';
  const countMarkers = (minimum: number) => markers.filter(({ score }) => score >= minimum).length;
  if (countMarkers(SHARP_MARKER_SCORE) >= 1) return 'cropped';
  return countMarkers(BLURRED_MARKER_SCORE) >= 3 ? 'too_blurred' : 'no_sheet';
}

/** Returns the darkness of the corner markers, which haze and a pale print reduce. */
export function measureInkDarkness(image: GrayImage, project: Projection): number {
  const ringRadius = (MARKER_INNER_RADIUS + MARKER_OUTER_RADIUS) / 2;
  const darknesses = MARKER_CENTERS.flatMap((center) =>
    listCirclePoints(4, ringRadius, Math.PI / 4).map(({ x, y }) => {
      const ink = samplePage(image, project, { x: center.x + x, y: center.y + y });
      const paper = samplePage(image, project, { x: center.x + 2 * x, y: center.y + 2 * y });
      return getDarkness(ink, paper);
    }),
  );
  return getMedian(darknesses);
}

/** Returns false when blur or noise has merged an empty bubble's outline with its inside. */
export function isResolved(emptyBubble: BubbleMeasurement, inkDarkness: number): boolean {
  const { outline, fill } = emptyBubble;
  return inkDarkness > 2 * fill && outline - fill >= MIN_OUTLINE_CONTRAST * inkDarkness;
}
