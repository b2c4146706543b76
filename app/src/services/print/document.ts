import { getDirection, type Language } from '../../i18n';
import { html, Html } from './html';
import { createBaseStyles, type PrintFonts } from './styles';

export type Orientation = 'portrait' | 'landscape';

export interface PrintDocument {
  /** Names the PDF file. */
  name: string;
  body: Html;
  orientation?: Orientation;
  /** Pass 0 for a page that positions its content from the paper's corner. */
  marginMm?: number;
  /** CSS added after the base styles. It is not escaped, so it must hold no user's text. */
  styles?: string;
}

/** A complete HTML page and the paper to print it on. */
export interface PrintJob {
  html: string;
  fileName: string;
  orientation: Orientation;
  marginMm: number;
}

const DEFAULT_MARGIN_MM = 14;
// File systems allow 255 bytes, and a character takes up to 4 in UTF-8.
const MAX_FILE_STEM_LENGTH = 60;
// expo-file-system leaves square brackets unescaped in a URI, which Android then rejects.
const UNSAFE_FILE_NAME_CHARACTERS =
  /[\s\x00-\x1f/\\:*?"<>|%#.[\]\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;

/** Returns `name` as a file name that every file system and share target accepts. */
export function createFileName(name: string, extension: string): string {
  const characters = Array.from(name.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim());
  const stem = characters.slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return `${stem || 'Dawam'}.${extension}`;
}

export function createPrintJob(
  {
    name,
    body,
    orientation = 'portrait',
    marginMm = DEFAULT_MARGIN_MM,
    styles = '',
  }: PrintDocument,
  language: Language,
  fonts: PrintFonts,
): PrintJob {
  const pageRule = `@page { size: A4 ${orientation}; margin: ${marginMm}mm; }`;
  const styleElement = new Html(`<style>${pageRule}${createBaseStyles(fonts)}${styles}</style>`);
  const page = html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: page.markup, fileName: createFileName(name, 'pdf'), orientation, marginMm };
}
