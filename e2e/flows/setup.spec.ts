import { expect, test } from '../support/fixtures';
import { findSlot, openPicker } from '../support/setup';

test('a principal takes an empty school from the checklist to a first lesson', async ({
  phone,
}) => {
  const { page, t } = phone;
  const pressButton = (name: string) => phone.getButton(name).click();
  const checkOption = (name: string | RegExp) =>
    page.getByRole('checkbox', { name, exact: true }).click();
  await phone.launch('emptySchoolPrincipal');

  await pressButton('تابع: التوقيت');
  await pressButton(t('bells.addDefault'));
  await phone.getField(t('bells.periodMinutes')).fill('50');
  await pressButton(t('common.actions.save'));
  await expect(phone.getText('من 7:00 إلى 13:10')).toBeVisible();
  await pressButton(t('common.actions.back'));

  await pressButton('تابع: الفصول');
  await pressButton(t('classes.add'));
  for (const name of ['أول ثانوي', 'أ', 'ب']) await checkOption(name);
  await pressButton(t('common.actions.add'));
  await expect(phone.getButton(/أول ثانوي ب/)).toBeVisible();
  await pressButton(t('common.actions.back'));

  await phone.getButton(/^جدول الحصص، /).click();
  await findSlot(phone, 1, 3).click();
  await phone.getField(t('common.labels.subject')).fill('فيزياء');
  await openPicker(phone, t('common.labels.teacher'));
  await checkOption(/عبدالمحسن الخالدي/);
  await pressButton(t('common.form.doneWithCount', { total: 1 }));
  await pressButton(t('common.actions.save'));
  await expect(findSlot(phone, 1, 3)).toContainText('فيزياء');

  await phone.navigate('TeacherHome');
  await expect(phone.getText(/فيزياء/).first()).toBeVisible();
});

test("a holiday reaches a teacher's open timetable", async ({ phone, secondPhone }) => {
  const { t } = phone;
  await secondPhone.launch('teacher');
  await secondPhone.navigate('Timetable');
  await phone.launch('deputy');
  await phone.navigate('HolidayForm');

  await phone.getField(t('academicCalendar.holidayName')).fill('تعليق الدراسة');
  await openPicker(phone, t('academicCalendar.startsOn'));
  await phone.page.locator('input[type=date]').fill('2027-01-13');
  await phone.getButton(t('common.actions.done')).click();
  await phone.getButton(t('common.actions.save')).click();

  await expect(secondPhone.getText('تعليق الدراسة')).toBeVisible();
});
