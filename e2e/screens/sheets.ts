import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';
import { getCurrentSheet, getEditableEntry, getMarkButton } from '../support/sheets';

const SHEET_PATHS = /^\/sheets/;

async function openCurrentSheet(phone: Phone): Promise<void> {
  const sheet = await getCurrentSheet(phone.backend);
  await phone.navigate('LessonSheet', { sheetId: sheet.id });
}

async function markTwoStudents(phone: Phone): Promise<void> {
  const sheet = await getCurrentSheet(phone.backend);
  await getMarkButton(phone, getEditableEntry(sheet, 0), 'excused').click();
  await getMarkButton(phone, getEditableEntry(sheet, 1), 'absent').click();
}

async function markOffline(phone: Phone): Promise<void> {
  await phone.setOffline(true);
  await markTwoStudents(phone);
}

async function markWithRefusal(phone: Phone): Promise<void> {
  await phone.page.route('**/entries', (route, request) =>
    request.method() === 'PUT'
      ? route.fulfill({ status: 422, json: { code: 'edit_window_closed', details: {} } })
      : route.fallback(),
  );
  await markTwoStudents(phone);
}

defineScreen<Schemas['Sheet'] | Schemas['Sheet'][]>('lesson-sheet', {
  account: 'teacher',
  open: openCurrentSheet,
  endpoint: SHEET_PATHS,
  toEmpty: (body) => (Array.isArray(body) ? [] : { ...body, entries: [] }),
  states: { offline: markOffline, refused: markWithRefusal },
});

defineScreen('lesson-sheet-administration', {
  account: 'studentAffairsDeputy',
  open: openCurrentSheet,
});

defineScreen('unsent-changes', {
  account: 'teacher',
  async open(phone) {
    await openCurrentSheet(phone);
    await markWithRefusal(phone);
    await phone.getButton(phone.t('sheets.unsent.review')).click();
  },
});
