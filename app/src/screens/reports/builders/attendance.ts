import type { DateRange } from '../../../hooks/reports';
import type { Schemas } from '../../../services/api/types';
import type { PrintContext } from '../../../services/print';
import {
  createSumColumn,
  createTable,
  type Column,
  type Report,
} from '../../../services/reports/model';
import {
  createAttendanceFigures,
  createClassColumn,
  createDateColumn,
  formatRange,
} from './shared';

type Totals = Schemas['AttendanceTotals'];

const MARKS = ['absent', 'excused', 'late', 'present'] as const;

function createTotalsColumns({ t }: PrintContext, totals: Totals): Column<Totals>[] {
  return [
    {
      title: t('reports.attendanceRate'),
      type: 'percent',
      getCell: (row) => row.attendance_percent,
      total: totals.attendance_percent,
    },
    ...MARKS.map((mark): Column<Totals> => {
      const getCell = (row: Totals) => row[`${mark}_count`];
      return {
        title: t(`common.attendance.${mark}`),
        type: 'number',
        getCell,
        total: getCell(totals),
      };
    }),
  ];
}

/** With `className`, the report is on that class and lists only its students. */
export function buildAttendanceReport(
  context: PrintContext,
  { totals, days, classes, students }: Schemas['AttendanceReport'],
  range: DateRange,
  className?: string,
): Report {
  const { t, format } = context;
  const totalsColumns = createTotalsColumns(context, totals);
  const total = t('reports.total');
  const classTable = createTable(
    t('reports.byClass'),
    [{ ...createClassColumn(context), total }, ...totalsColumns],
    classes,
  );
  const dayTable = createTable(
    t('reports.attendance.byDay'),
    [
      { ...createDateColumn(context), total },
      ...totalsColumns,
      createSumColumn(t('reports.attendance.submittedSheets'), days, (day) => day.submitted_count),
      createSumColumn(t('reports.attendance.dueSheets'), days, (day) => day.due_count),
    ],
    days,
  );
  const studentTable = createTable(
    t('reports.attendance.byStudent'),
    [
      { title: t('common.labels.student'), getCell: (row) => row.full_name, total },
      ...(className ? [] : [createClassColumn(context)]),
      ...totalsColumns,
      createSumColumn(
        t('students.trends.unexcusedDays'),
        students,
        (row) => row.unexcused_day_count,
      ),
      { title: t('reports.studentNumber'), getCell: (row) => row.student_no },
    ],
    students,
  );

  return {
    title: format.formatList([t('reports.attendance.title'), className]),
    subtitle: formatRange(context, range),
    note: t('reports.attendance.note'),
    figures: createAttendanceFigures(context, totals),
    trend: days.map((day) => ({
      label: format.formatShortDate(day.date),
      value: day.attendance_percent,
    })),
    tables: className ? [studentTable] : [classTable, dayTable, studentTable],
  };
}
