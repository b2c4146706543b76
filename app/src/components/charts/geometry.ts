export interface ChartPoint {
  /** Names the point for screen readers and, unless replaced, on the time axis. */
  label: string;
  /** Null where nothing was recorded: drawn as a gap, never as zero. */
  value: number | null;
}

export interface Coordinate {
  x: number;
  y: number;
}

/** Returns a round step (1, 2 or 5 times a power of ten) of at least half of `span`. */
function getTickStep(span: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(span / 2));
  return ([1, 2, 5].find((factor) => factor * magnitude >= span / 2) ?? 10) * magnitude;
}

/** Returns round, ascending axis values whose first and last enclose all of `values`. */
export function calculateTicks(values: number[]): number[] {
  if (values.length === 0) return [0, 1];
  const maximum = Math.max(...values);
  const minimum = Math.min(...values);
  if (minimum === maximum) return calculateTicks([0, maximum || 2]);

  const step = getTickStep(maximum - minimum);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/** Splits `coordinates` at nulls into runs that can each be drawn as one line. */
export function splitIntoRuns(coordinates: (Coordinate | null)[]): Coordinate[][] {
  const runs: Coordinate[][] = [[]];
  for (const coordinate of coordinates) {
    if (coordinate) runs.at(-1)?.push(coordinate);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}
