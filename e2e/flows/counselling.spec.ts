import { getOverdueCase } from '../support/counselling';
import { expect, test } from '../support/fixtures';
import { getCurrentSheet, getEditableEntry } from '../support/sheets';
import { pickLibraryPhoto } from '../support/students';

test('a referral from the sheet reaches the counsellor and becomes a case', async ({
  backend,
  phone,
  secondPhone: counsellorPhone,
}) => {
  const sheet = await getCurrentSheet(backend);
  const { full_name } = getEditableEntry(sheet, 5);
  await counsellorPhone.launch('counsellor');
  await phone.launch('teacher');
  const { t } = phone;
  await phone.navigate('LessonSheet', { sheetId: sheet.id });

  await phone.getText(full_name).click();
  await phone.getButton(t('incidents.reportOrRefer')).click();
  await phone.getButton(new RegExp(`^${t('incidents.category')}`)).click();
  await phone.getText(t('incidents.categories.fighting')).click();
  await phone.page.getByRole('switch', { name: t('incidents.refer') }).click();
  await phone.getButton(t('common.actions.save')).click();
  await counsellorPhone.getText(new RegExp(t('incidents.categories.fighting'))).click();
  await counsellorPhone.getButton(t('cases.open')).click();
  await counsellorPhone.getButton(t('common.actions.save')).click();

  await expect(counsellorPhone.getText(t('cases.kinds.opening'))).toBeVisible();
});

test('a note and its photo are shown but not stored on the phone', async ({ backend, phone }) => {
  const noteText = 'جلسة ثانية مع الطالب';
  const { id: caseId, topic } = await getOverdueCase(backend);
  await phone.launch('counsellor');
  await phone.navigate('CounsellingCase', { caseId });

  await phone.getButton(phone.t('cases.note.add')).click();
  await phone.getField(phone.t('cases.note.text')).fill(noteText);
  await phone.getButton(phone.t('cases.note.addPhoto')).click();
  await pickLibraryPhoto(phone);
  await expect(phone.getButton(phone.t('media.remove'))).toBeVisible();
  await phone.getButton(phone.t('common.actions.save')).click();

  await expect(phone.getText(phone.t('cases.timeline'))).toBeVisible();
  await expect(phone.getButton(phone.t('cases.note.photo'))).toBeVisible();
  // The overview is stored, and it lost this case in the same refetch that loaded the note.
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toMatch(/due_case_count\\":1/);
  expect(await readStorage()).not.toMatch(new RegExp(`${noteText}|${topic}`));
});
