import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../app/src/services/api/types';
import { TODAY } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePdf } from '../support/printing';
import { chooseRadio, openFirstVisit } from '../support/visits';

const MARKUP = '<b>علي</b>';

async function saveTitle(phone: Phone, title: string) {
  await phone.getField('العنوان').fill(title);
  await phone.getButton('حفظ').click();
}

test('a deputy schedules, rates and completes a visit, and the teacher reads it', async ({
  phone,
  secondPhone,
}) => {
  await phone.launch('deputy');
  await phone.navigate('Visits');
  await phone.getButton('جدولة زيارة').click();
  await phone.getButton('المعلم').click();
  await phone.page.getByRole('searchbox').fill('خالد العتيبي');
  await chooseRadio(phone, /^خالد العتيبي/);
  await chooseRadio(phone, /الحصة الثالثة/);
  await phone.getButton('حفظ الموعد').click();
  await phone.page.getByTestId('visit-card').filter({ hasText: 'خالد العتيبي' }).click();

  await phone.getField('جوانب التميز').fill(`أحسن ${MARKUP} في العرض`);
  for (const radio of await phone.page.getByRole('radio', { name: '4', exact: true }).all()) {
    await radio.click();
  }
  await chooseRadio(phone, 'لم يُلاحَظ');
  await phone.getField('التوصيات').fill('تنويع الأسئلة');
  await phone.getButton('اعتماد الزيارة').click();
  await phone.getButton('تأكيد').click();
  await expect(phone.getText('تقرير زيارة صفية')).toBeVisible();

  await secondPhone.launch('teacher');
  await secondPhone.navigate('Notifications');
  await secondPhone.getText('تقرير زيارتك الصفية جاهز').click();
  await expect(secondPhone.getText('تنويع الأسئلة')).toBeVisible();
});

for (const language of ['ar', 'en'] as const) {
  test(`a visit report saves as one page in ${language}`, async ({ phone }) => {
    await phone.launch('teacher', language);
    await openFirstVisit(phone, 'done');
    await phone.getButton(phone.t('print.open')).click();

    const { text, pageCount } = await capturePdf(phone, 'visit');

    expect(pageCount).toBe(1);
    expect(text).toContain('خالد العتيبي');
  });
}

test('a deputy replaces an item of the rubric', async ({ phone, backend }) => {
  await phone.launch('deputy');
  await phone.navigate('VisitRubric');

  await phone.getButton('ملاءمة الاستراتيجية لأهداف الدرس').click();
  await phone.getButton('حذف العنصر').click();
  await phone.getButton('تأكيد').click();
  await phone.getButton('إضافة عنصر').first().click();
  await saveTitle(phone, 'ربط الدرس بالقيم');

  await expect(phone.getText('نموذج الزيارة')).toBeHidden();
  const { sections } = await backend.request<Schemas['Rubric']>('deputy', 'GET', '/visits/rubric');
  expect(sections[0]?.items.slice(2)).toMatchObject([
    { title: 'ربط الدرس بالقيم', english_title: '' },
  ]);
});

test('an activities leader adds, edits and deletes an activity', async ({ phone }) => {
  await phone.launch('secondTeacher');
  await phone.navigate('Activities');

  await phone.getButton('إضافة نشاط').click();
  await saveTitle(phone, 'يوم القراءة');
  await phone.getText('يوم القراءة').click();
  await saveTitle(phone, 'أسبوع القراءة');
  await phone.getText('أسبوع القراءة').click();
  await phone.getButton('حذف').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'حذف' }).click();

  await expect(phone.getText('معرض العلوم والابتكار')).toBeVisible();
  await expect(phone.getText('أسبوع القراءة')).toBeHidden();
});

test("an event added on a chosen day reaches a teacher's open calendar", async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.launch('teacher');
  await secondPhone.navigate('Calendar');
  await phone.launch('deputy');
  await phone.navigate('Calendar');

  await chooseRadio(phone, /^الثلاثاء 4 شعبان، 12 يناير/);
  await phone.getButton('إضافة حدث').click();
  await saveTitle(phone, 'اجتماع معلمي العلوم');

  const card = secondPhone.getText('اجتماع معلمي العلوم').locator('..');
  await expect(card).toContainText('4 شعبان، 12 يناير');
});

test('an activities leader recognises two students and saves a page for each', async ({
  phone,
}) => {
  await phone.launch('secondTeacher');
  await phone.navigate('Recognitions');

  await phone.getButton('تكريم جديد').click();
  await phone.getButton('المكرَّمون').click();
  await phone.page.getByRole('checkbox').nth(0).click();
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.getButton(/^تم/).click();
  await phone.getField('سبب التكريم').fill('الفوز بمسابقة القراءة');
  await phone.getButton('حفظ').click();
  await phone.getButton('طباعة الشهادتين').click();

  expect((await capturePdf(phone, 'certificate')).pageCount).toBe(2);
});

for (const language of ['ar', 'en'] as const) {
  test(`the longest texts fit a certificate and print literally in ${language}`, async ({
    phone,
    backend,
  }) => {
    const repeatText = (text: string, length: number) => text.repeat(length).slice(0, length);
    const names = [MARKUP, repeatText('عبدالرحمن بن سليمان ', 200)];
    const staff = names.map((full_name) => ({ id: randomUUID(), full_name, role: 'teacher' }));
    for (const member of staff) await backend.request('principal', 'POST', '/staff', member);
    const recognitionId = randomUUID();
    await backend.request('principal', 'PUT', `/recognitions/${recognitionId}`, {
      audience: 'staff',
      recipient_ids: staff.map(({ id }) => id),
      title: repeatText('التميز في الأداء ', 200),
      details: repeatText('لإتقان العمل وحسن الأثر. ', 300),
      date: TODAY,
    });
    await phone.launch('teacher', language);
    await phone.navigate('RecognitionDetail', { recognitionId });
    await phone.getButton(phone.t('recognition.print', { count: 2 })).click();

    const { text, pageCount } = await capturePdf(phone, 'certificate-long');

    expect(pageCount).toBe(2);
    expect(text).toContain(MARKUP);
  });
}
