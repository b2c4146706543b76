import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import { setNotificationState } from '../support/notifications';

defineScreen<Schemas['Page_NotificationItem_']>('notifications', {
  account: 'teacher',
  open: (phone) => phone.navigate('Notifications'),
  endpoint: /^\/notifications$/,
  toEmpty: (page) => ({ ...page, items: [] }),
});

defineScreen('reminders-denied', {
  account: 'teacher',
  open: (phone) => setNotificationState(phone, 'denied'),
  states: { settings: (phone) => phone.navigate('Settings') },
});

defineScreen('reminders-exact-alarms', {
  account: 'teacher',
  open: (phone) => setNotificationState(phone, 'needs-exact-alarms'),
  states: {
    guide: (phone) => phone.getButton(phone.t('reminders.exactAlarms.setUp')).click(),
    async 'lead-time'(phone) {
      await phone.navigate('Settings');
      await phone.getText(phone.t('reminders.leadTime')).click();
    },
  },
});
