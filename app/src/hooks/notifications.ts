import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Notification = Schemas['NotificationItem'];

// The unread count is part of the profile.
const TOPICS = ['notifications', 'me'];

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications'],
    fetchPage: (offset, signal) => api.get('/notifications', { query: { offset }, signal }),
  });
}

export function useMarkNotificationRead() {
  return useApiMutation(
    (notification_id: string) =>
      api.post('/notifications/{notification_id}/read', { path: { notification_id } }),
    TOPICS,
  );
}

export function useMarkAllNotificationsRead() {
  return useApiMutation(() => api.post('/notifications/read'), TOPICS);
}
