/** 08:40 in Riyadh on Monday 11 January 2027, during the third period. */
export const NOW = '2027-01-11T05:40:00.000Z';

/** A clock that stands still until `setTime` moves it. */
export function createFakeClock() {
  let timeMs = Date.parse(NOW);
  return {
    getTimeMs: () => timeMs,
    setTime(isoTime: string) {
      timeMs = Date.parse(isoTime);
    },
  };
}
