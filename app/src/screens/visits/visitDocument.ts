import type { Visit } from '../../hooks/visits';
import {
  html,
  renderFields,
  renderLetterhead,
  renderSignatures,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';
import { printColors } from '../../theme/printColors';
import { BLANK_TEXT, getItemTitle, getRatingLevel, MAX_RATING } from '../../utils';
import { NOTE_FIELDS } from './rubric';

// Compact rows keep the default rubric and a few lines of notes on one page.
const STYLES = `
  th, td { padding: 0.5mm 2.2mm; font-size: 9.5pt; }
  thead th { background: ${printColors.accent}; color: ${printColors.paper}; }
  tbody tr:first-child { break-after: avoid; }
  h2 { margin: 3mm 0 1mm; }
  .heading { margin: 3mm 0; }
  .signatures { padding-top: 3mm; }
`;

function formatAverage({ t, format }: PrintContext, average: number | null | undefined): string {
  if (!average) return t('visits.ratings.not_observed');
  return t('common.countOfTotal', { value: format.formatNumber(average, 1), total: MAX_RATING });
}

function renderSection(context: PrintContext, visit: Visit, section: Visit['rubric'][number]) {
  const { t, language } = context;
  const rows = section.items.map((item) => {
    const rating = visit.ratings[item.id] ?? 'not_observed';
    return html`<tr>
      <td><bdi>${getItemTitle(item, language)}</bdi></td>
      <td class="center">${rating === 'not_observed' ? BLANK_TEXT : rating}</td>
      <td class="center">${t(`visits.ratings.${rating}`)}</td>
    </tr>`;
  });
  return html`<tbody>
    <tr>
      <th><bdi>${getItemTitle(section, language)}</bdi></th>
      <th class="center" colspan="2">
        ${formatAverage(context, visit.section_averages[section.id])}
      </th>
    </tr>
    ${rows}
  </tbody>`;
}

export function buildVisitDocument(context: PrintContext, visit: Visit): PrintDocument {
  const { t, format } = context;
  const { teacher, visitor, average_rating } = visit;
  const title = t('visits.report.title');
  const level = average_rating && t(`visits.ratings.${getRatingLevel(average_rating)}`);
  const fields = renderFields([
    { label: t('common.labels.teacher'), value: teacher.full_name },
    { label: t('visits.report.visitor'), value: visitor.full_name },
    { label: t('common.labels.subject'), value: visit.subject },
    { label: t('common.labels.class'), value: format.formatClass(visit.school_class) },
    { label: t('common.labels.period'), value: format.formatPeriodOrdinal(visit.period_index) },
    {
      label: t('visits.report.overall'),
      value: format.formatList([formatAverage(context, average_rating), level || null]),
    },
  ]);
  const notes = NOTE_FIELDS.filter((name) => visit[name].trim()).map(
    (name) =>
      html`<h2>${t(`visits.${name}`)}</h2>
        <p class="multiline" dir="auto">${visit[name].trim()}</p>`,
  );
  const signatures = renderSignatures([
    { title: t('common.labels.teacher'), name: teacher.full_name },
    { title: t('visits.report.visitor'), name: visitor.full_name },
  ]);

  return {
    name: `${title} ${visit.date} ${teacher.full_name}`,
    styles: STYLES,
    body: html`${renderLetterhead(context, { title, date: visit.date })} ${fields}
      <table>
        <thead>
          <tr>
            <th>${t('visits.report.item')}</th>
            <th class="center" style="width: 20mm">${t('visits.report.rating')}</th>
            <th class="center" style="width: 40mm">${t('visits.report.level')}</th>
          </tr>
        </thead>
        ${visit.rubric.map((section) => renderSection(context, visit, section))}
      </table>
      ${notes} ${signatures}`,
  };
}
