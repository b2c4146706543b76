export type Random = ReturnType<typeof createRandom>;

/** A seeded generator (Mulberry32): the same seed gives the same values. */
export function createRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const getFraction = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  return {
    getFraction,
    getFloat: (minimum: number, maximum: number) => minimum + (maximum - minimum) * getFraction(),
    getSigned: (magnitude: number) => magnitude * (2 * getFraction() - 1),
    getIndex: (count: number) => Math.floor(getFraction() * count),
    getBoolean: (probability: number) => getFraction() < probability,
  };
}
