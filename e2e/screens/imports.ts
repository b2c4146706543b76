import { randomBytes } from 'node:crypto';

import { defineScreen } from '../support/defineScreen';
import {
  chooseFile,
  commitPreview,
  FET_HEADER,
  importRows,
  openPreview,
  STAFF_HEADER,
  STUDENT_HEADER,
} from '../support/imports';
import type { Phone } from '../support/Phone';
import { chooseOption } from '../support/setup';

const WEEKDAYS = ['الاحد', 'الاثنين', 'الثلاثاء', 'الاربعاء', 'الخميس'];
const TIMETABLE_ROWS = [
  FET_HEADER,
  ...WEEKDAYS.flatMap((day) => [
    [1, day, 1, '1/أ', 'رياضيات', 'خالد العتيبي'],
    [2, day, 2, '1/أ', 'علوم', 'مبارك'],
    [3, day, 3, '2/م', 'لغتي', 'وليد المالكي'],
  ]),
  [4, 'الاحد', 8, 'الموهوبون', 'حاسب', 'وليد المالكي'],
  [5, 'الاحد', 8, '1/أ+2/م', 'بدنية', 'سعد الحربي'],
];

const FIRST_NAMES = ['ريان', 'مهند', 'أنس', 'غسان', 'وليد', 'عادل', 'نبيل', 'سعود'];
const FAMILY_NAMES = ['المالكي', 'الثبيتي', 'البقمي', 'الحازمي', 'السلمي', 'اليامي'];
const STUDENT_ROWS = Array.from({ length: 48 }, (_, index) => ({
  number: 1190000100 + index,
  name: `${FIRST_NAMES[index % 8]} سعد ${FAMILY_NAMES[Math.floor(index / 8)]}`,
  gradeCode: `0${7 + (index % 3)}25`,
}));

/** Previews a list in which 2 stored students are missing, 4 moved and 10 are new. */
async function openStudentPreview(phone: Phone): Promise<void> {
  const buildRows = (getSection: (index: number) => string) =>
    STUDENT_ROWS.map(({ number, name, gradeCode }, index) => [
      number,
      name,
      gradeCode,
      getSection(index),
    ]);
  const storedRows = buildRows(() => 'أ').slice(0, 38);
  await importRows(phone.backend, 'emptySchoolPrincipal', 'students', [
    STUDENT_HEADER,
    ...storedRows,
  ]);
  await openPreview(phone, 'students', [
    STUDENT_HEADER,
    ...buildRows((index) => (index < 6 ? 'ب' : 'أ')).slice(2),
    ['', 'أنس وليد البقمي', '0825', 'ب'],
    ['1.19E+09', 'غسان نبيل الحازمي', '0925', 'أ'],
  ]);
}

const openMatches = (phone: Phone) => chooseOption(phone, phone.t('imports.preview.tabs.matches'));

async function editMatch(phone: Phone, name: RegExp): Promise<void> {
  await openMatches(phone);
  await phone.getButton(name).click();
}

defineScreen('import', {
  account: 'principal',
  open: (phone) => phone.navigate('Import'),
  states: {
    timetable: (phone) => chooseOption(phone, phone.t('imports.kinds.timetable')),
    error: (phone) => chooseFile(phone, 'كشف الطلاب.csv', [STUDENT_HEADER.slice(0, 2), [1, 'سعد']]),
    offline: (phone) => phone.setOffline(true),
  },
});

defineScreen('import-preview', {
  account: 'emptySchoolPrincipal',
  open: openStudentPreview,
  endpoint: /^\/imports\/.+\/preview$/,
  method: 'POST',
  states: {
    matches: openMatches,
    errors: (phone) => chooseOption(phone, phone.t('imports.preview.tabs.errors', { total: 2 })),
  },
});

defineScreen('import-preview-timetable', {
  account: 'principal',
  open: (phone) => openPreview(phone, 'timetable', TIMETABLE_ROWS),
  states: {
    matches: openMatches,
    class: (phone) => editMatch(phone, /^الموهوبون/),
    teacher: (phone) => editMatch(phone, /^مبارك/),
  },
});

defineScreen('import-result', {
  account: 'emptySchoolPrincipal',
  async open(phone) {
    // Both languages run on one database, so each run imports other people.
    const isArabic = phone.t('common.appName') !== 'Dawam';
    const names = isArabic ? ['وليد المالكي', 'أنس البقمي'] : ['ريان الثبيتي', 'غسان الحازمي'];
    const rows = names.map((name) => [name, `${randomBytes(3).toString('hex')}@school.example`]);
    await openPreview(phone, 'staff', [STAFF_HEADER, ...rows]);
    await commitPreview(phone, 'staff');
  },
});
