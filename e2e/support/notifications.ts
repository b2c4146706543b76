// Controls the browser fake in dev/fakes/notifications.ts.
import type { Phone } from './Phone';

interface ScheduledReminder {
  title: string;
  sheetId: string;
}

/** Restarts the app on a phone that blocks notifications, or that has yet to allow exact alarms. */
export async function setNotificationState(phone: Phone, state: 'denied' | 'needs-exact-alarms') {
  await phone.page.evaluate((value) => localStorage.setItem('fake:notifications', value), state);
  await phone.page.reload();
  await phone.page.waitForFunction(() => window.automation?.navigationRef?.isReady());
}

export function listReminders(phone: Phone): Promise<ScheduledReminder[]> {
  return phone.page.evaluate(() => JSON.parse(localStorage.getItem('fake:reminders') ?? '[]'));
}

export async function tapNotification(phone: Phone, data: object): Promise<void> {
  await phone.page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('notification-tap', { detail })),
    data,
  );
}
