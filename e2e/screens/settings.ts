import { defineScreen } from '../support/defineScreen';

defineScreen('more', { account: 'principal', open: (phone) => phone.navigate('More') });

defineScreen('settings', {
  account: 'teacher',
  open: (phone) => phone.navigate('Settings'),
  states: { 'sign-out': (phone) => phone.getButton(phone.t('auth.signOut')).click() },
});
