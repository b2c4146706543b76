export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `fraction` is from 0 to 1. Returns 0 when `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.round(fraction * (sorted.length - 1))] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the items with the `count` highest scores, highest first. */
export function selectHighest<Item>(
  items: readonly Item[],
  count: number,
  getScore: (item: Item) => number,
): Item[] {
  return [...items].sort((first, second) => getScore(second) - getScore(first)).slice(0, count);
}
