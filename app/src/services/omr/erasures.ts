// Tells an erasure from a tick or cross, which has the same mean darkness but is uneven.
import type { BubbleMeasurement } from './bubbles';
import { clamp } from './statistics';

/** Under this sharpness, a stroke is as even as an erasure. */
const MIN_STROKE_SHARPNESS = 0.09;
/** From this sharpness, a stroke is far more uneven than an erasure. */
const FULL_SHARPNESS = 0.27;
// The most uneven erasure at those two sharpnesses, as a multiple of an empty bubble's noise.
const BLURRED_UNEVENNESS_RATIO = 1.5;
const SHARP_UNEVENNESS_RATIO = 2.4;

/** Returns the contrast of an empty bubble's outline with its inside, as a share of the ink's. */
export function getSharpness({ outline, fill }: BubbleMeasurement, inkDarkness: number): number {
  return (outline - fill) / inkDarkness;
}

/** Returns whether the photo shows the trace in `bubble` to be an even smudge. */
export function isEvenTrace(
  bubble: BubbleMeasurement,
  empty: BubbleMeasurement,
  inkDarkness: number,
): boolean {
  const sharpness = getSharpness(empty, inkDarkness);
  if (sharpness < MIN_STROKE_SHARPNESS) return false;
  const share = (sharpness - MIN_STROKE_SHARPNESS) / (FULL_SHARPNESS - MIN_STROKE_SHARPNESS);
  const maximumRatio =
    BLURRED_UNEVENNESS_RATIO +
    clamp(share, 0, 1) * (SHARP_UNEVENNESS_RATIO - BLURRED_UNEVENNESS_RATIO);
  return bubble.unevenness <= maximumRatio * empty.unevenness;
}
