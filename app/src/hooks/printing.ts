import { useMutation } from '@tanstack/react-query';

import { useLanguage, type Language } from '../i18n';
import { useAdapters } from '../services/device/AdaptersContext';
import {
  createFileName,
  createPrintContext,
  createPrintJob,
  type PrintContext,
  type PrintDocument,
} from '../services/print';
import { fontAssets, fontFamilies } from '../theme';
import { useSchoolClock } from '../utils';
import { useProfile } from './profile';

/** May fetch the data that it prints. */
export type DocumentBuilder = (context: PrintContext) => PrintDocument | Promise<PrintDocument>;
export type PrintAction = 'print' | 'sharePdf';

export interface PrintOptions {
  buildDocument: DocumentBuilder;
  /** The document's language. The default is the app's. */
  language?: Language;
  /** Receives the temporary file after it was printed or shared. */
  onPdfCreated?: (uri: string) => Promise<void>;
}

/** Prints a document or shares it as a PDF. Works offline unless `buildDocument` fetches. */
export function usePrintDocument({ buildDocument, onPdfCreated, ...options }: PrintOptions) {
  const { printer } = useAdapters();
  const { school } = useProfile();
  const appLanguage = useLanguage();
  const language = options.language ?? appLanguage;
  const clock = useSchoolClock();

  return useMutation({
    async mutationFn(action: PrintAction) {
      const [document, regular, bold] = await Promise.all([
        buildDocument(createPrintContext(language, school.name, clock)),
        printer.readAsset(fontAssets[fontFamilies.regular]),
        printer.readAsset(fontAssets[fontFamilies.bold]),
      ]);
      const uri = await printer[action](createPrintJob(document, language, { regular, bold }));
      if (uri) await onPdfCreated?.(uri);
    },
  });
}

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  pdf: 'application/pdf',
};

interface Download {
  /** The file's name without its extension. */
  name: string;
  extension: keyof typeof MIME_TYPES;
  /** Usually calls `api.download`. */
  fetchBytes: () => Promise<ArrayBuffer>;
}

/** Downloads a file and opens the share sheet with it. */
export function useShareDownload() {
  const { printer } = useAdapters();

  return useMutation({
    async mutationFn({ name, extension, fetchBytes }: Download) {
      await printer.shareFile({
        fileName: createFileName(name, extension),
        mimeType: MIME_TYPES[extension],
        bytes: new Uint8Array(await fetchBytes()),
      });
    },
  });
}
