import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { buildNotification } from '../../test/factories/notifications';
import { buildTimetable } from '../../test/factories/timetable';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { expoNotifications, system, tapNotification } from '../../test/fakes/expoNotifications';
import { createNetworkFailure, mockApi } from '../../test/mockApi';
import { renderWithProviders } from '../../test/render';
import { notifications } from '../services/device/notifications';
import { usePreferencesStore } from '../store/preferences';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../test/fakes/expoNotifications').expoNotifications,
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

async function launchApp({ needsExactAlarmConsent = false, phone = createFakeAdapters() } = {}) {
  mockApi.get('/timetable', buildTimetable([]));
  const adapters = {
    ...phone,
    notifications: { ...notifications, needsExactAlarmConsent },
  };
  await renderWithProviders(<RootNavigator />, { adapters });
}

function waitForRoute(expected: { name: string; params?: object }) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expected));
}

test('a reminder that launches the app opens its sheet', async () => {
  tapNotification({ sheetId: 'sheet-4' });

  await launchApp();

  await waitForRoute({ name: 'LessonSheet', params: { sheetId: 'sheet-4' } });
});

test('a reminder tapped on a locked app opens its sheet after unlocking', async () => {
  usePreferencesStore.setState({ isAppLockEnabled: true });
  const phone = createFakeAdapters();
  phone.biometrics.authenticate.mockResolvedValueOnce(false);
  tapNotification({ sheetId: 'sheet-4' });
  await launchApp({ phone });
  await waitForRoute({ name: 'TeacherHome' });

  fireEvent.press(await screen.findByRole('button', { name: 'Unlock', busy: false }));

  await waitForRoute({ name: 'LessonSheet' });
});

test('a handled tap is not handled again at the next launch', async () => {
  tapNotification({ sheetId: 'sheet-4' });
  await launchApp();
  await waitForRoute({ name: 'LessonSheet' });
  screen.unmount();

  await launchApp();

  await screen.findByText('No lessons today');
  expect(navigationRef.getCurrentRoute()?.name).toBe('TeacherHome');
});

test('a tapped push is marked read and opens its subject', async () => {
  const requests = mockApi.post('/notifications/{notification_id}/read', buildNotification());
  await launchApp();

  act(() => tapNotification({ notificationId: 'notification-1' }));

  await waitForRoute({ name: 'Timetable' });
  expect(requests.map(({ path }) => path)).toEqual([{ notification_id: 'notification-1' }]);
});

test('a push tapped offline opens the list', async () => {
  mockApi.post('/notifications/{notification_id}/read', createNetworkFailure());
  await launchApp();

  act(() => tapNotification({ notificationId: 'notification-1' }));

  await waitForRoute({ name: 'Notifications' });
});

test('the push token is registered', async () => {
  const requests = mockApi.put('/device-token', undefined);

  await launchApp();

  await waitFor(() => expect(requests[0]?.body).toEqual({ platform: 'ios', token: 'ab12' }));
});

test('channels are created on Android only, before the permission is requested', async () => {
  let channelIds: string[] | undefined;
  expoNotifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelIds = expoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  });

  await launchApp();

  const expected = Platform.OS === 'android' ? ['alerts', 'reminders'] : [];
  await waitFor(() => expect(channelIds).toEqual(expected));
});

test('Home warns of a denied permission and leads to the system settings', async () => {
  system.permission = { granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
    system.permission = { granted: true, canAskAgain: true };
  });
  await launchApp();
  await screen.findByText('Reminders are off');

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen());
  expect(openSettings).toHaveBeenCalled();
});

test('Home leads to the exact alarm setting once', async () => {
  await launchApp({ needsExactAlarmConsent: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Set up' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Set up' })).not.toBeOnTheScreen(),
  );
  const [action] = jest.mocked(startActivityAsync).mock.lastCall ?? [];
  expect(action).toBe('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
