import type { PrintContext } from './context';
import { html, type Html, type HtmlValue } from './html';

interface Heading {
  title: string;
  subtitle?: string;
  /** The ISO date that the document is about. The default is today. */
  date?: string;
}

export interface Column<Row> {
  title: string;
  getCell: (row: Row, index: number) => HtmlValue;
  widthMm?: number;
  isCentered?: boolean;
}

/** The school's name, both calendars' dates and the document's title. */
export function renderLetterhead(
  { t, format, schoolName, today }: PrintContext,
  { title, subtitle, date = today }: Heading,
): Html {
  const hijriDate = format.formatHijriDate(date, { withYear: true });
  const gregorianDate = format.formatGregorianDate(date, { withYear: true });
  return html`
    <header class="letterhead">
      <bdi class="school-name">${schoolName}</bdi>
      <div class="dates">
        <div>${hijriDate && t('print.hijriDate', { date: hijriDate })}</div>
        <div>${t('print.gregorianDate', { date: gregorianDate })}</div>
      </div>
    </header>
    <div class="heading">
      <h1>${title}</h1>
      <div class="muted">${subtitle}</div>
    </div>
  `;
}

/** Labelled values in two columns. */
export function renderFields(fields: { label: string; value: HtmlValue }[]): Html {
  const items = fields.map(
    ({ label, value }) => html`<div><span class="muted">${label}:</span> <bdi>${value}</bdi></div>`,
  );
  return html`<div class="fields">${items}</div>`;
}

/** A table whose header repeats on each page and whose rows never split. */
export function renderTable<Row>(columns: Column<Row>[], rows: readonly Row[]): Html {
  const getClassName = ({ isCentered }: Column<Row>) => (isCentered ? 'center' : '');
  const renderHeader = (column: Column<Row>) => {
    const width = column.widthMm ? `${column.widthMm}mm` : 'auto';
    return html`<th class="${getClassName(column)}" style="width: ${width}">${column.title}</th>`;
  };
  const renderRow = (row: Row, index: number) => {
    const cells = columns.map(
      (column) =>
        html`<td class="${getClassName(column)}"><bdi>${column.getCell(row, index)}</bdi></td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  };
  return html`
    <table>
      <thead>
        <tr>
          ${columns.map(renderHeader)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  `;
}

interface Signer {
  title: string;
  name?: string;
}

/** A line to sign on, with the signer's name under it where known. */
export function renderSignature({ title, name }: Signer): Html {
  return html`
    <div class="signature">
      <b>${title}</b>
      <div class="signature-line"></div>
      <bdi>${name}</bdi>
    </div>
  `;
}

export function renderSignatures(signers: Signer[]): Html {
  return html`<div class="signatures">${signers.map(renderSignature)}</div>`;
}
