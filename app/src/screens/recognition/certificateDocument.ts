import type { Recognition } from '../../hooks/schoolLife';
import {
  html,
  Html,
  renderSignature,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';
import { printColors } from '../../theme/printColors';
import { drawFrame, drawSeal, FRAME_HEIGHT, FRAME_WIDTH } from './certificateArtwork';

const { accent, gold } = printColors;
// A line of the content box holds about this many characters at a font size of 1 point.
const LINE_CAPACITY = 1100;

const STYLES = `
  .certificate {
    position: relative; width: ${FRAME_WIDTH}mm; height: ${FRAME_HEIGHT}mm; margin: 0 auto;
    padding: 18mm 28mm 17mm; display: flex; flex-direction: column; justify-content: space-between;
    font-size: 13pt; line-height: 1.45; text-align: center; overflow-wrap: anywhere;
    break-inside: avoid;
  }
  .certificate + .certificate { break-before: page; }
  .certificate > svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .certificate p { margin: 0; }
  .certificate h1 { font-size: 36pt; color: ${accent}; }
  .certificate .details { font-size: 11.5pt; }
  .emphasis { font-weight: 700; color: ${accent}; }
  .recipient { width: fit-content; min-width: 120mm; margin: 0 auto 1mm; padding: 1mm 0 2mm;
    font-weight: 700; border-bottom: 0.5mm solid ${gold}; }
  .certificate footer { display: flex; justify-content: space-between; font-size: 11pt; }
  .certificate .signature { flex: 0 0 72mm; }
  .seal { font-size: 9.5pt; }
  .seal svg { display: block; width: 20mm; height: 20mm; margin: 0 auto 1mm; }
`;

/** Shrinks `text` from `maxSize` to stay on one line; at `minSize` it wraps instead. */
function renderFitted(text: string, className: string, maxSize: number, minSize: number): Html {
  const size = Math.max(minSize, Math.min(maxSize, Math.floor(LINE_CAPACITY / text.length)));
  return html`<div class="${className}" style="font-size: ${size}pt" dir="auto">${text}</div>`;
}

function renderFooter({ t, format }: PrintContext, date: string, principalName?: string): Html {
  const hijriDate = format.formatHijriDate(date, { withYear: true });
  const gregorianDate = format.formatGregorianDate(date, { withYear: true });
  return html`<footer>
    ${renderSignature({ title: t('recognition.certificate.deputy') })}
    <div class="seal muted">
      ${new Html(drawSeal())}
      <p>${hijriDate && t('print.hijriDate', { date: hijriDate })}</p>
      <p>${t('print.gregorianDate', { date: gregorianDate })}</p>
    </div>
    ${renderSignature({ title: t('common.roles.principal'), name: principalName })}
  </footer>`;
}

/** One landscape page for each recipient. */
export function buildCertificateDocument(
  context: PrintContext,
  { title, details, date, recipients }: Recognition,
  principalName?: string,
): PrintDocument {
  const { t, format, schoolName } = context;
  const heading = t('recognition.certificate.title');
  const frame = new Html(drawFrame());
  const footer = renderFooter(context, date, principalName);
  const pages = recipients.map(
    ({ full_name, school_class }) =>
      html`<section class="certificate">
        ${frame}
        <header>
          ${renderFitted(schoolName, 'emphasis', 16, 10)}
          <h1>${heading}</h1>
        </header>
        <div>
          <p>${t('recognition.certificate.presentedTo')}</p>
          ${renderFitted(full_name, 'recipient', 32, 15)}
          <p class="muted">${school_class && format.formatClass(school_class)}</p>
        </div>
        <div>
          <p>${t('recognition.certificate.reason')}</p>
          ${renderFitted(title, 'emphasis', 20, 12)}
          <p class="details" dir="auto">${details}</p>
        </div>
        <p class="muted">${t('recognition.certificate.wishes')}</p>
        ${footer}
      </section>`,
  );

  return {
    name: `${heading} ${recipients.length === 1 ? recipients[0]?.full_name : title}`,
    orientation: 'landscape',
    marginMm: 9,
    styles: STYLES,
    body: html`${pages}`,
  };
}
