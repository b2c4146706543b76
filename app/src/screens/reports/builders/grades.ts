import type { Schemas } from '../../../services/api/types';
import {
  buildGrid,
  calculateClassPercent,
  calculateTotal,
  getScore,
  summarizeColumn,
  type GridRow,
} from '../../../services/grades/grid';
import type { PrintContext } from '../../../services/print';
import { createTable, type Column, type Report } from '../../../services/reports/model';
import { createCountFigure, createPercentFigure, toScoreCell } from './shared';

export function buildGradesReport(
  context: PrintContext,
  gradebook: Schemas['Gradebook'],
  course: Schemas['Course'],
): Report {
  const { t, format } = context;
  const { rows } = buildGrid(gradebook);
  const { assessments, term } = gradebook;
  const classPercent = calculateClassPercent(rows, assessments);
  const totalRows = rows.map((row) => ({ ...row, ...calculateTotal(row, assessments) }));
  const scoreColumns = assessments.map((assessment): Column<GridRow> => ({
    title:
      assessment.max_score === null
        ? assessment.title
        : t('reports.grades.columnTitle', {
            title: assessment.title,
            maxScore: assessment.max_score,
          }),
    type: 'number',
    getCell: (row) => toScoreCell(context, getScore(row, assessment)),
    total: summarizeColumn(rows, assessment).average,
  }));

  return {
    title: t('reports.grades.title'),
    subtitle: format.formatList([
      format.formatClass(course.school_class),
      course.subject,
      term?.name,
    ]),
    note: t('reports.grades.note'),
    figures: [
      createPercentFigure(context, t('grades.classAverage'), classPercent),
      createCountFigure(t('reports.grades.students'), rows.filter((row) => !row.left_on).length),
      createCountFigure(t('reports.grades.assessments'), assessments.length),
    ],
    tables: [
      createTable(
        t('reports.grades.scores'),
        [
          {
            title: t('common.labels.student'),
            getCell: (row) => format.formatList([row.full_name, row.left_on && t('grades.left')]),
            total: t('grades.average'),
          },
          {
            title: t('reports.grades.percent'),
            type: 'percent',
            getCell: ({ earned, possible }) => (possible > 0 ? (100 * earned) / possible : null),
            total: classPercent,
          },
          {
            title: t('reports.total'),
            type: 'number',
            getCell: ({ earned, possible }) => (possible > 0 ? earned : null),
          },
          {
            title: t('reports.grades.outOf'),
            type: 'number',
            getCell: ({ possible }) => possible || null,
          },
          ...scoreColumns,
        ],
        totalRows,
      ),
    ],
  };
}
