import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';

defineScreen<Schemas['Page_ActivityDetail_']>('activities', {
  account: 'secondTeacher',
  open: (phone) => phone.navigate('Activities'),
  endpoint: /^\/activities$/,
  toEmpty: (page) => ({ ...page, items: [] }),
  states: { form: (phone) => phone.getText('معرض العلوم والابتكار').click() },
});

defineScreen<Schemas['Agenda']>('calendar', {
  account: 'principal',
  open: (phone) => phone.navigate('Calendar'),
  endpoint: /^\/calendar-events$/,
  toEmpty: () => ({ events: [], activities: [], holidays: [], visits: [] }),
  states: {
    agenda: (phone) => phone.getText('زيارة المتحف الوطني').scrollIntoViewIfNeeded(),
    form: (phone) => phone.getButton(phone.t('calendar.add')).click(),
  },
});

defineScreen<Schemas['Page_RecognitionDetail_']>('recognition', {
  account: 'deputy',
  open: (phone) => phone.navigate('Recognitions'),
  endpoint: /^\/recognitions$/,
  toEmpty: (page) => ({ ...page, items: [] }),
  states: {
    detail: (phone) => phone.getText('التفوق الدراسي').click(),
    form: (phone) => phone.getButton(phone.t('recognition.add')).click(),
  },
});
