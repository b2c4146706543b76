import type { Criterion, Domain, FrameworkNode, SelfEvaluation } from '../../hooks/selfEvaluation';
import {
  html,
  renderLetterhead,
  renderSignatures,
  renderTable,
  type Column,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';
import { BLANK_TEXT, getItemTitle, getRatingLevel, MAX_RATING } from '../../utils';
import { PROGRESS_STYLES, renderBar, renderFigures } from '../plan/printedProgress';
import { formatAverage } from './ratings';

const STYLES = `${PROGRESS_STYLES}
  h3 { margin: 3mm 0 1.5mm; font-size: 11pt; break-after: avoid; }
`;

function formatLevel({ t }: PrintContext, rating: number | null): string {
  return rating === null ? BLANK_TEXT : t(`selfEvaluation.ratings.${getRatingLevel(rating)}`);
}

function formatRatedCount({ t }: PrintContext, summary: SelfEvaluation | Domain): string {
  return t('common.countOfTotal', { value: summary.rated_count, total: summary.criterion_count });
}

function createDomainColumns(context: PrintContext): Column<Domain>[] {
  const { t, language } = context;
  const figureColumn = { widthMm: 29, isCentered: true };
  return [
    { title: t('selfEvaluation.levels.domain'), getCell: (row) => getItemTitle(row, language) },
    {
      ...figureColumn,
      title: t('selfEvaluation.print.average'),
      getCell: ({ average_rating: average }) =>
        renderBar(formatAverage(average), (average ?? 0) / MAX_RATING),
    },
    {
      ...figureColumn,
      title: t('selfEvaluation.print.level'),
      getCell: (row) => formatLevel(context, row.average_rating),
    },
    {
      ...figureColumn,
      title: t('selfEvaluation.previousYear'),
      getCell: (row) => formatAverage(row.previous_average_rating),
    },
    {
      ...figureColumn,
      title: t('selfEvaluation.print.rated'),
      getCell: (row) => formatRatedCount(context, row),
    },
  ];
}

function createCriterionColumns(context: PrintContext): Column<Criterion>[] {
  const { t, language } = context;
  const createRatingColumn = (title: string, field: 'rating' | 'previous_rating') => ({
    title,
    widthMm: 29,
    isCentered: true,
    getCell: ({ [field]: rating }: Criterion) =>
      rating === null ? BLANK_TEXT : `${formatLevel(context, rating)} (${rating})`,
  });
  return [
    { title: t('selfEvaluation.print.code'), widthMm: 14, getCell: ({ code }) => code },
    { title: t('selfEvaluation.levels.criterion'), getCell: (row) => getItemTitle(row, language) },
    createRatingColumn(t('selfEvaluation.rating'), 'rating'),
    createRatingColumn(t('selfEvaluation.previousYear'), 'previous_rating'),
  ];
}

function createEvidenceColumn({ t }: PrintContext): Column<Criterion> {
  return {
    title: t('selfEvaluation.evidence.title'),
    widthMm: 52,
    getCell: ({ evidence, photo_keys: { length: total } }) =>
      html`<div class="multiline" dir="auto">${evidence}</div>
        <div class="muted">
          ${total > 0 && t('selfEvaluation.evidence.photoCount', { total })}
        </div>`,
  };
}

export function buildSelfEvaluationDocument(
  context: PrintContext,
  evaluation: SelfEvaluation,
): PrintDocument {
  const { t, language } = context;
  const { year, domains, average_rating: average, weakest_criteria: weakest } = evaluation;
  const title = t('selfEvaluation.print.title');
  const columns = createCriterionColumns(context);
  const detailColumns = [...columns, createEvidenceColumn(context)];

  const renderTitle = (node: FrameworkNode) =>
    html`${node.code} <bdi>${getItemTitle(node, language)}</bdi>`;
  const renderDomain = (domain: Domain) => html`
    <h2>${renderTitle(domain)}</h2>
    ${domain.standards.map(
      (standard) => html`
        <h3>${renderTitle(standard)} (${formatAverage(standard.average_rating)})</h3>
        ${standard.criteria.length > 0 && renderTable(detailColumns, standard.criteria)}
      `,
    )}
  `;

  return {
    name: `${title} ${year.name}`,
    styles: STYLES,
    body: html`
      ${renderLetterhead(context, { title, subtitle: t('plan.yearSubtitle', { name: year.name }) })}
      ${renderFigures([
        { label: t('selfEvaluation.internalEstimate'), value: formatAverage(average) },
        { label: t('selfEvaluation.print.level'), value: formatLevel(context, average) },
        {
          label: t('selfEvaluation.previousYear'),
          value: formatAverage(evaluation.previous_average_rating),
        },
        { label: t('selfEvaluation.print.rated'), value: formatRatedCount(context, evaluation) },
      ])}
      <p class="muted">${t('selfEvaluation.disclaimer')}</p>
      <h2>${t('selfEvaluation.domains')}</h2>
      ${renderTable(createDomainColumns(context), domains)}
      ${weakest.length > 0 && [html`<h2>${t('selfEvaluation.weakest')}</h2>`, renderTable(columns, weakest)]}
      ${renderSignatures([{ title: t('selfEvaluation.print.coordinator') }, { title: t('common.roles.principal') }])}
      <div class="new-page">${domains.map(renderDomain)}</div>
    `,
  };
}
