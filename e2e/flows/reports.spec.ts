import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePdf } from '../support/printing';
import { findMarkedStudent, openStrategyReport } from '../support/reports';

const NAME_WITH_MARKUP = '<b>علي</b>';

async function saveAsPdf(phone: Phone, name: string) {
  await phone.getButton(phone.t('print.open')).click();
  const pdf = await capturePdf(phone, name);
  await phone.getButton(phone.t('common.actions.back')).click();
  return pdf;
}

test('a principal runs a long attendance report on the worker and exports it', async ({
  phone,
}) => {
  await phone.launch('principal');
  await phone.page.getByRole('tab', { name: 'المزيد' }).click();
  await phone.getButton('التقارير').click();
  await phone.getButton('تقرير الحضور').click();
  const jobResponse = phone.page.waitForResponse(/\/reports\/attendance\/.+/);

  await phone.getButton(/^الفترة/).click();
  await phone.page.getByRole('radio', { name: 'آخر 30 يومًا' }).click();
  await jobResponse;
  const download = phone.page.waitForEvent('download');
  await phone.getButton('إكسل').click();

  const workbook = await readFile(await (await download).path(), 'latin1');
  expect(workbook).toContain('xl/worksheets/sheet3.xml');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('"reports');
});

for (const language of ['ar', 'en'] as const) {
  test(`student reports print a name literally (${language})`, async ({ phone, backend }) => {
    const { student_id } = await findMarkedStudent(phone);
    const student = { full_name: NAME_WITH_MARKUP, student_no: '0099' };
    await backend.request('principal', 'PUT', `/students/${student_id}`, student);
    await phone.launch('principal', language);

    await phone.navigate('AbsenceReport');
    const absence = await saveAsPdf(phone, 'absence-report');
    await phone.navigate('AttendanceReport');
    const attendance = await saveAsPdf(phone, 'attendance-report');
    await phone.navigate('StudentRecord', { studentId: student_id });
    const record = await saveAsPdf(phone, 'student-record');

    for (const { text } of [absence, attendance, record]) expect(text).toContain(NAME_WITH_MARKUP);
    expect(attendance.pageCount).toBeGreaterThan(1);
  });

  test(`staff and grade reports save as PDF (${language})`, async ({ phone }) => {
    await phone.launch('principal', language);

    await phone.navigate('GradesReport');
    const grades = await saveAsPdf(phone, 'grades-report');
    await phone.navigate('CoverReport');
    const covers = await saveAsPdf(phone, 'cover-report');
    await openStrategyReport(phone);
    const strategies = await saveAsPdf(phone, 'strategy-report');

    expect(grades.text).toContain(phone.t('grades.classAverage'));
    expect(covers.text).toContain(phone.t('reports.covers.byTeacher'));
    expect(strategies.text).toContain(phone.t('reports.strategies.byStrategy'));
  });
}
