import { defineScreen } from '../support/defineScreen';
import { submitSignInForm } from '../support/signIn';

defineScreen('sign-in', {
  states: {
    invalid: (phone) => phone.getButton(phone.t('auth.signIn')).click(),
    error: (phone) => submitSignInForm(phone, 'disabled'),
    offline: (phone) => phone.setOffline(true),
  },
});

defineScreen('mfa-verify', {
  open: (phone) => submitSignInForm(phone, 'deputy'),
  states: {
    async error(phone) {
      await phone.getField(phone.t('auth.mfa.totp.label')).fill('000000');
      await phone.getButton(phone.t('auth.mfa.verify')).click();
    },
    recovery: (phone) => phone.getButton(phone.t('auth.mfa.recovery.use')).click(),
  },
});

defineScreen('mfa-enrol', { open: (phone) => submitSignInForm(phone, 'newPrincipal') });

defineScreen('recovery-codes', {
  open: (phone) =>
    phone.navigate('RecoveryCodes', {
      access_token: '',
      refresh_token: '',
      recovery_codes: [...'23456789'].map((digit) => `K${digit}QD-7MW${digit}-${digit}XRT`),
    }),
});
