import type { Schemas } from '../../app/src/services/api/types';
import { SPARE_SEAT_NUMBER } from '../../app/src/services/omr';
import { withTemporaryDirectory } from '../../dev/omr/raster';
import { writeSheetPdf } from '../../dev/omr/sheetPdf';
import { denyCamera, setCameraImage } from '../support/camera';
import { defineScreen } from '../support/defineScreen';
import { capturePhoto, findExam, photographPage } from '../support/exams';
import type { Phone } from '../support/Phone';

const EXAM_ENDPOINT = /^\/exams\/[^/]+$/;
const EMPTY_AREA = { x: 0, y: 0, width: 40, height: 40 };
const photosBySeat = new Map<number, Promise<Buffer>>();

const chooseOption = (phone: Phone, name: string) =>
  phone.page.getByRole('radio', { name, exact: true }).click();

async function openExam(phone: Phone, route: 'Exam' | 'EditExam' | 'ExamScan', title?: string) {
  await phone.navigate(route, { examId: (await findExam(phone, title)).id });
}

async function createPhoto(phone: Phone, seatNumber: number): Promise<Buffer> {
  const { exam_number: examNumber, title: examTitle, students } = await findExam(phone);
  const studentName = students.find((student) => student.seat_number === seatNumber)?.full_name;
  const sheet = { examNumber, questionCount: 10, seatNumber, examTitle, studentName };
  return withTemporaryDirectory(async (directory) => {
    await writeSheetPdf(`${directory}/sheet.pdf`, [sheet], 'ar');
    return photographPage(`${directory}/sheet.pdf`, 0);
  });
}

function getPhoto(phone: Phone, seatNumber: number): Promise<Buffer> {
  if (!photosBySeat.has(seatNumber)) photosBySeat.set(seatNumber, createPhoto(phone, seatNumber));
  return photosBySeat.get(seatNumber)!;
}

async function openReview(phone: Phone, seatNumber: number) {
  await openExam(phone, 'ExamScan');
  await capturePhoto(phone, await getPhoto(phone, seatNumber));
  await phone.getText(phone.t('exams.review.title')).waitFor();
}

defineScreen<Schemas['Page_ExamSummary_']>('exams', {
  account: 'teacher',
  open: (phone) => phone.navigate('Exams'),
  endpoint: /^\/exams$/,
  toEmpty: (page) => ({ ...page, items: [] }),
});

defineScreen('exam', {
  account: 'teacher',
  open: (phone) => openExam(phone, 'Exam'),
  endpoint: EXAM_ENDPOINT,
  states: {
    analysis: (phone) => chooseOption(phone, phone.t('exams.detail.analysis')),
    print: (phone) => phone.getButton(phone.t('exams.print.open')).click(),
  },
});

defineScreen<Schemas['ExamAnalysis']>('exam-analysis', {
  account: 'principal',
  async open(phone) {
    await openExam(phone, 'Exam', 'اختبار الوحدة الثالثة');
    await chooseOption(phone, phone.t('exams.detail.analysis'));
  },
  endpoint: /\/analysis$/,
  toEmpty: (analysis) => ({ ...analysis, result_count: 0 }),
  states: {
    questions: (phone) =>
      phone.getText(phone.t('exams.question', { number: 4 })).scrollIntoViewIfNeeded(),
  },
});

defineScreen('exam-form', {
  account: 'teacher',
  open: (phone) => phone.navigate('NewExam'),
  states: { invalid: (phone) => phone.getButton(phone.t('common.actions.save')).click() },
});

defineScreen('exam-editor', {
  account: 'teacher',
  open: (phone) => openExam(phone, 'EditExam'),
  endpoint: EXAM_ENDPOINT,
  states: {
    form: (phone) => phone.getText('ما أبسط صورة للكسر 6/8؟').click(),
    key: (phone) => chooseOption(phone, phone.t('exams.editor.modes.keyOnly')),
    async regrade(phone) {
      await chooseOption(phone, phone.t('exams.editor.modes.keyOnly'));
      await phone.page.getByRole('radio', { name: /1[,،] [Bب]$/ }).click();
      await phone.getButton(phone.t('common.actions.save')).click();
    },
  },
});

defineScreen('exam-scan', {
  account: 'teacher',
  async open(phone) {
    await openExam(phone, 'ExamScan');
    await setCameraImage(phone, await getPhoto(phone, 20));
  },
  endpoint: EXAM_ENDPOINT,
  states: {
    async rejected(phone) {
      await capturePhoto(phone, await phone.page.screenshot({ clip: EMPTY_AREA }));
      await phone.getText(phone.t('exams.scan.rejected')).waitFor();
    },
    async denied(phone) {
      await phone.getButton(phone.t('common.actions.back')).click();
      await denyCamera(phone);
      await openExam(phone, 'ExamScan');
    },
  },
});

defineScreen('exam-review', {
  account: 'teacher',
  open: (phone) => openReview(phone, 20),
  states: { photo: (phone) => phone.getButton(phone.t('exams.review.viewPhoto')).click() },
});

defineScreen('exam-review-graded', { account: 'teacher', open: (phone) => openReview(phone, 1) });

defineScreen('exam-review-spare', {
  account: 'teacher',
  open: (phone) => openReview(phone, SPARE_SEAT_NUMBER),
});

defineScreen('exam-result', {
  account: 'teacher',
  async open(phone) {
    const { id, students } = await findExam(phone);
    const studentId = students.find((student) => student.result)!.id;
    await phone.navigate('ExamResult', { examId: id, studentId });
  },
});
