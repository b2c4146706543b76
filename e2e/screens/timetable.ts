import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';

const endpoint = /^\/timetable$/;
const toEmpty = (timetable: Schemas['Timetable']) => ({ ...timetable, lessons: [] });

defineScreen('teacher-home', { account: 'teacher', endpoint, toEmpty });

defineScreen('timetable', {
  account: 'teacher',
  open: (phone) => phone.navigate('Timetable'),
  endpoint,
  toEmpty,
});

defineScreen('school-timetable', {
  account: 'deputy',
  open: (phone) => phone.navigate('Timetable'),
  states: {
    async picker(phone) {
      await phone.page.getByRole('radio', { name: phone.t('timetable.views.teacher') }).click();
      await phone.getButton(new RegExp(`^${phone.t('common.labels.teacher')}: `)).click();
    },
  },
});
