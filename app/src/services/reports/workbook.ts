import { api } from '../api/client';
import type { PrintContext } from '../print';
import type { Report } from './model';

const TIMEOUT_MS = 60_000;

/** Returns the report as an .xlsx file, with one sheet for each table. */
export function fetchWorkbook({ language, schoolName, format }: PrintContext, report: Report) {
  const summary = [...(report.fields ?? []), ...report.figures].map(
    ({ label, value }) => `${label}: ${value}`,
  );
  const heading = [schoolName, report.title, report.subtitle, format.formatList(summary)];
  return api.postAndDownload('/reports/workbook', {
    body: {
      language,
      heading: report.note ? [...heading, report.note] : heading,
      tables: report.tables,
    },
    timeoutMs: TIMEOUT_MS,
  });
}
