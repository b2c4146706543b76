import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import { openStrategyReport, openStudentRecord } from '../support/reports';

defineScreen('reports', { account: 'principal', open: (phone) => phone.navigate('Reports') });

defineScreen('teacher-reports', { account: 'teacher', open: (phone) => phone.navigate('Reports') });

defineScreen<Schemas['AbsenceReport']>('absence-report', {
  account: 'counsellor',
  open: (phone) => phone.navigate('AbsenceReport'),
  endpoint: /^\/reports\/absence$/,
  toEmpty: (report) => ({ ...report, classes: [], students: [] }),
});

defineScreen<Schemas['AttendanceReportStatus']>('attendance-report', {
  account: 'principal',
  open: (phone) => phone.navigate('AttendanceReport'),
  endpoint: /^\/reports\/attendance$/,
  method: 'POST',
  toEmpty: ({ report, ...status }) => ({
    ...status,
    report: report && { ...report, students: [] },
  }),
  states: {
    form: (phone) => phone.getButton(new RegExp(`^${phone.t('reports.range.label')}`)).click(),
    print: (phone) => phone.getButton(phone.t('print.open')).click(),
  },
});

defineScreen('report-progress', {
  account: 'principal',
  async open(phone) {
    const json = { job_id: 'job', state: 'pending', progress: 0.6, report: null };
    await phone.page.route('**/reports/attendance{,/job}', (route) => route.fulfill({ json }));
    await phone.navigate('AttendanceReport');
  },
});

defineScreen('student-record', {
  account: 'studentAffairsDeputy',
  open: openStudentRecord,
  endpoint: /^\/reports\/students\//,
});

defineScreen<Schemas['Gradebook']>('grades-report', {
  account: 'teacher',
  open: (phone) => phone.navigate('GradesReport'),
  endpoint: /^\/assessments$/,
  toEmpty: (gradebook) => ({ ...gradebook, assessments: [] }),
});

defineScreen<Schemas['CoverReport']>('cover-report', {
  account: 'deputy',
  open: (phone) => phone.navigate('CoverReport'),
  endpoint: /^\/reports\/covers$/,
  toEmpty: (report) => ({ ...report, covers: [] }),
});

defineScreen<Schemas['StrategyLogEntry'][]>('strategy-report', {
  account: 'principal',
  open: openStrategyReport,
  endpoint: /^\/reports\/strategies$/,
  toEmpty: () => [],
});

defineScreen<Schemas['PlanProgress']>('plan-report', {
  account: 'principal',
  open: (phone) => phone.navigate('PlanReport'),
  endpoint: /^\/plan$/,
  toEmpty: (plan) => ({ ...plan, goals: [] }),
});

defineScreen<Schemas['SelfEvaluation']>('self-evaluation-report', {
  account: 'principal',
  open: (phone) => phone.navigate('SelfEvaluationReport'),
  endpoint: /^\/self-evaluations$/,
  toEmpty: (evaluation) => ({ ...evaluation, rated_count: 0 }),
});
