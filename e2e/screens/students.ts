import type { Schemas } from '../../app/src/services/api/types';
import { TODAY } from '../support/Backend';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';
import { getCurrentSheet, getEditableEntry } from '../support/sheets';
import { choosePhoto, getStudent, openPhotoSheet } from '../support/students';

const account = 'studentAffairsDeputy';
const toEmpty = (page: object) => ({ ...page, items: [], next_offset: null });

const typeSearch = (phone: Phone) => phone.getField(phone.t('students.search')).fill('عبد الله');
const submitForm = (phone: Phone) => phone.getButton(phone.t('common.actions.save')).click();

async function getLateStudent({ backend }: Phone) {
  const path = `/late-arrivals?date=${TODAY}`;
  const { items } = await backend.request<Schemas['Page_LateArrival_']>(account, 'GET', path);
  return getStudent(backend, items[0]!.student.id);
}

async function openEntryActions(phone: Phone): Promise<void> {
  const sheet = await getCurrentSheet(phone.backend);
  await phone.navigate('LessonSheet', { sheetId: sheet.id });
  await phone.getText(getEditableEntry(sheet, 0).full_name).click();
}

defineScreen('student-list', {
  account,
  open: (phone) => phone.navigate('Students'),
  endpoint: /^\/students$/,
  toEmpty,
  states: { search: typeSearch },
});

defineScreen('student-profile', {
  account,
  open: async (phone) =>
    phone.navigate('StudentProfile', { studentId: (await getLateStudent(phone)).id }),
  endpoint: /^\/students\/[^/]+$/,
  states: {
    actions: (phone) => phone.getText(phone.t('students.withdraw.title')).scrollIntoViewIfNeeded(),
    async denied(phone) {
      await phone.page.evaluate(() => Object.assign(window.automation!, { isCameraDenied: true }));
      await openPhotoSheet(phone);
      await phone.getButton(phone.t('media.camera')).click();
    },
    async queued(phone) {
      await phone.setOffline(true);
      await choosePhoto(phone);
    },
  },
});

defineScreen('student-actions', {
  account: 'teacher',
  open: openEntryActions,
  states: { profile: (phone) => phone.getButton(phone.t('students.profile.title')).click() },
});

defineScreen('student-add', {
  account,
  open: (phone) => phone.navigate('AddStudent'),
  states: { invalid: submitForm },
});

for (const [name, route] of [
  ['student-edit', 'EditStudent'],
  ['student-guardian', 'GuardianForm'],
  ['student-move', 'MoveStudent'],
  ['student-withdraw', 'WithdrawStudent'],
] as const) {
  defineScreen(name, {
    account,
    open: async (phone) => phone.navigate(route, { student: await getLateStudent(phone) }),
  });
}

defineScreen('late-arrivals', {
  account,
  open: (phone) => phone.navigate('LateArrivals'),
  endpoint: /^\/late-arrivals$/,
  toEmpty,
  states: { search: typeSearch },
});

defineScreen('excuses', {
  account,
  open: (phone) => phone.navigate('Excuses'),
  endpoint: /^\/excuses$/,
  toEmpty,
  states: { edit: (phone) => phone.getText('موعد في المستشفى').click() },
});

defineScreen('excuse-add', {
  account,
  open: (phone) => phone.navigate('AddExcuse'),
  states: {
    async picker(phone) {
      await phone.getButton(phone.t('students.title')).click();
      await phone.page.getByRole('checkbox').nth(1).click();
    },
  },
});
