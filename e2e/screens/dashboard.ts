import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';

function removeFigures(dashboard: Schemas['Dashboard']): Schemas['Dashboard'] {
  return {
    ...dashboard,
    days: [],
    absent_student_count: 0,
    late_student_count: 0,
    out_of_class: [],
  };
}

defineScreen('dashboard', {
  account: 'principal',
  endpoint: /^\/dashboard$/,
  toEmpty: removeFigures,
});

defineScreen('out-of-class', {
  account: 'principal',
  open: (phone) => phone.navigate('OutOfClass'),
  endpoint: /^\/dashboard$/,
  toEmpty: removeFigures,
});

defineScreen('day-attendance', {
  account: 'principal',
  open: (phone) => phone.navigate('DayAttendance'),
  endpoint: /^\/dashboard\/attendance$/,
  toEmpty: () => ({ classes: [], students: [] }),
  states: {
    absent: (phone) =>
      phone.page
        .getByRole('radio', { name: phone.t('common.attendance.absent'), exact: true })
        .click(),
  },
});

defineScreen('due-sheets', {
  account: 'principal',
  open: (phone) => phone.navigate('DueSheets'),
  endpoint: /^\/dashboard\/sheets$/,
  toEmpty: () => [],
});
