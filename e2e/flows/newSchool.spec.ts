import type { Schemas } from '../../app/src/services/api/types';
import { enrolInMfa, submitNewPassword } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  commitPreview,
  FET_HEADER,
  STAFF_HEADER,
  STUDENT_HEADER,
} from '../support/imports';
import type { Phone } from '../support/Phone';

const PRINCIPAL_EMAIL = 'principal@new-school.example';
const TEACHER_EMAIL = 'teacher@new-school.example';
const CODE_PATTERN = /\w{4}-\w{4}-\w{4}/;
const FILE_ROWS = {
  students: [
    STUDENT_HEADER,
    ['1190000001', 'ريان سعود المالكي', '0725', '1'],
    ['1190000002', 'مهند عادل الثبيتي', '0725', '1'],
  ],
  staff: [STAFF_HEADER, ['وليد نبيل الحازمي', TEACHER_EMAIL, 'معلم']],
  // The server's clock is in Monday's third period.
  timetable: [FET_HEADER, [1, 'الاثنين', 3, '101', 'علوم', 'وليد الحازمي']],
};

const findCode = (text: string) => CODE_PATTERN.exec(text)?.[0] ?? '';

async function activateAccount(phone: Phone, email: string, code: string): Promise<void> {
  await phone.launch();
  await phone.getButton(phone.t('accounts.forgot.link')).click();
  await phone.getButton(phone.t('accounts.forgot.haveCode')).click();
  await phone.getField(phone.t('accounts.activate.code')).fill(code);
  await phone.getField(phone.t('common.labels.email')).fill(email);
  await submitNewPassword(phone);
}

async function addDefaultPeriods(phone: Phone): Promise<void> {
  const step = phone.t('setup.steps.periods.title');
  await phone.getButton(phone.t('setup.continue', { step })).click();
  await phone.getButton(phone.t('bells.addDefault')).click();
  await phone.getButton(phone.t('common.actions.save')).click();
  await expect(phone.getButton(phone.t('common.actions.save'))).toHaveCount(0);
  await phone.getButton(phone.t('common.actions.back')).click();
}

/** Imports from the checklist, and stops on the result. */
async function importFile(phone: Phone, kind: Schemas['ImportKind']): Promise<void> {
  const step = phone.t(`setup.steps.${kind}.title`);
  await phone.getButton(phone.t('setup.importStep', { step })).click();
  await chooseFile(phone, `${kind}.csv`, FILE_ROWS[kind]);
  await commitPreview(phone, kind);
}

test("a new school goes from the operator's command to a submitted sheet", async ({
  backend,
  phone,
  secondPhone: teacherPhone,
}) => {
  test.slow();
  const { t } = phone;
  const closeResult = () => phone.getButton(t('common.actions.done')).click();

  const output = await backend.runOperatorCommand(
    'create-school',
    '--name=متوسطة البداية',
    '--principal-name=سعود المالكي',
    `--principal-email=${PRINCIPAL_EMAIL}`,
  );
  await activateAccount(phone, PRINCIPAL_EMAIL, findCode(output.split('Code:')[1] ?? ''));
  await enrolInMfa(phone);
  await addDefaultPeriods(phone);

  await importFile(phone, 'students');
  await closeResult();
  await importFile(phone, 'staff');
  const teacherCode = findCode(await phone.getText(CODE_PATTERN).innerText());
  await closeResult();
  await importFile(phone, 'timetable');
  await closeResult();

  await activateAccount(teacherPhone, TEACHER_EMAIL, teacherCode);
  await teacherPhone.getButton(t('home.openSheet')).click();
  const mark = t('common.attendance.absent');
  const markLabel = t('sheets.markLabel', { studentName: 'ريان سعود المالكي', mark });
  await teacherPhone.page.getByRole('radio', { name: markLabel, exact: true }).click();
  await teacherPhone.getButton(t('sheets.submit')).click();

  const sheetsTile = phone.page
    .getByRole('button')
    .filter({ has: phone.getText(t('dashboard.sheets')) });
  await expect(sheetsTile.getByText('1', { exact: true })).toBeVisible();
  await expect(phone.getText(/^\W*50%\W*$/).first()).toBeVisible();
});
