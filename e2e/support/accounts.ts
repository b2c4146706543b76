import { generateMfaCode } from '../../dev/accounts';
import type { Backend } from './Backend';
import type { Phone } from './Phone';

const NEW_PASSWORD = 'a long new password';

/** Creates a school with the operator CLI and returns its principal's activation link. */
export async function createSchool(backend: Backend, principalEmail: string): Promise<string> {
  const output = await backend.runOperatorCommand(
    'create-school',
    '--name=متوسطة الفجر',
    '--principal-name=سعيد الغامدي',
    `--principal-email=${principalEmail}`,
  );
  return /dawam:\S+/.exec(output)?.[0] ?? '';
}

export async function openLink(phone: Phone, link: string): Promise<void> {
  await phone.page.evaluate((hash) => (location.hash = hash), link);
}

/** Finishes the activation screen, whose email and code are already filled in. */
export async function submitNewPassword(phone: Phone): Promise<void> {
  await phone.getField(phone.t('accounts.newPassword')).fill(NEW_PASSWORD);
  await phone.getField(phone.t('accounts.repeatPassword')).fill(NEW_PASSWORD);
  await phone.getButton(phone.t('accounts.activate.submit')).click();
}

export async function enrolInMfa(phone: Phone): Promise<void> {
  const shownKey = await phone.page.getByTestId('mfa-secret').innerText();
  const code = generateMfaCode(shownKey.replace(/[^A-Z2-7]/g, ''));
  await phone.getField(phone.t('auth.mfa.totp.label')).fill(code);
  await phone.getButton(phone.t('auth.enrol.activate')).click();
  await phone.getButton(phone.t('auth.recoveryCodes.continue')).click();
}
