import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';
import { chooseOption, findSlot, openPicker } from '../support/setup';

const account = 'principal';
const toEmpty = () => [];

const openHolidays = (phone: Phone) => chooseOption(phone, phone.t('academicCalendar.holidays'));
const openTeacherView = (phone: Phone) => chooseOption(phone, phone.t('timetable.views.teacher'));

defineScreen('setup-home', { account: 'emptySchoolPrincipal' });

defineScreen<Schemas['SetupProgress']>('setup-checklist', {
  account,
  open: (phone) => phone.navigate('SetupChecklist'),
  endpoint: /^\/setup$/,
  toEmpty: () => ({
    term_count: 0,
    is_today_in_term: false,
    period_count: 0,
    class_count: 0,
    student_count: 0,
    staff_count: 0,
    timetabled_class_count: 0,
  }),
});

defineScreen('school-settings', { account, open: (phone) => phone.navigate('SchoolSettings') });

defineScreen('academic-years', {
  account,
  open: (phone) => phone.navigate('AcademicCalendar'),
  endpoint: /^\/academic-years$/,
  toEmpty,
  states: { form: (phone) => phone.getButton(phone.t('academicCalendar.addYear')).click() },
});

defineScreen('holidays', {
  account,
  open: (phone) => phone.navigate('AcademicCalendar').then(() => openHolidays(phone)),
  endpoint: /^\/holidays$/,
  toEmpty,
  states: { form: (phone) => phone.getButton(/إجازة نهاية أسبوع/).click() },
});

defineScreen('bell-schedules', {
  account,
  open: (phone) => phone.navigate('BellSchedules'),
  endpoint: /^\/bell-schedules$/,
  toEmpty,
  states: {
    form: (phone) => phone.getButton(/توقيت رمضان/).click(),
    generator: (phone) => phone.getButton(phone.t('bells.addDated')).click(),
  },
});

defineScreen<Schemas['Page_ClassSummary_']>('classes', {
  account,
  open: (phone) => phone.navigate('Classes'),
  endpoint: /^\/classes$/,
  toEmpty: (page) => ({ ...page, items: [] }),
  states: {
    form: (phone) =>
      phone
        .getButton(new RegExp(phone.t('common.grades.7')))
        .first()
        .click(),
    async add(phone) {
      await phone.getButton(phone.t('classes.add')).click();
      await chooseOption(phone, phone.t('classes.numbers'));
      for (const name of [phone.t('common.grades.7'), phone.t('common.grades.8'), '1', '2']) {
        await phone.page.getByRole('checkbox', { name, exact: true }).click();
      }
    },
  },
});

defineScreen<Schemas['TimetableWeek']>('timetable-editor', {
  account,
  open: (phone) => phone.navigate('TimetableEditor'),
  endpoint: /^\/timetable\/week$/,
  toEmpty: (week) => ({ ...week, classes: [], lessons: [] }),
  states: {
    teacher: openTeacherView,
    async clash(phone) {
      await findSlot(phone, 0, 1).click();
      await openPicker(phone, phone.t('common.labels.teacher'));
      const busyLabel = phone.t('timetableEditor.busyWith', { classes: '' });
      await phone.page.getByRole('checkbox', { name: busyLabel }).first().click();
      await phone.getButton(phone.t('common.form.doneWithCount', { total: 2 })).click();
    },
    async availability(phone) {
      await findSlot(phone, 0, 1).click();
      await openPicker(phone, phone.t('common.labels.teacher'));
    },
    async reassign(phone) {
      await openTeacherView(phone);
      await phone.getButton(phone.t('timetableEditor.reassign.title')).click();
    },
  },
});
