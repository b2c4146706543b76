import type { NotificationCenter } from '../../src/services/device/notifications';

/** A phone that allows notifications. It has no push token and receives no taps. */
export function createFakeNotifications(): NotificationCenter {
  return {
    needsExactAlarmConsent: false,
    configure: async () => {},
    getPermission: async () => ({ granted: true, canAskAgain: true }),
    requestPermission: async () => {},
    openSettings: async () => {},
    openExactAlarmSettings: async () => {},
    replaceReminders: async () => {},
    reset: async () => {},
    subscribeToPushToken: () => () => {},
    subscribeToTaps: () => () => {},
  };
}
