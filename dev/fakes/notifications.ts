import type {
  NotificationCenter,
  NotificationData,
} from '../../app/src/services/device/notifications';

/**
 * The browser shows no notifications. The localStorage key "fake:notifications" selects the state
 * "denied" or "needs-exact-alarms", "fake:reminders" holds the schedule, and a "notification-tap"
 * event on `window` is a tap.
 */
const STATE_KEY = 'fake:notifications';
const REMINDERS_KEY = 'fake:reminders';

const grantAccess = async () => localStorage.removeItem(STATE_KEY);

export const notifications: NotificationCenter = {
  get needsExactAlarmConsent() {
    return localStorage.getItem(STATE_KEY) === 'needs-exact-alarms';
  },
  configure: async () => {},
  getPermission: async () => ({
    granted: localStorage.getItem(STATE_KEY) !== 'denied',
    canAskAgain: false,
  }),
  requestPermission: async () => {},
  openSettings: grantAccess,
  openExactAlarmSettings: grantAccess,
  replaceReminders: async (reminders) =>
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),
  reset: async () => localStorage.removeItem(REMINDERS_KEY),
  subscribeToPushToken: () => () => {},
  subscribeToTaps(listener) {
    const reportTap = (event: Event) => listener((event as CustomEvent<NotificationData>).detail);
    window.addEventListener('notification-tap', reportTap);
    return () => window.removeEventListener('notification-tap', reportTap);
  },
};
