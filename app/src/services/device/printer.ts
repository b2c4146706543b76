import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintJob } from '../print';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The rendered file, kept until the next export. Null where the platform exposes none. */
type PdfUri = string | null;

export interface Printer {
  /** Returns a bundled file in base64, for embedding in a page. */
  readAsset: (assetModule: number) => Promise<string>;
  /** Opens the system's print dialog. Resolves also when the user cancels. */
  print: (job: PrintJob) => Promise<PdfUri>;
  /** Opens the share sheet with the job as a PDF file. */
  sharePdf: (job: PrintJob) => Promise<PdfUri>;
  shareFile: (file: SharedFile) => Promise<void>;
}

const A4_POINTS = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};
const POINTS_PER_MM = 72 / 25.4;

/** Removes the previous export, so that the cache never accumulates school records. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

async function renderPdf({ html, orientation, marginMm }: PrintJob, fileName: string) {
  const margin = marginMm * POINTS_PER_MM;
  const { uri } = await printToFileAsync({
    html,
    ...A4_POINTS[orientation],
    // iOS reads this option; Android reads the page's CSS.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  const file = createExportFile(fileName);
  await new File(uri).move(file);
  return file;
}

export const printer: Printer = {
  async readAsset(assetModule) {
    const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri ?? uri).base64();
  },

  async print(job) {
    // Only rendering to a file accepts `textZoom`, which keeps the system font size off the page.
    const { uri } = await renderPdf(job, 'Dawam.pdf');
    try {
      await printAsync({ uri, orientation: job.orientation });
    } catch (error) {
      // iOS reports a cancelled dialog as an error.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
    return uri;
  },

  async sharePdf(job) {
    const { uri } = await renderPdf(job, job.fileName);
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    return uri;
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const file = createExportFile(fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
