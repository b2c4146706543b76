import type { DateRange } from '../../../hooks/reports';
import type { Schemas } from '../../../services/api/types';
import type { PrintContext } from '../../../services/print';
import { createTable, type Report, type Table } from '../../../services/reports/model';
import { isolateLtr } from '../../../utils';
import { formatCategory } from '../../incidents/categories';
import {
  createAttendanceFigures,
  createCountFigure,
  createDateColumn,
  createMarkColumns,
  formatRange,
  toScoreCell,
} from './shared';

function createScoreTable(context: PrintContext, scores: Schemas['RecordScore'][]): Table {
  const { t } = context;
  return createTable(
    t('reports.grades.scores'),
    [
      { title: t('reports.student.assessment'), getCell: (score) => score.title },
      {
        title: t('grades.entry.score'),
        type: 'number',
        getCell: (score) => toScoreCell(context, score.value),
      },
      { title: t('reports.grades.outOf'), type: 'number', getCell: (score) => score.max_score },
      { title: t('common.labels.subject'), getCell: (score) => score.subject },
      createDateColumn(context),
    ],
    scores,
  );
}

function createAffairsTables(
  context: PrintContext,
  { incidents, cases, exits }: Schemas['StudentAffairsRecord'],
): Table[] {
  const { t, format } = context;
  return [
    createTable(
      t('reports.student.incidents'),
      [
        createDateColumn(context),
        { title: t('reports.student.category'), getCell: (row) => formatCategory(t, row.category) },
        { title: t('reports.student.severity'), type: 'number', getCell: (row) => row.severity },
        { title: t('common.labels.details'), getCell: (row) => row.note },
        { title: t('reports.student.actionTaken'), getCell: (row) => row.action_taken },
      ],
      incidents,
    ),
    createTable(
      t('reports.student.cases'),
      [
        { title: t('reports.student.topic'), getCell: (row) => row.topic },
        { title: t('reports.student.openedOn'), type: 'date', getCell: (row) => row.opened_on },
        { title: t('reports.student.closedOn'), type: 'date', getCell: (row) => row.closed_on },
      ],
      cases,
    ),
    createTable(
      t('reports.student.exits'),
      [
        createDateColumn(context),
        { title: t('reports.student.time'), getCell: (row) => format.formatTime(row.used_at) },
        { title: t('common.labels.reason'), getCell: (row) => row.reason },
        { title: t('reports.student.collector'), getCell: (row) => row.collector },
      ],
      exits,
    ),
  ];
}

export function buildStudentRecord(
  context: PrintContext,
  { student, totals, unexcused_day_count, exceptions, scores, affairs }: Schemas['StudentRecord'],
  range: DateRange,
  canReadAllGrades: boolean,
): Report {
  const { t, format } = context;
  const canReadAllSheets = unexcused_day_count !== null;
  const notes = [
    t('reports.attendance.note'),
    !canReadAllSheets && t('reports.student.ownLessonsNote'),
    scores && !canReadAllGrades && t('reports.student.ownSubjectsNote'),
  ];
  const { school_class, student_no, guardian } = student;

  return {
    title: format.formatList([t('reports.student.title'), student.full_name]),
    subtitle: formatRange(context, range),
    note: notes.filter(Boolean).join(' '),
    fields: [
      school_class && { label: t('common.labels.class'), value: format.formatClass(school_class) },
      { label: t('reports.studentNumber'), value: student_no },
      guardian && { label: t('reports.student.guardianPhone'), value: isolateLtr(guardian.phone) },
    ].filter((field) => field !== null),
    figures: [
      ...createAttendanceFigures(context, totals),
      ...(canReadAllSheets
        ? [createCountFigure(t('students.trends.unexcusedDays'), unexcused_day_count, 'danger')]
        : []),
    ],
    tables: [
      createTable(
        t('reports.student.exceptions'),
        [createDateColumn(context), ...createMarkColumns(context)],
        exceptions,
      ),
      ...(scores ? [createScoreTable(context, scores)] : []),
      ...(affairs ? createAffairsTables(context, affairs) : []),
    ],
  };
}
