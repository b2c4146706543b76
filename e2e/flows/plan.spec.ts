import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { expect, test } from '../support/fixtures';
import { capturePdf } from '../support/printing';

const MARKUP_NAME = '<b>علي</b>';
const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'app', 'assets', 'icon.png');

test('a principal adds a goal, an indicator and a value, and prints their progress', async ({
  phone,
}) => {
  await phone.launch('principal');
  await phone.page.getByRole('tab', { name: 'الخطة' }).click();

  await phone.getButton('إضافة هدف').click();
  await phone.getField('الهدف').fill(`مبادرة ${MARKUP_NAME}`);
  await phone.getButton('حفظ').click();
  await expect(phone.getText('لا مؤشرات بعد')).toBeVisible();
  await phone.getButton('إضافة مؤشر').last().click();
  await phone.getField('اسم المؤشر').fill('أيام الغياب');
  await phone.getField('المستهدف').fill('٦');
  await phone.page.getByRole('radio', { name: 'الأقل أفضل' }).click();
  await phone.getButton('حفظ').click();
  await phone.getButton(/^أيام الغياب/).click();
  await phone.getButton('تسجيل قيمة').click();
  await phone.getField('القيمة').fill('٧٫٥');
  await phone.getButton('حفظ').click();
  await expect(phone.getText('القيم المسجلة')).toBeVisible();
  await phone.getButton(phone.t('common.actions.back')).click();

  await expect(phone.getButton(/^أيام الغياب.*80%/)).toBeVisible();
  await phone.getButton(phone.t('print.open')).click();
  expect((await capturePdf(phone, 'plan')).text).toContain(MARKUP_NAME);
});

test('a principal rates a criterion with a note and a photo, and a deputy reads them', async ({
  phone,
  secondPhone,
}) => {
  await phone.launch('principal');
  await secondPhone.launch('deputy');
  for (const each of [phone, secondPhone]) {
    await each.navigate('SelfEvaluation');
    await each.getButton(/البيئة المدرسية/).click();
  }
  const card = phone.page.getByTestId('criterion-card').first();

  await card.getByRole('radio', { name: /التميز/ }).click();
  await expect(card.getByRole('radio', { name: /التميز/ })).toBeEnabled();
  await card.getByRole('button').click();
  await phone.page.getByRole('textbox').fill(`محضر ${MARKUP_NAME}`);
  await phone.getButton('إضافة صورة').click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(phone.t('media.library')).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(phone.getButton('الصورة 1')).toBeVisible();
  await phone.getButton('حفظ').click();

  await expect(secondPhone.page.getByTestId('criterion-card').first()).toContainText('التميز');
  await secondPhone.getText(`محضر ${MARKUP_NAME}`).click();
  await expect(secondPhone.getButton('الصورة 1')).toBeVisible();
});

for (const [language, route, name, expected] of [
  ['en', 'Plan', 'plan', 'Plan progress'],
  ['ar', 'SelfEvaluation', 'self-evaluation', 'تقدير داخلي'],
  ['en', 'SelfEvaluation', 'self-evaluation', 'Internal estimate'],
] as const) {
  test(`the ${name} report saves as a PDF in ${language}`, async ({ phone }) => {
    await phone.launch('principal', language);
    await phone.navigate(route);
    await phone.getButton(phone.t('print.open')).click();

    const { text } = await capturePdf(phone, name);

    expect(text).toContain(expected);
  });
}
