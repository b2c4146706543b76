import type { SelfEvaluation } from '../../../hooks/selfEvaluation';
import type { PrintContext } from '../../../services/print';
import { createSumColumn, createTable, type Report } from '../../../services/reports/model';
import { getItemTitle, MAX_RATING } from '../../../utils';
import { formatAverage } from '../../selfEvaluation/ratings';

export function buildSelfEvaluationReport(
  { t, language }: PrintContext,
  evaluation: SelfEvaluation,
): Report {
  const { domains, average_rating: average, previous_average_rating: previous } = evaluation;
  const criteria = domains.flatMap((domain) =>
    domain.standards.flatMap((standard) => standard.criteria.map((row) => ({ ...row, domain }))),
  );
  const domainTitle = t('selfEvaluation.levels.domain');
  const previousTitle = t('selfEvaluation.previousYear');
  const ratedTitle = t('selfEvaluation.print.rated');
  const counts = { value: evaluation.rated_count, total: evaluation.criterion_count };

  return {
    title: t('selfEvaluation.print.title'),
    subtitle: t('plan.yearSubtitle', { name: evaluation.year.name }),
    note: t('selfEvaluation.disclaimer'),
    figures: [
      {
        label: t('selfEvaluation.internalEstimate'),
        value: formatAverage(average),
        progress: (average ?? 0) / MAX_RATING,
      },
      { label: previousTitle, value: formatAverage(previous) },
      { label: ratedTitle, value: t('common.countOfTotal', counts) },
    ],
    tables: [
      createTable(
        t('selfEvaluation.domains'),
        [
          {
            title: domainTitle,
            getCell: (row) => getItemTitle(row, language),
            total: t('reports.groups.school'),
          },
          {
            title: t('selfEvaluation.print.average'),
            type: 'number',
            getCell: (row) => row.average_rating,
            total: average,
          },
          {
            title: previousTitle,
            type: 'number',
            getCell: (row) => row.previous_average_rating,
            total: previous,
          },
          createSumColumn(ratedTitle, domains, (row) => row.rated_count),
        ],
        domains,
      ),
      createTable(
        t('reports.selfEvaluation.criteria'),
        [
          {
            title: t('selfEvaluation.levels.criterion'),
            getCell: (row) => getItemTitle(row, language),
          },
          { title: t('selfEvaluation.rating'), type: 'number', getCell: (row) => row.rating },
          { title: previousTitle, type: 'number', getCell: (row) => row.previous_rating },
          { title: t('selfEvaluation.print.code'), getCell: (row) => row.code },
          { title: domainTitle, getCell: (row) => getItemTitle(row.domain, language) },
          { title: t('selfEvaluation.evidence.title'), getCell: (row) => row.evidence },
        ],
        criteria,
      ),
    ],
  };
}
