import type { Plan } from '../../../hooks/plan';
import type { PrintContext } from '../../../services/print';
import { createTable, type Column, type Report } from '../../../services/reports/model';
import { countIndicators, getStatus, STATUS_TONES } from '../../plan/indicators';
import { createCountFigure, createPercentFigure } from './shared';

export function buildPlanReport(context: PrintContext, plan: Plan): Report {
  const { t } = context;
  const counts = countIndicators(plan);
  const indicators = plan.goals.flatMap((goal) =>
    goal.indicators.map((indicator) => ({ ...indicator, goalTitle: goal.title })),
  );
  const progressColumn: Column<{ progress_percent: number | null }> = {
    title: t('plan.progress'),
    type: 'percent',
    getCell: (row) => row.progress_percent,
  };

  return {
    title: t('plan.print.title'),
    subtitle: t('plan.yearSubtitle', { name: plan.year.name }),
    note: t('plan.print.method'),
    figures: [
      createPercentFigure(context, t('plan.planProgress'), plan.progress_percent),
      ...(['met', 'near', 'behind'] as const).map((status) =>
        createCountFigure(t(`plan.statuses.${status}`), counts[status], STATUS_TONES[status]),
      ),
    ],
    tables: [
      createTable(
        t('plan.goals'),
        [
          { title: t('plan.goal.title'), getCell: (goal) => goal.title },
          progressColumn,
          {
            title: t('reports.plan.indicators'),
            type: 'number',
            getCell: (goal) => goal.indicators.length,
          },
        ],
        plan.goals,
      ),
      createTable(
        t('reports.plan.indicators'),
        [
          { title: t('plan.indicator.title'), getCell: (row) => row.name },
          progressColumn,
          { title: t('plan.indicator.actual'), type: 'number', getCell: (row) => row.actual },
          { title: t('plan.indicator.target'), type: 'number', getCell: (row) => row.target },
          { title: t('plan.indicator.unit'), getCell: (row) => row.unit },
          {
            title: t('reports.status'),
            getCell: (row) => t(`plan.statuses.${getStatus(row.progress_percent)}`),
          },
          { title: t('plan.indicator.owner'), getCell: (row) => row.owner?.full_name ?? null },
          { title: t('plan.goal.title'), getCell: (row) => row.goalTitle },
        ],
        indicators,
      ),
    ],
  };
}
