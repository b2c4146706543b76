import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '../../../test/factories/notifications';
import { buildProfile } from '../../../test/factories/profile';
import { NOW } from '../../../test/fakes/clock';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { NotificationsScreen } from './NotificationsScreen';

function mockList(notification = buildNotification()) {
  mockApi.get('/notifications', { items: [notification], next_offset: null });
}

function renderList() {
  const profile = buildProfile({ unread_notification_count: 1 });
  return renderScreen(<NotificationsScreen />, { profile });
}

test('pressing a notification marks it read and opens its subject', async () => {
  mockList();
  const requests = mockApi.post('/notifications/{notification_id}/read', buildNotification());
  const { onNavigate } = await renderList();

  fireEvent.press(await screen.findByRole('button', { name: /^Unread, Your timetable changed/ }));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(onNavigate).toHaveBeenCalledWith('Timetable', undefined);
});

test('marking all as read clears the unread marks and count', async () => {
  mockList();
  mockApi.post('/notifications/read', undefined);
  await renderList();
  const button = await screen.findByRole('button', { name: 'Mark all as read' });
  mockList(buildNotification({ read_at: NOW }));
  mockApi.get('/me', buildProfile());

  fireEvent.press(button);

  await screen.findByRole('button', { name: /^Your timetable changed/ });
  await waitFor(() => expect(screen.queryByText('1 unread')).not.toBeOnTheScreen());
});

test('a kind from a newer server asks for an update', async () => {
  mockList(buildNotification({ kind: 'future_kind' as never }));

  await renderList();

  expect(await screen.findByText('Update the app to read it.')).toBeOnTheScreen();
});
