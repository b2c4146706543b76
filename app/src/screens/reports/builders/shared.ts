import type { DateRange } from '../../../hooks/reports';
import type { Schemas } from '../../../services/api/types';
import type { PrintContext } from '../../../services/print';
import { formatCell, type Column, type Figure } from '../../../services/reports/model';
import { isolateLtr, type ClassIdentity } from '../../../utils';

/** Both ends in both calendars, with their years. */
export function formatRange({ t, format }: PrintContext, { from, to }: DateRange): string {
  const formatDay = (date: string) => format.formatDate(date, { withYear: true });
  if (from === to) return formatDay(from);
  return t('reports.range.text', { from: formatDay(from), to: formatDay(to) });
}

export function createPercentFigure(
  context: PrintContext,
  label: string,
  percent: number | null,
): Figure {
  const progress = percent === null ? undefined : percent / 100;
  return { label, value: formatCell(context, 'percent', percent), progress };
}

export function createCountFigure(label: string, count: number, tone?: Figure['tone']): Figure {
  return { label, value: String(count), tone };
}

export function createAttendanceFigures(
  context: PrintContext,
  totals: Schemas['AttendanceTotals'],
): Figure[] {
  const { t } = context;
  return [
    createPercentFigure(context, t('reports.attendanceRate'), totals.attendance_percent),
    createCountFigure(t('reports.attendance.absentCount'), totals.absent_count, 'danger'),
    createCountFigure(t('reports.attendance.excusedCount'), totals.excused_count, 'info'),
    createCountFigure(t('reports.attendance.lateCount'), totals.late_count, 'warning'),
  ];
}

export function createDateColumn({ t }: PrintContext): Column<{ date: string }> {
  return { title: t('common.labels.date'), type: 'date', getCell: ({ date }) => date };
}

export function createClassColumn({
  t,
  format,
}: PrintContext): Column<{ school_class: ClassIdentity | null }> {
  return {
    title: t('common.labels.class'),
    getCell: ({ school_class }) => school_class && format.formatClass(school_class),
  };
}

export function createPeriodColumn({ t }: PrintContext): Column<{ period_index: number }> {
  return { title: t('common.labels.period'), type: 'number', getCell: (row) => row.period_index };
}

/** The mark of an absent, late or excused student, and its periods. */
export function createMarkColumns({
  t,
}: PrintContext): Column<{ attendance: Schemas['Attendance']; period_indexes: number[] }>[] {
  return [
    { title: t('reports.status'), getCell: (row) => t(`common.attendance.${row.attendance}`) },
    {
      title: t('reports.periods'),
      getCell: (row) => isolateLtr(row.period_indexes.join(', ')),
    },
  ];
}

/** A score as a cell: points stay a number, and the other kinds become words. */
export function toScoreCell({ t }: PrintContext, score: number | boolean | 'absent' | null) {
  if (score === 'absent') return t('common.attendance.absent');
  if (typeof score === 'boolean') return t(score ? 'homework.done' : 'homework.notDone');
  return score;
}
