import { getDarkness, samplePage, type Projection } from './geometry';
import { CODE_STRIPS, type CodeCell } from './layout';
import { decodeSheetCode } from './sheetCode';
import { getQuantile } from './statistics';
import type { GrayImage, SheetCode } from './types';

/** Returns a value per cell that is positive for black, and further from zero when clearer. */
function measureStrip(image: GrayImage, project: Projection, cells: CodeCell[]): number[] {
  const darknesses = cells.map(({ center, paper }) =>
    Math.max(0, getDarkness(samplePage(image, project, center), samplePage(image, project, paper))),
  );
  const threshold = (getQuantile(darknesses, 0.1) + getQuantile(darknesses, 0.96)) / 2;
  return darknesses.map((darkness) => darkness - threshold);
}

/** Returns null when no reading passes the checksum, or when the two copies contradict. */
export function readSheetCode(image: GrayImage, project: Projection): SheetCode | null {
  const [top, bottom] = CODE_STRIPS.map((cells) => measureStrip(image, project, cells));
  const combined = top!.map((value, index) => value + bottom![index]!);
  const codes = [combined, top!, bottom!]
    .map((values) => decodeSheetCode(values.map((value) => value > 0)))
    .filter((code) => code !== null);
  const distinctCount = new Set(codes.map((code) => JSON.stringify(code))).size;
  return distinctCount === 1 ? codes[0]! : null;
}
