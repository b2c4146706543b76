import { encode } from 'uqr';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns an SVG path of the dark modules, in a square of `size` units with its quiet zone. */
export function createQrPath(text: string): { path: string; size: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), size };
}
