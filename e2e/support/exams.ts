import type { Schemas } from '../../app/src/services/api/types';
import { photographSheet } from '../../dev/omr/simulator';
import { setCameraImage } from './camera';
import type { Phone } from './Phone';
import { capturePdf } from './printing';

type Exam = Schemas['ExamDetail'];

/** Against the key of the partly graded demo exam: one wrong, one double, one blank, seven right. */
export const SEVEN_CORRECT = [0, 2, 1, 3, [0, 1], 2, 0, null, 1, 3];
export const DEMO_EXAM_TITLE = 'اختبار الأعداد النسبية';

export function fetchExam(phone: Phone, examId: string): Promise<Exam> {
  return phone.backend.request<Exam>('teacher', 'GET', `/exams/${examId}`);
}

export async function findExam(phone: Phone, title = DEMO_EXAM_TITLE): Promise<Exam> {
  const page = await phone.backend.request<Schemas['Page_ExamSummary_']>(
    'teacher',
    'GET',
    '/exams',
  );
  return fetchExam(phone, page.items.find((exam) => exam.title === title)!.id);
}

export async function printExam(phone: Phone, examId: string, name: string) {
  await phone.navigate('Exam', { examId });
  await phone.getButton(phone.t('exams.print.open')).click();
  const pdf = await capturePdf(phone, name);
  await phone.getButton(phone.t('common.actions.savePdf')).waitFor({ state: 'hidden' });
  return pdf;
}

/** Fills in one page of an Arabic 10-question exam with `SEVEN_CORRECT`, and photographs it. */
export function photographPage(pdfPath: string, pageIndex: number): Promise<Buffer> {
  const options = { questionCount: 10, isRightToLeft: true, answers: SEVEN_CORRECT, seed: 6 };
  return photographSheet(pdfPath, pageIndex, options);
}

export async function capturePhoto(phone: Phone, photo: Buffer): Promise<void> {
  await setCameraImage(phone, photo);
  await phone.getButton(phone.t('exams.scan.capture')).click();
}
