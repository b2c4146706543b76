import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../app/src/services/api/types';
import { TODAY } from '../support/Backend';
import { capturePhoto, fetchExam, findExam, photographPage, printExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { enablePdfFiles } from '../support/printing';

const SPARE_COUNT = 2;

test.slow();

/** An exam of 24 questions, which fill more than one page, for the demo exam's class. */
async function createLongExam(phone: Phone) {
  const { school_class, subject, questions } = await findExam(phone);
  const markup = { ...questions[0]!, text: '<b>علي</b>' };
  const course = { class_id: school_class.id, subject };
  const id = randomUUID();
  return phone.backend.request<Schemas['ExamDetail']>('teacher', 'POST', '/exams', {
    id,
    assessment: { id, ...course, kind: 'exam', title: 'الفترة الأولى', max_score: 20, date: TODAY },
    is_key_only: false,
    questions: [markup, ...questions, ...questions, ...questions.slice(7)].map((question) => ({
      ...question,
      id: randomUUID(),
    })),
  });
}

test('acceptance 10: a photographed sheet with 7 correct answers is proposed and saved as 7', async ({
  phone,
}) => {
  await phone.launch('teacher');
  const exam = await findExam(phone);
  const { pdfPath, pageCount } = await printExam(phone, exam.id, 'exam');
  const student = exam.students.at(-1)!;
  const fetchStudent = async () => (await fetchExam(phone, exam.id)).students.at(-1)!;
  await phone.getButton('صحّح بالكاميرا').click();

  await capturePhoto(phone, await photographPage(pdfPath, pageCount - SPARE_COUNT - 1));

  await expect(phone.getField('الدرجة 7 من 10')).toBeVisible({ timeout: 30_000 });
  await expect(phone.getText(student.full_name)).toBeVisible();
  await expect(phone.getText('إجابتان')).toBeVisible();
  expect((await fetchStudent()).gradebook_score).toBeNull();

  await phone.getButton('احفظ وصوّر التالية').click();

  await expect(phone.getButton('صوّر الورقة')).toBeEnabled();
  await expect.poll(fetchStudent).toMatchObject({
    gradebook_score: 7,
    result: { score: 7, confirmed: true, image_key: expect.any(String) },
  });
});

for (const language of ['ar', 'en'] as const) {
  test(`acceptance 11: Save as PDF shares the questions and the answer sheets (${language})`, async ({
    phone,
  }) => {
    await enablePdfFiles(phone);
    await phone.launch('teacher', language);
    const exam = await createLongExam(phone);

    const { fileName, text, pageCount } = await printExam(phone, exam.id, 'exam-long');

    expect(fileName).toMatch(/^الفترة الأولى .+\.pdf$/);
    for (const question of exam.questions) expect(text).toContain(question.text);
    for (const student of exam.students) expect(text).toContain(student.full_name);
    expect(pageCount).toBe(3 + exam.students.length + SPARE_COUNT);
    await expect(phone.getButton(phone.t('exams.detail.sharePdf'))).toBeVisible();
  });
}

test("another exam's sheet is rejected with advice", async ({ phone }) => {
  await phone.launch('teacher');
  const { pdfPath, pageCount } = await printExam(phone, (await findExam(phone)).id, 'exam');
  const otherExam = await findExam(phone, 'اختبار الوحدة الثالثة');
  await phone.navigate('ExamScan', { examId: otherExam.id });

  await capturePhoto(phone, await photographPage(pdfPath, pageCount - 1));

  await expect(phone.getText(/^هذه الورقة لاختبار آخر/)).toBeVisible({ timeout: 30_000 });
});

test('a teacher creates a key-only exam from Home', async ({ phone }) => {
  await phone.launch('teacher');
  await phone.getButton('تصحيح').click();
  await phone.getButton('اختبار جديد').click();
  await phone.getButton('الفصل والمادة').click();
  await phone.page.getByRole('radio', { name: /متوسط/ }).first().click();
  await phone.getField('عنوان الاختبار').fill('اختبار المعادلات');
  await phone.page.getByRole('radio', { name: 'نموذج الإجابة فقط' }).click();
  await phone.getButton('إضافة سؤال').click();
  await phone.getField('السؤال 1، ج').click();
  await phone.getField('السؤال 2، أ').click();

  await phone.getButton('حفظ').click();

  await expect(phone.getButton('طباعة أوراق الإجابة')).toBeVisible();
  expect(await findExam(phone, 'اختبار المعادلات')).toMatchObject({
    max_score: 2,
    questions: [{ correct: 2 }, { correct: 0 }],
  });
});
