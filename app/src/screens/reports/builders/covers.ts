import type { DateRange } from '../../../hooks/reports';
import type { Schemas } from '../../../services/api/types';
import type { PrintContext } from '../../../services/print';
import { createSumColumn, createTable, type Report } from '../../../services/reports/model';
import {
  createCountFigure,
  createDateColumn,
  createPercentFigure,
  createPeriodColumn,
  formatRange,
} from './shared';

export function buildCoverReport(
  context: PrintContext,
  { teachers, covers }: Schemas['CoverReport'],
  range: DateRange,
): Report {
  const { t, format } = context;
  const filledCount = covers.filter(({ teacher }) => teacher).length;
  const openCount = covers.filter(({ state }) => state === 'open').length;
  const neededCount = filledCount + openCount;

  return {
    title: t('reports.covers.title'),
    subtitle: formatRange(context, range),
    figures: [
      createPercentFigure(
        context,
        t('reports.covers.filledRate'),
        neededCount > 0 ? (100 * filledCount) / neededCount : null,
      ),
      createCountFigure(t('reports.covers.filled'), filledCount, 'success'),
      createCountFigure(t('covers.states.open'), openCount, 'danger'),
      createCountFigure(t('covers.states.not_needed'), covers.length - neededCount, 'info'),
    ],
    tables: [
      createTable(
        t('reports.covers.byTeacher'),
        [
          {
            title: t('common.labels.teacher'),
            getCell: (row) => row.full_name,
            total: t('reports.total'),
          },
          createSumColumn(t('reports.covers.taken'), teachers, (row) => row.taken_count),
          createSumColumn(
            t('covers.states.acknowledged'),
            teachers,
            (row) => row.acknowledged_count,
          ),
          createSumColumn(t('reports.covers.missed'), teachers, (row) => row.missed_count),
        ],
        teachers,
      ),
      createTable(
        t('reports.covers.lessons'),
        [
          createDateColumn(context),
          createPeriodColumn(context),
          {
            title: t('common.labels.class'),
            getCell: ({ lessons }) =>
              format.formatList(lessons.map((lesson) => format.formatClass(lesson.school_class))),
          },
          {
            title: t('reports.covers.absentTeacher'),
            getCell: (cover) => cover.absent_teacher.full_name,
          },
          {
            title: t('reports.covers.coverTeacher'),
            getCell: (cover) => cover.teacher?.full_name ?? null,
          },
          { title: t('reports.status'), getCell: ({ state }) => t(`covers.states.${state}`) },
        ],
        covers,
      ),
    ],
  };
}
