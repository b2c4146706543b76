import { randomBytes } from 'node:crypto';

import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import {
  chooseFile,
  commitPreview,
  FET_HEADER,
  openPreview,
  openPreviewTab,
  STAFF_HEADER,
  STUDENT_HEADER,
} from '../support/imports';
import type { Phone } from '../support/Phone';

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

/** The school's list, with one student moved, one renamed, two added and the last ones left out. */
async function openStudentPreview(phone: Phone): Promise<void> {
  const { items } = await phone.backend.request<Schemas['Page_StudentSummary_']>(
    'principal',
    'GET',
    '/students?limit=200',
  );
  const rows = items.flatMap(({ student_no, full_name, school_class }, index) => {
    if (!school_class) return [];
    const name = index === 0 ? `${full_name} الثاني` : full_name;
    const grade = index === 1 ? (school_class.grade % 3) + 7 : school_class.grade;
    return [[student_no, name, `0${grade}25`, school_class.section]];
  });
  await openPreview(phone, 'students', [
    STUDENT_HEADER,
    ['1190000001', 'ريان سعود المالكي', '0725', 'أ'],
    ['1190000002', 'مهند عادل الثبيتي', '0825', 'ب'],
    ['', 'أنس وليد البقمي', '0825', 'ب'],
    ['1.19E+09', 'غسان نبيل الحازمي', '0925', 'أ'],
    ...rows,
  ]);
}

const openMatches = (phone: Phone) => openPreviewTab(phone, phone.t('imports.preview.tabs.matches'));

async function editMatch(phone: Phone, name: RegExp): Promise<void> {
  await openMatches(phone);
  await phone.getButton(name).click();
}

defineScreen('import', {
  account: 'principal',
  open: (phone) => phone.navigate('Import'),
  states: {
    timetable: (phone) => openPreviewTab(phone, phone.t('imports.kinds.timetable')),
    error: (phone) => chooseFile(phone, 'كشف الطلاب.csv', [STUDENT_HEADER.slice(0, 2), [1, 'سعد']]),
    offline: (phone) => phone.setOffline(true),
  },
});

defineScreen('import-preview', {
  account: 'principal',
  open: openStudentPreview,
  endpoint: /^\/imports\/.+\/preview$/,
  method: 'POST',
  states: {
    matches: openMatches,
    errors: (phone) => openPreviewTab(phone, phone.t('imports.preview.tabs.errors', { total: 2 })),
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
