import { printColors } from '../../theme/printColors';

/** The frame's size in millimetres, inside the margins of a landscape A4 page. */
export const FRAME_WIDTH = 278;
export const FRAME_HEIGHT = 190;

const { accent, gold, paper } = printColors;
const BAND_WIDTH = 7;
const BAND_CENTER = BAND_WIDTH / 2;
const STAR_SPACING = 7.5;

/** An eight-pointed star, the outline of two squares at 45 degrees. */
function drawStar(x: number, y: number, radius: number, attributes: string): string {
  const points = Array.from({ length: 16 }, (_point, index) => {
    const distance = index % 2 ? radius * 0.765 : radius;
    const angle = (index * Math.PI) / 8;
    const point = [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
    return point.map((coordinate) => coordinate.toFixed(2)).join(',');
  });
  return `<polygon points="${points.join(' ')}" ${attributes}/>`;
}

function drawRosette(x: number, y: number, radius: number): string {
  const outline = `stroke="${gold}" stroke-width="${radius / 14}"`;
  return [
    drawStar(x, y, radius, `fill="${accent}" ${outline}`),
    drawStar(x, y, radius * 0.68, `fill="${paper}" ${outline}`),
    drawStar(x, y, radius * 0.36, `fill="${gold}"`),
  ].join('');
}

function drawBorder(inset: number, color: string, width: number): string {
  const size = `width="${FRAME_WIDTH - 2 * inset}" height="${FRAME_HEIGHT - 2 * inset}"`;
  return `<rect x="${inset}" y="${inset}" ${size} fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Returns evenly spaced coordinates along a side of `length`, from corner to corner. */
function listStarOffsets(length: number): number[] {
  const span = length - BAND_WIDTH;
  const gapCount = Math.round(span / STAR_SPACING);
  return Array.from(
    { length: gapCount + 1 },
    (_offset, index) => BAND_CENTER + (span * index) / gapCount,
  );
}

function drawBandStars(): string {
  const drawBandStar = (x: number, y: number) => drawStar(x, y, 2.3, `fill="${gold}"`);
  return [
    ...listStarOffsets(FRAME_WIDTH).map(
      (x) => drawBandStar(x, BAND_CENTER) + drawBandStar(x, FRAME_HEIGHT - BAND_CENTER),
    ),
    ...listStarOffsets(FRAME_HEIGHT).map(
      (y) => drawBandStar(BAND_CENTER, y) + drawBandStar(FRAME_WIDTH - BAND_CENTER, y),
    ),
  ].join('');
}

function drawCorners(inset: number): string {
  return [inset, FRAME_WIDTH - inset]
    .flatMap((x) => [inset, FRAME_HEIGHT - inset].map((y) => drawRosette(x, y, 9)))
    .join('');
}

function wrapSvg(width: number, height: number, shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;
}

export function drawFrame(): string {
  return wrapSvg(FRAME_WIDTH, FRAME_HEIGHT, [
    drawBorder(BAND_CENTER, accent, BAND_WIDTH),
    drawBandStars(),
    drawBorder(9, gold, 0.8),
    drawBorder(11, accent, 0.25),
    drawCorners(10),
  ]);
}

export function drawSeal(): string {
  return wrapSvg(24, 24, [drawRosette(12, 12, 11)]);
}
