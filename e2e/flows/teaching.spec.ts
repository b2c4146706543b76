import { expect, test } from '../support/fixtures';

test('a teacher adds a quiz and enters scores that outlast a restart', async ({ phone }) => {
  const gradesTab = phone.page.getByRole('tab', { name: 'الدرجات' });
  await phone.launch('teacher');
  await gradesTab.click();
  await phone.getButton('إضافة تقييم').click();
  await phone.getField(phone.t('common.labels.title')).fill('الكسور');
  await phone.getButton('حفظ').click();

  await phone
    .getButton(/الكسور: لم تُرصد/)
    .first()
    .click();
  await phone.page.keyboard.insertText('٧٫٥');
  await phone.page.keyboard.press('Enter');
  await phone.page.keyboard.insertText('0');
  await phone.page.keyboard.press('Enter');
  await phone.getButton('غائب').click();
  await phone.waitForIdle();
  await phone.page.evaluate(() => localStorage.removeItem('query-cache'));
  await phone.page.reload();
  await gradesTab.click();

  await expect(phone.getButton(/الكسور: (7\.5|0|غائب)$/)).toHaveText(['7.5', '0', 'غائب']);
});

test('the names and headers stay in view while the gradebook scrolls', async ({ phone }) => {
  await phone.launch('teacher');
  await phone.page.getByRole('tab', { name: 'الدرجات' }).click();

  await phone
    .getButton(/تمارين الدرس الأول: /)
    .last()
    .scrollIntoViewIfNeeded();

  await expect(phone.getButton(/^تمارين الدرس الأول/)).toBeInViewport();
  await expect(phone.getText('متوسط الفصل')).toBeInViewport();
});

test('a teacher logs a strategy for the current lesson from Home', async ({ phone }) => {
  await phone.launch('teacher');
  await phone.getButton('استراتيجية').click();
  await phone.getButton('تسجيل استراتيجية').click();

  await phone.getField('الاستراتيجية').fill('لعب الأدوار');
  await phone.getButton('حفظ').click();

  await expect(phone.getButton(/^لعب الأدوار.*الحصة الثالثة/)).toBeVisible();
});

test('the counsellor accepts a nomination, and the teacher sees the outcome', async ({
  phone,
  secondPhone,
}) => {
  await phone.launch('teacher');
  await phone.getButton('ترشيح موهوب').click();
  await phone.getButton('ترشيح طالب').click();
  await phone.getButton('الطالب').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: /متوسط/ }).nth(5).click();
  await phone.getField('سبب الترشيح').fill('يبتكر ألغازًا');
  await phone.getField('الشواهد').fill('كتيب من تأليفه');
  await phone.getButton('إرسال الترشيح').click();
  await secondPhone.launch('counsellor');
  await secondPhone.navigate('Nominations');

  await secondPhone.getButton(/يبتكر ألغازًا/).click();
  await secondPhone.getButton('مراجعة الترشيح').click();
  await secondPhone.page.getByRole('radio', { name: 'قبول', exact: true }).click();
  await secondPhone.getButton('اعتماد القرار').click();

  await expect(phone.getButton(/مقبول.*يبتكر ألغازًا/)).toBeVisible();
});
