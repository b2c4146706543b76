import { printColors } from '../../theme/printColors';
import {
  html,
  renderFields,
  renderLetterhead,
  renderSignatures,
  renderTable,
  type Html,
  type PrintContext,
  type PrintDocument,
} from '../print';
import { formatRow, getFileStem, isNumeric, type Figure, type Report, type Table } from './model';

const MAX_PORTRAIT_COLUMN_COUNT = 9;
const MAX_LANDSCAPE_COLUMN_COUNT = 13;

const STYLES = `
  table { font-size: 9.5pt; }
  th, td { padding: 1.1mm 1.8mm; }
  td { overflow-wrap: break-word; }
  td.center, .short-text { white-space: nowrap; }
  .long-text { overflow-wrap: anywhere; white-space: pre-wrap; }
  .has-totals tbody tr:last-child { font-weight: 700; background: ${printColors.fill}; break-before: avoid; }
  .figures { display: flex; gap: 3mm; margin-bottom: 3mm; }
  .figures > div {
    flex: 1; padding: 2mm; border-radius: 2mm; background: ${printColors.fill}; text-align: center;
  }
  .figures b { display: block; font-size: 15pt; }
  .note { font-size: 9pt; }
`;

// Only a text this long may break inside a word, so that columns of names keep their width.
const LONG_TEXT_LENGTH = 30;
// A text this short, such as a class name, stays on one line.
const SHORT_TEXT_LENGTH = 11;

/** Returns the column indexes of each part of a table. Every part repeats the first column. */
export function splitColumns(columnCount: number): number[][] {
  const otherIndexes = Array.from({ length: columnCount - 1 }, (_, index) => index + 1);
  const partCount = Math.ceil(otherIndexes.length / (MAX_LANDSCAPE_COLUMN_COUNT - 1)) || 1;
  const partSize = Math.ceil(otherIndexes.length / partCount);
  return Array.from({ length: partCount }, (_, partIndex) => [
    0,
    ...otherIndexes.slice(partIndex * partSize, (partIndex + 1) * partSize),
  ]);
}

function renderText(text = '') {
  if (text.length <= SHORT_TEXT_LENGTH) return html`<span class="short-text">${text}</span>`;
  return text.length > LONG_TEXT_LENGTH ? html`<span class="long-text">${text}</span>` : text;
}

function renderSection(context: PrintContext, table: Table): Html {
  const rows = [...table.rows, ...(table.totals ? [table.totals] : [])].map((cells) =>
    formatRow(context, table, cells),
  );
  const columns = table.columns.map(({ title, type }, index) => ({
    title,
    isCentered: isNumeric(type),
    getCell: (texts: string[]) => renderText(texts[index]),
  }));
  const parts = splitColumns(columns.length).map((indexes) =>
    renderTable(
      columns.filter((_, index) => indexes.includes(index)),
      rows,
    ),
  );
  return html`<section class="${table.totals ? 'has-totals' : ''}">
    <h2>${table.title}</h2>
    ${rows.length > 0 ? parts : html`<p class="muted">${context.t('reports.noRows')}</p>`}
  </section>`;
}

function renderFigure({ label, value }: Figure): Html {
  return html`<div><b>${value}</b><span class="muted">${label}</span></div>`;
}

export function buildReportDocument(
  context: PrintContext,
  report: Report,
  authorName: string,
): PrintDocument {
  const { t } = context;
  const isWide = report.tables.some(({ columns }) => columns.length > MAX_PORTRAIT_COLUMN_COUNT);
  return {
    name: getFileStem(report),
    orientation: isWide ? 'landscape' : 'portrait',
    styles: STYLES,
    body: html`
      ${renderLetterhead(context, report)} ${report.fields && renderFields(report.fields)}
      <div class="figures">${report.figures.map(renderFigure)}</div>
      <p class="muted note">${report.note}</p>
      ${report.tables.map((table) => renderSection(context, table))}
      ${renderSignatures([
        { title: t('reports.preparedBy'), name: authorName },
        { title: t('common.roles.principal') },
      ])}
    `,
  };
}
