import type { Schemas } from '../../../services/api/types';
import type { PrintContext } from '../../../services/print';
import { createSumColumn, createTable, type Report } from '../../../services/reports/model';
import { attendanceTones } from '../../../theme';
import {
  createClassColumn,
  createCountFigure,
  createMarkColumns,
  createPercentFigure,
} from './shared';

const MARKS = ['absent', 'excused', 'late'] as const;

export function buildAbsenceReport(
  context: PrintContext,
  { totals, classes, students, all_classes }: Schemas['AbsenceReport'],
  date: string,
): Report {
  const { t, format } = context;
  const classRows = all_classes.map((school_class) => ({
    school_class,
    recorded: classes.find((row) => row.school_class.id === school_class.id),
    marks: students.filter((row) => row.school_class.id === school_class.id),
  }));
  const countMarks = (rows: typeof students, mark: Schemas['Attendance']) =>
    rows.filter(({ attendance }) => attendance === mark).length;

  return {
    title: t('reports.absence.title'),
    subtitle: format.formatFullDate(date, { withYear: true }),
    date,
    note: t('reports.absence.note'),
    figures: [
      createPercentFigure(context, t('reports.attendanceRate'), totals.attendance_percent),
      ...MARKS.map((mark) =>
        createCountFigure(
          t(`reports.absence.${mark}`),
          countMarks(students, mark),
          attendanceTones[mark],
        ),
      ),
    ],
    tables: [
      createTable(
        t('reports.byClass'),
        [
          { ...createClassColumn(context), total: t('reports.total') },
          {
            title: t('reports.attendanceRate'),
            type: 'percent',
            getCell: ({ recorded }) =>
              recorded ? recorded.attendance_percent : t('reports.absence.notRecorded'),
            total: totals.attendance_percent,
          },
          // A class without a recorded sheet has no count, rather than a count of zero.
          ...MARKS.map((mark) =>
            createSumColumn(
              t(`common.attendance.${mark}`),
              classRows,
              ({ recorded, marks }) => countMarks(marks, mark) || (recorded ? 0 : null),
            ),
          ),
        ],
        classRows,
      ),
      createTable(
        t('reports.absence.students'),
        [
          { title: t('common.labels.student'), getCell: (row) => row.full_name },
          createClassColumn(context),
          ...createMarkColumns(context),
        ],
        students,
      ),
    ],
  };
}
