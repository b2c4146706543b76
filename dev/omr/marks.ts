// Draws what a student leaves in the bubbles.
import type { GrayImage, Point, SheetCode } from '../../app/src/services/omr';
import { BUBBLE_RADIUS, getQuestionBlocks } from '../../app/src/services/omr/layout';
import type { Random } from './random';
import { PIXELS_PER_MM } from './raster';

export type MarkShape = 'fill' | 'hatch' | 'half' | 'tick' | 'cross' | 'erasure';

export interface StudentMark {
  questionIndex: number;
  optionIndex: number;
  shape: MarkShape;
  /** The share of light that the mark absorbs: about 0.9 for a pen and 0.35 for a light pencil. */
  darkness: number;
}

const STROKE_RADIUS = 0.1;

/** Each takes a point in bubble radii from the mark's centre, and returns its coverage. */
const SHAPES: Record<MarkShape, (x: number, y: number) => number> = {
  fill: (x, y) => Number(Math.hypot(x, y) < 1),
  hatch: (x, y) => Number(Math.hypot(x, y) < 1) * (Math.sin(14 * (x + y)) > -0.5 ? 1 : 0.45),
  half: (x, y) => Number(Math.hypot(x, y) < 1 && x + y < 0),
  tick: (x, y) =>
    Number(Math.abs(y - 0.6 + 1.2 * Math.abs(x + 0.1)) < 1.6 * STROKE_RADIUS && x > -0.7),
  cross: (x, y) => Number(Math.abs(Math.abs(x) - Math.abs(y)) < 1.4 * STROKE_RADIUS),
  erasure: (x, y) => Math.min(1, Math.max(0, 3 * (1.25 - Math.hypot(x, y)))),
};

function drawMark(page: GrayImage, center: Point, mark: StudentMark, random: Random): void {
  const centerX = (center.x + random.getSigned(0.4)) * PIXELS_PER_MM;
  const centerY = (center.y + random.getSigned(0.4)) * PIXELS_PER_MM;
  const radius = BUBBLE_RADIUS * random.getFloat(0.8, 1.15) * PIXELS_PER_MM;
  const reach = 1.25 * radius;
  for (let y = Math.round(centerY - reach); y <= centerY + reach; y++) {
    for (let x = Math.round(centerX - reach); x <= centerX + reach; x++) {
      const coverage = SHAPES[mark.shape]((x - centerX) / radius, (y - centerY) / radius);
      const absorption = Math.min(1, coverage * mark.darkness * random.getFloat(0.8, 1.2));
      page.pixels[y * page.width + x]! *= 1 - absorption;
    }
  }
}

/** Returns a copy of the rasterised `page` with `marks` drawn on it. */
export function fillSheet(
  page: GrayImage,
  layout: Pick<SheetCode, 'questionCount' | 'isRightToLeft'>,
  marks: StudentMark[],
  random: Random,
): GrayImage {
  const filledPage = { ...page, pixels: Uint8Array.from(page.pixels) };
  const rows = getQuestionBlocks(layout).flat();
  for (const mark of marks) {
    drawMark(filledPage, rows[mark.questionIndex]!.bubbles[mark.optionIndex]!, mark, random);
  }
  return filledPage;
}
