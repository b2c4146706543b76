import { expect, test } from '../support/fixtures';
import { getCurrentSheet, getEditableEntry, getMarkButton } from '../support/sheets';
import { choosePhoto, getStudent } from '../support/students';

test('a late arrival locks the row on the teacher’s open sheet', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const sheet = await getCurrentSheet(backend);
  const entry = getEditableEntry(sheet, 0);
  await secondPhone.launch('teacher');
  await secondPhone.navigate('LessonSheet', { sheetId: sheet.id });
  await expect(getMarkButton(secondPhone, entry, 'late')).toBeEnabled();
  await phone.launch('studentAffairsDeputy');
  await phone.navigate('LateArrivals');

  await phone.getField(phone.t('students.search')).fill(entry.full_name);
  await phone
    .getButton(phone.t('attendance.late.recordStudent', { name: entry.full_name }))
    .click();

  await expect(getMarkButton(secondPhone, entry, 'late')).toBeDisabled();
});

test('a photo chosen offline is uploaded after a restart', async ({ backend, phone }) => {
  const studentId = getEditableEntry(await getCurrentSheet(backend), 1).student_id;
  await phone.launch('studentAffairsDeputy');
  await phone.navigate('StudentProfile', { studentId });
  await phone.page.route('**/media', (route) => route.abort());
  await choosePhoto(phone);
  await expect(phone.getText(phone.t('media.queued'))).toBeVisible();

  await phone.page.reload();
  await phone.page.unroute('**/media');

  await expect
    .poll(async () => (await getStudent(backend, studentId)).photo_key, { timeout: 30_000 })
    .not.toBeNull();
  const download = phone.page.waitForResponse(
    (response) => response.url().includes('/media/') && response.request().method() === 'GET',
  );
  await phone.navigate('StudentProfile', { studentId });
  expect((await download).headers()['content-type']).toBe('image/jpeg');
});
