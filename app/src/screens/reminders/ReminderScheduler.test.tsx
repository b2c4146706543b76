import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profile';
import { buildLesson, buildTimetable } from '../../../test/factories/timetable';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import {
  expoNotifications,
  listScheduledTimes,
  system,
} from '../../../test/fakes/expoNotifications';
import { FakeWebSocket } from '../../../test/fakes/FakeWebSocket';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { setPhoneTimezone } from '../../../test/timezone';
import { signOut } from '../../hooks/auth';
import type { Lesson } from '../../hooks/timetable';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { notifications } from '../../services/device/notifications';
import { useSessionStore } from '../../store/session';
import { NotificationTask } from '../notifications/NotificationTask';
import { ReminderSettings } from './ReminderSettings';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../test/fakes/expoNotifications').expoNotifications,
);

const TEN_O_CLOCK_LESSON = buildLesson(4, { starts_at: '2027-01-11T10:00:00+03:00' });
// 09:55 in Riyadh.
const DEFAULT_TIME = '2027-01-11T06:55:00.000Z';
const COLLEAGUE = { id: 'staff-2', full_name: 'Saad Harbi' };

function ReminderFeatures() {
  useLiveUpdates();
  return (
    <>
      <NotificationTask />
      <ReminderSettings />
    </>
  );
}

function SignedInFeatures() {
  return useSessionStore((state) => state.session) && <ReminderFeatures />;
}

function launchApp(lessons?: Lesson[], options?: Parameters<typeof renderScreen>[1]) {
  if (lessons) mockApi.get('/timetable', buildTimetable(lessons));
  const adapters = { ...createFakeAdapters(), notifications };
  return renderScreen(<SignedInFeatures />, { adapters, ...options });
}

function waitForTimes(...expected: string[]) {
  return waitFor(() => expect(listScheduledTimes()).toEqual(expected));
}

test.each([
  ['Asia/Riyadh', 9],
  ['America/Los_Angeles', 22],
  ['Pacific/Auckland', 19],
])(
  'acceptance 03: a 10:00 lesson is announced at 09:55 with the app closed, on a phone in %s',
  async (timezone, expectedPhoneHour) => {
    setPhoneTimezone(timezone);
    expect(new Date(DEFAULT_TIME).getHours()).toBe(expectedPhoneHour);
    await launchApp([TEN_O_CLOCK_LESSON]);
    await waitFor(() => expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalled());

    await act(async () => screen.unmount());

    expect([...system.scheduled.values()]).toEqual([
      {
        identifier: 'lesson:2027-01-11:4',
        content: {
          title: 'Maths, Grade 8 B',
          body: 'Period 4 starts at 10:00, Room 12',
          sound: true,
          data: { sheetId: 'sheet-4' },
        },
        trigger: { type: 'date', date: Date.parse(DEFAULT_TIME), channelId: 'reminders' },
      },
    ]);
  },
);

test('a second launch adds no duplicate', async () => {
  await launchApp([TEN_O_CLOCK_LESSON]);
  await waitForTimes(DEFAULT_TIME);
  screen.unmount();
  expoNotifications.scheduleNotificationAsync.mockClear();

  await launchApp([TEN_O_CLOCK_LESSON]);

  await waitFor(() => expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalled());
  expect(listScheduledTimes()).toEqual([DEFAULT_TIME]);
});

test('a timetable change replaces the reminder', async () => {
  await launchApp([TEN_O_CLOCK_LESSON]);
  await waitForTimes(DEFAULT_TIME);
  mockApi.get('/timetable', buildTimetable([buildLesson(1, { date: '2027-01-12' })]));

  act(() => FakeWebSocket.getLatest().receive(['timetable']));

  await waitForTimes('2027-01-12T03:55:00.000Z');
});

test('a new lead time moves the reminder', async () => {
  await launchApp([TEN_O_CLOCK_LESSON]);
  await waitForTimes(DEFAULT_TIME);

  fireEvent.press(screen.getByText('Reminder time'));
  fireEvent.press(await screen.findByText('15 minutes before'));

  await waitForTimes('2027-01-11T06:45:00.000Z');
});

test('turning reminders off cancels them', async () => {
  await launchApp([TEN_O_CLOCK_LESSON]);
  await waitForTimes(DEFAULT_TIME);

  fireEvent(screen.getByLabelText('Remind me before each lesson'), 'valueChange', false);

  await waitForTimes();
});

test('signing out cancels reminders and pushes', async () => {
  await launchApp([TEN_O_CLOCK_LESSON]);
  await waitForTimes(DEFAULT_TIME);

  act(signOut);

  await waitForTimes();
  expect(expoNotifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('a cover is reminded of, and a lesson that the teacher misses is not', async () => {
  const cover = { id: 'cover-1', state: 'assigned' as const, teacher: TEN_O_CLOCK_LESSON.teacher };
  await launchApp([
    { ...TEN_O_CLOCK_LESSON, teacher: COLLEAGUE, cover },
    buildLesson(1, { date: '2027-01-12', cover: { ...cover, teacher: COLLEAGUE } }),
    buildLesson(2, { date: '2027-01-12', cover: { ...cover, state: 'open', teacher: null } }),
  ]);

  await waitForTimes(DEFAULT_TIME);
  expect(system.scheduled.get('lesson:2027-01-11:4')?.content.body).toContain('Saad Harbi');
});

test('a phone whose clock is 10 minutes slow reminds at the true time', async () => {
  const profile = buildProfile({ server_time: '2027-01-11T05:50:00.300Z' });

  await launchApp([TEN_O_CLOCK_LESSON], { profile });

  await waitForTimes('2027-01-11T06:45:00.000Z');
});

test('in a long holiday, the first school week after it is scheduled', async () => {
  const holiday = buildTimetable([]).days.map((day) => ({ ...day, is_school_day: false }));
  const laterWeeks = {
    days: [{ date: '2027-02-07', is_school_day: true, holiday_name: null, periods: [] }],
    lessons: ['2027-02-07', '2027-02-11', '2027-02-14'].map((date) => buildLesson(1, { date })),
  };
  mockApi.get('/timetable', ({ query }) =>
    query.from === '2027-01-10' ? { days: holiday, lessons: [] } : laterWeeks,
  );

  await launchApp();

  await waitForTimes('2027-02-07T03:55:00.000Z', '2027-02-11T03:55:00.000Z');
});

test('lessons more than 7 days ahead are left out', async () => {
  await launchApp(['2027-01-18', '2027-01-19'].map((date) => buildLesson(1, { date })));

  await waitForTimes('2027-01-18T03:55:00.000Z');
});
