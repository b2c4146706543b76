import { defineScreen } from '../support/defineScreen';

defineScreen('forgot-password', {
  open: (phone) => phone.getButton(phone.t('accounts.forgot.link')).click(),
});

defineScreen('activate-account', {
  open: (phone) =>
    phone.navigate('ActivateAccount', { email: 'fahad@ufuq.example', code: 'K7QD-7MW4-9XRT' }),
  states: { invalid: (phone) => phone.getButton(phone.t('accounts.activate.submit')).click() },
});

defineScreen('change-password', {
  account: 'teacher',
  open: (phone) => phone.navigate('ChangePassword'),
});

defineScreen('new-recovery-codes', {
  account: 'principal',
  open: (phone) => phone.navigate('NewRecoveryCodes'),
});

defineScreen('privacy', { account: 'teacher', open: (phone) => phone.navigate('Privacy') });

defineScreen('lock', {
  account: 'teacher',
  async open(phone) {
    await phone.navigate('Settings');
    phone.page.once('dialog', (dialog) => dialog.accept());
    await phone.getField(phone.t('accounts.lock.setting')).click();
    // Playwright dismisses the prompt of the next launch, so the lock stays.
    await phone.page.reload();
    await phone.getText(phone.t('accounts.lock.title')).waitFor();
  },
});
