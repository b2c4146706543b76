import { getAccount, type AccountKey } from '../../dev/accounts';
import type { Phone } from './Phone';

export async function submitSignInForm(phone: Phone, accountKey: AccountKey) {
  const account = getAccount(accountKey);
  await phone.getField(phone.t('common.labels.email')).fill(account.email);
  await phone.getField(phone.t('auth.password')).fill(account.password);
  await phone.getButton(phone.t('auth.signIn')).click();
}
