import type { Goal, Indicator, Plan } from '../../hooks/plan';
import {
  html,
  renderLetterhead,
  renderSignatures,
  renderTable,
  type Column,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';
import { countIndicators, formatProgress, formatQuantity, getStatus } from './indicators';
import { PROGRESS_STYLES, renderBar, renderFigures } from './printedProgress';

const STYLES = `${PROGRESS_STYLES}
  h2 { display: flex; justify-content: space-between; gap: 6mm; }
  h2 bdi { min-width: 0; }
`;

function createColumns({ t }: PrintContext): Column<Indicator>[] {
  const quantityColumn = { widthMm: 22, isCentered: true };
  return [
    {
      title: t('plan.indicator.title'),
      getCell: ({ name, direction }) =>
        direction === 'lower'
          ? html`${name}
              <div class="muted" dir="auto">${t('plan.directions.lower')}</div>`
          : name,
    },
    { title: t('plan.indicator.owner'), widthMm: 34, getCell: ({ owner }) => owner?.full_name },
    {
      ...quantityColumn,
      title: t('plan.indicator.target'),
      getCell: ({ target, unit }) => formatQuantity(target, unit),
    },
    {
      ...quantityColumn,
      title: t('plan.indicator.actual'),
      getCell: ({ actual, unit }) => formatQuantity(actual, unit),
    },
    {
      ...quantityColumn,
      title: t('plan.progress'),
      getCell: ({ progress_percent: percent }) =>
        renderBar(formatProgress(percent), (percent ?? 0) / 100),
    },
    {
      title: t('plan.print.status'),
      widthMm: 32,
      isCentered: true,
      getCell: ({ progress_percent }) => t(`plan.statuses.${getStatus(progress_percent)}`),
    },
  ];
}

export function buildPlanDocument(context: PrintContext, plan: Plan): PrintDocument {
  const { t } = context;
  const title = t('plan.print.title');
  const counts = countIndicators(plan);
  const columns = createColumns(context);

  const renderGoal = (goal: Goal) => html`
    <h2><bdi>${goal.title}</bdi><span>${formatProgress(goal.progress_percent)}</span></h2>
    ${
      goal.indicators.length > 0
        ? renderTable(columns, goal.indicators)
        : html`<p class="muted">${t('plan.goal.noIndicators')}</p>`
    }
  `;

  return {
    name: `${title} ${plan.year.name}`,
    styles: STYLES,
    body: html`
      ${renderLetterhead(context, { title, subtitle: t('plan.yearSubtitle', { name: plan.year.name }) })}
      ${renderFigures([
        { label: t('plan.planProgress'), value: formatProgress(plan.progress_percent) },
        ...(['met', 'near', 'behind', 'unmeasured'] as const).map((status) => ({
          label: t(`plan.statuses.${status}`),
          value: counts[status],
        })),
      ])}
      <p class="muted">${t('plan.print.method')}</p>
      ${plan.goals.map(renderGoal)}
      ${renderSignatures([{ title: t('plan.print.coordinator') }, { title: t('common.roles.principal') }])}
    `,
  };
}
