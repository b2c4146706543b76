import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import { chooseRadio, findFirstVisit, openFirstVisit } from '../support/visits';

defineScreen<Schemas['Page_VisitSummary_']>('visits', {
  account: 'principal',
  open: (phone) => phone.navigate('Visits'),
  endpoint: /^\/visits$/,
  toEmpty: (page) => ({ ...page, items: [] }),
  states: {
    done: (phone) => chooseRadio(phone, phone.t('visits.views.done')),
    unvisited: (phone) => chooseRadio(phone, phone.t('visits.views.unvisited')),
  },
});

defineScreen('own-visits', { account: 'teacher', open: (phone) => phone.navigate('Visits') });

defineScreen('visit-form', {
  account: 'principal',
  async open(phone) {
    const { teacher } = await findFirstVisit(phone, 'done');
    await phone.navigate('ScheduleVisit', { teacherId: teacher.id });
  },
  states: { invalid: (phone) => phone.getButton(phone.t('visits.form.submit')).click() },
});

defineScreen('visit-editor', {
  account: 'principal',
  open: (phone) => openFirstVisit(phone, 'scheduled'),
  endpoint: /^\/visits\/[\da-f-]{36}$/,
  states: {
    notes: (phone) => phone.getField(phone.t('visits.recommendations')).scrollIntoViewIfNeeded(),
    reschedule: (phone) => phone.getButton(phone.t('visits.form.reschedule')).click(),
  },
});

defineScreen('visit-report', {
  account: 'teacher',
  open: (phone) => openFirstVisit(phone, 'done'),
});

defineScreen('visit-rubric', {
  account: 'deputy',
  open: (phone) => phone.navigate('VisitRubric'),
  endpoint: /^\/visits\/rubric$/,
  states: { form: (phone) => phone.getButton(phone.t('visits.rubric.item.add')).first().click() },
});
