import { printColors } from '../../theme/printColors';

/** TrueType files in base64. The print engine cannot load the app's bundled fonts by address. */
export interface PrintFonts {
  regular: string;
  bold: string;
}

const { paper, ink, muted, line, fill, accent } = printColors;

function createFontFace(weight: number, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: Plex; font-weight: ${weight}; src: ${source}; }`;
}

export function createBaseStyles(fonts: PrintFonts): string {
  return `
    ${createFontFace(400, fonts.regular)}
    ${createFontFace(700, fonts.bold)}
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { -webkit-text-size-adjust: 100%; }
    body {
      margin: 0; background: ${paper}; color: ${ink};
      font: 10.5pt/1.6 Plex, sans-serif; overflow-wrap: break-word;
    }
    h1 { margin: 0; font-size: 17pt; }
    h2 { margin: 6mm 0 2mm; font-size: 12.5pt; color: ${accent}; break-after: avoid; }
    p { margin: 0 0 2mm; }
    .muted { color: ${muted}; }
    .multiline { white-space: pre-wrap; }
    .unbroken, tr, .signatures { break-inside: avoid; }
    .new-page { break-before: page; }

    .letterhead {
      display: flex; justify-content: space-between; align-items: center; gap: 8mm;
      padding-bottom: 3mm; border-bottom: 0.6mm solid ${accent};
    }
    .school-name { min-width: 0; font-size: 14pt; font-weight: 700; color: ${accent}; }
    .dates { flex: none; font-size: 9.5pt; text-align: end; color: ${muted}; }
    .heading { margin: 5mm 0; text-align: center; }

    .fields { display: grid; grid-template-columns: 1fr 1fr; gap: 1.5mm 8mm; margin: 0 0 4mm; }
    .fields > div { min-width: 0; }

    table { width: 100%; margin-bottom: 4mm; border-collapse: collapse; }
    thead { display: table-header-group; }
    th, td { padding: 1.6mm 2.2mm; border: 0.2mm solid ${line}; text-align: start; }
    td { overflow-wrap: anywhere; }
    th { background: ${fill}; }
    .center { text-align: center; }

    .signatures { display: flex; justify-content: space-around; gap: 10mm; padding-top: 8mm; }
    .signature { flex: 0 1 60mm; text-align: center; }
    .signature-line { height: 12mm; margin-bottom: 1mm; border-bottom: 0.2mm solid ${ink}; }
  `;
}
