import type { navigationRef } from '../app/src/navigation/navigationRef';
import type { PrintJob } from '../app/src/services/print';

declare global {
  interface Window {
    /** Set by a flow that needs the fake printer to return a real PDF, in base64. */
    renderPdf?: (html: string) => Promise<string>;
    /** Set by the end-to-end harness before the app loads; the dev entry adds `navigationRef`. */
    automation?: {
      apiUrl: string;
      /** Makes the fake camera report a denied permission. */
      isCameraDenied?: boolean;
      navigationRef?: typeof navigationRef;
      /** The last job that the fake printer received. */
      printJob?: PrintJob;
    };
  }
}
