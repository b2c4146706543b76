export interface Clock {
  /** The phone's own time. Screens use `useNow`, which corrects it to the server's. */
  getTimeMs: () => number;
}

export const clock: Clock = { getTimeMs: () => Date.now() };
