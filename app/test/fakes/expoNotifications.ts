// Replaces expo-notifications in the tests of the real adapter.
import type * as Expo from 'expo-notifications';

import type { NotificationData } from '../../src/services/device/notifications';

interface ScheduledRequest {
  identifier: string;
  content: { title: string; body: string; data: NotificationData };
  trigger: { type: string; date: number; channelId: string };
}

function createSystemState() {
  return {
    permission: { granted: true, canAskAgain: true },
    scheduled: new Map<string, ScheduledRequest>(),
    lastResponse: null as object | null,
    responseListeners: new Set<(response: object) => void>(),
  };
}

/** What the operating system holds. It outlasts the app, and is reset before each test. */
export const system = createSystemState();

beforeEach(() => {
  Object.assign(system, createSystemState());
  jest.clearAllMocks();
});

export function listScheduledTimes(): string[] {
  return [...system.scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString());
}

export function tapNotification(data: NotificationData): void {
  const response = { notification: { request: { content: { data } } } };
  system.lastResponse = response;
  system.responseListeners.forEach((listener) => listener(response));
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  // Both platforms replace a pending request that has the same identifier.
  scheduleNotificationAsync: jest.fn(async (request: ScheduledRequest) => {
    system.scheduled.set(request.identifier, request);
  }),
  cancelScheduledNotificationAsync: async (id: string) => system.scheduled.delete(id),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'ab12' }),
  addPushTokenListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse() {
    system.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    system.responseListeners.add(listener);
    return { remove: () => system.responseListeners.delete(listener) };
  },
} satisfies Partial<Record<keyof typeof Expo, unknown>>;
