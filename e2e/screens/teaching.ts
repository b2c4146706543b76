import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';

const pressFirst = (phone: Phone, text: string) =>
  phone.getButton(new RegExp(text)).first().click();
const openGradesTab = (phone: Phone) =>
  phone.page.getByRole('tab', { name: phone.t('navigation.tabs.grades') }).click();
const openQuiz = (phone: Phone) => pressFirst(phone, '^اختبار قصير 2');
const openBlankCell = (phone: Phone) =>
  pressFirst(phone, `اختبار قصير 2: ${phone.t('grades.blank')}`);
const openPendingNomination = (phone: Phone) =>
  pressFirst(phone, phone.t('nominations.states.submitted'));
const removeAssessments = (gradebook: Schemas['Gradebook']) => ({ ...gradebook, assessments: [] });

defineScreen<Schemas['Gradebook']>('gradebook', {
  account: 'teacher',
  open: openGradesTab,
  endpoint: /^\/assessments$/,
  toEmpty: removeAssessments,
  states: {
    entry: openBlankCell,
    column: openQuiz,
    form: (phone) => phone.getButton(phone.t('grades.add')).click(),
    async fill(phone) {
      await openQuiz(phone);
      await phone.getButton(phone.t('grades.fill.title')).click();
    },
    async copy(phone) {
      await openQuiz(phone);
      await phone.getButton(phone.t('grades.copy.title')).click();
    },
    async unsaved(phone) {
      await phone.page.route('**/scores', (route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: '', details: {} } }),
      );
      await pressFirst(phone, `تمارين صفحة 48: ${phone.t('grades.blank')}`);
    },
  },
});

defineScreen('gradebook-principal', {
  account: 'principal',
  open: (phone) => phone.navigate('Gradebook'),
});

defineScreen<Schemas['Gradebook']>('homework', {
  account: 'teacher',
  open: (phone) => phone.navigate('Homework'),
  endpoint: /^\/assessments$/,
  toEmpty: removeAssessments,
  states: {
    check: (phone) => pressFirst(phone, '^تمارين صفحة 48'),
    form: (phone) => phone.getButton(phone.t('homework.add')).click(),
  },
});

defineScreen<object>('strategy-log', {
  account: 'teacher',
  open: (phone) => phone.navigate('StrategyLog'),
  endpoint: /^\/strategy-logs$/,
  toEmpty: () => ({ items: [], next_offset: null }),
  states: { form: (phone) => phone.getButton(phone.t('strategies.add')).click() },
});

defineScreen('strategy-log-leader', {
  account: 'deputy',
  open: (phone) => phone.navigate('StrategyLog'),
});

defineScreen<object>('gifted-nomination', {
  account: 'teacher',
  open: (phone) => phone.navigate('Nominations'),
  endpoint: /^\/gifted-nominations$/,
  toEmpty: () => ({ items: [], next_offset: null }),
  states: {
    form: (phone) => phone.getButton(phone.t('nominations.add')).click(),
    outcome: (phone) => pressFirst(phone, phone.t('nominations.states.accepted')),
  },
});

defineScreen('gifted-review', {
  account: 'counsellor',
  open: (phone) => phone.navigate('Nominations'),
  states: {
    detail: openPendingNomination,
    async form(phone) {
      await openPendingNomination(phone);
      await phone.getButton(phone.t('nominations.review')).click();
    },
  },
});
