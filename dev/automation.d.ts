import type { navigationRef } from '../app/src/navigation/navigationRef';

declare global {
  interface Window {
    /** Set by the end-to-end harness before the app loads; the dev entry adds `navigationRef`. */
    automation?: { apiUrl: string; navigationRef?: typeof navigationRef };
  }
}
