import { generateMfaCode, getAccount } from '../../dev/accounts';
import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/signIn';

test('acceptance 01: the app offers sign-in and no registration', async ({ phone }) => {
  await phone.launch();

  await expect(phone.getText('الحسابات تصدرها مدرستك')).toBeVisible();
  await expect(phone.getButton('تسجيل الدخول')).toBeVisible();
  await expect(phone.page.getByText(/إنشاء حساب|حساب جديد|سجّل الآن|اشترك/)).toHaveCount(0);
  await expect(phone.page.getByRole('link')).toHaveCount(0);
});

test('acceptance 02: a principal without MFA must enrol before Home', async ({ phone }) => {
  const { page, t } = phone;
  await phone.launch();

  await submitSignInForm(phone, 'newPrincipal');
  const secret = (await page.getByTestId('mfa-secret').innerText()).replace(/[^A-Z2-7]/g, '');
  await expect(page.getByRole('tablist')).toHaveCount(0);

  await phone.getField(t('auth.mfa.totp.label')).fill(generateMfaCode(secret));
  await phone.getButton(t('auth.enrol.activate')).click();
  await expect(phone.getText(/\w{4}-\w{4}-\w{4}/)).toHaveCount(8);
  await phone.getButton(t('auth.recoveryCodes.continue')).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a leader signs in with a code from the authenticator', async ({ phone }) => {
  await phone.launch();
  await submitSignInForm(phone, 'deputy');

  const code = generateMfaCode(getAccount('deputy').mfa_secret ?? '');
  await phone.getField(phone.t('auth.mfa.totp.label')).fill(code);
  await phone.getButton(phone.t('auth.mfa.verify')).click();

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});

test("sign-out removes the school's data from the phone", async ({ phone }) => {
  const readStorageKeys = () => phone.page.evaluate(() => Object.keys(localStorage));
  await phone.launch('secondTeacher');
  await expect.poll(readStorageKeys).toContain('query-cache');
  await phone.navigate('Settings');

  await phone.getButton(phone.t('auth.signOut')).click();
  await phone.getButton(phone.t('settings.signOutConfirm')).click();

  await expect(phone.getButton(phone.t('auth.signIn'))).toBeVisible();
  await expect.poll(readStorageKeys).toEqual(['preferences']);
});
