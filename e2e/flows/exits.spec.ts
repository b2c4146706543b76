import { readFile } from 'node:fs/promises';

import type { Schemas } from '../../app/src/services/api/types';
import { setCameraImage } from '../support/camera';
import { issuePermit, openStudentActions, photographCode } from '../support/exits';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePdf } from '../support/printing';

async function openPermit(phone: Phone, permitId: string) {
  await phone.launch('counsellor');
  await phone.navigate('ExitPermit', { permitId });
}

test('acceptance 08: the first scan records the exit and the second says already exited', async ({
  phone,
  secondPhone: gate,
  backend,
}) => {
  const permit = await issuePermit(backend, 0);
  await openPermit(phone, permit.id);
  const image = await photographCode(phone);
  await gate.launch('gate');

  await setCameraImage(gate, image);
  await expect(gate.getText(permit.student.full_name)).toBeVisible();
  await gate.getButton('تسجيل الخروج').click();
  await expect(gate.getText('سُجّل الخروج')).toBeVisible();
  await setCameraImage(gate, null);
  await expect(gate.getButton('البحث بالاسم')).toBeVisible();
  await expect(phone.getText(/^خرج \d+:\d\d$/)).toBeVisible();
  await setCameraImage(gate, image);

  await expect(gate.getText(/^سبق خروجه الساعة \d+:\d\d$/)).toBeVisible();
  await expect(gate.getButton('تسجيل الخروج')).toBeHidden();
});

test('acceptance 09: an expired permit is refused with an expiry message', async ({
  phone,
  secondPhone: gate,
  backend,
}) => {
  // The app draws the code only while the permit is valid, so this one expires during the test.
  await phone.launch('counsellor');
  const { server_time } = await backend.request<Schemas['Profile']>('counsellor', 'GET', '/me');
  const until_time = new Date(Date.parse(server_time) + 15_000).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Riyadh',
  });
  const permit = await issuePermit(backend, 1, { until_time });
  await phone.navigate('ExitPermit', { permitId: permit.id });
  const image = await photographCode(phone);
  await gate.launch('gate');
  const getVerdict = async () =>
    (await backend.request<Schemas['GatePermit']>('gate', 'GET', `/exit/${permit.token}`)).verdict;
  await expect.poll(getVerdict, { timeout: 30_000 }).toBe('expired');

  await setCameraImage(gate, image);

  await expect(gate.getText('انتهت صلاحية الإذن')).toBeVisible();
  await expect(gate.getButton('تسجيل الخروج')).toBeHidden();
});

test('the printed slip scans at the gate and leaves out the reason', async ({
  phone,
  secondPhone: gate,
  backend,
}) => {
  const permit = await issuePermit(backend, 2);
  await openPermit(phone, permit.id);
  await phone.getButton('طباعة ورقة الإذن').click();
  const { text, pdfPath } = await capturePdf(phone, 'exit-slip');
  await gate.launch('gate');

  await setCameraImage(gate, await readFile(pdfPath.replace(/pdf$/, '1.png')));

  await expect(gate.getText('الإذن ساري')).toBeVisible();
  expect(text).not.toContain(permit.reason);
});

test('a token is never stored on the phone', async ({ phone, backend }) => {
  const permit = await issuePermit(backend, 3);
  await openPermit(phone, permit.id);
  await photographCode(phone);
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));

  // The profile is stored, and loads after the permit, so it marks a later write of the cache.
  await phone.navigate('StudentProfile', { studentId: permit.student.id });
  await expect.poll(readStorage).toContain('enrolments');

  expect(await readStorage()).not.toContain(permit.token);
});

test('a teacher requests an exit, a deputy approves and records it by name, and the sheet shows it', async ({
  phone,
  secondPhone: deputy,
}) => {
  await phone.launch('teacher');
  const { full_name } = await openStudentActions(phone, 4);
  await phone.getButton('طلب استئذان').click();
  await phone.page.getByRole('radio', { name: 'وعكة صحية' }).click();
  await phone.page.getByRole('radio', { name: 'والده', exact: true }).click();
  await phone.getButton('إرسال الطلب').click();

  await deputy.launch('studentAffairsDeputy');
  await deputy.navigate('ExitPermits');
  await deputy.getButton(`اعتماد، ${full_name}`).click();
  await expect(deputy.getText('اعتُمد الطلب')).toBeVisible();
  await deputy.navigate('GateScan');
  await deputy.getButton('البحث بالاسم').click();
  await deputy.page.getByRole('dialog').getByText(full_name).click();
  await deputy.getButton('تسجيل الخروج').click();

  await expect(phone.getButton(new RegExp(`${full_name}.*خرج من البوابة`))).toBeVisible();
});

test("a pass runs on the student's row and on the dashboard until the teacher ends it", async ({
  phone,
  secondPhone: deputy,
}) => {
  await deputy.launch('studentAffairsDeputy');
  await deputy.navigate('OutOfClass');
  await phone.launch('teacher');
  const { full_name } = await openStudentActions(phone, 0);
  const dashboardRow = deputy.getButton(new RegExp(`${full_name}.*إذن خروج`));

  await phone.getButton('العيادة').click();
  await expect(dashboardRow).toBeVisible();
  await phone.getText(/^العيادة 0:0[3-9]$/).click();
  await phone.getButton('عاد إلى الفصل').click();

  await expect(dashboardRow).toBeHidden();
});

test('gate duty alone shows only the gate and the account', async ({ phone }) => {
  await phone.launch('gate');

  await phone.page.getByRole('tab', { name: 'المزيد' }).click();

  await expect(phone.page.getByRole('tab')).toHaveText(['البوابة', 'المزيد']);
  await expect(phone.page.getByRole('heading')).toHaveText([
    'المزيد',
    phone.t('navigation.groups.account'),
  ]);
});
