import type { DateRange } from '../../../hooks/reports';
import type { Schemas } from '../../../services/api/types';
import type { PrintContext } from '../../../services/print';
import { createSumColumn, createTable, type Report } from '../../../services/reports/model';
import {
  createClassColumn,
  createCountFigure,
  createDateColumn,
  createPeriodColumn,
  formatRange,
} from './shared';

export function buildStrategyReport(
  context: PrintContext,
  entries: Schemas['StrategyLogEntry'][],
  range: DateRange,
): Report {
  const { t, format } = context;
  const useCounts = new Map<string, number>();
  for (const { strategy } of entries) useCounts.set(strategy, (useCounts.get(strategy) ?? 0) + 1);
  const usage = [...useCounts].sort(([, first], [, second]) => second - first);
  const strategyTitle = t('reports.strategies.strategy');

  return {
    title: format.formatList([t('reports.strategies.title'), entries[0]?.teacher_name]),
    subtitle: formatRange(context, range),
    figures: [
      createCountFigure(t('reports.strategies.useCount'), entries.length),
      createCountFigure(t('reports.strategies.distinctCount'), usage.length, 'info'),
      createCountFigure(
        t('reports.strategies.dayCount'),
        new Set(entries.map(({ date }) => date)).size,
        'success',
      ),
    ],
    tables: [
      createTable(
        t('reports.strategies.byStrategy'),
        [
          { title: strategyTitle, getCell: ([strategy]) => strategy, total: t('reports.total') },
          createSumColumn(t('reports.strategies.useCount'), usage, ([, count]) => count),
        ],
        usage,
      ),
      createTable(
        t('reports.strategies.entries'),
        [
          createDateColumn(context),
          { title: strategyTitle, getCell: (entry) => entry.strategy },
          createPeriodColumn(context),
          createClassColumn(context),
          { title: t('common.labels.subject'), getCell: (entry) => entry.subject },
          { title: t('common.labels.notes'), getCell: (entry) => entry.notes },
        ],
        entries,
      ),
    ],
  };
}
