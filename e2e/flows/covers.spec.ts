import type { Schemas } from '../../app/src/services/api/types';
import { TODAY } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePdf } from '../support/printing';

const openCoverTab = (phone: Phone) => phone.page.getByRole('tab', { name: 'الانتظار' }).click();

test('a teacher acknowledges a cover from Home, and the dashboard alert clears', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.launch('deputy');
  const alert = secondPhone.getText('حصة انتظار لم يؤكَّد استلامها');
  await expect(alert).toBeVisible();
  await phone.launch('teacher');

  await phone.getButton('استلمت').click();

  await expect(phone.getButton('استلمت')).toBeHidden();
  await expect(alert).toBeHidden();
});

test("a deputy marks an absence and confirms, and the cover reaches the teacher's open inbox", async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.launch('teacher');
  await openCoverTab(secondPhone);
  await phone.launch('deputy');
  await openCoverTab(phone);
  await phone.getButton('التالي').click();

  await phone.getButton('تسجيل غياب').click();
  await phone.getButton('المعلمون الغائبون').click();
  await phone.page.getByRole('searchbox').fill('سعد الحربي');
  await phone.page.getByRole('checkbox', { name: 'سعد الحربي' }).first().click();
  await phone.getButton(/^تم/).click();
  await phone.getButton('حفظ واقتراح التوزيع').click();
  await phone
    .getButton(/^تغيير/)
    .first()
    .click();
  await phone.page.getByRole('searchbox').fill('خالد العتيبي');
  await phone.page
    .getByRole('radio', { name: /خالد العتيبي/ })
    .first()
    .click();
  await expect(phone.getText(/^اختيارك/)).toBeVisible();
  await phone.getButton(/^اعتماد وإشعار/).click();

  await expect(phone.getText('التوزيع المقترح')).toBeHidden();
  await expect(secondPhone.getText(/بدلًا من أ\. .سعد الحربي/).first()).toBeVisible();
});

test('a cover notification opens the inbox', async ({ phone }) => {
  await phone.launch('teacher');
  await phone.navigate('Notifications');

  await phone.getText('أُسندت إليك حصة انتظار').first().click();

  await expect(phone.getButton('كشف الحصة').first()).toBeVisible();
});

for (const language of ['ar', 'en'] as const) {
  test(`the day's cover list saves as one A4 page in ${language}`, async ({ phone, backend }) => {
    const plan = await backend.request<Schemas['CoverPlan']>('deputy', 'GET', '/covers');
    await phone.launch('deputy', language);
    await phone.navigate('CoverDistribution');
    await phone.getButton(phone.t('print.open')).click();

    const { fileName, text, pageCount } = await capturePdf(phone, 'cover-list');

    expect(fileName).toBe(`${phone.t('covers.print.title')} ${TODAY}.pdf`);
    expect(pageCount).toBe(1);
    for (const { teacher } of plan.absences) expect(text).toContain(teacher.full_name);
  });
}
