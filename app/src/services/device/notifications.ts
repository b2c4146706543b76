import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Schemas } from '../api/types';

export interface Reminder {
  /** Scheduling an id again replaces its earlier reminder. */
  id: string;
  /** By the phone's clock. */
  triggerTimeMs: number;
  title: string;
  body: string;
  sheetId: string;
}

/** A reminder carries `sheetId`, and a push `notificationId`. */
export interface NotificationData {
  sheetId?: string;
  notificationId?: string;
}

/** The server sends its pushes to the "alerts" channel. */
type ChannelNames = Record<'alerts' | 'reminders', string>;
type Unsubscribe = () => void;

export interface NotificationCenter {
  /** True where reminders arrive late until the user allows exact alarms. */
  needsExactAlarmConsent: boolean;
  /** Creates the Android channels, and lets notifications show while the app is open. */
  configure: (channelNames: ChannelNames) => Promise<void>;
  getPermission: () => Promise<{ granted: boolean; canAskAgain: boolean }>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes scheduled and shown notifications, and stops pushes to this phone. */
  reset: () => Promise<void>;
  /** Calls `listener` with the push token, if this build has one, and on each change. */
  subscribeToPushToken: (listener: (device: Schemas['DeviceRegistration']) => void) => Unsubscribe;
  /** Calls `listener` once per tap, starting with an unhandled one, such as the launching tap. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
}

const ANDROID_14_API_LEVEL = 34;

let lastUpdate = Promise.resolve();

async function applyReminders(reminders: Reminder[]): Promise<void> {
  // Only obsolete reminders are cancelled, so that stopping the app midway loses none.
  const ids = new Set(reminders.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!ids.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { id, triggerTimeMs, title, body, sheetId } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { sheetId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerTimeMs,
        channelId: 'reminders',
      },
    });
  }
}

function replaceReminders(reminders: Reminder[]): Promise<void> {
  // Updates run in turn: an earlier one must not schedule what a later one has cancelled.
  const applyUpdate = () => applyReminders(reminders);
  lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
  return lastUpdate;
}

export const notifications: NotificationCenter = {
  needsExactAlarmConsent: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,

  async configure(channelNames) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    for (const [id, name] of Object.entries(channelNames)) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  getPermission: () => Notifications.getPermissionsAsync(),

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  },

  replaceReminders,

  async reset() {
    Notifications.clearLastNotificationResponse();
    // After an offline sign-out the server still has the token. This rejects if there is none.
    Notifications.unregisterForNotificationsAsync().catch(() => undefined);
    await replaceReminders([]);
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToPushToken(listener) {
    // Expo Go has no push token of this app, and throws on Android.
    if (isRunningInExpoGo()) return () => undefined;
    let lastToken: string | undefined;
    function reportToken({ type, data }: Notifications.DevicePushToken) {
      const platform = type === 'ios' ? 'ios' : 'android';
      if (data !== lastToken) listener({ platform, token: data });
      lastToken = data;
    }
    const subscription = Notifications.addPushTokenListener(reportToken);
    // This rejects without Google Play services or a connection; the in-app list still works.
    Notifications.getDevicePushTokenAsync().then(reportToken, () => undefined);
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }
    const unhandledResponse = Notifications.getLastNotificationResponse();
    if (unhandledResponse) reportTap(unhandledResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
